import { mailTo } from '../../emulator/support/accounts';
import { button } from './app';
import { expect } from './test';

export { newAccount } from '../../emulator/support/accounts';

export const emailField = page =>
  page.getByRole('textbox', { name: 'E-mail address' });
export const codeField = page =>
  page.getByRole('textbox', { name: '6-digit code' });

export async function mailedCode(page, email) {
  await expect(codeField(page)).toBeVisible();
  const [{ code }] = await mailTo(email);
  return code;
}

/** On the Sign-in screen, however it was reached. */
export async function completeSignIn(page, email) {
  await emailField(page).fill(email);
  await button(page, 'Send code').tap();
  await codeField(page).fill(await mailedCode(page, email));
  await expect(codeField(page)).toBeHidden();
}

/** From Home, and back to it. */
export async function signIn(page, email) {
  await button(page, 'Sign in').tap();
  await completeSignIn(page, email);
  await expect(button(page, `Account: ${email}`)).toBeVisible();
}

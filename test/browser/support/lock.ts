import { button, openTab, text } from './app';
import { expect } from './test';

export const lockSwitch = page =>
  page.getByRole('switch', { name: /Lock with a passcode/ });

export async function typePasscode(page, passcode) {
  for (const digit of passcode) {
    await button(page, digit).tap();
  }
}

/** Ends on Settings, with the passcode 1618. */
export async function turnLockOn(page) {
  await openTab(page, 'Settings');
  await lockSwitch(page).tap();
  await typePasscode(page, '1618');
  await button(page, 'Continue').tap();
  await typePasscode(page, '1618');
  await expect(lockSwitch(page)).toBeChecked();
}

export { leaveAndReturn } from '../../../dev/tour/background';

export const expectLocked = page =>
  expect(text(page, 'Enter your passcode')).toBeVisible();

export const expectHome = page =>
  expect(page.getByRole('textbox', { name: /Search symbol/ })).toBeVisible();

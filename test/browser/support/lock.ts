import { button, openTab, setInBackground, text } from './app';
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

export async function leaveAndReturn(page) {
  await setInBackground(page, true);
  await setInBackground(page, false);
}

export const expectLocked = page =>
  expect(text(page, 'Enter your passcode')).toBeVisible();

export const expectHome = page =>
  expect(page.getByRole('textbox', { name: /Search symbol/ })).toBeVisible();

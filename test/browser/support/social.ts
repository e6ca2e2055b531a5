import { randomUUID } from 'node:crypto';
import { urlOf } from '../../../dev/addresses';
import { newHandle, standInControls } from '../../emulator/support/social';
import { completeSignIn, newAccount } from './accounts';
import { button, openTab, part } from './app';
import { expect } from './test';

export const { spoil, revokeTokensOf } = standInControls(urlOf('social'));
export const SAMPLE_SITE = `${urlOf('social')}/web`;

/** Words that no other test writes. */
export const newWords = () => `note ${randomUUID().slice(0, 8)}`;

export const field = (page, name) => page.getByRole('textbox', { name });
export const postWith = (page, words) =>
  part(page, 'post').filter({ hasText: words });

export async function enter(page, name, typed) {
  await field(page, name).fill(typed);
  await field(page, name).press('Enter');
}

export async function openSocialSignIn(page) {
  const popup = page.waitForEvent('popup');
  await button(page, /^Link account/).tap();
  return popup;
}

export async function authorise(popup, handle) {
  await popup.getByLabel('Handle').fill(handle);
  await button(popup, 'Authorise').click({ noWaitAfter: true });
}

/** Ends on the Feed, signed in but not yet linked. */
export async function signInFromFeed(page) {
  const { email } = await newAccount();
  await page.goto('/');
  await openTab(page, 'Feed');
  await button(page, 'Link account').tap();
  await completeSignIn(page, email);
}

export async function startLinked(page) {
  const handle = newHandle();
  await signInFromFeed(page);
  await authorise(await openSocialSignIn(page), handle);
  await expect(button(page, 'New post')).toBeVisible();
  return handle;
}

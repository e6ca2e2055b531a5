import { firestore } from '../../dev/account/emulatorAdmin';
import { expectAccessible } from './support/accessibility';
import { completeSignIn, newAccount, signIn } from './support/accounts';
import { button, part, setAirplaneMode, text } from './support/app';
import { expect, test } from './support/test';

const messages = firestore.collection('messages');
const field = page => page.getByRole('textbox', { name: 'Message' });
const bubble = (page, words) =>
  part(page, 'message').filter({ hasText: words });

async function send(page, words) {
  await field(page).fill(words);
  await button(page, 'Send').tap();
}

test('a user signs in to write to support, and sees the reply arrive', async ({
  page,
}) => {
  const { email, uid } = await newAccount();
  const callsOut = [];
  await page.route(/help\.invalid/, route => {
    callsOut.push(route.request().url());
    return route.abort();
  });
  await page.goto('/');
  await button(page, 'Support').tap();
  await button(page, 'Sign in').tap();
  await completeSignIn(page, email);
  await expect(text(page, 'How can we help?')).toBeVisible();

  await field(page).fill('x'.repeat(2001));
  await expect(
    text(page, '1 character over the limit of 2,000.'),
  ).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await send(page, 'Where is <b>0.786</b>?');
  await expect(bubble(page, 'Where is <b>0.786</b>?')).toContainText('Sent');
  await expect(field(page)).toBeEmpty();

  await button(page, 'Back').tap();
  await messages.add({ userId: uid, body: 'See https://help.invalid/levels' });
  await button(page, 'Support, 1 unread').tap();
  await expect(bubble(page, 'help.invalid')).toContainText('Support');
  await messages.add({ userId: uid, body: 'Did that help?' });
  await expect(bubble(page, 'Did that help?')).toBeVisible();
  await expect(page.getByLabel(/unread/)).toHaveCount(0);
  await expectAccessible(page);
  expect(callsOut).toEqual([]);
});

test('unsent messages and a draft survive a restart, and each is sent once', async ({
  page,
}) => {
  const { email, uid } = await newAccount();
  await page.goto('/');
  await signIn(page, email);
  await button(page, 'Support').tap();

  await page.route(/documents:commit/, route => route.abort());
  await send(page, 'First');
  await expect(bubble(page, 'First')).toContainText('Not sent');
  await page.unroute(/documents:commit/);
  await bubble(page, 'First').tap();
  await expect(bubble(page, 'First')).toContainText('Sent');

  await setAirplaneMode(page, true);
  await send(page, 'Second');
  await field(page).fill('Half a thought');
  await expect(bubble(page, 'Second')).toContainText('Not sent');
  await expectAccessible(page);
  await page.reload();
  await button(page, 'Support').tap();
  await expect(part(page, 'message')).toHaveText([/Second.*Not sent/, /First/]);
  await expect(field(page)).toHaveValue('Half a thought');

  await setAirplaneMode(page, false);
  await expect(bubble(page, 'Second')).toContainText('Sent');
  const { docs } = await messages.where('userId', '==', uid).get();
  expect(docs.map(message => message.get('body')).sort()).toEqual([
    'First',
    'Second',
  ]);
});

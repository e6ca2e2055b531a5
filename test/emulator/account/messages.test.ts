import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { firestore } from '../../../dev/account/emulatorAdmin';
import {
  storeMessage,
  watchThread,
} from '../../../src/api/support/messageQueries';
import { newAccount } from '../support/accounts';
import { connectPhone } from '../support/phoneConnection';

const messages = firestore.collection('messages');
let phone;
let database;
let uid;

beforeEach(async () => {
  setLogLevel('silent');
  ({ uid } = await newAccount());
  phone = connectPhone();
  await phone.signInAs(uid);
  database = await phone.openFirestore();
});
afterEach(() => phone.close());

const readThread = (owner = uid) =>
  new Promise((resolve, reject) =>
    watchThread(database, owner, thread => thread && resolve(thread), reject),
  );

it('stores a message once however often it is sent', async () => {
  const message = { id: randomUUID(), body: 'Is 0.786 drawn too?' };
  await storeMessage(database, uid, message);
  await storeMessage(database, uid, message);
  expect(await readThread()).toEqual([
    { ...message, fromSupport: false, sentAt: expect.any(Number) },
  ]);
});

it('takes 2,000 characters of any script, and reports a refusal', async () => {
  const send = body => storeMessage(database, uid, { id: randomUUID(), body });
  await send('株'.repeat(2000));
  await send('📈'.repeat(1000));
  await expect(send('a'.repeat(2001))).rejects.toThrow();
  expect(await readThread()).toHaveLength(2);
});

it('shows replies typed by hand, whatever they lack but a body', async () => {
  const typed = [
    { body: 'bare' },
    { body: ' mistyped ', fromSupport: 'true', sentAt: 'today' },
    { body: 'whole', fromSupport: true, sentAt: new Date(1500) },
    { text: 'no body' },
  ];
  for (const [index, fields] of typed.entries()) {
    await messages.doc(`${uid}-${index}`).set({ userId: uid, ...fields });
  }
  expect(await readThread()).toMatchObject([
    { body: 'bare', fromSupport: true, sentAt: null },
    { body: 'mistyped', fromSupport: true, sentAt: null },
    { body: 'whole', fromSupport: true, sentAt: 1500 },
  ]);
});

it('is refused another user’s thread', async () => {
  await expect(readThread('someone-else')).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

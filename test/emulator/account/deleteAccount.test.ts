import { auth, firestore } from '../../../dev/account/emulatorAdmin';
import { sweepDeletedAccounts } from '../../../functions/src/account/deleteAccount';
import { linkDocument } from '../../../functions/src/social/records';
import { idTokenOf, newAccount } from '../support/accounts';
import { startAccountServer } from '../support/accountServer';

jest.mock('firebase-functions/logger');

const HOUR = 3_600_000;
let server;

beforeEach(async () => {
  server = await startAccountServer();
});
afterEach(() => {
  jest.restoreAllMocks();
  return server.close();
});

const pathsOf = uid => [
  `users/${uid}`,
  `users/${uid}/watchLists/tech`,
  `users/${uid}/notes/MSFT`,
  `messages/question-${uid}`,
  `messages/reply-${uid}`,
  linkDocument(firestore, uid).path,
];

async function userWithData() {
  const { uid } = await newAccount();
  for (const path of [...pathsOf(uid), `purchases/${uid}`]) {
    await firestore.doc(path).set({ userId: uid });
  }
  const headers = { Authorization: `Bearer ${await idTokenOf(uid)}` };
  return { uid, askToDelete: () => server.post('/delete', {}, headers) };
}

async function documentsLeft(uid) {
  const documents = await firestore.getAll(
    ...pathsOf(uid).map(path => firestore.doc(path)),
  );
  return documents.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

it('removes the sign-in and every document of the caller, and nobody else’s', async () => {
  const [leaver, stayer] = await Promise.all([userWithData(), userWithData()]);
  expect(await leaver.askToDelete()).toMatchObject({ status: 200 });

  expect(await documentsLeft(leaver.uid)).toEqual([]);
  await expect(auth.getUser(leaver.uid)).rejects.toThrow();
  const purchase = await firestore.doc(`purchases/${leaver.uid}`).get();
  expect(purchase.data()).toEqual({ userId: null });
  expect(await documentsLeft(stayer.uid)).toEqual(pathsOf(stayer.uid));
});

it.each([{}, { Authorization: 'Bearer forged' }])(
  'refuses a caller with the headers %j',
  async headers => {
    expect(await server.post('/delete', {}, headers)).toMatchObject({
      status: 401,
    });
  },
);

it('does not call an outage at Firebase a lost sign-in', async () => {
  const { askToDelete } = await userWithData();
  jest
    .spyOn(auth, 'verifyIdToken')
    .mockRejectedValueOnce({ code: 'app/network-error' });
  expect(await askToDelete()).toMatchObject({ status: 500 });
});

it('can be tried again after failing half way, and after succeeding', async () => {
  const { uid, askToDelete } = await userWithData();
  jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error());
  expect(await askToDelete()).toMatchObject({ status: 500 });
  expect(await askToDelete()).toMatchObject({ status: 200 });
  expect(await documentsLeft(uid)).toEqual([]);
  expect(await askToDelete()).toMatchObject({ status: 409 });
});

it('later sweeps up what another phone wrote, but spares an account that survived', async () => {
  const [gone, survivor] = await Promise.all([userWithData(), userWithData()]);
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error());
  // Set back, so that the sweep finds only this test's accounts.
  server.clock.now -= 24 * HOUR;
  for (const { uid, askToDelete } of [survivor, gone]) {
    await askToDelete();
    await firestore.doc(`users/${uid}/notes/MSFT`).set({ userId: uid });
  }

  server.clock.now += HOUR;
  await sweepDeletedAccounts(server.tools);
  expect(await documentsLeft(gone.uid)).toHaveLength(1);

  server.clock.now += HOUR;
  await sweepDeletedAccounts(server.tools);
  expect(await documentsLeft(gone.uid)).toEqual([]);
  expect(await documentsLeft(survivor.uid)).toHaveLength(1);
  expect(
    (await firestore.doc(`deletedAccounts/${gone.uid}`).get()).exists,
  ).toBe(false);
});

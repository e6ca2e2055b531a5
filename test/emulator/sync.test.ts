import fc from 'fast-check';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { LIMITS } from '../../contracts/limits';
import * as admin from '../../dev/account/emulatorAdmin';
import { HOST, PORTS, PROJECT_ID, urlOf } from '../../dev/addresses';
import { createCloudData } from '../../src/api/cloud/firebaseCloudData';
import { readCopy } from '../../src/api/cloud/readCopy';
import {
  COLLECTIONS,
  listKey,
  SETTINGS_KEY,
} from '../../src/domain/sync/content';
import { newList, withListings } from '../../src/domain/sync/listEdits';
import { MOST_MARKS } from '../../src/domain/sync/listSize';
import { addSymbols, saveNote } from '../../src/store/userData/edits';
import {
  addList,
  launchPhone,
  listing,
  listNames,
  noteOn,
  symbolsIn,
} from '../support/phone';
import { histories, play } from '../support/syncHistory';
import { expectConverged, expectNothingLost } from '../support/syncPromises';
import { newAccount } from './support/accounts';

setLogLevel('silent');
const launched = [];

afterEach(() => {
  launched.splice(0).forEach(phone => phone.kill());
  return Promise.all(getApps().map(deleteApp));
});

async function connectAs(uid) {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    randomUUID(),
  );
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, urlOf('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  await signInWithCustomToken(auth, await admin.auth.createCustomToken(uid));
  return createCloudData({ auth, openFirestore: async () => firestore });
}

async function contentsUnder(user) {
  const below = await Promise.all(
    COLLECTIONS.map(name => user.collection(name).get()),
  );
  return Object.fromEntries(
    [await user.get(), ...below.flatMap(({ docs }) => docs)].map(snapshot => {
      const key = snapshot.ref.path.slice(user.path.length + 1) || SETTINGS_KEY;
      return [key, readCopy(key, snapshot.data())?.content];
    }),
  );
}

async function newWorld({ full }) {
  const { uid } = await newAccount({ full });
  const user = admin.firestore.doc(`users/${uid}`);
  const phones = await Promise.all(
    [1, 2, 3].map(async () => launchPhone(await connectAs(uid), { uid })),
  );
  launched.push(...phones);

  async function converged(triesLeft = 400) {
    await wait(250);
    try {
      expectConverged(phones, await contentsUnder(user));
    } catch (error) {
      await (triesLeft > 0 ? converged(triesLeft - 1) : Promise.reject(error));
    }
  }
  await converged();
  const setFull = isFullVersion =>
    user.set({ userId: uid, isFullVersion }, { merge: true });
  return { uid, user, phones, wait, setFull, converged };
}

test('random histories converge and lose nothing through the real client and rules', async () => {
  const samples = fc.sample(histories(25, 30), { seed: 382, numRuns: 8 });
  await Promise.all(
    samples.map(async (steps, index) => {
      const world = await newWorld({ full: index % 2 === 0 });
      const accepted = await play(steps, world);
      await world.converged();
      expectNothingLost(world.phones, accepted);
    }),
  );
}, 180_000);

test('three phones that write one list at the same moment keep every symbol', async () => {
  const { phones, converged } = await newWorld({ full: false });
  const id = addList(phones[0], 'Race');
  await converged();
  phones.forEach((phone, index) =>
    phone.dispatch(addSymbols(id, [listing(`S${index}`)])),
  );
  await converged();
  expect(symbolsIn(phones[0], id)).toEqual(['S0', 'S1', 'S2']);
});

test('unusual symbols pass through ids and maps, and a broken item is left out', async () => {
  const symbols = ['VOD.L', '^RUT', 'CL=F', '0005.HK', 'J&KBANK.NS', '7203'];
  const {
    phones: [writer, reader],
    user,
    converged,
  } = await newWorld({ full: false });
  const id = addList(writer, 'World', symbols);
  symbols.forEach(symbol => writer.dispatch(saveNote(symbol, symbol)));
  await converged();
  await admin.firestore
    .doc(`${user.path}/${listKey(id)}`)
    .update({ 'watchItems.BAD': 'not an item', name: 'Edited', revision: 9 });
  await converged();

  expect(listNames(reader)).toEqual(['Edited']);
  expect(symbolsIn(reader, id)).toEqual(symbols);
  expect(symbols.map(symbol => noteOn(reader, symbol))).toEqual(symbols);
});

test('the largest possible list fits in a document', async () => {
  const { uid } = await newAccount({ full: true });
  const long = '株'.repeat(200);
  const symbols = (count, letter) =>
    Array.from({ length: count }, (_, index) =>
      `${index}`.padStart(LIMITS.symbolLength, letter),
    );
  const content = withListings(
    {
      ...newList(
        { id: 'big', name: 'Big', tagColor: '#2A9CFF', position: 0 },
        1,
      ),
      removedItems: Object.fromEntries(
        symbols(MOST_MARKS, 'R').map(symbol => [symbol, Date.now()]),
      ),
    },
    symbols(LIMITS.symbolsPerList, 'S').map(symbol => ({
      symbol,
      name: long,
      exchange: long,
      sector: long,
    })),
    Date.now(),
  );
  const copy = { key: listKey('big'), content, revision: 1, deviceId: 'phone' };
  const cloud = await connectAs(uid);
  expect(await cloud.save(uid, { copy, claimsFreeList: false })).toBe(copy);
});

test('the client works only for the user who is signed in', async () => {
  const cloud = await connectAs((await newAccount()).uid);
  const copy = {
    key: 'notes/A',
    content: { deleted: true, updatedAt: 1 },
    revision: 1,
    deviceId: 'phone',
  };
  await expect(cloud.serverTime('other')).rejects.toMatchObject({
    code: 'signed-out',
  });
  await expect(cloud.save('other', { copy })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { extent } from 'd3-array';
import { openDB } from 'idb';
import type { KeyValueStore } from '../../src/platform/storage';

const NAME = 'user';
const TABLE = 'entries';

const database = openDB(NAME, 1, {
  upgrade: fresh => fresh.createObjectStore(TABLE),
});

async function getMany(keys: string[]): Promise<Record<string, string | null>> {
  const span = IDBKeyRange.bound(...(extent(keys) as [string, string]));
  const { store } = (await database).transaction(TABLE);
  const [found, texts] = await Promise.all([
    store.getAllKeys(span),
    store.getAll(span),
  ]);
  const saved = new Map(found.map((key, index) => [key, texts[index]]));
  return Object.fromEntries(keys.map(key => [key, saved.get(key) ?? null]));
}

/** On a phone AsyncStorage reads many records in one query. Its browser build would make a request for each. */
export const userStorage: KeyValueStore = Object.assign(
  createAsyncStorage(NAME),
  { getMany },
);

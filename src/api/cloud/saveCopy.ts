import {
  doc,
  runTransaction,
  serverTimestamp,
  type Firestore,
} from 'firebase/firestore';
import { idIn, SETTINGS_KEY, type CloudCopy } from '../../domain/sync/content';
import { RequestError } from '../RequestError';
import type { CloudWrite } from './CloudData';
import { readCopy } from './readCopy';

/** A transaction fails when offline, where a plain write would wait in memory. */
export function saveCopy(
  firestore: Firestore,
  uid: string,
  { copy, claimsFreeList }: CloudWrite,
): Promise<CloudCopy> {
  const { key, content, revision, deviceId } = copy;
  const user = doc(firestore, 'users', uid);
  const target = key === SETTINGS_KEY ? user : doc(user, key);

  return runTransaction(
    firestore,
    async transaction => {
      const stored = await transaction.get(target);
      if (stored.get('revision') >= revision) {
        const theirs = readCopy(key, stored.data());
        if (!theirs) {
          throw new RequestError('bad-reply', 'Update Goldrung to sync this.');
        }
        return theirs;
      }
      transaction.set(
        target,
        {
          ...content,
          userId: uid,
          revision,
          deviceId,
          syncedAt: serverTimestamp(),
        },
        // The settings share their document with the profile.
        { merge: target === user },
      );
      if (claimsFreeList) {
        transaction.set(
          user,
          { userId: uid, freeListId: idIn(key) },
          { merge: true },
        );
      }
      return copy;
    },
    // The queue has its own back-off.
    { maxAttempts: 1 },
  );
}

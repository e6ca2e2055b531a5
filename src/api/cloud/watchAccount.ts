import {
  collection,
  doc,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { profileSchema } from '../../../contracts/userData';
import {
  COLLECTIONS,
  SETTINGS_KEY,
  type Collection,
  type Cursors,
} from '../../domain/sync/content';
import type { CloudWatcher } from './CloudData';
import { readCopy } from './readCopy';

/** `syncedAt` is the time of the request, so two writes may commit in the other order. */
const CURSOR_OVERLAP_MS = 10_000;
const WITH_METADATA = { includeMetadataChanges: true };

export function watchAccount(
  firestore: Firestore,
  uid: string,
  since: Cursors,
  { onChanges, onLive, onError }: CloudWatcher,
): () => void {
  const user = doc(firestore, 'users', uid);
  const live = { user: false, watchLists: false, notes: false };

  function report(
    part: keyof typeof live,
    { fromCache }: SnapshotMetadata,
  ): void {
    live[part] = !fromCache;
    onLive(Object.values(live).every(Boolean));
  }

  function watchUser(): () => void {
    return onSnapshot(
      user,
      WITH_METADATA,
      snapshot => {
        // Out of reach, Firestore reports a missing document, which would undo a purchase.
        if (!snapshot.metadata.fromCache) {
          const data = snapshot.data() ?? {};
          const settings = readCopy(SETTINGS_KEY, data);
          onChanges({
            copies: settings ? [settings] : [],
            profile: profileSchema.safeParse(data).data,
          });
        }
        report('user', snapshot.metadata);
      },
      onError,
    );
  }

  function watchCollection(name: Collection): () => void {
    const from = Timestamp.fromMillis(since[name] - CURSOR_OVERLAP_MS);
    return onSnapshot(
      query(
        collection(user, name),
        where('syncedAt', '>', from),
        orderBy('syncedAt'),
      ),
      WITH_METADATA,
      snapshot => {
        const newest: Timestamp | undefined = snapshot.docs
          .at(-1)
          ?.get('syncedAt');
        onChanges({
          copies: snapshot
            .docChanges()
            .flatMap(
              change =>
                readCopy(`${name}/${change.doc.id}`, change.doc.data()) ?? [],
            ),
          // A cached result may have gaps, so it moves no cursor.
          cursors:
            newest && !snapshot.metadata.fromCache
              ? { [name]: newest.toMillis() }
              : {},
        });
        report(name, snapshot.metadata);
      },
      onError,
    );
  }

  const stops = [watchUser(), ...COLLECTIONS.map(watchCollection)];
  return () => stops.forEach(stop => stop());
}

import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { messageDocumentSchema } from './messageDocument';
import type { StoredMessage } from './Support';

function readMessage(document: QueryDocumentSnapshot): StoredMessage[] {
  const { data } = messageDocumentSchema.safeParse(document.data());
  return data ? [{ id: document.id, ...data }] : [];
}

export function watchThread(
  firestore: Firestore,
  uid: string,
  listener: (thread: StoredMessage[] | null) => void,
  onRefused: () => void,
): () => void {
  return onSnapshot(
    // Ordering by sentAt here would leave out every reply that lacks one.
    query(collection(firestore, 'messages'), where('userId', '==', uid)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) =>
      listener(metadata.fromCache ? null : docs.flatMap(readMessage)),
    onRefused,
  );
}

export async function storeMessage(
  firestore: Firestore,
  userId: string,
  { id, body }: Pick<StoredMessage, 'id' | 'body'>,
): Promise<void> {
  const document = doc(firestore, 'messages', id);
  const fields = {
    userId,
    fromSupport: false,
    body,
    sentAt: serverTimestamp(),
  };
  // With no connection a plain write waits for ever, while a transaction fails.
  await runTransaction(
    firestore,
    async transaction => transaction.set(document, fields),
    { maxAttempts: 1 },
  ).catch(async error => {
    // The rules refuse a second write, which is what a retry after a lost reply is.
    const alreadyStored =
      error.code === 'permission-denied' &&
      (await getDocFromServer(document)).exists();
    if (!alreadyStored) {
      throw error;
    }
  });
}

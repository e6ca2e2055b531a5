import type { Firestore } from 'firebase-admin/firestore';
import type { GooglePlay } from './googlePlay';
import { fileStatement } from './ledger';

/** Each run covers Google's whole window, so it makes up for any that failed. */
export async function revokeVoidedPurchases(
  firestore: Firestore,
  googlePlay: GooglePlay,
): Promise<void> {
  for (const statement of await googlePlay.listVoided()) {
    await fileStatement(firestore, statement);
  }
}

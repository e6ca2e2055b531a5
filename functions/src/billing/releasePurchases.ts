import type { Firestore } from 'firebase-admin/firestore';
import { purchasesOf } from './ledger';

/** Frees a deleted account's purchases for another. The records stay, so a revoked one stays revoked. */
export async function releasePurchases(
  firestore: Firestore,
  uid: string,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const owned = await transaction.get(purchasesOf(firestore, uid));
    owned.forEach(({ ref }) => transaction.update(ref, { userId: null }));
  });
}

import type {
  CollectionReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { Receipt, Verdict } from '../../../contracts/billing';

/** What a store has vouched for about one purchase. */
export type Statement = {
  store: Receipt['store'];
  /** Stays the same when the purchase is restored. */
  id: string;
  revoked: boolean;
  /** Statements arrive in any order. Of two about one purchase, the higher stands. */
  revision: number;
};

type PurchaseRecord = Omit<Statement, 'id'> & { userId: string | null };

function purchases(firestore: Firestore): CollectionReference {
  return firestore.collection('purchases');
}

export function purchasesOf(firestore: Firestore, uid: string): Query {
  return purchases(firestore).where('userId', '==', uid);
}

function revise(
  known: PurchaseRecord | undefined,
  statement: Statement,
  claimant: string | null,
): PurchaseRecord {
  const { store, revoked, revision } =
    known && known.revision >= statement.revision ? known : statement;
  const owner = known?.userId ?? null;
  if (revoked) {
    return { store, revoked, revision, userId: owner };
  }
  // Bought again after a refund, it belongs to whoever paid this time.
  const userId = known?.revoked ? (claimant ?? owner) : (owner ?? claimant);
  return { store, revoked, revision, userId };
}

/**
 * Files a statement, gives an unowned purchase to `claimant`, and keeps its
 * owner's isFullVersion in step. Records are never deleted, so a receipt from
 * before a refund unlocks nothing.
 */
export async function fileStatement(
  firestore: Firestore,
  statement: Statement,
  claimant: string | null = null,
): Promise<Verdict> {
  const key = createHash('sha256')
    .update(`${statement.store}:${statement.id}`)
    .digest('hex');
  const document = purchases(firestore).doc(key);

  const filed = await firestore.runTransaction(async transaction => {
    const known = (await transaction.get(document)).data() as
      PurchaseRecord | undefined;
    const record = revise(known, statement, claimant);
    const { userId } = record;
    if (known?.revision === record.revision && known.userId === userId) {
      return record;
    }
    if (userId !== null) {
      const owned = await transaction.get(purchasesOf(firestore, userId));
      const isFullVersion =
        !record.revoked ||
        owned.docs.some(other => other.id !== key && !other.get('revoked'));
      transaction.set(
        firestore.collection('users').doc(userId),
        { userId, isFullVersion },
        { merge: true },
      );
    }
    transaction.set(document, record);
    return record;
  });

  if (filed.revoked) {
    return 'revoked';
  }
  return claimant === null || claimant === filed.userId
    ? 'paid'
    : 'other-account';
}

import type { Firestore } from 'firebase-admin/firestore';
import { linkDocument } from './records';
import { revokeToken } from './revokeToken';

/**
 * Revokes a user's token and removes all their social documents. The link holds
 * its server's address and client, so the deployed entry and the dev entry both
 * build it as `uid => forgetSocialLink(firestore, uid)`, with no parameter or
 * secret. A social server that is down does not make it fail.
 */
export async function forgetSocialLink(
  firestore: Firestore,
  uid: string,
): Promise<void> {
  const document = linkDocument(firestore, uid);
  await revokeToken((await document.get()).data());
  await firestore.recursiveDelete(document);
}

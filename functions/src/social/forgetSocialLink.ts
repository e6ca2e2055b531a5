import type { Firestore } from 'firebase-admin/firestore';
import { unlink } from './unlink';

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
  await unlink(firestore, uid);
}

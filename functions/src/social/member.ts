import type { Firestore } from 'firebase-admin/firestore';
import type { SocialLink } from '../../../contracts/social';
import { Refusal } from '../http/Refusal';
import { linkDocument, type LinkRecord } from './records';
import type { Connection } from './upstream';

/** A request by someone who is signed in to the app. */
export type Visit = Connection & { firestore: Firestore; uid: string };

/** A visit that carries the user's token for the social server. */
export type MemberVisit = Visit & { token: string; accountId: string };

export class NotLinked extends Refusal {
  constructor(wasLinked: boolean) {
    super(
      'forbidden',
      wasLinked
        ? 'The link to your social account has ended. Link it again.'
        : 'Link your social account to do this.',
    );
  }
}

async function readLink({
  firestore,
  uid,
  url,
}: Visit): Promise<LinkRecord | undefined> {
  const link = (await linkDocument(firestore, uid).get()).data();
  return link?.url === url ? link : undefined;
}

export async function describeLink(visit: Visit): Promise<SocialLink> {
  const link = await readLink(visit);
  return link
    ? { status: link.token ? 'linked' : 'revoked', handle: link.handle }
    : { status: 'unlinked' };
}

/** Asked without masto, which loses the status of an error that is not JSON. */
async function isRevoked({
  url,
  signal,
  token,
}: MemberVisit): Promise<boolean> {
  try {
    const response = await fetch(`${url}/api/v1/accounts/verify_credentials`, {
      headers: { authorization: `Bearer ${token}` },
      signal,
    });
    await response.body?.cancel();
    return [401, 422].includes(response.status);
  } catch {
    return false;
  }
}

function dropToken({ firestore, uid, token }: MemberVisit): Promise<void> {
  const document = linkDocument(firestore, uid);
  return firestore.runTransaction(async transaction => {
    if ((await transaction.get(document)).data()?.token === token) {
      transaction.update(document, { token: null });
    }
  });
}

/** Does `work` with the user's token. Throws NotLinked if there is none, or it was revoked. */
export async function asMember<Value>(
  visit: Visit,
  work: (member: MemberVisit) => Promise<Value>,
): Promise<Value> {
  const link = await readLink(visit);
  if (!link?.token) {
    throw new NotLinked(link !== undefined);
  }
  const member = { ...visit, token: link.token, accountId: link.accountId };
  try {
    return await work(member);
  } catch (error) {
    const refused = error instanceof Refusal && error.code === 'upstream';
    if (refused && (await isRevoked(member))) {
      await dropToken(member);
      throw new NotLinked(true);
    }
    throw error;
  }
}

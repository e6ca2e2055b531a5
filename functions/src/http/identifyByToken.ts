import type { Auth } from 'firebase-admin/auth';
import { identifyByAddress, type IdentifyCaller } from './caller';
import { Refusal } from './Refusal';

const ENDED = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

/** The token is genuine, but its account is no more. */
export class AccountGone extends Refusal {
  constructor() {
    super('signed-out', 'This account has been deleted.');
  }
}

/** An outage at Firebase is our fault, and no reason to sign in again. */
function refuseToken(error: { code: string }): never {
  if (error.code === 'auth/user-not-found') {
    throw new AccountGone();
  }
  throw ENDED.includes(error.code)
    ? new Refusal('signed-out', 'Your sign-in has ended. Sign in again.')
    : error;
}

/** Adds the uid of a caller who sends a Firebase ID token. */
export function identifyByToken(auth: Auth): IdentifyCaller {
  return async request => {
    const caller = identifyByAddress(request);
    const token = request.get('authorization')?.replace(/^Bearer /, '');
    if (!token) {
      return caller;
    }
    const { uid } = await auth.verifyIdToken(token, true).catch(refuseToken);
    return { ...caller, uid };
  };
}

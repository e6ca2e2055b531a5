import type { Auth } from 'firebase-admin/auth';
import { identifyByAddress, type IdentifyCaller } from './caller';
import { Refusal } from './Refusal';

/** Adds the uid of a caller who sends a Firebase ID token. */
export function identifyByToken(auth: Auth): IdentifyCaller {
  return async request => {
    const caller = identifyByAddress(request);
    const token = request.get('authorization')?.replace(/^Bearer /, '');
    if (!token) {
      return caller;
    }
    const { uid } = await auth.verifyIdToken(token, true).catch(() => {
      throw new Refusal('signed-out', 'Your sign-in has ended. Sign in again.');
    });
    return { ...caller, uid };
  };
}

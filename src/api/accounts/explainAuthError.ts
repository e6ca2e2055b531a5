import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';

const MESSAGES: Record<string, string> = {
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]:
    'Could not reach the server. Check your connection.',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]:
    'Too many tries. Wait a few minutes and try again.',
  [AuthErrorCodes.USER_DISABLED]: 'This account has been disabled.',
  [AuthErrorCodes.NEED_CONFIRMATION]:
    'This address already has an account. Sign in with an e-mail code.',
};

/** Firebase words its errors for programmers. */
export function explainAuthError(error: unknown): never {
  const known = error instanceof FirebaseError && MESSAGES[error.code];
  throw new Error(known || 'Signing in failed. Try again in a moment.');
}

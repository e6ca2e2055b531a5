import type { Auth } from 'firebase-admin/auth';
import { Refusal } from '../http/Refusal';

async function claimExisting(auth: Auth, email: string): Promise<string> {
  const { uid, disabled, emailVerified, providerData } =
    await auth.getUserByEmail(email);
  if (disabled) {
    throw new Refusal('forbidden', 'This account has been disabled.');
  }
  if (!emailVerified) {
    // Whoever took this address without proving it must not keep a way in.
    await auth.revokeRefreshTokens(uid);
    await auth.updateUser(uid, {
      providersToUnlink: providerData.map(({ providerId }) => providerId),
    });
    // Unlinking a password can take the address with it.
    await auth.updateUser(uid, { email, emailVerified: true });
  }
  return uid;
}

/** The uid for an address that the caller has proved is theirs. */
export function claimAccount(auth: Auth, email: string): Promise<string> {
  return auth.createUser({ email, emailVerified: true }).then(
    ({ uid }) => uid,
    error =>
      error.code === 'auth/email-already-exists'
        ? claimExisting(auth, email)
        : Promise.reject(error),
  );
}

import { claimAccount } from '../../functions/src/account/claimAccount';
import { auth, firestore } from './emulatorAdmin';

type Login = { email: string; full: boolean };

const TEST_LOGINS: Login[] = [
  { email: 'free@goldrung.test', full: false },
  { email: 'full@goldrung.test', full: true },
];

/** Gives the account's uid. An account that is already there keeps its data. */
export async function ensureAccount({ email, full }: Login): Promise<string> {
  const uid = await claimAccount(auth, email);
  if (full) {
    await firestore
      .doc(`users/${uid}`)
      .set({ userId: uid, isFullVersion: true }, { merge: true });
  }
  return uid;
}

/** Gives the addresses to sign in with. */
export async function seedTestLogins(): Promise<string[]> {
  await Promise.all(TEST_LOGINS.map(ensureAccount));
  return TEST_LOGINS.map(({ email }) => email);
}

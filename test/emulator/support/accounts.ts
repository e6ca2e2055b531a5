import { randomUUID } from 'node:crypto';
import { auth } from '../../../dev/account/emulatorAdmin';
import { ensureAccount } from '../../../dev/account/testLogins';
import { urlOf } from '../../../dev/addresses';

export const newEmail = () => `${randomUUID().slice(0, 13)}@goldrung.test`;

export async function newAccount({ full = false } = {}) {
  const email = newEmail();
  return { email, uid: await ensureAccount({ email, full }) };
}

export async function idTokenOf(uid) {
  const response = await fetch(
    `${urlOf('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        token: await auth.createCustomToken(uid),
        returnSecureToken: true,
      }),
    },
  );
  return (await response.json()).idToken;
}

/** Newest first. */
export async function mailTo(email, inboxUrl = urlOf('inbox')) {
  return (await fetch(`${inboxUrl}/mail/${encodeURIComponent(email)}`)).json();
}

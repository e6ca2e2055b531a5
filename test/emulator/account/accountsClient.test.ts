import { OAuthProvider, onAuthStateChanged } from 'firebase/auth';
import { request } from 'node:http';
import { auth } from '../../../dev/account/emulatorAdmin';
import { urlOf } from '../../../dev/addresses';
import { listen } from '../../../dev/listen';
import { createAccounts } from '../../../src/api/accounts/firebaseAccounts';
import { mailTo, newAccount, newEmail } from '../support/accounts';
import { startAccountServer } from '../support/accountServer';
import { connectPhone } from '../support/phoneConnection';

const open = [];
afterEach(() => Promise.all(open.splice(0).map(thing => thing.close())));

const vouchingFor = (providerId, email) => ({
  requestCredential: async () =>
    new OAuthProvider(providerId).credential({
      idToken: JSON.stringify({ sub: email, email, email_verified: true }),
    }),
});

/** `authServer` stands between the phone and Firebase Authentication. */
async function newPhone({ authServer, ...options } = {}) {
  const functions = await startAccountServer();
  const between = authServer && (await listen(authServer));
  const firebase = connectPhone(between?.url);
  open.push(...[functions, between, firebase].filter(Boolean));
  const accounts = createAccounts({
    firebase,
    functionsUrl: functions.url,
    providers: {},
    ...options,
  });
  const seen = [];
  await new Promise(resolve =>
    accounts.watch(user => resolve(seen.push(user))),
  );
  async function signInByCode(email, onlyAs?) {
    await accounts.sendCode(email);
    const [{ code }] = await mailTo(email);
    return accounts.signIn({ email, code }, onlyAs);
  }
  return { accounts, firebase, seen, signInByCode };
}

it('signs in with a mailed code, and out again', async () => {
  const user = await newAccount();
  const { accounts, seen, signInByCode } = await newPhone();
  await signInByCode(user.email);
  expect(await auth.verifyIdToken(await accounts.getIdToken())).toMatchObject(
    user,
  );

  await accounts.signOut();
  expect(await accounts.getIdToken()).toBeNull();
  expect(seen).toEqual([null, user, null]);
});

it.each(['google', 'apple'])(
  'reaches the address’s own account through %s',
  async provider => {
    const user = await newAccount();
    const { accounts, seen } = await newPhone({
      providers: { [provider]: vouchingFor(`${provider}.com`, user.email) },
    });
    expect(accounts.providers).toEqual([provider]);
    expect(await accounts.signIn({ provider })).toBe(true);
    expect(seen).toEqual([null, user]);
  },
);

it('never switches to another account when one is asked for', async () => {
  const [owner, stranger] = await Promise.all([newAccount(), newAccount()]);
  const { seen, signInByCode } = await newPhone();
  await signInByCode(owner.email);

  await expect(signInByCode(stranger.email, owner)).rejects.toThrow(
    'another account',
  );
  expect(await signInByCode(owner.email, owner)).toBe(true);
  expect(seen).toEqual([null, owner]);
});

describe('when Firebase misbehaves', () => {
  const providers = { google: vouchingFor('google.com', newEmail()) };

  it('stays signed out although the reply comes after the time-out', async () => {
    let release;
    const held = new Promise(resolve => (release = resolve));
    const { accounts, firebase, seen } = await newPhone({
      providers,
      timeoutMs: 50,
      async authServer(incoming, outgoing) {
        await held;
        const { url, method, headers } = incoming;
        incoming.pipe(
          request(urlOf('auth') + url, { method, headers }, reply =>
            reply.pipe(outgoing),
          ),
        );
      },
    });
    await expect(accounts.signIn({ provider: 'google' })).rejects.toThrow(
      'took too long',
    );

    release();
    await new Promise(resolve =>
      onAuthStateChanged(
        firebase.trialAuth,
        user => user && setImmediate(resolve),
      ),
    );
    expect(await accounts.getIdToken()).toBeNull();
    expect(seen).toEqual([null]);
  });

  const refusal = message => JSON.stringify({ error: { message } });
  it.each([
    [429, refusal('TOO_MANY_ATTEMPTS_TRY_LATER'), 'Too many tries'],
    [500, refusal('INTERNAL_ERROR'), 'Signing in failed'],
    [200, '<html>Hotel Wi-Fi</html>', 'Could not reach'],
    [200, '{"idToken":"ey', 'Could not reach'],
    [200, '', 'Could not reach'],
    [200, '{}', 'Signing in failed'],
  ])('explains a %i with the body %j', async (status, body, words) => {
    const { accounts, seen } = await newPhone({
      providers,
      authServer: (_request, response) => response.writeHead(status).end(body),
    });
    await expect(accounts.signIn({ provider: 'google' })).rejects.toThrow(
      words,
    );
    expect(seen).toEqual([null]);
  });
});

describe('deleting the account', () => {
  it('succeeds again after a lost reply, and leaves Apple out of it', async () => {
    const revoke = jest.fn();
    const { accounts, firebase } = await newPhone({
      providers: { apple: { revoke } },
    });
    await firebase.signInAs((await newAccount()).uid);
    expect(await accounts.deleteAccount()).toBe(true);
    expect(await accounts.deleteAccount()).toBe(true);
    expect(revoke).not.toHaveBeenCalled();
  });

  it('waits until an Apple sign-in has been revoked', async () => {
    const { uid, email } = await newAccount();
    const revoke = jest
      .fn()
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(new Error('Apple is down'))
      .mockResolvedValueOnce(true);
    const { accounts } = await newPhone({
      providers: { apple: { ...vouchingFor('apple.com', email), revoke } },
    });
    await accounts.signIn({ provider: 'apple' });

    expect(await accounts.deleteAccount()).toBe(false);
    await expect(accounts.deleteAccount()).rejects.toThrow('Apple is down');
    expect(await auth.getUser(uid)).toMatchObject({ email });

    expect(await accounts.deleteAccount()).toBe(true);
    expect(revoke).toHaveBeenLastCalledWith(await accounts.getIdToken());
    await expect(auth.getUser(uid)).rejects.toThrow();
  });
});

import { randomUUID } from 'node:crypto';
import { firestore } from '../../../dev/account/emulatorAdmin';
import { forgetSocialLink } from '../../../functions/src/social/forgetSocialLink';
import {
  clientDocument,
  linkDocument,
  linkRequestDocument,
} from '../../../functions/src/social/records';
import { authorise, startFunction, startLocalSocial } from './localSocial';

jest.mock('firebase-functions/logger');

const EXPIRED = 'That sign-in has expired. Link again.';
const post = { draftId: 'a', text: 'Hello' };

test('linking uses PKCE, and the verifier stays in the function', async () => {
  const { clientOf } = await startLocalSocial();
  const uid = randomUUID();
  const social = clientOf(uid);
  expect(await social.link()).toEqual({ status: 'unlinked' });

  const start = await social.startLink();
  const { verifier, client } = (
    await linkRequestDocument(firestore, uid).get()
  ).data();
  expect(start.url).toContain('code_challenge_method=S256');
  expect(start.url).not.toContain(verifier);
  expect(start.url).not.toContain(client.clientSecret);

  await social.finishLink(await authorise(start.url, 'sample_a'));
  expect(await social.link()).toEqual({ status: 'linked', handle: 'sample_a' });
});

test('a state works once, and only for the account that asked', async () => {
  const { clientOf } = await startLocalSocial();
  const [owner, other] = [clientOf(randomUUID()), clientOf(randomUUID())];
  const grant = await authorise((await owner.startLink()).url, 'sample_a');
  await other.startLink();

  await expect(other.finishLink(grant)).rejects.toThrow(EXPIRED);
  await owner.finishLink(grant);
  await expect(owner.finishLink(grant)).rejects.toThrow(EXPIRED);
});

test('a code is refused with the state of another sign-in', async () => {
  const { clientOf } = await startLocalSocial();
  const social = clientOf(randomUUID());
  const { code } = await authorise((await social.startLink()).url, 'sample_a');
  const { state } = await social.startLink();
  await expect(social.finishLink({ code, state })).rejects.toThrow(
    'invalid_grant',
  );
});

test('a state expires after half an hour', async () => {
  const { clientOf } = await startLocalSocial();
  const uid = randomUUID();
  const grant = await authorise(
    (await clientOf(uid).startLink()).url,
    'sample_a',
  );
  await linkRequestDocument(firestore, uid).update({
    startedAt: Date.now() - 31 * 60_000,
  });
  await expect(clientOf(uid).finishLink(grant)).rejects.toThrow(EXPIRED);
});

test('the app registers once, and again if the server forgets it', async () => {
  const { clientOf, url } = await startLocalSocial();
  const clientId = async () =>
    new URL((await clientOf(randomUUID()).startLink()).url).searchParams.get(
      'client_id',
    );
  const first = await clientId();
  expect(await clientId()).toBe(first);

  await clientDocument(firestore, url).update({ clientId: 'forgotten' });
  expect([first, 'forgotten']).not.toContain(await clientId());
});

test('writing needs a sign-in and a link', async () => {
  const { guest, clientOf } = await startLocalSocial();
  await expect(guest.startLink()).rejects.toThrow('Sign in to do this.');
  await expect(guest.publish(post)).rejects.toThrow('Sign in to do this.');
  await expect(clientOf(randomUUID()).publish(post)).rejects.toThrow(
    'Link your social account',
  );
});

test.each([
  ['post', user => expect(user.publish(post)).rejects.toThrow('Link it again')],
  [
    'read',
    user =>
      expect(user.posts('$MSFT', null)).resolves.toMatchObject({
        linked: false,
      }),
  ],
])(
  'a %s finds out that the token was revoked, and linking again mends it',
  async (_, meet) => {
    const { linkedUser, revokeTokensOf } = await startLocalSocial();
    const user = await linkedUser();
    await revokeTokensOf(user.handle);
    await meet(user);
    expect(await user.link()).toEqual({
      status: 'revoked',
      handle: user.handle,
    });

    await linkedUser(user.uid, user.handle);
    await expect(user.publish(post)).resolves.toHaveProperty('postId');
  },
);

test('linking another account revokes the first one’s token', async () => {
  const { linkedUser, revokeTokensOf } = await startLocalSocial();
  const first = await linkedUser();
  const second = await linkedUser(first.uid);
  expect(await revokeTokensOf(first.handle)).toBe(0);
  expect(await revokeTokensOf(second.handle)).toBe(1);
});

test('a token is not used with a server that did not issue it', async () => {
  const { uid } = await (await startLocalSocial()).linkedUser();
  const moved = (await startLocalSocial()).clientOf(uid);
  expect(await moved.posts('$MSFT', null)).toMatchObject({ linked: false });
  expect(await moved.link()).toEqual({ status: 'unlinked' });
});

test.each([
  ['unlinking', user => user.unlink()],
  ['deleting the account', user => forgetSocialLink(firestore, user.uid)],
])('%s revokes the token and leaves no document', async (_, leave) => {
  const { linkedUser, revokeTokensOf } = await startLocalSocial();
  const user = await linkedUser();
  await user.publish(post);
  await user.startLink();
  await leave(user);

  const document = linkDocument(firestore, user.uid);
  expect(await revokeTokensOf(user.handle)).toBe(0);
  expect((await document.get()).exists).toBe(false);
  expect(await document.listCollections()).toEqual([]);
});

test.each(['', 'social.example'])(
  'with %j for a server, the function says what to set',
  async url => {
    const social = (await startFunction({ url }))(randomUUID());
    for (const call of [
      () => social.posts('$MSFT', null),
      social.trends,
      social.startLink,
    ]) {
      await expect(call()).rejects.toThrow('SOCIAL_SERVER_URL');
    }
  },
);

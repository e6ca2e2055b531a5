import { firestore } from '../../../dev/account/emulatorAdmin';
import { linkDocument } from '../../../functions/src/social/records';
import {
  ownPosts,
  startFunction,
  startLocalSocial,
  textOf,
} from './localSocial';

jest.mock('firebase-functions/logger');

async function readAll(social, keyword) {
  const all = [];
  let cursor = null;
  do {
    const page = await social.posts(keyword, cursor);
    all.push(...page.posts);
    cursor = page.next;
  } while (cursor);
  return all;
}

describe('reading', () => {
  test('pages run to the end with no gap and no repeat', async () => {
    const { guest } = await startLocalSocial();
    const posts = await readAll(guest, '$brk.b');
    expect(
      posts.map(post => Number(/Sample post (\d+)/.exec(textOf(post))[1])),
    ).toEqual(Array.from({ length: 600 }, (_, index) => index + 1));
    expect(textOf(posts[0])).toContain('#BRKB');
  });

  test('a linked reader gets search results merged in by time, across pages', async () => {
    const user = await (await startLocalSocial()).linkedUser();
    const texts = Array.from(
      { length: 25 },
      (_, index) => `${index} ${index % 3 ? 'retracements' : '#retracements'}`,
    );
    for (const text of texts) {
      await user.publish({ draftId: 'a', text });
    }
    expect((await readAll(user, 'retracements')).map(textOf)).toEqual(
      texts.reverse(),
    );
  });

  test('unlinked readers share a cache, however they spell the keyword', async () => {
    const { guest, clientOf, spoil } = await startLocalSocial();
    const page = await guest.posts('$MSFT', null);
    await spoil('/api', '500');
    expect(await guest.posts('#msft', null)).toEqual(page);
    expect(await clientOf('unlinked').posts(' Msft ', null)).toEqual(page);
  });

  test('what a linked reader sees stays out of that cache', async () => {
    const { guest, linkedUser } = await startLocalSocial();
    const user = await linkedUser();
    await user.publish({ draftId: 'a', text: 'retracements' });
    expect((await user.posts('retracements', null)).posts).toHaveLength(1);
    expect((await guest.posts('retracements', null)).posts).toEqual([]);
  });

  test('after a 429, no unlinked read is sent until the allowance returns', async () => {
    const { guest, spoil } = await startLocalSocial();
    await spoil('msft', '429');
    for (const keyword of ['$MSFT', '$NVDA']) {
      await expect(guest.posts(keyword, null)).rejects.toThrow(
        'Try again in 3 minutes.',
      );
    }
  });

  test('each caller has an allowance of their own', async () => {
    const { guest, clientOf } = await startLocalSocial({
      requestsPerMinute: 2,
    });
    expect(await guest.trends()).toContain('earnings');
    expect(await guest.limits()).toEqual({
      characters: 500,
      charactersPerUrl: 23,
    });
    await expect(guest.trends()).rejects.toMatchObject({
      code: 'rate-limited',
    });
    expect(await clientOf('another').trends()).toContain('earnings');
  });

  test.each(['..', '1/context', '1?a=b', ''])('%j is no post id', async id => {
    const { guest } = await startLocalSocial();
    await expect(guest.thread(id)).rejects.toThrow('postId: is not an id');
  });
});

describe('posting', () => {
  test('a reply joins its thread', async () => {
    const user = await (await startLocalSocial()).linkedUser();
    const first = await user.publish({ draftId: 'a', text: '<b>1 & 2</b>' });
    const reply = await user.publish({
      draftId: 'b',
      text: 'Yes',
      parentId: first.postId,
    });
    expect((await user.thread(first.postId)).replies.map(textOf)).toEqual([
      'Yes',
    ]);
    expect((await user.thread(reply.postId)).earlier.map(textOf)).toEqual([
      '<b>1 & 2</b>',
    ]);
  });

  test('a reply is no more public than its parent', async () => {
    const { linkedUser, url } = await startLocalSocial();
    const user = await linkedUser();
    const { token } = (await linkDocument(firestore, user.uid).get()).data();
    const parent = await fetch(`${url}/api/v1/statuses`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}` },
      body: new URLSearchParams({
        status: 'Between us',
        visibility: 'private',
      }),
    }).then(response => response.json());

    const { postId } = await user.publish({
      draftId: 'a',
      text: 'Yes',
      parentId: parent.id,
    });
    const reply = await fetch(`${url}/api/v1/statuses/${postId}`);
    expect(await reply.json()).toMatchObject({ visibility: 'private' });
  });

  test('a refusal says why, and leaves the link alone', async () => {
    const user = await (await startLocalSocial()).linkedUser();
    await expect(
      user.publish({ draftId: 'a', text: 'x'.repeat(501) }),
    ).rejects.toThrow('character limit of 500');
    await expect(
      user.publish({ draftId: 'a', text: 'Yes', parentId: '1' }),
    ).rejects.toThrow('replying to is gone');
    expect(await user.link()).toMatchObject({ status: 'linked' });
  });

  test('blocking, unblocking and reporting reach the server', async () => {
    const user = await (await startLocalSocial()).linkedUser();
    const newest = async () => (await user.posts('$MSFT', null)).posts[0];
    const { id: postId, author } = await newest();

    await user.setBlocked(author.id, true);
    expect((await newest()).author).not.toEqual(author);
    await user.setBlocked(author.id, false);
    expect((await newest()).author).toEqual(author);
    await expect(
      user.report({
        authorId: author.id,
        postId,
        category: 'spam',
        comment: '',
      }),
    ).resolves.toEqual({});
  });
});

describe('on a server that has forgotten the idempotency key', () => {
  const draft = {
    draftId: 'a',
    text: '@sample_a@elsewhere.example "A" & <B>\nhttps://example.com/a/long/path/that/gets/cut?x=1&y=2\n\n#MSFT',
  };
  const start = () => startLocalSocial({ keyMemoryMs: 0 });

  test.each(['time-out', 'cut-off body', 'HTML 500'])(
    'a retry does not post again when the first try succeeded, but ended in a %s',
    async fault => {
      const { linkedUser, spoil, url } = await start();
      const user = await linkedUser();
      const impatient = (await startFunction({ url, timeoutMs: 1000 }))(
        user.uid,
      );
      await spoil('"visibility"', fault, true);
      await expect(impatient.publish(draft)).rejects.toThrow(
        'The social server',
      );
      await spoil('"visibility"');

      const { postId } = await user.publish(draft);
      expect(await ownPosts(user, '$MSFT')).toMatchObject([{ id: postId }]);
    },
  );

  test('a retry posts when the first try did not', async () => {
    const { linkedUser, spoil } = await start();
    const user = await linkedUser();
    await spoil('"visibility"', '500');
    await expect(user.publish(draft)).rejects.toThrow('not answering properly');
    await spoil('"visibility"');
    await user.publish(draft);
    expect(await ownPosts(user, '$MSFT')).toHaveLength(1);
  });

  test('one draft sent twice at once, and again later, is posted once', async () => {
    const user = await (await start()).linkedUser();
    await Promise.allSettled([user.publish(draft), user.publish(draft)]);
    await user.publish(draft);
    expect(await ownPosts(user, '$MSFT')).toHaveLength(1);
  });

  test('a new draft with the same words is a new post', async () => {
    const user = await (await start()).linkedUser();
    await user.publish(draft);
    await user.publish({ ...draft, draftId: 'b' });
    expect(await ownPosts(user, '$MSFT')).toHaveLength(2);
  });
});

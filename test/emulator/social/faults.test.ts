import { FAULT_NAMES } from '../../../dev/social/faults';
import { authorise, startFunction, startLocalSocial } from './localSocial';

jest.mock('firebase-functions/logger');

const CODES = { 'time-out': 'timeout', '429': 'rate-limited' };

test.each(FAULT_NAMES)(
  'every route turns a %s into a plain refusal',
  async fault => {
    const { linkedUser, spoil, url } = await startLocalSocial();
    const user = await linkedUser();
    const [{ id: postId, author }] = (await user.posts('$MSFT', null)).posts;
    const grant = await authorise((await user.startLink()).url, user.handle);
    const calls = {
      posts: social => social.posts('$MSFT', null),
      thread: social => social.thread(postId),
      trends: social => social.trends(),
      limits: social => social.limits(),
      post: social => social.publish({ draftId: 'a', text: 'Hello' }),
      reply: social =>
        social.publish({ draftId: 'b', text: 'Yes', parentId: postId }),
      report: social =>
        social.report({
          authorId: author.id,
          postId,
          category: 'spam',
          comment: '',
        }),
      block: social => social.setBlocked(author.id, true),
      startLink: social => social.startLink(),
      finishLink: social => social.finishLink(grant),
      publicPosts: (_, guest) => guest.posts('$MSFT', null),
      publicThread: (_, guest) => guest.thread(postId),
    };
    const clientOf = await startFunction({
      url,
      timeoutMs: fault === 'time-out' ? 300 : undefined,
    });
    await spoil('/', fault);

    const outcomes = await Promise.all(
      Object.entries(calls).map(([name, call]) =>
        call(clientOf(user.uid), clientOf()).catch(({ code, message }) => ({
          name,
          code,
          message,
        })),
      ),
    );
    expect(outcomes).toEqual(
      Object.keys(calls).map(name => ({
        name,
        code: CODES[fault] ?? 'upstream',
        message: expect.stringMatching(/^The social server [\w .]+$/),
      })),
    );

    expect(await user.link()).toMatchObject({ status: 'linked' });
    expect(await clientOf(user.uid).unlink()).toEqual({ revoked: false });
    expect(await user.link()).toEqual({ status: 'unlinked' });
  },
);

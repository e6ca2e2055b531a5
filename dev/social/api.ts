import { Router, type Request } from 'express';
import { Board, type Entry } from './Board';
import type { OAuth } from './oauth';
import { TRENDING } from './samplePosts';
import { handleOf, Rejection, siteOf, wireAccount, wireStatus } from './wire';

const MOST_CHARACTERS = 500;
const CHARACTERS_PER_URL = 23;

function lengthOf(text: string): number {
  const counted = text
    .replace(/https?:\/\/\S+/g, 'x'.repeat(CHARACTERS_PER_URL))
    .replace(/(@\w+)@[\w.-]+\w/g, '$1');
  return [...new Intl.Segmenter().segment(counted)].length;
}

/** The part of Mastodon's client API that the feed uses. */
export function createApi({ readerOf }: OAuth, keyMemoryMs: number): Router {
  const board = new Board();
  const blocks = new Set<string>();
  const postsByKey = new Map<string, Entry>();

  function userOf(request: Request, scope: string): string {
    const handle = readerOf(request, scope);
    if (!handle) {
      throw new Rejection(401, 'The access token is invalid');
    }
    return handle;
  }

  function entryOf(id: string): Entry {
    const entry = board.find(id);
    if (!entry) {
      throw new Rejection(404, 'Record not found');
    }
    return entry;
  }

  function render(request: Request, entries: Entry[]): object[] {
    return entries.map(entry =>
      wireStatus(entry, board.repliesTo(entry).length, siteOf(request)),
    );
  }

  function pageOf(request: Request, entries: Entry[]): object[] {
    const reader = readerOf(request, 'read:statuses');
    const { max_id: maxId, limit = 20, offset = 0 } = request.query;
    const page = entries
      .filter(({ id }) => !maxId || id < String(maxId))
      .filter(({ handle }) => !blocks.has(`${reader} ${handle}`))
      .slice(Number(offset))
      .slice(0, Math.min(Number(limit), 40));
    return render(request, page);
  }

  function post(request: Request): Entry {
    const handle = userOf(request, 'write:statuses');
    const { status: text, in_reply_to_id: parentId, visibility } = request.body;
    const key = `${handle} ${request.get('idempotency-key') ?? Math.random()}`;
    const earlier = postsByKey.get(key);
    if (earlier && Date.now() < earlier.createdAt + keyMemoryMs) {
      return earlier;
    }
    if (lengthOf(text) > MOST_CHARACTERS) {
      throw new Rejection(
        422,
        `Validation failed: Text character limit of ${MOST_CHARACTERS} exceeded`,
      );
    }
    const entry = board.add({
      handle,
      text,
      visibility,
      parentId: parentId && entryOf(parentId).id,
      createdAt: Date.now(),
    });
    postsByKey.set(key, entry);
    return entry;
  }

  return (
    Router()
      .get('/v2/instance', (_request, response) =>
        response.json({
          configuration: {
            statuses: {
              max_characters: MOST_CHARACTERS,
              characters_reserved_per_url: CHARACTERS_PER_URL,
            },
          },
        }),
      )
      .get('/v1/trends/tags', (_request, response) =>
        response.json(TRENDING.map(name => ({ name, history: [] }))),
      )
      .get('/v1/timelines/tag/:name', (request, response) => {
        const tag = request.params.name.toLowerCase();
        response.json(pageOf(request, board.tagged(tag, siteOf(request))));
      })
      // Strangers must opt in to being found, so this finds only the reader's own posts.
      .get('/v2/search', (request, response) => {
        const words = String(request.query.q).toLowerCase();
        const found = board
          .writtenBy(readerOf(request, 'read:search') ?? '')
          .filter(({ text }) => text.toLowerCase().includes(words));
        response.json({
          statuses: pageOf(request, found),
          hashtags: [],
          accounts: [],
        });
      })
      .get('/v1/statuses/:id', (request, response) => {
        readerOf(request, 'read:statuses');
        response.json(render(request, [entryOf(request.params.id)])[0]);
      })
      .get('/v1/statuses/:id/context', (request, response) => {
        const entry = entryOf(request.params.id);
        response.json({
          ancestors: render(request, board.ancestorsOf(entry)),
          descendants: render(request, board.descendantsOf(entry)),
        });
      })
      .post('/v1/statuses', (request, response) =>
        response.json(render(request, [post(request)])[0]),
      )
      .get('/v1/accounts/verify_credentials', (request, response) =>
        response.json(wireAccount(userOf(request, 'read:accounts'))),
      )
      .get('/v1/accounts/:id/statuses', (request, response) =>
        response.json(
          pageOf(request, board.writtenBy(handleOf(request.params.id))),
        ),
      )
      .post('/v1/accounts/:id/:action', (request, response) => {
        const { id, action } = request.params;
        const pair = `${userOf(request, 'write:blocks')} ${handleOf(id)}`;
        blocks[action === 'block' ? 'add' : 'delete'](pair);
        response.json({ id, blocking: blocks.has(pair) });
      })
      .post('/v1/reports', (request, response) => {
        userOf(request, 'write:reports');
        const { account_id: accountId, status_ids: statusIds } = request.body;
        if (entryOf(statusIds[0]).handle !== handleOf(accountId)) {
          throw new Rejection(404, 'Record not found');
        }
        response.json({ id: '1', action_taken: false, ...request.body });
      })
  );
}

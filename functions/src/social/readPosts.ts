import { z } from 'zod';
import { tagOf, type Cursor, type PostPage } from '../../../contracts/social';
import { statusListSchema, toPosts, type Status } from './statuses';
import { ask, type Connection } from './upstream';

const PAGE_SIZE = 20;

/** Search needs a token and a server set up for it, so the feed does without when it fails. */
async function search(
  connection: Connection,
  keyword: string,
  offset: number,
): Promise<Status[]> {
  if (!connection.token || keyword.startsWith('#')) {
    return [];
  }
  return ask(connection, z.object({ statuses: statusListSchema }), ({ rest }) =>
    rest.v2.search.list({
      q: keyword.replace(/^\$/, ''),
      type: 'statuses',
      limit: PAGE_SIZE,
      offset,
    }),
  ).then(
    ({ statuses }) => statuses,
    () => [],
  );
}

/** The next page of the keyword's tag timeline and its search results, merged newest first. */
export async function readPosts(
  connection: Connection,
  keyword: string,
  { after, found = 0 }: Cursor,
): Promise<PostPage> {
  const [tagged, matching] = await Promise.all([
    ask(connection, statusListSchema, ({ rest }) =>
      rest.v1.timelines.tag
        .$select(tagOf(keyword).toLowerCase())
        .list({ limit: PAGE_SIZE, maxId: after }),
    ),
    search(connection, keyword, found),
  ]);
  const byId = new Map([...tagged, ...matching].map(one => [one.id, one]));
  const page = [...byId.values()]
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, PAGE_SIZE);
  const isOnPage = ({ id }: Status): boolean => page.some(one => one.id === id);
  const next = {
    after: tagged.findLast(isOnPage)?.id ?? after,
    found: found + matching.filter(isOnPage).length,
  };
  return {
    posts: toPosts(page),
    next: page.length > 0 ? next : null,
    linked: connection.token !== undefined,
  };
}

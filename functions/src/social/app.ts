import type { Express } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import {
  blockEndpoint,
  finishLinkEndpoint,
  linkEndpoint,
  postLimitsEndpoint,
  postsEndpoint,
  publishEndpoint,
  reportEndpoint,
  startLinkEndpoint,
  tagOf,
  threadEndpoint,
  trendsEndpoint,
  unlinkEndpoint,
} from '../../../contracts/social';
import { requireUid, type Caller, type IdentifyCaller } from '../http/caller';
import { createRateLimit } from '../http/rateLimit';
import { Refusal } from '../http/Refusal';
import { route, serveRoutes } from '../http/serveRoutes';
import { finishLink, startLink } from './linking';
import { asMember, describeLink, NotLinked, type Visit } from './member';
import { report, setBlocked } from './moderation';
import { createPublicReads } from './publicReads';
import { publish } from './publish';
import { readPosts } from './readPosts';
import { readLimits, readThread, readTrends } from './reads';
import { webUrlOf } from './spans';
import { unlink } from './unlink';
import type { Connection } from './upstream';

/** For all of one request's calls together: the app stops waiting after 15 s. */
const TIMEOUT_MS = 10_000;
const FRESH_SECONDS = { posts: 30, thread: 30, trends: 300, limits: 3600 };

export type SocialOptions = {
  /** The Mastodon-compatible server. Empty when the operator has set none. */
  url: string;
  redirectUri: string;
  firestore: Firestore;
  identify: IdentifyCaller;
  /** For each account, or for each address of callers who are signed out. */
  requestsPerMinute: number;
  timeoutMs?: number;
};

export function createSocialApp(options: SocialOptions): Express {
  const { firestore, redirectUri, timeoutMs = TIMEOUT_MS } = options;
  const server = webUrlOf(options.url);
  const spend = createRateLimit(options.requestsPerMinute);
  const readPublic = createPublicReads();

  function connect(): Connection {
    if (!server) {
      throw new Refusal(
        'not-configured',
        'The feed is not set up: the server has no web address in SOCIAL_SERVER_URL.',
      );
    }
    const signal = AbortSignal.timeout(timeoutMs);
    return { url: new URL(server).origin, signal };
  }

  function visitOf(caller: Caller): Visit {
    return { ...connect(), firestore, uid: requireUid(caller) };
  }

  /** Reads with the caller's token if there is one, and from the shared cache if not. */
  function readFor<Value extends object>(
    { uid }: Caller,
    [kind, ...key]: ['posts' | 'thread', ...(string | undefined)[]],
    read: (connection: Connection) => Promise<Value>,
  ): Promise<Value> {
    const connection = connect();
    const publicly = (): Promise<Value> =>
      readPublic([kind, ...key].join('/'), FRESH_SECONDS[kind], () =>
        read(connection),
      );
    return uid === null
      ? publicly()
      : asMember({ ...connection, firestore, uid }, read).catch(error =>
          error instanceof NotLinked ? publicly() : Promise.reject(error),
        );
  }

  const routes = [
    route(postsEndpoint, ({ keyword, ...cursor }, caller) =>
      readFor(
        caller,
        ['posts', tagOf(keyword).toLowerCase(), cursor.after],
        connection => readPosts(connection, keyword, cursor),
      ),
    ),
    route(threadEndpoint, ({ postId }, caller) =>
      readFor(caller, ['thread', postId], connection =>
        readThread(connection, postId),
      ),
    ),
    route(trendsEndpoint, () =>
      readPublic('trends', FRESH_SECONDS.trends, () => readTrends(connect())),
    ),
    route(postLimitsEndpoint, () =>
      readPublic('limits', FRESH_SECONDS.limits, () => readLimits(connect())),
    ),
    route(publishEndpoint, async (post, caller) => ({
      postId: await asMember(visitOf(caller), member => publish(member, post)),
    })),
    route(reportEndpoint, (complaint, caller) =>
      asMember(visitOf(caller), member => report(member, complaint)),
    ),
    route(blockEndpoint, ({ authorId, blocked }, caller) =>
      asMember(visitOf(caller), member =>
        setBlocked(member, authorId, blocked),
      ),
    ),
    route(linkEndpoint, (_input, caller) => describeLink(visitOf(caller))),
    route(startLinkEndpoint, (_input, caller) =>
      startLink(visitOf(caller), redirectUri),
    ),
    route(finishLinkEndpoint, (grant, caller) =>
      finishLink(visitOf(caller), redirectUri, grant),
    ),
    route(unlinkEndpoint, async (_input, caller) => {
      const { uid, signal } = visitOf(caller);
      return { revoked: await unlink(firestore, uid, signal) };
    }),
  ];

  return serveRoutes(routes, async request => {
    const caller = await options.identify(request);
    await spend(caller.uid ?? caller.address);
    return caller;
  });
}

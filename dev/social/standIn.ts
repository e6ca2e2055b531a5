import express, { type ErrorRequestHandler } from 'express';
import { listen, type LocalServer } from '../listen';
import { createApi } from './api';
import { createFaults } from './faults';
import { createOAuth } from './oauth';
import { createWebPages } from './webPages';
import { Rejection } from './wire';

type Options = {
  port?: number;
  /** How long an idempotency key is remembered. */
  keyMemoryMs?: number;
};

const answerRejection: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) =>
  error instanceof Rejection
    ? response.status(error.status).json({ error: error.message })
    : next(error);

/** A Mastodon server in memory, and sample pages for the browser under /web/. */
export function startSocialStandIn({
  port,
  keyMemoryMs = 3_600_000,
}: Options): Promise<LocalServer> {
  const oauth = createOAuth();
  return listen(
    express()
      .use(express.json(), express.urlencoded(), createFaults(), oauth.routes)
      .use('/api', createApi(oauth, keyMemoryMs))
      .use('/web', createWebPages())
      .use(answerRejection),
    port,
  );
}

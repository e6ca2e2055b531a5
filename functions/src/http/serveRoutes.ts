import compression from 'compression';
import express, { type Express, type Response } from 'express';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { FAILURE_STATUS, type Endpoint } from '../../../contracts/endpoint';
import type { Caller, IdentifyCaller } from './caller';
import { Refusal } from './Refusal';

export type Route = {
  endpoint: Endpoint;
  answer: (input: unknown, caller: Caller) => Promise<unknown>;
};

export function route<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  answer: (input: z.output<Input>, caller: Caller) => Promise<z.input<Output>>,
): Route {
  return {
    endpoint,
    answer(input, caller) {
      const parsed = endpoint.input.safeParse(input, {
        error: issue => (issue.input === undefined ? 'is required' : undefined),
      });
      if (!parsed.success) {
        const [{ path, message }] = parsed.error.issues;
        const field = path.join('.') || 'request';
        throw new Refusal('bad-request', `${field}: ${message}`);
      }
      return answer(parsed.data, caller);
    },
  };
}

function refuse(response: Response, error: unknown): void {
  if (!(error instanceof Refusal)) {
    logger.error(error);
    return refuse(
      response,
      new Refusal('internal', 'Something went wrong on our side.'),
    );
  }
  const { code, message, retryAfterSeconds } = error;
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(Math.ceil(retryAfterSeconds)));
    response.set('Access-Control-Expose-Headers', 'Retry-After');
  }
  response.status(FAILURE_STATUS[code]).json({ error: { code, message } });
}

export function serveRoutes(
  routes: Route[],
  identify: IdentifyCaller,
): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .use(compression())
    .use(async (request, response) => {
      // A phone's HTTP cache must never pass an old price off as new.
      response.set('Cache-Control', 'no-store');
      try {
        const match = routes.find(
          ({ endpoint }) =>
            endpoint.path === request.path &&
            endpoint.method === request.method,
        );
        if (!match) {
          throw new Refusal('not-found', 'There is no such route.');
        }
        // Cloud Functions has parsed a JSON body by now.
        const input = request.method === 'GET' ? request.query : request.body;
        response.json(await match.answer(input, await identify(request)));
      } catch (error) {
        refuse(response, error);
      }
    });
}

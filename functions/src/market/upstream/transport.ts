import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Refusal } from '../../http/Refusal';
import {
  DEFAULT_RETRY_SECONDS,
  throttled,
  timedOut,
  upstreamFault,
} from '../refusals';

const CONCURRENT_CALLS = 16;
const LONGEST_PAUSE_SECONDS = 300;

const envelopeSchema = z.object({
  results: z.array(z.unknown()),
  warnings: z.array(z.object({ message: z.string() })).nullish(),
});

export type Reply = { rows: unknown[]; warnings: string[] };

export function mentionsThrottling(text: string): boolean {
  return /Too Many Requests|Rate ?Limit/i.test(text);
}

function retrySecondsOf(response: Response, time: number): number {
  const header = response.headers.get('retry-after') ?? '';
  const seconds = Number(header) || (Date.parse(header) - time) / 1000;
  return seconds > 0
    ? Math.min(seconds, LONGEST_PAUSE_SECONDS)
    : DEFAULT_RETRY_SECONDS;
}

/** Calls OpenBB and opens its envelope. Every way of failing becomes a Refusal. */
export function createTransport(options: {
  login?: string;
  timeoutMs: number;
  now: () => number;
}): (url: URL) => Promise<Reply> {
  const { login, timeoutMs, now } = options;
  const limit = pLimit(CONCURRENT_CALLS);
  const headers = new Headers({ accept: 'application/json' });
  if (login) {
    const encoded = Buffer.from(login).toString('base64');
    headers.set('authorization', `Basic ${encoded}`);
  }
  let pausedUntil = 0;

  async function call(url: URL, signal: AbortSignal): Promise<Reply> {
    if (now() < pausedUntil) {
      throw throttled((pausedUntil - now()) / 1000);
    }
    const response = await fetch(url, { headers, signal });
    const body = await response.text();
    if (response.status === 204) {
      return { rows: [], warnings: [] };
    }
    if (response.status === 429) {
      const seconds = retrySecondsOf(response, now());
      pausedUntil = now() + seconds * 1000;
      throw throttled(seconds);
    }
    if (!response.ok) {
      throw mentionsThrottling(body)
        ? throttled()
        : new Error(`${response.status} ${body.slice(0, 300)}`);
    }
    const { results, warnings } = envelopeSchema.parse(JSON.parse(body));
    return {
      rows: results,
      warnings: warnings?.map(warning => warning.message) ?? [],
    };
  }

  return url => {
    // Time in the queue counts, so a backlog drains instead of growing.
    const signal = AbortSignal.timeout(timeoutMs);
    return limit(call, url, signal).catch((error: unknown) => {
      if (error instanceof Refusal) {
        throw error;
      }
      logger.warn(`Market data: ${url.pathname} failed: ${error}`);
      throw signal.aborted ? timedOut() : upstreamFault();
    });
  };
}

import pLimit from 'p-limit';
import { failedWith } from '../RequestError';
import { waitAfter } from './BackOff';

const AT_ONCE = 6;
const MOST_TRIES = 3;
const FIRST_WAIT_MS = 2000;
/** This many failures in a row are an outage, and not a few bad symbols. */
const OUTAGE_FAILURES = 6;

export type Pacer = <Result>(request: () => Promise<Result>) => Promise<Result>;

/** Sends a long run of requests a few at a time, waiting when told to and giving up in an outage. */
export function createPacer(signal: AbortSignal): Pacer {
  const limit = pLimit(AT_ONCE);
  let failures: unknown[] = [];

  async function attempt<Result>(
    request: () => Promise<Result>,
    tries: number,
  ): Promise<Result> {
    if (signal.aborted || failures.length >= OUTAGE_FAILURES) {
      throw failures.at(-1) ?? new Error('Cancelled.');
    }
    try {
      const result = await request();
      failures = [];
      return result;
    } catch (error) {
      if (failedWith(error, 'rate-limited') && tries < MOST_TRIES) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, waitAfter(tries, FIRST_WAIT_MS, error)),
        );
        return attempt(request, tries + 1);
      }
      if (!failedWith(error, 'not-found', 'bad-request')) {
        failures.push(error);
      }
      throw error;
    }
  }

  return request => limit(() => attempt(request, 1));
}

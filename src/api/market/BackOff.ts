import { RequestError } from '../RequestError';

/** Unless the caller polls at a pace of its own. */
export const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 60_000;
/** A timer may fire a little before its time. */
const TIMER_SLACK_MS = 100;

/** Doubles with each failure in a row, and honours Retry-After, up to a minute. */
export function waitAfter(
  failures: number,
  firstMs: number,
  error: unknown,
): number {
  const askedMs =
    error instanceof RequestError ? error.retryAfterSeconds * 1000 : 0;
  return Math.min(
    LONGEST_WAIT_MS,
    Math.max(firstMs * 2 ** (failures - 1), askedMs),
  );
}

/** One outage at a time, shared by every screen that polls the same route. */
export class BackOff {
  private outage?: { error: unknown; failures: number; retryAt: number };

  constructor(private readonly onOutageStart: () => void) {}

  /** Why the last try failed, for as long as the outage lasts. */
  get error(): unknown {
    return this.outage?.error;
  }

  /** How long until the next try is due; `usualMs` while all is well. */
  nextDelay(usualMs: number): number {
    return this.outage
      ? Math.max(this.outage.retryAt - Date.now(), TIMER_SLACK_MS)
      : usualMs;
  }

  /** Lets the next try through at once: the user asked, or the network is back. */
  skipWait(): void {
    if (this.outage) {
      this.outage.retryAt = 0;
    }
  }

  /** During a wait this fails as the last try did, without asking the server. */
  async attempt<Result>(
    firstWaitMs: number,
    request: () => Promise<Result>,
  ): Promise<Result> {
    const before = this.outage;
    if (before && Date.now() < before.retryAt - TIMER_SLACK_MS) {
      throw before.error;
    }
    try {
      const result = await request();
      this.outage = undefined;
      return result;
    } catch (error) {
      // Requests that fail together count as one failure.
      if (this.outage === before) {
        const failures = (before?.failures ?? 0) + 1;
        this.outage = {
          error,
          failures,
          retryAt: Date.now() + waitAfter(failures, firstWaitMs, error),
        };
        if (!before) {
          this.onOutageStart();
        }
      }
      throw error;
    }
  }
}

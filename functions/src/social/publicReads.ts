import { Refusal } from '../http/Refusal';
import { createSharedCache } from '../market/sharedCache';
import { deniedWith, throttled } from './upstream';

export type ReadPublic = <Value extends object>(
  key: string,
  freshSeconds: number,
  read: () => Promise<Value>,
) => Promise<Value>;

/**
 * Reads without a token all come from the function's address and share one
 * allowance, so each is cached, and none is sent while the server says to wait.
 */
export function createPublicReads(): ReadPublic {
  const cache = createSharedCache<object>({
    now: Date.now,
    megabytes: 32,
    bytesOf: value => 2 * JSON.stringify(value).length,
  });
  let pausedUntil = 0;

  function explain(error: unknown): never {
    if (error instanceof Refusal && error.retryAfterSeconds) {
      pausedUntil = Date.now() + error.retryAfterSeconds * 1000;
    }
    throw deniedWith(error, 401, 422)
      ? new Refusal(
          'forbidden',
          'This server shows it only to linked accounts.',
        )
      : error;
  }

  return (key, freshSeconds, read) =>
    cache.get(key, async () => {
      if (Date.now() < pausedUntil) {
        throw throttled((pausedUntil - Date.now()) / 1000);
      }
      const value = await read().catch(explain);
      return { value, freshUntil: Date.now() + freshSeconds * 1000 };
    }) as ReturnType<typeof read>;
}

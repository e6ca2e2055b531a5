import { RequestError } from './RequestError';

/** Stops waiting for a call that cannot be cancelled. The call itself runs on. */
export function withinTime<Result>(
  call: Promise<Result>,
  timeoutMs = 15_000,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new RequestError('timeout', 'The server took too long to answer.'),
        ),
      timeoutMs,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

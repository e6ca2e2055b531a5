import type { FailureCode } from '../../contracts/endpoint';

export type RequestErrorCode = FailureCode | 'unreachable' | 'bad-reply';

/** Any failed call to a server. Its message is written for the user. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly retryAfterSeconds: number;

  constructor(code: RequestErrorCode, message: string, retryAfterSeconds = 0) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function failedWith(
  error: unknown,
  ...codes: RequestErrorCode[]
): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

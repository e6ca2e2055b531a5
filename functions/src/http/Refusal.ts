import type { FailureCode } from '../../../contracts/endpoint';

/** An error that the caller may read. Any other is logged and hidden. */
export class Refusal extends Error {
  readonly code: FailureCode;
  readonly retryAfterSeconds?: number;

  constructor(code: FailureCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

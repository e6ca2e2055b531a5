import { Refusal } from '../http/Refusal';

export function notConfigured(): Refusal {
  return new Refusal(
    'not-configured',
    'Market data is not set up: the server has no valid MARKET_DATA_URL.',
  );
}

export const DEFAULT_RETRY_SECONDS = 15;

export function throttled(retryAfterSeconds = DEFAULT_RETRY_SECONDS): Refusal {
  return new Refusal(
    'rate-limited',
    'The market-data provider is busy. Try again in a moment.',
    retryAfterSeconds,
  );
}

export function timedOut(): Refusal {
  return new Refusal(
    'timeout',
    'The market-data provider took too long to answer.',
  );
}

export function upstreamFault(): Refusal {
  return new Refusal(
    'upstream',
    'The market-data provider is not answering properly.',
  );
}

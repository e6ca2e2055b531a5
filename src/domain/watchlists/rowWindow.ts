import { LIMITS } from '../../../contracts/limits';

const STEP = 10;

/** Moves in steps, so that a little scrolling asks for nothing new. */
export function windowStart(firstVisibleRow: number): number {
  return Math.max(0, Math.floor(firstVisibleRow / STEP) - 1) * STEP;
}

/** One request's worth of symbols. It stays the same while they swap places. */
export function symbolsInWindow(
  order: readonly string[],
  start: number,
): string[] {
  const size = LIMITS.symbolsPerRequest;
  const from = Math.max(0, Math.min(start, order.length - size));
  return order.slice(from, from + size).sort();
}

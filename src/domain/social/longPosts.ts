import type { Span } from '../../../contracts/social';

export const FOLDED_LINES = 12;
const LONG_TEXT = 1000;

/** Some servers relay whole articles, which would fill many screens of a feed. */
export function isLong(spans: readonly Span[]): boolean {
  const text = spans.map(span => span.text).join('');
  return text.length > LONG_TEXT || text.split('\n').length > 2 * FOLDED_LINES;
}

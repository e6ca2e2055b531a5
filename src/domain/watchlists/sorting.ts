import { ascending, descending } from 'd3-array';
import type { Quote } from '../../../contracts/market';
import type { WatchList } from '../../../contracts/userData';

export type ListSort = WatchList['sort'];

const RANKED_BY = { change: 'changePct', volume: 'volume' } as const;

export function needsQuotes(sort: ListSort): sort is keyof typeof RANKED_BY {
  return sort in RANKED_BY;
}

/** Figures go highest first. Ties keep the hand order, and missing figures go last. */
export function sortSymbols(
  handOrder: readonly string[],
  sort: ListSort,
  quoteOf: (symbol: string) => Quote | undefined,
): readonly string[] {
  if (!needsQuotes(sort)) {
    return sort === 'symbol' ? [...handOrder].sort(ascending) : handOrder;
  }
  return handOrder
    .map(symbol => ({
      symbol,
      figure: quoteOf(symbol)?.[RANKED_BY[sort]] ?? -Infinity,
    }))
    .sort((a, b) => descending(a.figure, b.figure))
    .map(({ symbol }) => symbol);
}

/** The symbols of `latest` in their `shown` places, with any new ones at the end. */
export function keepPlaces(
  shown: readonly string[],
  latest: readonly string[],
): readonly string[] {
  if (shown === latest) {
    return shown;
  }
  const unplaced = new Set(latest);
  return shown.filter(symbol => unplaced.delete(symbol)).concat([...unplaced]);
}

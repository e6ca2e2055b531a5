import type { Listing } from '../../../contracts/market';
import type { WatchItem, WatchList } from '../../../contracts/userData';
import { TEXT_LENGTHS, withMarksTrimmed } from './listSize';
import { placeAt, positionAfter, type Placed } from './order';
import { mapValues, without } from './records';

// Each edit returns the very same list when it changes nothing.

export function newList(
  basics: Pick<WatchList, 'id' | 'name' | 'tagColor' | 'position'>,
  stamp: number,
): WatchList {
  return {
    ...basics,
    sort: 'manual',
    multiChartIndicator: null,
    multiChartType: 'candle',
    multiChartRange: '3M',
    scanRange: '6M',
    scanTrend: 'own',
    watchItems: {},
    removedItems: {},
    forgottenAt: 0,
    changedAt: {},
    createdAt: stamp,
    updatedAt: stamp,
  };
}

/** Firestore takes no `undefined`, so an unknown sector is left out. */
function sectorField(sector: WatchItem['sector']): Pick<WatchItem, 'sector'> {
  return sector === undefined
    ? {}
    : { sector: sector && sector.slice(0, TEXT_LENGTHS.sector) };
}

export function placesIn(items: Record<string, WatchItem>): Placed[] {
  return Object.entries(items).map(([symbol, item]) => [symbol, item.position]);
}

/** Adds the items whose symbols the list lacks. */
export function withItems(
  list: WatchList,
  items: [symbol: string, item: Omit<WatchItem, 'updatedAt'>][],
  stamp: number,
): WatchList {
  const fresh = items.filter(([symbol]) => !list.watchItems[symbol]);
  if (fresh.length === 0) {
    return list;
  }
  const watchItems = { ...list.watchItems };

  for (const [symbol, item] of fresh) {
    watchItems[symbol] ??= { ...item, updatedAt: stamp };
  }
  return { ...list, watchItems, updatedAt: stamp };
}

export function withListings(
  list: WatchList,
  listings: readonly Listing[],
  stamp: number,
): WatchList {
  const first = positionAfter(Object.values(list.watchItems));
  return withItems(
    list,
    listings.map(({ symbol, name, exchange, sector }, index) => [
      symbol,
      {
        companyName: name.slice(0, TEXT_LENGTHS.companyName),
        exchange: exchange.slice(0, TEXT_LENGTHS.exchange),
        ...sectorField(sector),
        position: first + index,
        addedAt: stamp,
      },
    ]),
    stamp,
  );
}

export function withoutSymbol(
  list: WatchList,
  symbol: string,
  stamp: number,
): WatchList {
  if (!list.watchItems[symbol]) {
    return list;
  }
  return withMarksTrimmed({
    ...list,
    watchItems: without(list.watchItems, [symbol]),
    removedItems: { ...list.removedItems, [symbol]: stamp },
    updatedAt: stamp,
  });
}

export function withSymbolAt(
  list: WatchList,
  symbol: string,
  index: number,
  stamp: number,
): WatchList {
  const item = list.watchItems[symbol];
  if (!item) {
    return list;
  }
  const watchItems = without(list.watchItems, [symbol]);
  const { position, shifted } = placeAt(placesIn(watchItems), index);
  // Making room is no edit of theirs, so the others keep their stamps.
  for (const [other, place] of shifted) {
    watchItems[other] = { ...watchItems[other], position: place };
  }
  watchItems[symbol] = { ...item, position, updatedAt: stamp };
  return { ...list, watchItems, updatedAt: stamp };
}

export function withSectors(
  list: WatchList,
  sectors: Record<string, WatchItem['sector']>,
): WatchList {
  return {
    ...list,
    watchItems: mapValues(list.watchItems, (item, symbol) => {
      const sector = sectors[symbol];
      return sector === undefined || sector === item.sector
        ? item
        : { ...item, ...sectorField(sector) };
    }),
  };
}

import type { WatchItem, WatchList } from '../../../contracts/userData';
import { isList, isSettings, isTombstone, type Content } from './content';
import { LIST_FIELDS, mergeFields, SETTINGS_FIELDS } from './fields';
import { withSectors } from './listEdits';
import { withMarksTrimmed } from './listSize';
import type { QueueEntry } from './localDocument';
import { mapValues } from './records';

/** Making room raises a position without a new stamp, so on a tie the higher one is later. */
function laterItem(
  local?: WatchItem,
  cloud?: WatchItem,
): WatchItem | undefined {
  if (!local || !cloud) {
    return local ?? cloud;
  }
  const lead =
    local.updatedAt - cloud.updatedAt || local.position - cloud.position;
  return lead > 0 ? local : cloud;
}

/** Fills in the sectors that only `other` has fetched. */
export function withSectorsOf(list: WatchList, other: WatchList): WatchList {
  return withSectors(
    list,
    mapValues(list.watchItems, ({ sector }, symbol) =>
      sector === undefined ? other.watchItems[symbol]?.sector : sector,
    ),
  );
}

function mergeLists(
  local: WatchList,
  cloud: WatchList,
  onceShared: Set<string>,
): WatchList {
  // A symbol that both once had, gone from one without a mark, lost its mark to trimming.
  const removalIn = (list: WatchList, symbol: string): number =>
    list.removedItems[symbol] ??
    (onceShared.has(symbol) && !list.watchItems[symbol] ? list.forgottenAt : 0);

  const merged: WatchList = {
    ...mergeFields(local, cloud, LIST_FIELDS),
    watchItems: {},
    removedItems: {},
    forgottenAt: Math.max(local.forgottenAt, cloud.forgottenAt),
  };
  if (local.changedAt.position === cloud.changedAt.position) {
    merged.position = Math.max(local.position, cloud.position);
  }
  const symbols = [cloud, local].flatMap(list => [
    ...Object.keys(list.watchItems),
    ...Object.keys(list.removedItems),
  ]);
  for (const symbol of new Set(symbols)) {
    const item = laterItem(local.watchItems[symbol], cloud.watchItems[symbol]);
    const removedAt = Math.max(
      removalIn(local, symbol),
      removalIn(cloud, symbol),
    );
    if (item && item.updatedAt > removedAt) {
      merged.watchItems[symbol] = item;
    }
    // The mark stays, since a free account may have no room for the item that beat it.
    if (removedAt > 0) {
      merged.removedItems[symbol] = removedAt;
    }
  }
  return withMarksTrimmed([cloud, local].reduce(withSectorsOf, merged));
}

/** The last write wins, field by field and item by item. The cloud wins a tie. */
export function merge(
  local: Content,
  cloud: Content,
  entry: QueueEntry,
): Content {
  if (isList(local) && isList(cloud) && local !== cloud) {
    return mergeLists(local, cloud, new Set(entry.cloudSymbols));
  }
  if (isSettings(local) && isSettings(cloud)) {
    return mergeFields(local, cloud, SETTINGS_FIELDS);
  }
  if (local.updatedAt > cloud.updatedAt) {
    return local;
  }
  return entry.fromGuest && isTombstone(cloud)
    ? { ...local, updatedAt: cloud.updatedAt + 1 }
    : cloud;
}

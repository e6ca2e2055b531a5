import type { WatchList } from '../../../contracts/userData';

// With these, a full list stays under Firestore's 1 MiB even at three bytes a character.
export const MOST_MARKS = 2000;
export const TEXT_LENGTHS = { companyName: 64, exchange: 24, sector: 32 };

/** Keeps the newest removal marks, and notes how far the dropped ones reached. */
export function withMarksTrimmed(list: WatchList): WatchList {
  const marks = Object.entries(list.removedItems);
  if (marks.length <= MOST_MARKS) {
    return list;
  }
  marks.sort(([, a], [, b]) => b - a);
  return {
    ...list,
    removedItems: Object.fromEntries(marks.slice(0, MOST_MARKS)),
    forgottenAt: Math.max(list.forgottenAt, marks[MOST_MARKS][1]),
  };
}

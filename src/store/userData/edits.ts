import uuid from 'react-native-uuid';
import type { Listing } from '../../../contracts/market';
import {
  noteSchema,
  settingsSchema,
  watchListSchema,
  type Tombstone,
  type WatchItem,
  type WatchList,
} from '../../../contracts/userData';
import {
  listKey,
  noteKey,
  SETTINGS_KEY,
  type Content,
} from '../../domain/sync/content';
import {
  withChanges,
  type ListChanges,
  type SettingsChanges,
} from '../../domain/sync/fields';
import {
  newList,
  withItems,
  withListings,
  withoutSymbol,
  withSectors,
  withSymbolAt,
} from '../../domain/sync/listEdits';
import { placeAt, positionAfter } from '../../domain/sync/order';
import type { AppThunk } from '../store';
import {
  selectList,
  selectLists,
  selectNote,
  selectSettings,
} from './selectors';
import { annotated, edited, lostTextDismissed } from './userDataSlice';

// Values are parsed on the way in, since a record that breaks its schema could not be read back.
const listChangesSchema = watchListSchema.partial();
const settingsChangesSchema = settingsSchema.partial();

const tombstone = (updatedAt: number): Tombstone => ({
  deleted: true,
  updatedAt,
});

/** Whatever the clock says, the stamp beats all that this device has seen of the document. */
function edit(key: string, change: (stamp: number) => Content): AppThunk {
  return (dispatch, getState, { services }) => {
    const { documents, account } = getState().userData;
    const before =
      key === SETTINGS_KEY
        ? selectSettings(getState())
        : documents[key]?.content;
    const now = services.deviceClock() + account.clockOffsetMs;
    const content = change(Math.max(now, (before?.updatedAt ?? 0) + 1));
    if (content !== before) {
      dispatch(edited({ key, content }));
    }
  };
}

/** Does nothing if the list has gone, as when another phone has just deleted it. */
function editList(
  id: string,
  change: (list: WatchList, stamp: number) => Content,
): AppThunk {
  return (dispatch, getState) => {
    const list = selectList(getState(), id);
    if (list) {
      dispatch(edit(listKey(id), stamp => change(list, stamp)));
    }
  };
}

/** Returns the new list's id. */
export function createList({
  name,
  tagColor,
}: Pick<WatchList, 'name' | 'tagColor'>): AppThunk<string> {
  return (dispatch, getState) => {
    const id = uuid.v4();
    const position = positionAfter(selectLists(getState()));
    dispatch(
      edit(listKey(id), stamp =>
        watchListSchema.parse(newList({ id, name, tagColor, position }, stamp)),
      ),
    );
    return id;
  };
}

export const changeList = (id: string, changes: ListChanges): AppThunk =>
  editList(id, (list, stamp) =>
    withChanges(list, listChangesSchema.parse(changes), stamp),
  );

export function moveList(id: string, toIndex: number): AppThunk {
  return (dispatch, getState) => {
    const others = selectLists(getState()).filter(list => list.id !== id);
    const { position, shifted } = placeAt(
      others.map(list => [list.id, list.position]),
      toIndex,
    );
    // Making room is no edit of theirs, so the others keep their stamps.
    for (const [other, place] of shifted) {
      dispatch(editList(other, list => ({ ...list, position: place })));
    }
    dispatch(changeList(id, { position }));
  };
}

export const deleteList = (id: string): AppThunk =>
  editList(id, (_list, stamp) => tombstone(stamp));

/** Appends in order and skips symbols already there. The caller applies the limits. */
export const addSymbols = (
  listId: string,
  listings: readonly Listing[],
): AppThunk =>
  editList(listId, (list, stamp) => withListings(list, listings, stamp));

export const removeSymbol = (listId: string, symbol: string): AppThunk =>
  editList(listId, (list, stamp) => withoutSymbol(list, symbol, stamp));

/** Undoes a removal: the item goes back to its old place. */
export const restoreSymbol = (
  listId: string,
  symbol: string,
  item: WatchItem,
): AppThunk =>
  editList(listId, (list, stamp) => withItems(list, [[symbol, item]], stamp));

export const moveSymbol = (
  listId: string,
  symbol: string,
  toIndex: number,
): AppThunk =>
  editList(listId, (list, stamp) => withSymbolAt(list, symbol, toIndex, stamp));

/** Not an edit: it has no stamp, and reaches the cloud only with the list's next edit. */
export function setSectors(
  listId: string,
  sectors: Record<string, string | null>,
): AppThunk {
  return (dispatch, getState) => {
    const list = selectList(getState(), listId);
    if (list) {
      const content = withSectors(list, sectors);
      dispatch(annotated({ key: listKey(listId), content }));
    }
  };
}

export function deleteNote(symbol: string): AppThunk {
  return (dispatch, getState) => {
    if (selectNote(getState(), symbol)) {
      dispatch(edit(noteKey(symbol), tombstone));
    }
  };
}

/** A blank text deletes the note, and an unchanged one is no edit. */
export function saveNote(symbol: string, body: string): AppThunk {
  return (dispatch, getState) => {
    if (body.trim() === '') {
      dispatch(deleteNote(symbol));
    } else if (body !== selectNote(getState(), symbol)?.body) {
      dispatch(
        edit(noteKey(symbol), updatedAt =>
          noteSchema.parse({ symbol, body, updatedAt }),
        ),
      );
    }
  };
}

/** Lets go of the text that lost a conflict, after making `body` the note if one is given. */
export function settleNoteConflict(symbol: string, body?: string): AppThunk {
  return dispatch => {
    if (body !== undefined) {
      dispatch(saveNote(symbol, body));
    }
    dispatch(lostTextDismissed(noteKey(symbol)));
  };
}

export function changeSettings(changes: SettingsChanges): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      edit(SETTINGS_KEY, stamp =>
        withChanges(
          selectSettings(getState()),
          settingsChangesSchema.parse(changes),
          stamp,
        ),
      ),
    );
}

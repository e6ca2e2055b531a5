import type { AppStore, AppThunk } from '../store';
import { startSync } from '../sync/startSync';
import { openDataAtLaunch, openUsersData, selectUid } from './owners';
import { changedRecords, keepOnlyVisitsOf } from './savedUserData';
import { selectLists, selectOwner } from './selectors';

const REOPEN_MS = 5000;

function keepSaved(subscribe: AppStore['subscribe']): AppThunk {
  return (_dispatch, getState, { records }) => {
    let saved = getState().userData;
    subscribe(() => {
      const before = saved;
      saved = getState().userData;
      if (saved !== before && saved.owner === before.owner) {
        records.write(changedRecords(before, saved));
      }
    });
  };
}

function followUser(subscribe: AppStore['subscribe']): AppThunk {
  return (dispatch, getState, { services }) => {
    function open(): void {
      dispatch(openUsersData()).catch(error => {
        services.crashReports.report(error);
        setTimeout(open, REOPEN_MS);
      });
    }
    let uid = getState().userData.owner;
    function check(): void {
      if (selectUid(getState()) !== uid) {
        uid = selectUid(getState());
        open();
      }
    }
    subscribe(check);
    check();
  };
}

/** Opens the last user's data from the device, then keeps it saved and synced. Waits for no network. */
export function startUserData(store: AppStore): AppThunk<Promise<void>> {
  return async (dispatch, _getState, tools) => {
    await dispatch(openDataAtLaunch());
    dispatch(keepSaved(store.subscribe));
    dispatch(followUser(store.subscribe));
    startSync(store, tools);
    const state = store.getState();
    keepOnlyVisitsOf(
      tools.records,
      selectOwner(state),
      selectLists(state).map(list => list.id),
    ).catch(tools.services.crashReports.report);
  };
}

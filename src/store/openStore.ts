import {
  keepDeviceSlicesSaved,
  loadDeviceSlices,
} from './persistence/deviceSlices';
import { createStore, type AppStore, type ThunkTools } from './store';
import { selectUid } from './userData/owners';
import { loadSettingsAlone } from './userData/savedUserData';
import { opened } from './userData/userDataSlice';

/** A store that holds the device's own slices and the user's settings. */
export async function openStore(tools: ThunkTools): Promise<AppStore> {
  const { records } = tools;
  const store = createStore(tools, await loadDeviceSlices(records));
  const owner = selectUid(store.getState());
  store.dispatch(opened(await loadSettingsAlone(records, owner)));
  keepDeviceSlicesSaved(store, records);
  return store;
}

import {
  keepDeviceSlicesSaved,
  loadDeviceSlices,
} from './persistence/deviceSlices';
import { createStore, type AppStore, type ThunkTools } from './store';
import { loadUserData } from './userData/savedUserData';
import { opened } from './userData/userDataSlice';

/** A store that holds the device's own slices and the guest's data. */
export async function openStore(tools: ThunkTools): Promise<AppStore> {
  const [slices, guestData] = await Promise.all([
    loadDeviceSlices(tools.records),
    loadUserData(tools.records, null),
  ]);
  const store = createStore(tools, slices);
  store.dispatch(opened(guestData));
  keepDeviceSlicesSaved(store, tools.records);
  return store;
}

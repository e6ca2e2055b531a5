import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../app/Services';
import type { DeviceRecords } from './persistence/DeviceRecords';
import { recentsSlice } from './recentsSlice';
import { userDataSlice } from './userData/userDataSlice';

const reducer = combineSlices(recentsSlice, userDataSlice);

export type ThunkTools = { services: Services; records: DeviceRecords };
export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkTools,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(
  tools: ThunkTools,
  preloadedState?: Partial<RootState>,
): AppStore {
  return configureStore({
    reducer,
    preloadedState,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        // Both walk the whole state on every action, and a list may hold 2,000 items.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

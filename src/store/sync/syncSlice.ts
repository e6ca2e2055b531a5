import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SyncState = {
  /** The device has all that the cloud has, and hears of each change. */
  live: boolean;
  /** Why the last try failed, until one succeeds. */
  problem: string | null;
};

const initialState: SyncState = { live: false, problem: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(sync, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(sync, payload);
    },
  },
});

export const { syncChanged } = syncSlice.actions;

import { createSlice } from '@reduxjs/toolkit';
import {
  DEFAULT_SETTINGS,
  type Note,
  type Settings,
  type WatchList,
} from '../../../contracts/userData';

export type UserDataState = {
  lists: Record<string, WatchList>;
  notes: Record<string, Note>;
  settings: Settings;
};

const initialState: UserDataState = {
  lists: {},
  notes: {},
  settings: DEFAULT_SETTINGS,
};

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {},
});

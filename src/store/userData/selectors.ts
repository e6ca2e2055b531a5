import type { Settings } from '../../../contracts/userData';
import type { RootState } from '../store';

export const selectSettings = (state: RootState): Settings =>
  state.userData.settings;

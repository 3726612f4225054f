import {createSlice} from '@reduxjs/toolkit';

import {DEFAULT_SETTINGS} from '../storage/settings-store';
import {showFailureNotice} from './notice-slice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    mergeSettings: (settings, {payload: changes}) => ({
      ...settings,
      ...changes,
    }),
  },
});

const {mergeSettings} = settingsSlice.actions;

/** Holds the `Settings`. */
export const settingsReducer = settingsSlice.reducer;

/** @returns {import('../storage/settings-store').Settings} */
export const selectSettings = (state) => state.settings;

/** Reads the stored settings. */
export const loadSettings =
  () =>
  async (dispatch, _, {settingsStore}) => {
    dispatch(mergeSettings(await settingsStore.loadSettings()));
  };

/** Applies `changes` at once and stores them. Resolves with whether they were stored. */
export const updateSettings =
  (changes) =>
  async (dispatch, _, {settingsStore}) => {
    dispatch(mergeSettings(changes));
    try {
      await settingsStore.saveSettings(changes);
      return true;
    } catch (error) {
      dispatch(showFailureNotice('That setting couldn’t be saved.', error));
      return false;
    }
  };

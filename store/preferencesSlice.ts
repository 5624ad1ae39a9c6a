import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from '@/lib/device/preferences';

export interface PreferencesState extends Preferences {
  loaded: boolean;
  loadFailure?: string;
}

export const loadPreferences = createAsyncThunk('preferences/load', readPreferences);

/** The state changes only once the value is stored. */
export const changePreferences = createAsyncThunk(
  'preferences/change',
  async (change: Partial<Preferences>) => {
    await writePreferences(change);
    return change;
  },
);

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { ...DEFAULT_PREFERENCES, loaded: false } as PreferencesState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadPreferences.fulfilled, (_, { payload }) => ({ ...payload, loaded: true }))
      .addCase(loadPreferences.rejected, (state, { error }) => ({ ...state, loadFailure: error.message }))
      .addCase(changePreferences.fulfilled, (state, { payload }) => ({ ...state, ...payload })),
});

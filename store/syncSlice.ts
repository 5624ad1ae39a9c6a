import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncFacts } from '@/lib/sync/status';

export interface SyncState {
  /** Read from the database's queue after each change. Absent while sync is off. */
  facts?: SyncFacts;
  /** Sync was chosen during onboarding, so signing in comes next. */
  isSignInDue: boolean;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isSignInDue: false } as SyncState,
  reducers: {
    syncReported: (state, { payload }: PayloadAction<SyncFacts | undefined>) => ({
      ...state,
      facts: payload,
    }),
    signInDue: (state, { payload }: PayloadAction<boolean>) => ({ ...state, isSignInDue: payload }),
  },
});

export const { syncReported, signInDue } = syncSlice.actions;

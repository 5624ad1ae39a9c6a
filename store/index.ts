import { configureStore } from '@reduxjs/toolkit';
import { logbookApi } from './api/logbookApi';
import { backupSlice } from './backupSlice';
import { logbook } from './logbook';
import { preferencesSlice } from './preferencesSlice';
import { syncSlice } from './syncSlice';

export const store = configureStore({
  reducer: {
    [logbookApi.reducerPath]: logbookApi.reducer,
    backup: backupSlice.reducer,
    preferences: preferencesSlice.reducer,
    sync: syncSlice.reducer,
  },
  // The development checks walk the whole cache on every action, which long lists cannot afford.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(logbookApi.middleware),
});

logbook.onCommit((topics) => store.dispatch(logbookApi.util.invalidateTags(topics)));

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

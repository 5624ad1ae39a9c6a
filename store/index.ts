import { configureStore } from '@reduxjs/toolkit';
import type { Topic } from '@/lib/db/transaction';
import { logbookApi, summaryTags } from './api/logbookApi';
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

const SUMMARY_DELAY_MS = 500;
const staleSummaries = new Set<Topic>();

function refreshSummaries(): void {
  store.dispatch(logbookApi.util.invalidateTags(summaryTags(staleSummaries)));
  staleSummaries.clear();
}

logbook.onCommit((topics) => {
  store.dispatch(logbookApi.util.invalidateTags(topics));
  if (staleSummaries.size === 0) setTimeout(refreshSummaries, SUMMARY_DELAY_MS);
  for (const topic of topics) staleSummaries.add(topic);
});

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

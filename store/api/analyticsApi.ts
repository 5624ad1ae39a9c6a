import { aircraftFigures } from '@/lib/db/aircraftAnalytics';
import { hoursTrend } from '@/lib/db/hours';
import { countByCategory, loggedWork } from '@/lib/db/taskCounts';
import { logbookApi, summarising } from './logbookApi';

export const analyticsApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    loggedWork: build.query(summarising(loggedWork, 'aircraft', 'task', 'workSession')),
    categoryCounts: build.query(summarising(countByCategory, 'task', 'workSession')),
    trend: build.query(summarising(hoursTrend, 'task', 'workSession')),
    aircraftFigures: build.query(summarising(aircraftFigures, 'aircraft', 'task', 'workSession')),
  }),
});

export const { useLoggedWorkQuery, useCategoryCountsQuery, useTrendQuery, useAircraftFiguresQuery } =
  analyticsApi;

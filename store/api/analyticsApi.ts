import { aircraftFigures } from '@/lib/db/aircraftAnalytics';
import { hoursTrend } from '@/lib/db/hours';
import { countByCategory, loggedWork } from '@/lib/db/taskCounts';
import { logbookApi, reading } from './logbookApi';

export const analyticsApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    loggedWork: build.query(reading(loggedWork, 'aircraft', 'task', 'workSession')),
    categoryCounts: build.query(reading(countByCategory, 'task', 'workSession')),
    trend: build.query(reading(hoursTrend, 'task', 'workSession')),
    aircraftFigures: build.query(reading(aircraftFigures, 'aircraft', 'task', 'workSession')),
  }),
});

export const { useLoggedWorkQuery, useCategoryCountsQuery, useTrendQuery, useAircraftFiguresQuery } =
  analyticsApi;

import { hoursByDay } from '@/lib/db/hours';
import { countByCategory, loggedWork } from '@/lib/db/taskCounts';
import { logbookApi, reading } from './logbookApi';

export const analyticsApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    loggedWork: build.query(reading(loggedWork, 'aircraft', 'task', 'workSession')),
    categoryCounts: build.query(reading(countByCategory, 'task', 'workSession')),
    hoursByDay: build.query(reading(hoursByDay, 'task', 'workSession', 'aircraft')),
  }),
});

export const { useLoggedWorkQuery, useCategoryCountsQuery, useHoursByDayQuery } = analyticsApi;

import {
  findSession,
  listSessions,
  saveSession,
  SESSIONS_PER_PAGE,
  type SessionEntry,
} from '@/lib/db/workSessions';
import { logbookApi, reading, writing } from './logbookApi';

const TOPICS = ['workSession', 'task', 'aircraft'] as const;

export const sessionsApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    sessions: build.infiniteQuery<SessionEntry[], void, number>({
      ...reading((db, { pageParam }: { pageParam: number }) => listSessions(db, pageParam), ...TOPICS),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (rows, _, page) => (rows.length === SESSIONS_PER_PAGE ? page + 1 : undefined),
      },
    }),
    session: build.query(reading(findSession, ...TOPICS)),
    saveSession: build.mutation(writing(saveSession)),
  }),
});

export const { useSessionsInfiniteQuery, useSessionQuery, useSaveSessionMutation } = sessionsApi;

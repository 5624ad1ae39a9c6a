import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { keepCurrentVersion, listDisputes, restoreSignedVersion } from '@/lib/db/disputes';
import { partHistory } from '@/lib/db/partHistory';
import { reopenTask, signOffTask } from '@/lib/db/signOffs';
import { findTask } from '@/lib/db/taskDetails';
import { listTasks, totalTasks, type ListPosition, type TaskPage } from '@/lib/db/taskList';
import { deleteTask } from '@/lib/db/taskRemoval';
import type { Task } from '@/lib/domain/records';
import type { TaskListing } from '@/lib/domain/taskFilter';
import { logbook } from '@/store/logbook';
import { logbookApi, outcomeOf, reading, summarising, writing } from './logbookApi';

const LISTED = ['task', 'workSession', 'aircraft'] as const;

interface StatusChange {
  dispatch: (action: ThunkAction<unknown, never, unknown, UnknownAction>) => unknown;
  queryFulfilled: Promise<{ data: Task }>;
}

/** The open task shows its new status with the commit, and not after the lists behind it have been read again. */
async function showCommitted(_: unknown, { dispatch, queryFulfilled }: StatusChange): Promise<void> {
  // A refusal reaches the caller by its own way.
  const task = (await queryFulfilled.catch(() => undefined))?.data;
  if (task)
    dispatch(tasksApi.util.updateQueryData('task', task.id, (shown) => void (shown && (shown.task = task))));
}

export const tasksApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    tasks: build.infiniteQuery<TaskPage, TaskListing, ListPosition | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      queryFn: ({ queryArg, pageParam }) =>
        outcomeOf(logbook.read((db) => listTasks(db, queryArg, pageParam))),
      providesTags: LISTED,
    }),
    taskTotals: build.query(reading(totalTasks, ...LISTED)),
    task: build.query(reading(findTask, ...LISTED, 'signOff')),
    partHistory: build.query(reading(partHistory, ...LISTED)),
    disputes: build.query(summarising(listDisputes, 'task', 'workSession', 'signOff')),
    completeTask: build.mutation({
      ...writing((tx, id: string) => tx.save('task', { id, status: 'completed' })),
      onQueryStarted: showCommitted,
    }),
    signOffTask: build.mutation({ ...writing(signOffTask), onQueryStarted: showCommitted }),
    reopenTask: build.mutation({ ...writing(reopenTask), onQueryStarted: showCommitted }),
    deleteTask: build.mutation(writing(deleteTask)),
    restoreSignedVersion: build.mutation(writing(restoreSignedVersion)),
    keepCurrentVersion: build.mutation(writing(keepCurrentVersion)),
  }),
});

export const {
  useTasksInfiniteQuery,
  useTaskTotalsQuery,
  useTaskQuery,
  usePartHistoryQuery,
  useDisputesQuery,
  useCompleteTaskMutation,
  useSignOffTaskMutation,
  useReopenTaskMutation,
  useRestoreSignedVersionMutation,
  useKeepCurrentVersionMutation,
} = tasksApi;

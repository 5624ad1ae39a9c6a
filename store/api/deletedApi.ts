import { deleteRecord, listDeleted, restoreRecord } from '@/lib/db/deleted';
import { ENTITIES } from '@/lib/domain/vocabulary';
import { logbookApi, reading, writing } from './logbookApi';

export const deletedApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    deleted: build.query(reading(listDeleted, ...ENTITIES)),
    deleteRecord: build.mutation(writing(deleteRecord)),
    restoreRecord: build.mutation(writing(restoreRecord)),
  }),
});

export const { useDeletedQuery, useDeleteRecordMutation, useRestoreRecordMutation } = deletedApi;

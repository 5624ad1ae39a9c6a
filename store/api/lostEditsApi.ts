import { ENTITIES } from '@/lib/domain/vocabulary';
import { countLostEdits, discardLostEdit, listLostEdits, restoreLostEdit } from '@/lib/sync/lostEdits';
import { logbookApi, reading, writing } from './logbookApi';

export const lostEditsApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    lostEditCount: build.query(reading(countLostEdits, 'device', ...ENTITIES)),
    lostEdits: build.query(reading(listLostEdits, 'device', ...ENTITIES)),
    restoreLostEdit: build.mutation(writing(restoreLostEdit)),
    discardLostEdit: build.mutation(writing(discardLostEdit)),
  }),
});

export const {
  useLostEditCountQuery,
  useLostEditsQuery,
  useRestoreLostEditMutation,
  useDiscardLostEditMutation,
} = lostEditsApi;

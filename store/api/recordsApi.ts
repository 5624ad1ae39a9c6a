import {
  deleteHolding,
  listCredentials,
  listEmployments,
  listModels,
  saveCredential,
  saveEmployment,
  workByModel,
} from '@/lib/db/credentials';
import type { Db } from '@/lib/db/sql';
import { last24Months } from '@/lib/domain/experience';
import { holdingsOf, type Holding } from '@/lib/domain/holdings';
import type { Employment } from '@/lib/domain/records';
import { logbookApi, reading, summarising, writing } from './logbookApi';

export interface PersonalRecords {
  holdings: Holding[];
  employments: Employment[];
}

const personalRecords = async (db: Db): Promise<PersonalRecords> => ({
  holdings: holdingsOf(await listCredentials(db)),
  employments: await listEmployments(db),
});

export const recordsApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    // One entry serves the Dashboard, the six tabs and the editors, so none of them waits for a query.
    personalRecords: build.query({
      ...reading(personalRecords, 'credential', 'employment'),
      structuralSharing: false,
    }),
    aircraftModels: build.query(reading(listModels, 'aircraft', 'task')),
    workByModel: build.query(
      summarising(
        (db, today: string) => workByModel(db, last24Months(today)),
        'aircraft',
        'task',
        'workSession',
      ),
    ),
    saveCredential: build.mutation(writing(saveCredential)),
    saveEmployment: build.mutation(writing(saveEmployment)),
    deleteHolding: build.mutation(writing(deleteHolding)),
  }),
});

export const {
  usePersonalRecordsQuery,
  useAircraftModelsQuery,
  useWorkByModelQuery,
  useSaveCredentialMutation,
  useSaveEmploymentMutation,
} = recordsApi;

import {
  countLinkedTasks,
  deleteAircraft,
  lastTaskDays,
  listAircraft,
  saveAircraft,
} from '@/lib/db/aircraft';
import { findRecord } from '@/lib/db/recordRows';
import { logbookApi, reading, summarising, writing } from './logbookApi';

export const aircraftApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    fleet: build.query(reading(listAircraft, 'aircraft')),
    lastTaskDays: build.query(summarising(lastTaskDays, 'aircraft', 'task', 'workSession')),
    aircraft: build.query(
      reading(async (db, id: string) => (await findRecord(db, 'aircraft', id)) ?? null, 'aircraft'),
    ),
    linkedTasks: build.query(reading(countLinkedTasks, 'task')),
    saveAircraft: build.mutation(writing(saveAircraft)),
    deleteAircraft: build.mutation(writing(deleteAircraft)),
  }),
});

export const { useFleetQuery, useLastTaskDaysQuery, useAircraftQuery, useSaveAircraftMutation } = aircraftApi;

import { readingsAround } from '@/lib/db/readings';
import { findRecentWork } from '@/lib/db/recentWork';
import { saveTask } from '@/lib/db/saveTask';
import { dropUnsavedForm, keepUnsavedForm, listUnsavedForms, type UnsavedForm } from '@/lib/db/unsavedForms';
import type { TaskChange } from '@/lib/domain/taskForm';
import { logbook } from '@/store/logbook';
import { logbookApi, reading, writing } from './logbookApi';

export const taskEditorApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    recentWork: build.query(reading(findRecentWork, 'task', 'aircraft')),
    readings: build.query(reading(readingsAround, 'task', 'aircraft')),
    unsavedForms: build.query(reading(listUnsavedForms, 'device')),
    dropUnsavedForm: build.mutation(writing(dropUnsavedForm)),
    // One commit, so that a saved task is never offered again as unsaved.
    saveTask: build.mutation(
      writing(async (tx, { change, formKey }: { change: TaskChange; formKey: string }) => {
        await dropUnsavedForm(tx, formKey);
        return saveTask(tx, change);
      }),
    ),
  }),
});

export const { useRecentWorkQuery, useReadingsQuery, useUnsavedFormsQuery, useDropUnsavedFormMutation } =
  taskEditorApi;

/** Not an endpoint: it runs as the user types, and no screen waits for it. */
export const keepForm = (form: UnsavedForm, announce: boolean): Promise<void> =>
  logbook.write((tx) => keepUnsavedForm(tx, form, announce));

import { findNote, listNoteCategories, listNotes, saveNote } from '@/lib/db/notes';
import { logbookApi, reading, writing } from './logbookApi';

export const notesApi = logbookApi.injectEndpoints({
  endpoints: (build) => ({
    notes: build.query(reading(listNotes, 'note', 'aircraft')),
    noteCategories: build.query(reading(listNoteCategories, 'note')),
    note: build.query(reading(findNote, 'note')),
    saveNote: build.mutation(writing(saveNote)),
  }),
});

export const { useNotesQuery, useNoteCategoriesQuery, useNoteQuery, useSaveNoteMutation } = notesApi;

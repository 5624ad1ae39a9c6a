import { createAsyncThunk, createSlice, isAnyOf, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import type { ImportResult } from '@/lib/backup/importBackup';
import type { Progress } from '@/lib/backup/progress';
import { sweepStagedMedia } from '@/lib/backup/stagedMedia';
import type { BackupJob } from '@/lib/backup/types';
import * as media from '@/lib/device/mediaStore';
import { pickBackup } from '@/lib/device/pickBackup';
import { schemaVersion } from '@/lib/device/schemaVersion';
import { shareFile } from '@/lib/device/shareFile';
import { today } from '@/lib/domain/time';
import { t } from '@/lib/i18n';
import { logbook } from './logbook';
import { changePreferences } from './preferencesSlice';

/** Kept here and not in a screen, since the user may leave Settings while the work goes on. */
export interface BackupState {
  progress: Progress | null;
}

const whenIdle = {
  condition: (_: void, { getState }: { getState: () => unknown }): boolean =>
    (getState() as { backup: BackupState }).backup.progress === null,
};

const loadBackupCode = (): Promise<typeof import('@/lib/backup')> => import('@/lib/backup');

const jobFor = (dispatch: Dispatch): BackupJob => ({
  logbook,
  media,
  schemaVersion: schemaVersion(),
  onProgress: (progress) => void dispatch(backupSlice.actions.progressed(progress)),
});

/** Resolves with the number of attachments that are not on this device. */
export const exportLogbook = createAsyncThunk<number>(
  'backup/export',
  async (_, { dispatch }) => {
    const job = jobFor(dispatch);
    job.onProgress({ stage: 'collecting', share: 0 });
    const { zip, exportedAt, missingFiles } = await (await loadBackupCode()).exportBackup(job);
    await shareFile({
      name: t('backup.fileName', { day: today() }),
      mimeType: 'application/zip',
      content: zip,
    });
    await dispatch(changePreferences({ lastExportAt: exportedAt }));
    return missingFiles;
  },
  whenIdle,
);

/** Resolves with null when the user picks no file. */
export const importLogbook = createAsyncThunk<ImportResult | null>(
  'backup/import',
  async (_, { dispatch }) => {
    const file = await pickBackup();
    if (!file) return null;
    try {
      const job = jobFor(dispatch);
      job.onProgress({ stage: 'reading', share: 0 });
      return await (await loadBackupCode()).importBackup(file, job);
    } finally {
      file.discard();
    }
  },
  whenIdle,
);

export const sweepKilledImport = createAsyncThunk('backup/sweep', () => sweepStagedMedia({ logbook, media }));

export const backupSlice = createSlice({
  name: 'backup',
  initialState: { progress: null } as BackupState,
  reducers: {
    progressed: (_, { payload }: PayloadAction<Progress>) => ({ progress: payload }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(exportLogbook.settled, importLogbook.settled), () => ({ progress: null })),
});

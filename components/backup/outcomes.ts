import { ask } from '@/components/ui/dialogs';
import { announce } from '@/components/ui/toasts';
import { isUnrecognised } from '@/lib/backup/format';
import type { ImportResult } from '@/lib/backup/importBackup';
import { messageOf } from '@/lib/domain/ruleError';
import { t } from '@/lib/i18n';
import type { AppDispatch } from '@/store';
import { exportLogbook, importLogbook } from '@/store/backupSlice';

/** A dialog, because it outlives the screen: a restored profile ends onboarding. */
function tell(title: string, ...paragraphs: (string | false)[]): void {
  void ask({
    outlastsScreen: true,
    title,
    message: paragraphs.filter(Boolean).join('\n\n'),
    answers: [],
    cancelLabel: t('common.done'),
  });
}

function tellImported({
  added,
  updated,
  skipped,
  missingFiles,
  clashingFiles,
  unreadArrays,
}: ImportResult): void {
  tell(
    t('backup.imported'),
    t('backup.counts', { added, updated, skipped }),
    skipped > 0 && t('backup.skippedHint'),
    missingFiles > 0 && t('backup.missing', { count: missingFiles }),
    clashingFiles > 0 && t('backup.clashing', { count: clashingFiles }),
    unreadArrays.length > 0 && t('backup.unreadArrays', { names: unreadArrays.join(', ') }),
  );
}

export async function runImport(dispatch: AppDispatch): Promise<void> {
  const outcome = await dispatch(importLogbook());
  if (importLogbook.fulfilled.match(outcome)) {
    if (outcome.payload) tellImported(outcome.payload);
  } else if (!outcome.meta.condition) {
    const title = t(isUnrecognised(outcome.error) ? 'backup.notRecognised' : 'backup.importFailed');
    tell(title, messageOf(outcome.error), t('backup.unchanged'));
  }
}

export async function runExport(dispatch: AppDispatch): Promise<void> {
  const outcome = await dispatch(exportLogbook());
  if (exportLogbook.fulfilled.match(outcome)) {
    if (outcome.payload > 0) tell(t('backup.exported'), t('backup.leftOut', { count: outcome.payload }));
    else announce(t('backup.exported'));
  } else if (!outcome.meta.condition) tell(t('backup.exportFailed'), messageOf(outcome.error));
}

import { messageOf } from '@/lib/domain/ruleError';
import { t } from '@/lib/i18n';

/** A failure of the storage itself, already in words for the user. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export function explainStorageFailure(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const cause = messageOf(error);
  if (/disk is full|quota|no space/i.test(cause)) return new StorageError(t('problems.storage.full'));
  if (/malformed|not a database|corrupt/i.test(cause))
    return new StorageError(t('problems.storage.damaged', { cause }));
  return new StorageError(t('problems.storage.failed', { cause }));
}

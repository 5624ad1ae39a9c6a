import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/lib/i18n';
import type { SyncFacts } from '@/lib/sync/status';

interface SyncNoticesProps {
  facts: SyncFacts;
}

/** Why the last round failed, and whatever sync has set aside. */
export function SyncNotices({ facts }: SyncNoticesProps): ReactNode {
  const { failure, rejectedRecords, rejections, refusedFiles, missingFiles, unreadableRecords } = facts;
  return (
    <>
      {failure?.isUnreachable && <Notice icon="cloud-offline" message={t('sync.unreachableHint')} />}
      {failure?.isUnreachable === false && <Notice hue="red" message={failure.message} />}
      {rejectedRecords > 0 && <Notice hue="red" message={t('sync.rejected', { count: rejectedRecords })} />}
      {rejections.map(({ title, reason }, index) => (
        <Fact key={index} wide label={title} value={reason} />
      ))}
      {refusedFiles > 0 && (
        <Notice
          hue="red"
          message={t('sync.refusedFiles', { count: refusedFiles, cause: facts.fileRefusal })}
        />
      )}
      {missingFiles > 0 && <Notice hue="orange" message={t('sync.missingFiles', { count: missingFiles })} />}
      {unreadableRecords > 0 && (
        <Notice hue="orange" message={t('sync.unreadable', { count: unreadableRecords })} />
      )}
    </>
  );
}

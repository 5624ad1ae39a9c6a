import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { announce, announceFailure } from '@/components/ui/toasts';
import type { DeletedRecord } from '@/lib/db/deleted';
import { formatDay, today } from '@/lib/domain/time';
import { t } from '@/lib/i18n';
import { recordTitle } from '@/lib/sync/recordWords';
import { useRestoreRecordMutation } from '@/store/api/deletedApi';

export function DeletedRow({ entity, record }: DeletedRecord): ReactNode {
  const [restore, { isLoading }] = useRestoreRecordMutation();
  const bringBack = (): void =>
    void restore({ entity, id: record.id })
      .unwrap()
      .then(() => announce(t('deleted.restored')), announceFailure);
  return (
    <Row
      title={recordTitle(entity, record)}
      subtitle={t('deleted.when', { day: formatDay(today(Date.parse(record.updatedAt))) })}
      trailing={
        <Button kind="secondary" label={t('deleted.restore')} disabled={isLoading} onPress={bringBack} />
      }
      testID={`row-${record.id}`}
    />
  );
}

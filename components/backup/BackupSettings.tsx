import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatMoment, wallAt } from '@/lib/domain/time';
import { t } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { ImportRow } from './ImportRow';
import { runExport } from './outcomes';

export function BackupSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const busy = useAppSelector((state) => state.backup.progress !== null);
  const lastExportAt = useAppSelector((state) => state.preferences.lastExportAt);
  const lastExport = lastExportAt
    ? t('backup.lastExport', { date: formatMoment(wallAt(Date.parse(lastExportAt))) })
    : t('backup.neverExported');
  return (
    <>
      <SectionLabel>{t('backup.section')}</SectionLabel>
      {!busy && (
        <Row
          icon="share"
          title={t('backup.exportTitle')}
          subtitle={lastExport}
          trailing={
            <Button kind="secondary" label={t('backup.export')} onPress={() => void runExport(dispatch)} />
          }
        />
      )}
      <ImportRow title={t('backup.importTitle')} subtitle={t('backup.importHint')} />
    </>
  );
}

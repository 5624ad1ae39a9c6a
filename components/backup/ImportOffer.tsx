import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { t } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { BackupProgress } from './BackupProgress';
import { runImport } from './outcomes';

/** For onboarding: a new phone starts from the old one's backup. */
export function ImportOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const progress = useAppSelector((state) => state.backup.progress);
  if (progress) return <BackupProgress {...progress} />;
  return (
    <Row
      icon="download"
      hue="green"
      title={t('backup.offerTitle')}
      subtitle={t('backup.offerHint')}
      trailing={
        <Button kind="secondary" label={t('backup.import')} onPress={() => void runImport(dispatch)} />
      }
    />
  );
}

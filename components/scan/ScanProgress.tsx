import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Page, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';

interface ScanProgressProps {
  pageCount: number;
  /** From 0 to 1. */
  done: number;
  onCancel: () => void;
}

export function ScanProgress({ pageCount, done, onCancel }: ScanProgressProps): ReactNode {
  const { t } = useTranslation();
  const title = t('scan.reading', { count: pageCount });
  return (
    <Screen
      title={t('scan.title')}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Page>
        <EmptyState icon="scan" title={title}>
          <ProgressBar label={title} share={done} />
        </EmptyState>
      </Page>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Page, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { t } from '@/lib/i18n';

interface ScanProgressProps {
  pageCount: number;
  /** From 0 to 1. */
  done: number;
  onCancel: () => void;
}

export function ScanProgress({ pageCount, done, onCancel }: ScanProgressProps): ReactNode {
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

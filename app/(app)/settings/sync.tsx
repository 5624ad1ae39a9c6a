import type { ReactNode } from 'react';
import { SyncSection } from '@/components/sync/SyncSection';
import { Page, Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';

export default function SyncScreen(): ReactNode {
  return (
    <Screen title={t('sync.title')} backTo="/settings">
      <Page>
        <SyncSection />
      </Page>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncSection } from '@/components/sync/SyncSection';
import { Page, Screen } from '@/components/ui/Screen';

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('sync.title')} backTo="/settings">
      <Page>
        <SyncSection />
      </Page>
    </Screen>
  );
}

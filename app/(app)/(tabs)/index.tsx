import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, Screen } from '@/components/ui/Screen';

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.dashboard')}>
      <Page />
    </Screen>
  );
}

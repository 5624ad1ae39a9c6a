import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';

export function FirstAircraft(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="airplane" title={t('dashboard.emptyTitle')} message={t('dashboard.emptyMessage')}>
      <Button icon="add" label={t('dashboard.addAircraft')} onPress={() => router.push('/aircraft/new')} />
    </EmptyState>
  );
}

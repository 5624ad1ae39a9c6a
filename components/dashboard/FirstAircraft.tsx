import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { t } from '@/lib/i18n';

export function FirstAircraft(): ReactNode {
  return (
    <EmptyState icon="airplane" title={t('dashboard.emptyTitle')} message={t('dashboard.emptyMessage')}>
      <Button
        icon="add"
        label={t('dashboard.addAircraft')}
        onPress={() => router.navigate('/aircraft/new')}
      />
    </EmptyState>
  );
}

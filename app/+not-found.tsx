import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { t } from '@/lib/i18n';

export default function NotFoundScreen(): ReactNode {
  return (
    <EmptyState icon="help-circle" hue="grey" title={t('common.noSuchPage')}>
      <Button label={t('common.crash.home')} onPress={() => router.replace('/')} />
    </EmptyState>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="help-circle" hue="grey" title={t('common.noSuchPage')}>
      <Button label={t('common.crash.home')} onPress={() => router.replace('/')} />
    </EmptyState>
  );
}

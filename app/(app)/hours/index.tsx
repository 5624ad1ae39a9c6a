import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionList } from '@/components/hours/SessionList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

export default function HoursScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('hours.title')}
      backTo="/more"
      footer={<Button icon="add" label={t('hours.add')} onPress={() => router.push('/hours/new')} />}
    >
      <SessionList />
    </Screen>
  );
}

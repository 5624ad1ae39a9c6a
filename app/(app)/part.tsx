import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PartMovementCard } from '@/components/tasks/PartMovementCard';
import { Notice } from '@/components/ui/Notice';
import { Page, Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { MOST_MOVEMENTS } from '@/lib/db/partHistory';
import { t } from '@/lib/i18n';
import { usePartHistoryQuery } from '@/store/api/tasksApi';

export default function PartScreen(): ReactNode {
  const { serial = '' } = useLocalSearchParams<{ serial?: string }>();
  const query = usePartHistoryQuery(serial);
  return (
    <Screen title={t('tasks.part.title', { serial })} backTo="/tasks">
      <Loaded query={query}>
        {(movements) => (
          <Page>
            {movements.length === 0 && <EmptyState icon="cog" hue="grey" title={t('tasks.part.none')} />}
            {movements.map((movement) => (
              <PartMovementCard key={movement.task.id} {...movement} />
            ))}
            {movements.length === MOST_MOVEMENTS && (
              <Notice message={t('tasks.part.latest', { count: MOST_MOVEMENTS })} />
            )}
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}

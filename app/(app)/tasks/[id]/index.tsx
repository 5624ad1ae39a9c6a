import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TaskView } from '@/components/tasks/view/TaskView';
import { LoadedScreen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { useTaskQuery } from '@/store/api/tasksApi';

export default function TaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTaskQuery(id);
  return (
    <LoadedScreen title={t('tasks.one')} backTo="/tasks" query={query}>
      {(details) => <TaskView {...details} />}
    </LoadedScreen>
  );
}

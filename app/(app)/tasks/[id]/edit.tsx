import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { TaskEditor } from '@/components/tasks/editor/TaskEditor';
import { LoadedScreen } from '@/components/ui/Screen';
import type { TaskDetails } from '@/lib/db/taskDetails';
import { taskValues } from '@/lib/domain/taskForm';
import { t } from '@/lib/i18n';
import { useProfile } from '@/store/api/profileApi';
import { useTaskQuery } from '@/store/api/tasksApi';

export default function EditTaskScreen(): ReactNode {
  const { id, resume } = useLocalSearchParams<{ id: string; resume?: string }>();
  const query = useTaskQuery(id);
  return (
    <LoadedScreen title={t('tasks.edit')} backTo="/tasks" query={query}>
      {(details) => <StoredTaskEditor details={details} resumeKey={resume} />}
    </LoadedScreen>
  );
}

interface StoredTaskEditorProps {
  details: TaskDetails;
  resumeKey?: string;
}

function StoredTaskEditor({ details, resumeKey }: StoredTaskEditorProps): ReactNode {
  const profile = useProfile();
  // As it was on opening: a change from elsewhere must not pull the form from under the user.
  const [{ task, values }] = useState(() => ({
    task: details.task,
    values: taskValues({ ...details.task, signedBy: details.task.signedBy ?? profile?.name }, details.shifts),
  }));
  const view = `/tasks/${task.id}`;
  if (task.status === 'signed' || task.deleted) return <Redirect href={view} />;
  return (
    <TaskEditor
      title={t('tasks.edit')}
      backTo={view}
      initial={values}
      stored={values}
      resumeKey={resumeKey}
      offersUnsaved={(form) => form.values.id === task.id}
    />
  );
}

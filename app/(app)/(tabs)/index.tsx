import type { ReactNode } from 'react';
import { FirstAircraft } from '@/components/dashboard/FirstAircraft';
import { Greeting } from '@/components/dashboard/Greeting';
import { QuickActions } from '@/components/dashboard/QuickActions';
import { RecentTasks } from '@/components/dashboard/RecentTasks';
import { TrendCard } from '@/components/dashboard/TrendCard';
import { ExpiringRecords } from '@/components/records/ExpiringRecords';
import { SyncPill } from '@/components/sync/SyncPill';
import { TaskAlerts } from '@/components/tasks/TaskAlerts';
import { Page, Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { useLoggedWorkQuery } from '@/store/api/analyticsApi';

export default function DashboardScreen(): ReactNode {
  const { data: logged } = useLoggedWorkQuery();
  const empty = logged && !logged.aircraft && !logged.tasks;
  return (
    <Screen tab title={t('common.tabs.dashboard')} actions={<SyncPill />} footer={<QuickActions />}>
      <Page>
        <Greeting />
        <TaskAlerts />
        {empty ? <FirstAircraft /> : <RecentTasks />}
        <ExpiringRecords />
        {logged && (!empty || logged.sessions) && <TrendCard />}
      </Page>
    </Screen>
  );
}

import { sql } from 'drizzle-orm';
import type { WorkDay } from '@/lib/domain/workDays';
import { isLive, type Db } from './sql';
import { aircraft, taskDays, taskFacts, tasks, workSessions } from './tables';

export interface HoursScope {
  from?: string;
  to?: string;
  registration?: string;
}

/** Man-hours on each day that has any, earliest first: the tasks' days plus the sessions that belong to no task. */
export async function hoursByDay(
  db: Db,
  { from = '0000', to = '9999', registration }: HoursScope,
): Promise<WorkDay[]> {
  const all = registration === undefined;
  const taskRows = all
    ? sql`${taskDays}`
    : sql`${taskFacts} cross join ${taskDays} on ${taskDays.seq} = ${taskFacts.seq} and ${taskFacts.registration} = ${registration}`;
  const sessionScope = all
    ? sql`true`
    : sql`${workSessions.aircraftId} in (select id from ${aircraft} where ${aircraft.registration} = ${registration})`;
  const rows = await db.values<[string, number]>(sql`
    select day, round(sum(hours), 2) from (
      select day, sum(${taskDays.hours}) as hours from ${taskRows} where day between ${from} and ${to} group by day
      union all
      select day, hours from ${workSessions}
      where ${isLive(workSessions)} and day between ${from} and ${to} and ${sessionScope}
        and not exists (select 1 from ${tasks} join ${taskFacts} using (seq) where ${tasks.id} = ${workSessions.taskId})
    ) group by day order by day`);
  return rows.map(([day, hours]) => ({ day, hours }));
}

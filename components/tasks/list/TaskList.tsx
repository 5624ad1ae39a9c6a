import { useMemo, type ReactElement, type ReactNode } from 'react';
import { CardList } from '@/components/swipe/CardList';
import { Loaded } from '@/components/ui/States';
import type { GroupTotals, TaskPage, TaskSummary } from '@/lib/db/taskList';
import type { Grouping, TaskListing } from '@/lib/domain/taskFilter';
import { useTasksInfiniteQuery } from '@/store/api/tasksApi';
import { GroupHeader } from './GroupHeader';
import { TaskRow } from './TaskRow';

type Item = { key: string } & (
  | { type: 'task'; task: TaskSummary }
  | { type: 'header'; grouping: Grouping; group: string; totals: GroupTotals }
);

function itemsOf(pages: readonly TaskPage[]): Item[] {
  const items: Item[] = [];
  let current: string | undefined;
  for (const { grouping, tasks, totals } of pages) {
    for (const task of tasks) {
      const { group } = task;
      const groupTotals = totals[group];
      if (group !== current && groupTotals)
        items.push({ key: group, type: 'header', grouping, group, totals: groupTotals });
      current = group;
      items.push({ key: `${grouping === 'date' ? group : ''}/${task.id}`, type: 'task', task });
    }
  }
  return items;
}

const renderItem = ({ item }: { item: Item }): ReactElement =>
  item.type === 'task' ? (
    <TaskRow task={item.task} />
  ) : (
    <GroupHeader grouping={item.grouping} group={item.group} {...item.totals} />
  );

interface TaskListProps {
  listing: TaskListing;
  /** Shown when no task matches. */
  empty: ReactNode;
}

/** Tasks under sticky group headers, a page at a time. The last result stays up until the next is ready. */
export function TaskList({ listing, empty }: TaskListProps): ReactNode {
  const query = useTasksInfiniteQuery(listing, {
    selectFromResult: ({ data, error, hasNextPage }) => ({ data, error, hasNextPage }),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages && itemsOf(pages), [pages]);
  return (
    <Loaded query={{ ...query, data: items }}>
      {(loaded) => (
        <CardList
          items={loaded}
          renderItem={renderItem}
          stickyType="header"
          subject={JSON.stringify(listing)}
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
          empty={empty}
          testID="task-list"
        />
      )}
    </Loaded>
  );
}

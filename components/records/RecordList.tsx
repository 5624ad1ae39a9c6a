import { useCallback, useMemo, type ReactNode } from 'react';
import { CardList } from '@/components/swipe/CardList';
import { SwipeHint } from '@/components/swipe/SwipeHint';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import type { Holding } from '@/lib/domain/holdings';
import type { Credential, Employment } from '@/lib/domain/records';
import { t } from '@/lib/i18n';
import type { PersonalRecords } from '@/store/api/recordsApi';
import { EmploymentRow, HoldingRow, PeriodRow, periodRowId } from './RecordRows';
import { openNewRecord, TAB_LOOKS, type RecordTab } from './recordTabs';
import { ReminderWarning } from './ReminderNotice';
import { useOutlook } from './useOutlook';

type Item = { key: string } & (
  | { type: 'holding'; holding: Holding }
  | { type: 'period'; holding: Holding; period: Credential }
  | { type: 'job'; job: Employment }
);

/** A licence that has been renewed is followed by its periods. */
function itemsOf({ holdings, employments }: PersonalRecords, tab: RecordTab): Item[] {
  if (tab === 'employment') return employments.map((job) => ({ key: job.id, type: 'job', job }));
  return holdings
    .filter(({ current }) => current.kind === tab)
    .flatMap((holding): Item[] => [
      { key: holding.id, type: 'holding', holding },
      ...(holding.periods.length > 1 ? holding.periods : []).map(
        (period) => ({ key: periodRowId(period), type: 'period', holding, period }) as const,
      ),
    ]);
}

const Header = (): ReactNode => (
  <>
    <ReminderWarning />
    <SwipeHint />
  </>
);

interface RecordListProps {
  records: PersonalRecords;
  tab: RecordTab;
}

export function RecordList({ records, tab }: RecordListProps): ReactNode {
  const outlook = useOutlook();
  const items = useMemo(() => itemsOf(records, tab), [records, tab]);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => {
      if (item.type === 'job') return <EmploymentRow job={item.job} today={outlook.today} />;
      if (item.type === 'period') return <PeriodRow period={item.period} holding={item.holding} />;
      return <HoldingRow holding={item.holding} holdings={records.holdings} outlook={outlook} />;
    },
    [records, outlook],
  );

  const empty = (
    <EmptyState {...TAB_LOOKS[tab]} title={t(`records.${tab}.none`)} message={t(`records.${tab}.invitation`)}>
      <Button icon="add" label={t(`records.${tab}.add`)} onPress={() => openNewRecord(tab)} />
    </EmptyState>
  );
  return (
    <CardList
      testID="record-list"
      items={items}
      subject={tab}
      renderItem={renderItem}
      ListHeaderComponent={Header}
      empty={empty}
    />
  );
}

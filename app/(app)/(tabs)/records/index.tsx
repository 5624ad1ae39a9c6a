import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KindChips } from '@/components/records/KindChips';
import { RecordList } from '@/components/records/RecordList';
import { openNewRecord, tabNamed, type RecordTab } from '@/components/records/recordTabs';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { t } from '@/lib/i18n';
import { usePersonalRecordsQuery } from '@/store/api/recordsApi';

export default function RecordsScreen(): ReactNode {
  const query = usePersonalRecordsQuery();
  const named = useLocalSearchParams<{ tab?: string }>().tab;
  // The tab bar comes back with no parameter, and should find the tab as it was left.
  const [tab, setTab] = useState(tabNamed(named));
  const [lastNamed, setLastNamed] = useState(named);
  if (named !== lastNamed) {
    setLastNamed(named);
    if (named) setTab(tabNamed(named));
  }
  function choose(chosen: RecordTab): void {
    setTab(chosen);
    if (named) router.setParams({ tab: undefined });
  }
  return (
    <Screen
      tab
      title={t('records.title')}
      actions={
        <IconButton filled icon="add" label={t(`records.${tab}.add`)} onPress={() => openNewRecord(tab)} />
      }
    >
      <KindChips selected={tab} onSelect={choose} />
      <Loaded query={query}>{(records) => <RecordList records={records} tab={tab} />}</Loaded>
    </Screen>
  );
}

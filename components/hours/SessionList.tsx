import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/swipe/CardList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import type { SessionEntry } from '@/lib/db/workSessions';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useSessionsInfiniteQuery } from '@/store/api/sessionsApi';
import { HoursTrend } from './HoursTrend';
import { SessionRow } from './SessionRow';

const renderRow = ({ item: { key, ...entry } }: { item: SessionEntry & { key: string } }) => (
  <SessionRow {...entry} />
);
/** These fit under the trend. The list would fill a whole screen with rows before its first frame. */
const FIRST_ROWS = 3;
const FILL_AFTER_MS = 100;

/** The work sessions, latest first, under the trend. */
export function SessionList(): ReactNode {
  const { data, error, refetch, fetchNextPage, hasNextPage } = useSessionsInfiniteQuery();
  const entries = useMemo(
    () => data?.pages.flat().map((entry) => ({ key: entry.session.id, ...entry })),
    [data],
  );
  const first = useMemo(() => entries?.slice(0, FIRST_ROWS) ?? [], [entries]);
  // Not `useDeferredValue`: FlashList takes its data while rendering, and crashes if a tap interrupts that render.
  const [filled, setFilled] = useState(false);
  const loaded = entries !== undefined;
  useEffect(() => {
    const timer = setTimeout(() => setFilled(loaded), FILL_AFTER_MS);
    return () => clearTimeout(timer);
  }, [loaded]);
  const none = entries ? (
    <EmptyState icon="time" title={t('hours.emptyTitle')} message={t('hours.emptyMessage')} />
  ) : (
    <LoadingState />
  );
  return (
    <CardList
      items={(filled && entries) || first}
      renderItem={renderRow}
      onEndReached={() => filled && hasNextPage && void fetchNextPage()}
      ListHeaderComponent={Header}
      ListEmptyComponent={error ? null : none}
      ListFooterComponent={error ? <ErrorState error={error} onRetry={refetch} /> : null}
    />
  );
}

function Header(): ReactNode {
  return (
    <View style={styles.header}>
      <HoursTrend />
      <SectionLabel>{t('hours.sessions')}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});

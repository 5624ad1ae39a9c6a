import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAfterFold } from '@/components/swipe/folds';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import type { SessionEntry } from '@/lib/db/workSessions';
import { space } from '@/lib/theme';
import { useSessionsInfiniteQuery } from '@/store/api/sessionsApi';
import { HoursTrend } from './HoursTrend';
import { SessionRow } from './SessionRow';

const keyOf = ({ session }: SessionEntry): string => session.id;
const renderRow = ({ item }: { item: SessionEntry }) => <SessionRow {...item} />;
// A session added or restored at the top has to come into view, not be scrolled past.
const FOLLOW_THE_TOP = { disabled: true };
/** These fit under the trend. The list would fill a whole screen with rows before its first frame. */
const FIRST_ROWS = 4;

/** The work sessions, latest first, under the trend. */
export function SessionList(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useSessionsInfiniteQuery();
  const entries = useAfterFold(useMemo(() => data?.pages.flat(), [data]));
  const filled = useDeferredValue(entries !== undefined, false);
  const none = entries ? (
    <EmptyState icon="time" title={t('hours.emptyTitle')} message={t('hours.emptyMessage')} />
  ) : (
    <LoadingState />
  );
  return (
    <FlashList
      data={filled ? entries : entries?.slice(0, FIRST_ROWS)}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onEndReached={() => filled && hasNextPage && void fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ListHeaderComponent={Header}
      ListEmptyComponent={error ? null : none}
      ListFooterComponent={error ? <ErrorState error={error} onRetry={refetch} /> : null}
    />
  );
}

function Header(): ReactNode {
  const { t } = useTranslation();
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

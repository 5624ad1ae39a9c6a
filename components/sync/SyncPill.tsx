import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/lib/i18n';
import { statusOf, statusText, type SyncFacts } from '@/lib/sync/status';
import { TOUCH } from '@/lib/theme';
import { useAppSelector } from '@/store/hooks';

const HUES = { synced: 'green', pending: 'orange', unavailable: 'grey', error: 'red' } as const;

interface StatusPillProps {
  facts: SyncFacts;
}

export function StatusPill({ facts }: StatusPillProps): ReactNode {
  const status = statusOf(facts);
  return <Pill label={statusText(status)} hue={HUES[status.kind]} testID="sync-status" />;
}

/** For a title bar. It shows only while sync is on, and leads to where the status can be acted on. */
export function SyncPill(): ReactNode {
  const facts = useAppSelector((state) => state.sync.facts);
  if (!facts) return null;
  return (
    <Touchable
      role="button"
      aria-label={t('sync.status.label', { status: statusText(statusOf(facts)) })}
      onPress={() => router.navigate(facts.isSignedIn ? '/settings/sync' : '/settings/account')}
      style={styles.target}
    >
      <StatusPill facts={facts} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
});

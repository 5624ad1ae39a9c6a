import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page, Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { radius, space, themed } from '@/lib/theme';

interface ScanProgressProps {
  pageCount: number;
  /** From 0 to 1. */
  done: number;
  onCancel: () => void;
}

/** Shows that work has begun while the recogniser loads. */
const LEAST_PERCENT = 5;

export function ScanProgress({ pageCount, done, onCancel }: ScanProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('scan.reading', { count: pageCount });
  const percent = Math.round(done * 100);
  return (
    <Screen
      title={t('scan.title')}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Page>
        <EmptyState icon="scan" title={title}>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${Math.max(LEAST_PERCENT, percent)}%` }]} />
          </View>
        </EmptyState>
      </Page>
    </Screen>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colors.blue.tint },
    fill: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.action },
  }),
);

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { Progress } from '@/lib/backup/progress';
import { radius, space, themed, useColors } from '@/lib/theme';

export function BackupProgress({ stage, share }: Progress): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`backup.stages.${stage}`);
  const percent = Math.round(share * 100);
  return (
    <Card testID="backup-progress">
      <View style={styles.stage}>
        <ActivityIndicator aria-hidden color={useColors().action} />
        <Txt variant="strong" aria-live="polite" style={styles.label}>
          {label}
        </Txt>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    stage: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    label: { flex: 1 },
    track: {
      height: space.sm,
      borderRadius: radius.round,
      backgroundColor: colors.divider,
      overflow: 'hidden',
    },
    done: { height: '100%', backgroundColor: colors.action },
  }),
);

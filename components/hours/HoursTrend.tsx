import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlotsFailure } from '@/components/charts/lazyPlots';
import { MovableHours } from '@/components/charts/MovableHours';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Box } from '@/components/ui/host';
import { Later } from '@/components/ui/Later';
import { Line } from '@/components/ui/Line';
import { ErrorState } from '@/components/ui/States';
import { useToday } from '@/components/ui/useToday';
import { NO_HOURS } from '@/lib/domain/buckets';
import { TREND_RANGES, type TrendRange } from '@/lib/domain/trend';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useTrendQuery } from '@/store/api/analyticsApi';
import { SILENT } from '@/store/api/logbookApi';

export interface HoursTrendProps {
  range: TrendRange;
  onRange: (range: TrendRange) => void;
}

export function HoursTrend({ range, onRange }: HoursTrendProps): ReactNode {
  const { data: trend = NO_HOURS, error, refetch } = useTrendQuery({ range, today: useToday() });
  return (
    <Box style={styles.trend}>
      <Line role="radiogroup" aria-label={t('hours.range')}>
        {TREND_RANGES.map((each) => (
          <Chip
            key={each}
            label={t(`hours.ranges.${each}`)}
            selected={each === range}
            onPress={() => onRange(each)}
            testID={`option-${each}`}
            style={styles.range}
          />
        ))}
      </Line>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Card>
          <MovableHours {...trend} />
        </Card>
      )}
      <PlotsFailure />
      <Later>
        {TREND_RANGES.map((each) => (
          <SummedAhead key={each} range={each} />
        ))}
      </Later>
    </Box>
  );
}

/** Keeps a range's sums ready, so that choosing it takes no longer in a large logbook than in a small one. */
function SummedAhead({ range }: Pick<HoursTrendProps, 'range'>): ReactNode {
  useTrendQuery({ range, today: useToday() }, SILENT);
  return null;
}

const styles = StyleSheet.create({
  trend: { gap: space.md },
  range: { flexGrow: 1, paddingHorizontal: space.sm },
});

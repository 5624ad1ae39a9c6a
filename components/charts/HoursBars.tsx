import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { Txt } from '@/components/ui/Txt';
import type { Bucket, HoursSeries } from '@/lib/domain/buckets';
import { FEWEST_BUCKETS } from '@/lib/domain/chartWindow';
import { radius, space, themed, useColors } from '@/lib/theme';
import { describeBucket, describeSeries, tickLabel } from './chartWords';
import { usePlots } from './lazyPlots';

/** The scale's column, at the end of the chart. */
export const SCALE_WIDTH = 36;
const HEADROOM = 20;
const THICKEST_BAR = 28;
const TICKS = 5;
const ROUND_TOPS = [1, 2, 3, 4, 5, 6, 8, 10];
// The chart's own text has a fixed room. The summary above it grows freely.
const FITTED = { variant: 'caption', maxFontSizeMultiplier: 1.2 } as const;

/** The round figure at or above the highest bar. */
function topOfScale(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, highest)));
  return (ROUND_TOPS.find((top) => top * magnitude >= highest) ?? 10) * magnitude;
}

interface HoursBarsProps extends HoursSeries {
  height: number;
  /** Makes each bar a button. For a handful of bars only. */
  onPressBucket?: (bucket: Bucket) => void;
}

/** Hours over time. The scale and the dates hold the chart's place until the bars can be drawn. */
export function HoursBars({ unit, buckets, height, onPressBucket }: HoursBarsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const plots = usePlots();
  const [width, setWidth] = useState(0);
  const values = useMemo(() => buckets.map(({ hours }) => hours), [buckets]);
  const top = topOfScale(Math.max(0, ...values));
  const slot = width / buckets.length;
  const few = buckets.length <= FEWEST_BUCKETS;
  const tickCount = few ? buckets.length : TICKS;

  return (
    <View
      accessible={!onPressBucket}
      role={onPressBucket ? 'group' : 'img'}
      aria-label={onPressBucket ? undefined : describeSeries({ unit, buckets })}
      testID="hours-bars"
      style={styles.chart}
    >
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={{ height }}>
        <Scale top={top} />
        {plots && width > 0 && buckets.length > 0 && (
          <plots.Bars
            values={values}
            top={top}
            width={width}
            height={height}
            thickness={Math.min(THICKEST_BAR, slot * 0.7)}
            color={colors.blue.solid}
          />
        )}
        {few &&
          values.map((hours, index) => (
            <Txt
              key={index}
              {...FITTED}
              numberOfLines={1}
              style={[styles.value, { left: index * slot, width: slot, bottom: (hours / top) * height + 2 }]}
            >
              {hours < 100 ? hours || '' : Math.round(hours)}
            </Txt>
          ))}
      </View>
      <View aria-hidden style={styles.ticks}>
        {Array.from({ length: tickCount }, (_, tick) => {
          const share = (tick + 0.5) / tickCount;
          const index = Math.floor(share * buckets.length);
          const bucket = buckets[index];
          const ontoItsBar = { transform: [{ translateX: (index + 0.5) * slot - share * width }] };
          return (
            <Txt key={tick} {...FITTED} tone="muted" numberOfLines={2} style={[styles.tick, ontoItsBar]}>
              {bucket && tickLabel(unit, bucket)}
            </Txt>
          );
        })}
      </View>
      {onPressBucket && (
        <View style={styles.targets}>
          {buckets.map((bucket) => (
            <Touchable
              key={bucket.from}
              aria-label={describeBucket(unit, bucket)}
              onPress={() => onPressBucket(bucket)}
              style={styles.target}
            >
              {({ pressed }) => pressed && <View style={styles.pressed} />}
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const Scale = memo(function Scale({ top }: { top: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      {[top, top / 2, 0].map((hours, line) => (
        <View key={line} style={styles.rule}>
          <Txt {...FITTED} tone="muted" style={styles.mark}>
            {hours < 10_000 ? hours : `${hours / 1_000}k`}
          </Txt>
        </View>
      ))}
    </View>
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    chart: { paddingTop: HEADROOM, paddingRight: SCALE_WIDTH, userSelect: 'none' },
    scale: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
    rule: { height: 1, backgroundColor: colors.divider },
    mark: { position: 'absolute', left: '100%', top: -8, width: SCALE_WIDTH + space.md, paddingLeft: 6 },
    value: { position: 'absolute', textAlign: 'center' },
    ticks: { flexDirection: 'row', minHeight: 36, paddingTop: space.xs },
    tick: { flex: 1, textAlign: 'center' },
    targets: { position: 'absolute', top: 0, bottom: 0, left: 0, right: SCALE_WIDTH, flexDirection: 'row' },
    target: { flex: 1 },
    pressed: { flex: 1, borderRadius: radius.field, backgroundColor: colors.outline, opacity: 0.3 },
  }),
);

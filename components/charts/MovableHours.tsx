import { memo, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import type { Bucket, HoursSeries } from '@/lib/domain/buckets';
import {
  FEWEST_BUCKETS,
  latestWindow,
  panWindow,
  showsLatest,
  zoomWindow,
  type ChartWindow,
} from '@/lib/domain/chartWindow';
import { space } from '@/lib/theme';
import { HoursBars } from './HoursBars';
import { HoursSummary } from './HoursSummary';
import { createWindowGestures } from './windowGestures';

const HEIGHT = 140;

interface MovableHoursProps extends HoursSeries {
  /** Another name is another series, which starts unzoomed. */
  name?: string;
  /** Shows this many buckets at a time, with no zoom. */
  fixedCount?: number;
  onPressBucket?: (bucket: Bucket) => void;
}

const STEPS = {
  earlier: { icon: 'chevron-back', from: (view) => panWindow(view, -view.count) },
  zoomOut: { icon: 'remove', from: (view) => zoomWindow(view, 0.5, 0.5) },
  zoomIn: { icon: 'add', from: (view) => zoomWindow(view, 2, showsLatest(view) ? 1 : 0.5) },
  later: { icon: 'chevron-forward', from: (view) => panWindow(view, view.count) },
} satisfies Record<string, { icon: IconName; from: (view: ChartWindow) => ChartWindow }>;

/** Hours over time, moved by pinch, drag or buttons. */
export function MovableHours({
  name,
  unit,
  buckets,
  fixedCount,
  onPressBucket,
}: MovableHoursProps): ReactNode {
  const zoomable = fixedCount === undefined;
  const [view, setView] = useState(() => latestWindow(buckets.length, fixedCount));
  const [viewed, setViewed] = useState(name);
  if (view.total !== buckets.length || viewed !== name) {
    setViewed(name);
    setView(latestWindow(buckets.length, fixedCount));
  }
  const [{ gesture, show, setFrame, onLayout, wasDragged }] = useState(() =>
    createWindowGestures(view, zoomable, setView),
  );
  useLayoutEffect(() => show(view), [show, view]);
  const visible = useMemo(() => buckets.slice(view.start, view.start + view.count), [buckets, view]);

  return (
    <>
      <HoursSummary unit={unit} buckets={visible} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={setFrame} collapsable={false} onLayout={onLayout}>
          <HoursBars
            unit={unit}
            buckets={visible}
            height={HEIGHT}
            onPressBucket={onPressBucket && ((bucket) => wasDragged() || onPressBucket(bucket))}
          />
        </View>
      </GestureDetector>
      <View style={styles.steps}>
        <Step name="earlier" enabled={view.start > 0} move={setView} />
        {zoomable && <Step name="zoomOut" enabled={view.count < view.total} move={setView} />}
        {zoomable && <Step name="zoomIn" enabled={view.count > FEWEST_BUCKETS} move={setView} />}
        <Step name="later" enabled={!showsLatest(view)} move={setView} />
      </View>
    </>
  );
}

interface StepProps {
  name: keyof typeof STEPS;
  enabled: boolean;
  move: (step: (view: ChartWindow) => ChartWindow) => void;
}

const Step = memo(function Step({ name, enabled, move }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { icon, from } = STEPS[name];
  return (
    <IconButton icon={icon} label={t(`charts.${name}`)} disabled={!enabled} onPress={() => move(from)} />
  );
});

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', justifyContent: 'space-between', marginVertical: -space.sm },
});

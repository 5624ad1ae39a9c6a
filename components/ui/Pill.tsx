import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useColors, type Hue } from '@/lib/theme';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  hue: Hue;
  testID?: string;
}

export const Pill = memo(function Pill({ label, hue, testID }: PillProps): ReactNode {
  const { tint } = useColors()[hue];
  return (
    <Txt variant="caption" hue={hue} testID={testID} style={[styles.pill, { backgroundColor: tint }]}>
      {label}
    </Txt>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});

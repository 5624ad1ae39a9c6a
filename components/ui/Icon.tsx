import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Hue } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors.muted} aria-hidden />;
}

interface IconDiscProps {
  name: IconName;
  hue?: Hue;
  size?: number;
}

export function IconDisc({ name, hue = 'blue', size = 40 }: IconDiscProps): ReactNode {
  const { tint, ink } = useColors()[hue];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});

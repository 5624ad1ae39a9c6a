import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';
import type { BoxProps } from './host';

export interface PressProps {
  onPress?: () => void;
  /** Also comes at the start of a scroll or swipe, and never from a keyboard or screen reader. */
  onPressIn?: () => void;
}

export interface TouchableProps extends BoxProps, PressProps {
  disabled?: boolean;
  ref?: Ref<View>;
}

/** A button that shows when it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

import type { ComponentType, Ref } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

/* The two elements that screens are made of. In the browser they cannot be measured: use `View` for that. */

type Shared = 'children' | 'style' | 'testID' | 'role' | 'accessible' | `aria-${string}`;
type Only<Props, Names> = Pick<Props, Extract<keyof Props, Shared | Names>>;

export type BoxProps = Only<
  ViewProps,
  'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
>;

export interface WordsProps extends Only<
  TextProps,
  'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier' | 'onPress'
> {
  'aria-level'?: number;
  /** Makes a real link in the browser, which the keyboard can follow. */
  href?: string;
  ref?: Ref<Text>;
}

export const Box: ComponentType<BoxProps> = View;

export const Words: ComponentType<WordsProps> = Text;

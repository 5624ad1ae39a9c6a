import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { Box, type BoxProps } from './host';

interface LineProps extends BoxProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side, wrapping when large text or a small phone leaves no room. */
export function Line({ spread, style, ...props }: LineProps): ReactNode {
  return <Box {...props} style={[styles.line, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
});

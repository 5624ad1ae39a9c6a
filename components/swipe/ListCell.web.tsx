import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/** Recycling shuffles the rows in the page. With the rule in index.html, this keeps Tab and screen readers in list order. */
export function ListCell({ index, style, ...props }: ListCellProps): ReactNode {
  return <View {...props} testID="list-cell" style={[style, { readingOrder: String(index) } as ViewStyle]} />;
}

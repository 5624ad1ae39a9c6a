import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { textWidth } from '@/lib/theme';

test('a row keeps twice the room for its words at 200% text, and wraps its button', () => {
  expect(PixelRatio.getFontScale()).toBe(2);
  render(<Row title="Have a backup?" testID="row" />);
  const row = screen.getByTestId('row');
  expect(row).toHaveStyle({ flexWrap: 'wrap' });
  expect(StyleSheet.flatten(row.children[0].props.style).flexBasis).toBe(160);
});

test.each([
  [1, 120],
  [1.3, 156],
  [3.5, 240],
])('at a text scale of %d, a column of 120 is %d wide', (scale, width) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(scale);
  expect(textWidth(120)).toBe(width);
});

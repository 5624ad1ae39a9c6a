import { StyleSheet } from 'react-native';
import { domElement } from './domElement';
import type * as phone from './host';

export const Box: typeof phone.Box = (props) => domElement('div', 'box', props, props.style);

export const Words: typeof phone.Words = (props) => {
  const { role, href, numberOfLines: lines, style } = props;
  const tag = href ? 'a' : role === 'heading' ? `h${props['aria-level'] ?? 1}` : 'div';
  const kind = !lines ? 'words' : lines === 1 ? 'words one-line' : 'words few-lines';
  const clamp = lines !== undefined && lines > 1 && { WebkitLineClamp: lines };
  return domElement(tag, kind, props, [style, clamp, props.selectable === false && styles.fixed]);
};

const styles = StyleSheet.create({
  fixed: { userSelect: 'none' },
});

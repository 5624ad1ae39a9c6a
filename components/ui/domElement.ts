import { createElement, type CSSProperties, type MouseEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import './domElement.css';

/** In the browser `StyleSheet` is also a function, which turns styles into class names. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

const PASSED = new Set(['children', 'ref', 'role', 'href', 'disabled', 'tabIndex']);

/**
 * A plain element with React Native's styles, for the browser only. react-native-web's own components set up
 * touch responders, layout observers and a hundred attributes each, which a screen of text does not need.
 */
export function domElement(tag: string, kind: string, props: object, styles: unknown): ReactElement {
  const [classNames, style] = resolve([styles]);
  const attributes: Record<string, unknown> = { className: `${kind} ${classNames}`, style };
  for (const [name, value] of Object.entries(props)) {
    if (PASSED.has(name) || name.startsWith('aria-')) attributes[name] = value;
    else if (name === 'testID') attributes['data-testid'] = value;
    else if (name === 'onPressIn') attributes.onPointerDown = value;
    else if (name === 'onPress' && value)
      attributes.onClick = (event: MouseEvent) => {
        event.stopPropagation();
        (value as (event: MouseEvent) => void)(event);
      };
  }
  return createElement(tag, attributes);
}

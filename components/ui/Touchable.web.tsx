import { domElement } from './domElement';
import type * as phone from './Touchable';

/** The browser's own button: it shows a press and answers the keyboard with no drawing by React. */
export const Touchable: typeof phone.Touchable = (props) =>
  // A closing dialog gives the focus back, and takes a button without a `tabIndex` out of the tab order to do so.
  domElement('button', 'box', { ...props, tabIndex: 0 }, props.style);

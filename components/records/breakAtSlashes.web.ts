import { createElement } from 'react';
import type * as phone from './breakAtSlashes';

export const breakAtSlashes: typeof phone.breakAtSlashes = (name) =>
  name.split('/').flatMap((part, key) => (key === 0 ? [part] : ['/', createElement('wbr', { key }), part]));

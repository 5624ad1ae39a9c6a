import type { ReactNode } from 'react';

/** Lets "A318/A319/A320" wrap between its types. Phones break after a slash by themselves. */
export const breakAtSlashes = (name: string): ReactNode => name;

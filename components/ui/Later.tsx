import { useDeferredValue, type ReactNode } from 'react';

interface LaterProps {
  children: ReactNode;
}

/** For what lies under the first screenful: it is drawn a moment after the rest. */
export function Later({ children }: LaterProps): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

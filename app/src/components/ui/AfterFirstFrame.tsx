import { useDeferredValue, type ReactNode } from 'react';

/** For what cannot be seen as a screen opens, such as a long screen's end, so that the rest does not wait for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below a long screen's first windowful, so that the top shows without waiting for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

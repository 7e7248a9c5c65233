import { useStore } from 'zustand';
import { useStoreThroughReload } from './useStoreThroughReload';

/** A screen's state that a browser's reload keeps, with its setter. */
export function useStateThroughReload<T>(name: string, initial: T) {
  const store = useStoreThroughReload(name, initial);
  return [useStore(store), (next: T) => store.setState(next, true)] as const;
}

import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { page } from '../../services/page';
import { useSession } from '../session/useSession';

/**
 * A screen's state that survives a browser's reload. As a store, it re-renders only the components that subscribe.
 * It is saved only when the page is hidden, so changing it is cheap.
 */
export function useStoreThroughReload<T>(name: string, initial: T) {
  const route = useRoute();
  const params = Object.values(route.params ?? {}).filter(Boolean);
  const key = [useSession().user?.id, route.name, ...params.sort(), name].join('.');
  const [store] = useState(() => createStore<T>(() => page.keptThroughReload<T>(key) ?? initial));
  useEffect(() => page.keepThroughReload(key, store.getState), [key, store]);
  return store;
}

import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { page } from '../../services/page';
import { useSession } from '../session/useSession';

/**
 * A screen's state that a browser's reload keeps, as a store: a change draws its readers and not its holder.
 * It is written down only as the page goes, so a change costs nothing more.
 */
export function useStoreThroughReload<T>(name: string, initial: T) {
  const route = useRoute();
  const params = Object.values(route.params ?? {}).filter(Boolean);
  const key = [useSession().user?.id, route.name, ...params.sort(), name].join('.');
  const [store] = useState(() => createStore<T>(() => page.keptThroughReload<T>(key) ?? initial));
  useEffect(() => page.keepThroughReload(key, store.getState), [key, store]);
  return store;
}

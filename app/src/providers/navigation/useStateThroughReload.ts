import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { page } from '../../services/page';
import { useSession } from '../session/useSession';

/** A screen's state that a browser's reload keeps. It is stored only as the page goes, so a change costs nothing more. */
export function useStateThroughReload<T>(name: string, initial: T) {
  const route = useRoute();
  const params = Object.values(route.params ?? {}).filter(Boolean);
  const key = [useSession().user?.id, route.name, ...params.sort(), name].join('.');
  const state = useState(() => page.keptThroughReload<T>(key) ?? initial);
  const current = useEffectEvent(() => state[0]);
  useEffect(() => page.keepThroughReload(key, () => current()), [key]);
  return state;
}

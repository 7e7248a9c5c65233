import type { Role } from '@lawn/domain/types/user';
import { useEffect, useState } from 'react';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import type { ScreenEntry } from '../../types/screens';
import { homeownerScreens } from './homeownerScreens';
import { signedOutScreens } from './signedOutScreens';

// On the web these are separate downloads, which a homeowner never makes.
const loaders = {
  mower: async () => (await import('./mowerScreens')).mowerScreens,
  agent: async () => (await import('./agentScreens')).agentScreens,
};

/** The role's screens, once they are here. A download that failed is tried again on reconnecting, or by `retry`. */
export function useRoleScreens(role: Role | undefined) {
  const [loaded, setLoaded] = useState<ScreenEntry[]>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!role || role === 'homeowner') return;
    loaders[role]().then(setLoaded, (error) => {
      console.error(error);
      setHasFailed(true);
    });
  }, [role, attempt, isOnline]);

  const screens = role === undefined ? signedOutScreens : role === 'homeowner' ? homeownerScreens : loaded;
  return { screens, hasFailed, retry: () => setAttempt(attempt + 1) };
}

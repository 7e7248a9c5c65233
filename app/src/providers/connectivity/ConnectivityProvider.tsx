import { focusManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { watchReachability } from '../../services/reachability';

/** Tells react-query when the server is in reach and when the app is in front. */
export function ConnectivityProvider({ children }: { children: ReactNode }) {
  useEffect(() => watchReachability(), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription?.remove();
  }, []);
  return children;
}

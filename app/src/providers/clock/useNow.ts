import { useMemo, useSyncExternalStore } from 'react';
import { serverClock } from '../../services/serverClock';

const minuteMs = 60_000;

/** The server's time, to the minute. */
export function useNow() {
  const minutes = useSyncExternalStore(serverClock.subscribe, () =>
    Math.floor(serverClock.nowMs() / minuteMs),
  );
  return useMemo(() => new Date(minutes * minuteMs), [minutes]);
}

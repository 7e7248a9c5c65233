import { dayAt } from '@lawn/domain/services/days';
import { useSyncExternalStore } from 'react';
import { serverClock } from '../../services/serverClock';

/** The day in that zone by the server's clock, never the phone's. */
export const useToday = (timeZone: string) =>
  useSyncExternalStore(serverClock.subscribe, () => dayAt(new Date(serverClock.nowMs()), timeZone));

import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

/** False with no network, and from a call that got no answer until the server answers again. */
export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());

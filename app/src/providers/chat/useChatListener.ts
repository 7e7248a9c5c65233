import { useEffect, useState } from 'react';
import { listenToChat } from '../../services/chat/listenToChat';
import type { HeardMessage } from '../../types/chat';
import { useIsOnline } from '../connectivity/useIsOnline';
import { useIsInView } from '../navigation/useIsInView';

type Hearing = { state: 'off' | 'live' | 'denied'; heard: HeardMessage[] };

const off: Hearing = { state: 'off', heard: [] };

/** Listens in Firestore while the thread is in view, where the server offers that. */
export function useChatListener(ticketId: string | undefined) {
  const isInView = useIsInView();
  const isOnline = useIsOnline();
  const [hearing, setHearing] = useState(off);

  useEffect(() => {
    if (!ticketId || !isInView || !isOnline) return;
    let isCurrent = true;
    const listening = listenToChat(ticketId, {
      onMessages: (heard) => isCurrent && setHearing({ state: 'live', heard }),
      onEnd: (cause) => isCurrent && setHearing(cause === 'denied' ? { state: 'denied', heard: [] } : off),
      // Without a listener the thread goes on by polling.
    }).catch(() => undefined);
    return () => {
      isCurrent = false;
      setHearing(off);
      void listening.then((stop) => stop?.());
    };
  }, [ticketId, isInView, isOnline]);

  return hearing;
}

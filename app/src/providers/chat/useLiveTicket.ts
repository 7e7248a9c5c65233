import type { TicketDetail } from '@lawn/domain/types/ticket';
import { useEffect, useEffectEvent } from 'react';
import type { HeardMessage } from '../../types/chat';
import { useIsOnline } from '../connectivity/useIsOnline';
import { useIsInView } from '../navigation/useIsInView';
import { useMarkRead, useTicket } from '../queries/useTickets';
import { useChatListener } from './useChatListener';

const pollMs = { off: 1000, denied: 1000, live: 10_000 };

function withHeard(ticket: TicketDetail, heard: HeardMessage[]): TicketDetail {
  const known = new Set(ticket.messages.map(({ id }) => id));
  const fresh = heard
    .filter(({ id }) => !known.has(id))
    .map((message) => ({ ...message, ticketId: ticket.id, authorFirstName: '' }));
  return { ...ticket, messages: [...ticket.messages, ...fresh] };
}

/** A ticket whose messages show as they are sent, and are marked read as they show. */
export function useLiveTicket(ticketId: string | undefined) {
  const { state, heard } = useChatListener(ticketId);
  const { data, error, refetch } = useTicket(ticketId, pollMs[state]);
  const { mutate } = useMarkRead();
  const isInView = useIsInView();
  const isOnline = useIsOnline();
  const storedCount = data?.messages.length ?? 0;

  // Firestore has the words; the status and the author's name come from the API.
  useEffect(() => {
    if (heard.length > storedCount) void refetch();
  }, [heard.length, storedCount, refetch]);

  const markRead = useEffectEvent((id: string, messageCount: number) => mutate({ id, messageCount }));
  const unreadId = data?.unread && isInView && isOnline ? data.id : undefined;
  useEffect(() => {
    if (unreadId) markRead(unreadId, storedCount);
  }, [unreadId, storedCount]);

  return {
    data: data && withHeard(data, heard),
    error,
    refetch,
    isHidden: state === 'denied' && data?.kind === 'chat',
  };
}
export type LiveTicket = ReturnType<typeof useLiveTicket>;

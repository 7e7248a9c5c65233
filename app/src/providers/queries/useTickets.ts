import type { TicketQuery } from '@lawn/domain/types/ticket';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export type OutgoingMessage = { body: string; idempotencyKey: string };

const store = 'GET /tickets/:id';

export const useTickets = (query: Pick<TicketQuery, 'status'> = {}) =>
  usePagedQuery('GET /tickets', { query, pollMs: 3000 });

export const useTicket = (id: string | undefined, pollMs: number) =>
  useApiQuery('GET /tickets/:id', { params: id ? { id } : null, pollMs, staleMs: 0 });

/** Unread replies for a homeowner, and open tickets for an agent. */
export const useTicketCount = () => useApiQuery('GET /tickets/count', { pollMs: 10_000 }).data?.count;

export const useOpenTicket = () => useWrite('POST /tickets', { store });

export const useWriteInChat = () =>
  useWrite('POST /chat', {
    request: ({ idempotencyKey, ...body }: OutgoingMessage) => ({ body, idempotencyKey }),
    store,
  });

export const useReply = (id = '') =>
  useWrite('POST /tickets/:id/messages', {
    request: ({ idempotencyKey, ...body }: OutgoingMessage) => ({ params: { id }, body, idempotencyKey }),
    refresh: ['GET /tickets/:id'],
  });

export const useCloseTicket = (id: string) => useWrite('POST /tickets/:id/close', { params: { id }, store });

export const useMarkRead = () =>
  useWrite('POST /tickets/:id/read', {
    request: ({ id, messageCount }: { id: string; messageCount: number }) => ({
      params: { id },
      body: { messageCount },
    }),
    quiet: true,
  });

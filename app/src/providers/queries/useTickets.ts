import type { NewTicket, Ticket, TicketDetail, TicketMessage, TicketQuery } from '@lawn/domain/types/ticket';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useWrite } from '../api/useWrite';

export type OutgoingMessage = { body: string; idempotencyKey: string };

const pathOf = ({ id }: { id: string }) => `/tickets/${id}`;

export const useTickets = (query: Pick<TicketQuery, 'status'> = {}) =>
  usePagedQuery<Ticket>('/tickets', { query, pollMs: 3000 });

export const useTicket = (id: string | undefined, pollMs: number) =>
  useApiQuery<TicketDetail>(id ? pathOf({ id }) : null, { pollMs, staleMs: 0 });

/** Unread replies for a homeowner, and open tickets for an agent. */
export const useTicketCount = () =>
  useApiQuery<{ count: number }>('/tickets/count', { pollMs: 10_000 }).data?.count;

export const useOpenTicket = () =>
  useWrite<NewTicket, TicketDetail>((body) => ({ path: '/tickets', body }), { store: pathOf });

export const useWriteInChat = () =>
  useWrite<OutgoingMessage, TicketDetail>(
    ({ idempotencyKey, ...body }) => ({ path: '/chat', body, idempotencyKey }),
    { store: pathOf },
  );

export const useReply = (id = '') =>
  useWrite<OutgoingMessage, TicketMessage>(
    ({ idempotencyKey, ...body }) => ({ path: `/tickets/${id}/messages`, body, idempotencyKey }),
    {
      refresh: [pathOf({ id })],
    },
  );

export const useCloseTicket = (id: string) =>
  useWrite<{ messageCount: number }, TicketDetail>((body) => ({ path: `/tickets/${id}/close`, body }), {
    store: pathOf,
  });

export const useMarkRead = () =>
  useWrite<{ id: string; messageCount: number }>(
    ({ id, messageCount }) => ({ path: `/tickets/${id}/read`, body: { messageCount } }),
    { quiet: true },
  );

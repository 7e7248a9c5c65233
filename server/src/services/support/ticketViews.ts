import { firstNameOf } from '@lawn/domain/services/formats';
import { idSchema, type Page } from '@lawn/domain/types/fields';
import type { Ticket, TicketDetail, TicketMessage, TicketQuery } from '@lawn/domain/types/ticket';
import { and, asc, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { photos } from '../../types/tables/photos.ts';
import { ticketMessages, tickets } from '../../types/tables/support.ts';
import { found } from '../http/failures.ts';
import { readCursor, toPage } from '../http/paging.ts';

const previewLength = 140;
const positionSchema = z.tuple([z.iso.datetime().startsWith('2'), idSchema]);

const seesEveryone = ({ role, userId, customerId }: Caller) => role === 'agent' && customerId === userId;

export const visibleTo = (caller: Caller) =>
  seesEveryone(caller) ? undefined : eq(tickets.userId, caller.customerId);

/** Agents share one inbox, so what one has read they all have. */
export const readCountOf = ({ role }: Caller) => (role === 'agent' ? 'agentReadCount' : 'customerReadCount');

async function selectTickets(
  db: Queryable,
  caller: Caller,
  which: SQL | undefined,
  order: SQL[],
  limit: number,
) {
  const rows = await db
    .select({
      ticket: tickets,
      customerName: users.name,
      orderNumber: orders.number,
      preview: sql<string>`left(${ticketMessages.body}, ${previewLength})`,
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .innerJoin(
      ticketMessages,
      and(eq(ticketMessages.ticketId, tickets.id), eq(ticketMessages.position, tickets.messageCount)),
    )
    .leftJoin(orders, eq(orders.id, tickets.orderId))
    .where(and(visibleTo(caller), which))
    .orderBy(...order)
    .limit(limit);
  return rows.map(({ ticket, ...joined }): Ticket => ({
    ...ticket,
    ...joined,
    unread: ticket[readCountOf(caller)] < ticket.messageCount,
    lastMessageAt: ticket.lastMessageAt.toISOString(),
    waitingSince: ticket.waitingSince?.toISOString() ?? null,
    createdAt: ticket.createdAt.toISOString(),
  }));
}

/** An agent's list is the inbox: open tickets, longest waiting first. Any other list is latest first. */
export async function listTickets(db: Queryable, caller: Caller, query: TicketQuery): Promise<Page<Ticket>> {
  const status = query.status ?? (seesEveryone(caller) ? 'open' : undefined);
  const [field, direction, beyond] =
    seesEveryone(caller) && status === 'open'
      ? (['waitingSince', asc, sql`>`] as const)
      : (['lastMessageAt', desc, sql`<`] as const);
  const after = readCursor(query, positionSchema);
  const which = and(
    status && eq(tickets.status, status),
    query.kind && eq(tickets.kind, query.kind),
    after && sql`(${tickets[field]}, ${tickets.id}) ${beyond} (${after[0]}, ${after[1]})`,
  );
  const order = [direction(tickets[field]), direction(tickets.id)];
  const rows = await selectTickets(db, caller, which, order, query.limit + 1);
  return toPage(rows, query, (ticket) => [ticket[field], ticket.id]);
}

export async function selectMessages(db: Queryable, which: SQL): Promise<TicketMessage[]> {
  const rows = await db
    .select({ message: ticketMessages, authorName: users.name })
    .from(ticketMessages)
    .innerJoin(users, eq(users.id, ticketMessages.authorId))
    .where(which)
    .orderBy(ticketMessages.position);
  return rows.map(({ message, authorName }) => ({
    ...message,
    authorFirstName: firstNameOf(authorName),
    at: message.at.toISOString(),
  }));
}

export async function readTicket(db: Queryable, caller: Caller, id: string): Promise<TicketDetail> {
  const [ticket] = await selectTickets(db, caller, eq(tickets.id, id), [], 1);
  const attached = db
    .select({ id: photos.id })
    .from(photos)
    .where(eq(photos.ticketId, id))
    .orderBy(photos.createdAt);
  return {
    ...found(ticket),
    messages: await selectMessages(db, eq(ticketMessages.ticketId, id)),
    photoIds: (await attached).map((photo) => photo.id),
  };
}

export async function countTickets(db: Queryable, caller: Caller) {
  const waiting = seesEveryone(caller)
    ? eq(tickets.status, 'open')
    : lt(tickets.customerReadCount, tickets.messageCount);
  return { count: await db.$count(tickets, and(visibleTo(caller), waiting)) };
}

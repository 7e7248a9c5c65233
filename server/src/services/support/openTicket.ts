import { subjectMaxLength, type NewTicket } from '@lawn/domain/types/ticket';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { ticketMessages, tickets } from '../../types/tables/support.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { noteAttempt, tooManyAttempts, type AttemptLimit } from '../rateLimits/attemptLimits.ts';
import { addMessage, mostMessages } from './addMessage.ts';
import { readTicket } from './ticketViews.ts';

type Topic = Pick<typeof tickets.$inferInsert, 'kind' | 'subject' | 'category' | 'orderId'>;

const newTickets: AttemptLimit = {
  name: 'ticket',
  most: 20,
  minutes: 24 * 60,
  wording: {
    en: 'You can start 20 conversations a day. Add to one that you already have',
    es: 'Puedes empezar 20 conversaciones al día. Escribe en una que ya tengas',
  },
};

async function insertTicket(tx: Tx, { clock }: Deps, { userId, requestKey }: Caller, topic: Topic) {
  const now = clock.now();
  if (!(await noteAttempt(tx, now, newTickets, userId))) throw tooManyAttempts(newTickets);
  const [ticket] = await tx
    .insert(tickets)
    .values({ ...topic, id: requestKey.id, userId, status: 'open', lastMessageAt: now, createdAt: now })
    .returning();
  return found(ticket);
}

export const openTicket = (deps: Deps, caller: Caller, { message, ...topic }: NewTicket) =>
  deps.db.transaction(async (tx) => {
    await lockCustomer(tx, caller.userId);
    if (!(await isRepeat(tx, caller))) {
      if (topic.orderId) {
        const own = and(eq(orders.id, topic.orderId), eq(orders.customerId, caller.userId));
        found((await tx.select({ id: orders.id }).from(orders).where(own))[0]);
      }
      const ticket = await insertTicket(tx, deps, caller, { ...topic, kind: 'ticket' });
      await addMessage(tx, deps, caller, ticket, message);
    }
    return readTicket(tx, caller, caller.requestKey.id);
  });

function firstWordsOf(body: string) {
  const line = body.replace(/\s+/g, ' ');
  if (line.length <= subjectMaxLength) return line;
  // With no space to cut at, the cut may fall inside an emoji.
  return `${line.slice(0, subjectMaxLength - 1).replace(/ \S*$|\p{Surrogate}$/u, '')}…`;
}

/** Goes on with the customer's chat until an agent closes it, and then starts another. */
export const writeInChat = (deps: Deps, caller: Caller, body: string) =>
  deps.db.transaction(async (tx) => {
    await lockCustomer(tx, caller.userId);
    if (!(await isRepeat(tx, caller))) {
      const [current] = await tx
        .select()
        .from(tickets)
        .where(
          and(
            eq(tickets.userId, caller.userId),
            eq(tickets.kind, 'chat'),
            ne(tickets.status, 'closed'),
            lt(tickets.messageCount, mostMessages),
          ),
        )
        .orderBy(desc(tickets.lastMessageAt))
        .limit(1)
        .for('update');
      const topic = { kind: 'chat', subject: firstWordsOf(body), category: 'other' } as const;
      await addMessage(tx, deps, caller, current ?? (await insertTicket(tx, deps, caller, topic)), body);
    }
    const [message] = await tx
      .select()
      .from(ticketMessages)
      .where(eq(ticketMessages.id, caller.requestKey.id));
    return readTicket(tx, caller, found(message).ticketId);
  });

import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { ticketMessages, tickets, type TicketRow } from '../../types/tables/support.ts';
import { nextTryAt } from '../background/backoff.ts';
import { Failure } from '../http/Failure.ts';
import { readCountOf } from './ticketViews.ts';

export const mostMessages = 400;

const threadFull = () =>
  new Failure(409, 'thread_full', {
    en: `A conversation holds at most ${mostMessages} messages. Please start a new one`,
    es: `Una conversación admite como máximo ${mostMessages} mensajes. Empieza una nueva`,
  });

/** A customer's message opens the ticket, even a closed one, and an agent's answers it. Lock the ticket first. */
export async function addMessage(
  tx: Tx,
  { clock, jobs, chat }: Deps,
  caller: Caller,
  ticket: TicketRow,
  body: string,
) {
  if (ticket.messageCount >= mostMessages) throw threadFull();
  const at = clock.now();
  const ticketId = ticket.id;
  const messageId = caller.requestKey.id;
  const position = ticket.messageCount + 1;
  const answers = caller.role === 'agent';

  await tx
    .insert(ticketMessages)
    .values({ id: messageId, ticketId, position, authorId: caller.userId, body, at });
  await tx
    .update(tickets)
    .set({
      status: answers ? 'answered' : 'open',
      waitingSince: answers ? null : (ticket.waitingSince ?? at),
      lastMessageAt: at,
      messageCount: position,
      [readCountOf(caller)]: position,
      mirrorDueAt: chat && nextTryAt(at, at),
    })
    .where(eq(tickets.id, ticketId));

  if (chat) await jobs.enqueue(tx, { name: 'mirrorChat', payload: { ticketId } });
  if (answers) {
    const notice = { kind: 'ticketReply', ticketId, messageId } as const;
    await jobs.enqueue(tx, { name: 'notify', payload: { userId: ticket.userId, notice } });
  }
}

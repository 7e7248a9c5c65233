import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { ticketMessages, tickets } from '../../types/tables/support.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { addMessage } from './addMessage.ts';
import { unseenMessage } from './failures.ts';
import { readCountOf, readTicket, selectMessages, visibleTo } from './ticketViews.ts';

async function lockTicket(tx: Tx, caller: Caller, id: string) {
  const [ticket] = await tx
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, id), visibleTo(caller)))
    .for('update');
  return found(ticket);
}

export const replyToTicket = (deps: Deps, caller: Caller, id: string, body: string) =>
  deps.db.transaction(async (tx) => {
    const ticket = await lockTicket(tx, caller, id);
    if (!(await isRepeat(tx, caller))) await addMessage(tx, deps, caller, ticket, body);
    return found((await selectMessages(tx, eq(ticketMessages.id, caller.requestKey.id)))[0]);
  });

export const closeTicket = (deps: Deps, caller: Caller, id: string, seenCount = Infinity) =>
  deps.db.transaction(async (tx) => {
    const { status, messageCount } = await lockTicket(tx, caller, id);
    // A repeat must not close it again over a message that came in between.
    if (!(await isRepeat(tx, caller))) {
      if (status === 'open' && messageCount > seenCount) throw unseenMessage();

      await tx
        .update(tickets)
        .set({ status: 'closed', waitingSince: null, agentReadCount: messageCount })
        .where(eq(tickets.id, id));
    }
    return readTicket(tx, caller, id);
  });

export async function markRead({ db }: Deps, caller: Caller, id: string, messageCount: number) {
  const field = readCountOf(caller);
  const [ticket] = await db
    .update(tickets)
    .set({ [field]: sql`greatest(${tickets[field]}, least(${messageCount}, ${tickets.messageCount}))` })
    .where(and(eq(tickets.id, id), visibleTo(caller)))
    .returning({ id: tickets.id });
  found(ticket);
}

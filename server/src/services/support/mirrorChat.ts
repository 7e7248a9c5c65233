import { and, eq, gt, sql } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { ticketMessages, tickets } from '../../types/tables/support.ts';
import { claimDue } from '../background/dueRows.ts';
import { oweAccessChange } from './chatAccess.ts';

const retryAfterMs = 60_000;
const dueMirrors = { table: tickets, key: tickets.id, deadline: 'mirrorDueAt', batchSize: 20 } as const;

export async function copyMessages({ db, chat, clock }: Deps, ticketId: string) {
  const [ticket] = await db.select().from(tickets).where(eq(tickets.id, ticketId));
  if (!chat || !ticket) return;
  const { id, authorId, body, at, position } = ticketMessages;
  const fresh = await db
    .select({ id, authorId, body, at })
    .from(ticketMessages)
    .where(and(eq(ticketMessages.ticketId, ticketId), gt(position, ticket.mirroredCount)));
  if (fresh.length > 0) await chat.addMessages({ id: ticketId, ownerId: ticket.userId }, fresh);

  const copied = ticket.mirroredCount + fresh.length;
  const stillThere = await db
    .update(tickets)
    .set({
      mirroredCount: sql`greatest(${tickets.mirroredCount}, ${copied})`,
      mirrorDueAt: sql`case when ${tickets.messageCount} > ${copied} then ${tickets.mirrorDueAt} end`,
    })
    .where(eq(tickets.id, ticketId))
    .returning({ id: tickets.id });
  // The account was deleted while this ran, so what was just written has to go as well.
  if (stillThere.length === 0) await oweAccessChange(db, ticket.userId, clock.now());
}

export const mirrorChat = (deps: Deps, { ticketId }: { ticketId: string }) =>
  copyMessages(deps, ticketId).catch((err) =>
    deps.log.warn({ err, ticketId }, 'Messages were not copied to Firestore, and will be tried again'),
  );

export async function sweepMirrors(deps: Deps) {
  if (!deps.chat) return 0;
  const claimed = await claimDue(deps, dueMirrors, retryAfterMs);
  await Promise.all(claimed.map(({ id }) => mirrorChat(deps, { ticketId: id })));
  return claimed.length;
}

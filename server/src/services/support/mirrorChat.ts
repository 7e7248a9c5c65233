import type { ChatPass } from '@lawn/domain/types/ticket';
import { and, eq, gt, sql } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { ticketMessages, tickets } from '../../types/tables/support.ts';
import { claimDue } from '../http/dueRows.ts';
import { found } from '../http/failures.ts';
import { chatSessionOf, oweAccessChange, writeAccess } from './chatAccess.ts';
import { visibleTo } from './ticketViews.ts';

const retryAfterMs = 60_000;
const dueMirrors = { table: tickets, key: tickets.id, deadline: 'mirrorDueAt', batchSize: 20 } as const;
/** Well inside the app's own time-out. */
const passWaitMs = 4000;

async function copyMessages({ db, chat, clock }: Deps, ticketId: string) {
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

/**
 * Writes what the rules will look up before handing out a token, so that a refusal by Firestore is a real one.
 * While Firebase is out of reach the answer is no pass, and the app polls our API instead.
 */
export async function issueChatPass(
  deps: Deps,
  caller: Caller,
  tokenHash: string,
  ticketId: string,
): Promise<ChatPass> {
  const { db, chat, log } = deps;
  found(
    (
      await db
        .select({ id: tickets.id })
        .from(tickets)
        .where(and(eq(tickets.id, ticketId), visibleTo(caller)))
    )[0],
  );
  if (!chat) return { firebase: null };

  const issuing = Promise.all([
    chat.createToken(caller.userId, { role: caller.role, session: chatSessionOf(tokenHash) }),
    writeAccess(db, chat, caller.userId),
    copyMessages(deps, ticketId),
  ]).then(
    ([token]) => ({ config: chat.webConfig, token }),
    (err) => {
      log.warn({ err, ticketId }, 'Firestore is out of reach, so this chat runs on the API');
      return null;
    },
  );
  return { firebase: await Promise.race([issuing, setTimeout(passWaitMs, null, { ref: false })]) };
}

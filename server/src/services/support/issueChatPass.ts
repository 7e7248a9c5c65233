import type { ChatPass } from '@lawn/domain/types/ticket';
import { and, eq } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { tickets } from '../../types/tables/support.ts';
import { found } from '../http/failures.ts';
import { chatSessionOf, writeAccess } from './chatAccess.ts';
import { copyMessages } from './mirrorChat.ts';
import { visibleTo } from './ticketViews.ts';

/** Well inside the app's own time-out. */
const passWaitMs = 4000;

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
  const [ticket] = await db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), visibleTo(caller)));
  found(ticket);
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

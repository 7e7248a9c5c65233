import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { ChatMirror } from '../../types/messaging.ts';
import { sessions, users } from '../../types/tables/auth.ts';
import { chatAccessChanges } from '../../types/tables/support.ts';
import { claimDue } from '../background/dueRows.ts';

type AccessChange = typeof chatAccessChanges.$inferSelect;

const retryAfterMs = 60_000;
const dueChanges = {
  table: chatAccessChanges,
  key: chatAccessChanges.userId,
  deadline: 'dueAt',
  batchSize: 20,
} as const;

/** What a Firebase token calls the session that it was made for. */
export const chatSessionOf = (tokenHash: string) => tokenHash.slice(0, 22);

/** The person's sessions, or null once their account is deleted. */
async function readAccess(db: Queryable, userId: string) {
  const rows = await db
    .select({ deletedAt: users.deletedAt, tokenHash: sessions.tokenHash })
    .from(users)
    .leftJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(users.id, userId))
    .orderBy(sessions.tokenHash);
  if (rows[0]?.deletedAt) return null;
  return rows.flatMap(({ tokenHash }) => (tokenHash ? chatSessionOf(tokenHash) : []));
}

/** Reads again after writing, so that a slow write cannot bring back a session that ended meanwhile. */
export async function writeAccess(db: Queryable, chat: ChatMirror, userId: string) {
  let access = await readAccess(db, userId);
  for (let written; !isDeepStrictEqual(access, written); access = await readAccess(db, userId)) {
    await (access ? chat.setAccess(userId, access) : chat.eraseUser(userId));
    written = access;
  }
}

/** Records that Firebase must hear of this person, however long it stays out of reach. */
export async function oweAccessChange(db: Queryable, userId: string, dueAt: Date) {
  const change = { userId, changeId: randomUUID(), dueAt };
  await db
    .insert(chatAccessChanges)
    .values(change)
    .onConflictDoUpdate({ target: chatAccessChanges.userId, set: change });
  return change;
}

async function applyChange({ db, chat, log }: Deps, { userId, changeId }: AccessChange) {
  if (!chat) return;
  try {
    await writeAccess(db, chat, userId);
    await db
      .delete(chatAccessChanges)
      .where(and(eq(chatAccessChanges.userId, userId), eq(chatAccessChanges.changeId, changeId)));
  } catch (err) {
    log.warn(
      { err, userId },
      "Firebase was not told of a change to someone's access, and will be tried again",
    );
  }
}

export async function syncChatAccess(deps: Deps, { userId }: { userId: string }) {
  const retryAt = new Date(deps.clock.now().getTime() + retryAfterMs);
  await applyChange(deps, await oweAccessChange(deps.db, userId, retryAt));
}

export async function sweepChatAccess(deps: Deps) {
  if (!deps.chat) return 0;
  const claimed = await claimDue(deps, dueChanges, retryAfterMs);
  await Promise.all(claimed.map((change) => applyChange(deps, change)));
  return claimed.length;
}

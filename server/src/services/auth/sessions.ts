import DataLoader from 'dataloader';
import { and, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { Db, Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { sessions, users, type UserRow } from '../../types/tables/auth.ts';
import { prepared } from '../sql/prepared.ts';

const idleLimitMs = 60 * 86_400_000;
/** A session's last use is saved only this often, so that most reads need no write. */
const noteUseEveryMs = 3_600_000;

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function createSession(
  db: Queryable,
  user: Pick<UserRow, 'id' | 'role'>,
  now: Date,
  resetAllowedUntil?: Date,
) {
  const token = `${user.role}.${randomBytes(32).toString('base64url')}`;
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: now, resetAllowedUntil });
  return token;
}

const selectSessions = prepared('select_sessions', (db) => {
  const session = db
    .select({ userId: users.id, role: users.role, isOwner: users.isOwner, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql`asked`), isNull(users.deactivatedAt), isNull(users.deletedAt)))
    // Makes each token an index lookup. A plain join may read every user.
    .limit(1)
    .as('session');
  return (
    db
      .select({
        tokenHash: sql<string>`asked`,
        userId: session.userId,
        role: session.role,
        isOwner: session.isOwner,
        lastUsedMs: sql<number>`date_part('epoch', ${session.lastUsedAt}) * 1000`,
      })
      // The subquery hides the list's length, for which PostgreSQL would make a new plan each time.
      .from(sql`unnest((select ${sql.placeholder('tokenHashes')}::text[])) as asked`)
      .crossJoinLateral(session)
  );
});

/** Requests that arrive together share one statement. Nothing is cached, so an ended session is refused at once. */
const lookupOn = (db: Db) =>
  new DataLoader(
    async (tokenHashes: readonly string[]) => {
      const rows = await selectSessions(db, { tokenHashes });
      return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash));
    },
    { cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate },
  );
const lookups = new WeakMap<Db, ReturnType<typeof lookupOn>>();

/** The person behind a token, while the session and the account are both alive. */
export async function findSession({ db, clock }: Deps, tokenHash: string) {
  if (!lookups.has(db)) lookups.set(db, lookupOn(db));
  const session = await lookups.get(db)!.load(tokenHash);
  if (!session) return undefined;
  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedMs;
  if (idleMs >= idleLimitMs) return undefined;
  if (idleMs >= noteUseEveryMs)
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  return session;
}

/** A session's device goes with it, and so does its right to read chats in Firestore. */
async function deleteSessions(tx: Tx, { chat, jobs }: Deps, which: SQL | undefined) {
  const ended = await tx.delete(sessions).where(which).returning({ userId: sessions.userId });
  if (chat) await jobs.enqueue(tx, ...ended.map((payload) => ({ name: 'syncChatAccess' as const, payload })));
  return ended.length;
}

/** Ends all of a person's sessions, or those that match. */
export const endSessions = (tx: Tx, deps: Deps, userId: string, which?: SQL) =>
  deleteSessions(tx, deps, and(eq(sessions.userId, userId), which));

export function sweepIdleSessions(deps: Deps) {
  const idle = lte(sessions.lastUsedAt, new Date(deps.clock.now().getTime() - idleLimitMs));
  return deps.db.transaction((tx) => deleteSessions(tx, deps, idle));
}

import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { sessions, users, type UserRow } from '../../types/tables/auth.ts';
import { prepared } from '../http/prepared.ts';

const idleLimitMs = 60 * 86_400_000;
/** Noting every use would turn each read into a write. */
const noteUseEveryMs = 3_600_000;

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function createSession(db: Queryable, user: Pick<UserRow, 'id' | 'role'>, now: Date) {
  const token = `${user.role}.${randomBytes(32).toString('base64url')}`;
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: now });
  return token;
}

const selectSession = prepared('select_session', (db) =>
  db
    .select({
      userId: users.id,
      role: users.role,
      lastUsedMs: sql<number>`date_part('epoch', ${sessions.lastUsedAt}) * 1000`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        isNull(users.deactivatedAt),
        isNull(users.deletedAt),
      ),
    ),
);

/** The person behind a token, while the session and the account are both alive. */
export async function findSession({ db, clock }: Deps, tokenHash: string) {
  const [session] = await selectSession(db, { tokenHash });
  if (!session) return undefined;
  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedMs;
  if (idleMs >= idleLimitMs) return undefined;
  if (idleMs >= noteUseEveryMs)
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  return session;
}

export async function sweepIdleSessions({ db, clock }: Deps) {
  const idle = lte(sessions.lastUsedAt, new Date(clock.now().getTime() - idleLimitMs));
  return (await db.delete(sessions).where(idle).returning({ userId: sessions.userId })).length;
}

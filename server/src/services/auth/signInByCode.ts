import type { Session } from '@lawn/domain/types/user';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';
import { yards } from '../../types/tables/yards.ts';
import { checkCode, forgiveTry, spendCode, type RightCode } from './checkCode.ts';
import { postalCodeRequired, wrongCode, wrongPostalCode } from './failures.ts';
import type { Attempter } from './limits.ts';
import { lockUser } from './lockUser.ts';
import { createSession, endSessions } from './sessions.ts';
import { toUser } from './userView.ts';

const resetWindowMs = 15 * 60_000;

/** Past orders count too: they still show the street of a yard that was deleted. */
async function postalCodesOf(db: Queryable, userId: string) {
  const rows = await db
    .select({ postalCode: yards.postalCode })
    .from(yards)
    .where(and(eq(yards.ownerId, userId), isNull(yards.deletedAt)))
    .union(
      db
        .select({ postalCode: sql<string>`${orders.address} ->> 'postalCode'` })
        .from(orders)
        .where(eq(orders.customerId, userId)),
    );
  return rows.map(({ postalCode }) => postalCode);
}

/** An unconfirmed email may have been mistyped, so its reader must also know where the yard is. */
async function postalCodesToAsk({ db }: Deps, code: RightCode): Promise<string[]> {
  const [unconfirmed] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, code.userId), isNull(users.emailConfirmedAt)));
  return unconfirmed ? postalCodesOf(db, code.userId) : [];
}

export async function signInByCode(
  deps: Deps,
  attempter: Attempter,
  typed: { code: string; postalCode?: string | null },
): Promise<Session> {
  const code = await checkCode(deps, attempter, typed.code);
  if (!code) throw wrongCode(401);
  const known = await postalCodesToAsk(deps, code);
  if (known.length > 0 && typed.postalCode && !known.includes(typed.postalCode)) throw wrongPostalCode();
  await forgiveTry(deps, attempter);
  if (known.length > 0 && !typed.postalCode) throw postalCodeRequired();

  return deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    const user = await lockUser(tx, code.userId);
    if (!(await spendCode(tx, code, now))) throw wrongCode(401);
    // Whoever signed up with this address never showed that it was theirs, so they lose the account.
    const passwordHash = user.emailConfirmedAt ? user.passwordHash : null;
    if (!user.emailConfirmedAt) {
      await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await endSessions(tx, deps, user.id);
    }
    const token = await createSession(tx, user, now, new Date(now.getTime() + resetWindowMs));
    return { token, user: toUser({ ...user, passwordHash, emailConfirmedAt: now }) };
  });
}

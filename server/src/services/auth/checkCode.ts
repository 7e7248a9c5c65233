import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { Queryable, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { oneTimeCodes, users } from '../../types/tables/auth.ts';
import { matchesHash } from './passwords.ts';

const mostTries = 5;

export type RightCode = { userId: string; requestId: string };

const rowOf = ({ userId, requestId }: RightCode) =>
  and(eq(oneTimeCodes.userId, userId), eq(oneTimeCodes.requestId, requestId));

/** Spends a try before comparing, outside any transaction, so that simultaneous guesses all count. */
export async function checkCode(
  { db, clock }: Deps,
  email: string,
  typed: string,
): Promise<RightCode | null> {
  const [code] = await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(
      and(
        inArray(oneTimeCodes.userId, db.select({ id: users.id }).from(users).where(eq(users.email, email))),
        lt(oneTimeCodes.tries, mostTries),
        gt(oneTimeCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  return (await matchesHash(code?.codeHash, typed)) && code ? code : null;
}

export async function refundTry(db: Queryable, code: RightCode) {
  await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} - 1` })
    .where(rowOf(code));
}

/** Uses the code up and confirms the email that it went to. False if another request used it first. */
export async function spendCode(tx: Tx, code: RightCode, now: Date) {
  const spent = await tx.delete(oneTimeCodes).where(rowOf(code)).returning({ userId: oneTimeCodes.userId });
  if (spent.length === 0) return false;
  await tx.update(users).set({ emailConfirmedAt: now }).where(eq(users.id, code.userId));
  return true;
}

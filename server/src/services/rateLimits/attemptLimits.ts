import type { Wording } from '@lawn/domain/types/wording';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { attemptCounts } from '../../types/tables/http.ts';
import { Failure } from '../http/Failure.ts';
import { prepared } from '../sql/prepared.ts';

/**
 * A fixed-window rate limit, whose window starts at the first attempt. Counts are in the database, so processes share
 * them.
 */
export type Allowance = { name: string; most: number; minutes: number };

/** A rate limit that answers 429, with wording that names it. */
export type AttemptLimit = Allowance & { wording: Wording };

/** A limit, and whose attempts it counts: an account, an email, a network. */
export type Count = readonly [limit: AttemptLimit, subject: string];

export const keyOf = (limit: Allowance, subject: string) =>
  hash('sha256', `${limit.name} ${subject}`, 'base64url');

/** The count for all who share a network, or none for the demo's own machine. */
export const perNetwork = ({ settings }: Deps, limit: AttemptLimit, network: string): Count[] =>
  network === settings.unlimitedNetwork ? [] : [[limit, network]];

export const tooManyAttempts = (limit: AttemptLimit) =>
  new Failure(429, 'too_many_attempts', limit.wording, { retryAfterSeconds: limit.minutes * 60 });

/** Counts one attempt, and says whether the limit had room for it. */
export async function noteAttempt(db: Queryable, now: Date, limit: Allowance, subject: string) {
  const resetsAt = new Date(now.getTime() + limit.minutes * 60_000);
  const lapsed = sql`(${lte(attemptCounts.resetsAt, now)} or ${attemptCounts.count} = 0)`;
  const counted = await db
    .insert(attemptCounts)
    .values({ key: keyOf(limit, subject), count: 1, resetsAt })
    .onConflictDoUpdate({
      target: attemptCounts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attemptCounts.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${attemptCounts.resetsAt} end`,
      },
      setWhere: sql`${lapsed} or ${attemptCounts.count} < ${limit.most}`,
    })
    .returning({ count: attemptCounts.count });
  return counted.length > 0;
}

/**
 * Counts one attempt, or refuses with 429. Call it before the attempt and outside any transaction, so that
 * simultaneous ones all count. Where only failures are limited, call `forgiveAttempt` after a success.
 */
export async function countAttempt({ db, clock }: Deps, limit: AttemptLimit, subject: string) {
  if (!(await noteAttempt(db, clock.now(), limit, subject))) throw tooManyAttempts(limit);
}

/** Counts against all of them or none, in order. Put the narrowest first, so that one stranger cannot fill the widest. */
export async function countAttempts(deps: Deps, counts: Count[]) {
  for (const [index, [limit, subject]] of counts.entries()) {
    if (await noteAttempt(deps.db, deps.clock.now(), limit, subject)) continue;
    await forgiveAttempts(deps, counts.slice(0, index));
    throw tooManyAttempts(limit);
  }
}

const selectCount = prepared('select_attempt_count', (db) =>
  db
    .select({ count: attemptCounts.count, resetsAt: attemptCounts.resetsAt })
    .from(attemptCounts)
    .where(eq(attemptCounts.key, sql.placeholder('key'))),
);

export async function isAtLimit(db: Queryable, now: Date, limit: Allowance, subject: string) {
  const [counted] = await selectCount(db, { key: keyOf(limit, subject) });
  return counted !== undefined && counted.resetsAt > now && counted.count >= limit.most;
}

export async function forgiveAttempt({ db }: Deps, limit: Allowance, subject: string) {
  await db
    .update(attemptCounts)
    .set({ count: sql`${attemptCounts.count} - 1` })
    .where(and(eq(attemptCounts.key, keyOf(limit, subject)), gt(attemptCounts.count, 0)));
}

export async function forgiveAttempts(deps: Deps, counts: Count[]) {
  for (const count of counts) await forgiveAttempt(deps, ...count);
}

export async function clearAttempts({ db }: Deps, limit: Allowance, subject: string) {
  await db.delete(attemptCounts).where(eq(attemptCounts.key, keyOf(limit, subject)));
}

export async function sweepAttemptCounts({ db, clock }: Deps) {
  const lapsed = lte(attemptCounts.resetsAt, clock.now());
  return (await db.delete(attemptCounts).where(lapsed).returning({ key: attemptCounts.key })).length;
}

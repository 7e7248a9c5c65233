import { and, desc, eq, gt } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { oneTimeCodes, users } from '../../types/tables/auth.ts';
import { countAttempts, forgiveAttempt, forgiveAttempts, noteAttempt } from '../rateLimits/attemptLimits.ts';
import { codeTries, countsFor, visitorOf, wrongCodes, type Attempter } from './limits.ts';
import { matchesHash } from './passwords.ts';

export type RightCode = { userId: string; requestId: string };

/** The code that this network asked for, which no stranger can replace, and the newest, for a phone that has moved. */
async function acceptedCodes({ db, clock }: Deps, { email, network }: Attempter) {
  const live = await db
    .select({ code: oneTimeCodes })
    .from(oneTimeCodes)
    .innerJoin(users, eq(users.id, oneTimeCodes.userId))
    .where(and(eq(users.email, email), gt(oneTimeCodes.expiresAt, clock.now())))
    .orderBy(desc(oneTimeCodes.sequence));
  return [live.find(({ code }) => code.network === network)?.code, live[0]?.code];
}

/** Counts the try before comparing, so that simultaneous guesses all count. Call `forgiveTry` if it was no guess. */
export async function checkCode(deps: Deps, attempter: Attempter, typed: string): Promise<RightCode | null> {
  if (!(await noteAttempt(deps.db, deps.clock.now(), codeTries, visitorOf(attempter)))) return null;
  await countAttempts(deps, countsFor(deps, wrongCodes, attempter));
  const codes = await acceptedCodes(deps, attempter);
  const matches = await Promise.all(codes.map((code) => matchesHash(code?.codeHash, typed)));
  return codes[matches.indexOf(true)] ?? null;
}

export async function forgiveTry(deps: Deps, attempter: Attempter) {
  await forgiveAttempt(deps, codeTries, visitorOf(attempter));
  await forgiveAttempts(deps, countsFor(deps, wrongCodes, attempter));
}

export const endCodes = (tx: Tx, userId: string) =>
  tx.delete(oneTimeCodes).where(eq(oneTimeCodes.userId, userId));

/** Ends all of the locked user's codes, and confirms the email that they went to. False if this one had ended. */
export async function spendCode(tx: Tx, { userId, requestId }: RightCode, now: Date) {
  const isThisCode = and(eq(oneTimeCodes.userId, userId), eq(oneTimeCodes.requestId, requestId));
  if ((await tx.$count(oneTimeCodes, isThisCode)) === 0) return false;
  await endCodes(tx, userId);
  await tx.update(users).set({ emailConfirmedAt: now }).where(eq(users.id, userId));
  return true;
}

import { and, eq, gt, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import { codeEmail } from '../../components/emails/codeEmail.ts';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { oneTimeCodes, users } from '../../types/tables/auth.ts';
import { readLetterhead } from '../company/logo.ts';
import { isRepeat } from '../http/idempotency.ts';
import { clearAttempts, countAttempts } from '../rateLimits/attemptLimits.ts';
import { codeRequests, codeTries, countsFor, visitorOf, type Attempter } from './limits.ts';
import { hashPassword } from './passwords.ts';

const codeLifeMs = 10 * 60_000;
/** Longer than a send can take, so that a second try never overtakes the first. */
const resendAfterMs = 90_000;

const later = (now: Date, ms: number) => new Date(now.getTime() + ms);

/** Runs the same statements whether or not the account exists, so neither reply nor delay tells. */
export async function requestCode(deps: Deps, attempter: Attempter, caller?: Caller) {
  const { email, network } = attempter;
  await countAttempts(deps, countsFor(deps, codeRequests, attempter));
  await clearAttempts(deps, codeTries, visitorOf(attempter));
  const now = deps.clock.now();
  const requestId = randomUUID();
  await deps.db.transaction(async (tx) => {
    if (caller && (await isRepeat(tx, caller))) return;
    await tx.execute(sql`
      insert into ${oneTimeCodes} (user_id, network, request_id, expires_at, send_due_at)
      select id, ${network}, ${requestId}, ${later(now, codeLifeMs).toISOString()}, ${later(now, resendAfterMs).toISOString()}
      from ${users} where email = ${email} and deactivated_at is null for share
      on conflict (user_id, network) do update set request_id = excluded.request_id, code_hash = null,
        sequence = excluded.sequence, expires_at = excluded.expires_at, send_due_at = excluded.send_due_at`);
    await deps.jobs.enqueue(tx, { name: 'sendCode', payload: { requestId } });
  });
}

async function sendCodes(deps: Deps, which: SQL) {
  const { db, clock, mailer, log } = deps;
  const claimed = await db
    .update(oneTimeCodes)
    .set({ sendDueAt: later(clock.now(), resendAfterMs) })
    .from(users)
    .where(
      and(
        which,
        eq(users.id, oneTimeCodes.userId),
        isNotNull(oneTimeCodes.sendDueAt),
        gt(oneTimeCodes.expiresAt, clock.now()),
      ),
    )
    .returning({
      requestId: oneTimeCodes.requestId,
      userId: users.id,
      to: users.email,
      language: users.language,
    });

  await Promise.all(
    claimed.map(async ({ requestId, userId, to, language }) => {
      if (!to) return;
      const request = and(eq(oneTimeCodes.userId, userId), eq(oneTimeCodes.requestId, requestId));
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await db
        .update(oneTimeCodes)
        .set({ codeHash: await hashPassword(code) })
        .where(request);
      try {
        await mailer.send({ userId, to, ...codeEmail(code, language, await readLetterhead(deps)) });
        await db.update(oneTimeCodes).set({ sendDueAt: null }).where(request);
      } catch (err) {
        log.warn({ err, userId }, 'A one-time code was not sent, and will be tried again');
      }
    }),
  );
  return claimed.length;
}

export async function sendRequestedCode(deps: Deps, { requestId }: { requestId: string }) {
  await sendCodes(deps, eq(oneTimeCodes.requestId, requestId));
}

export async function sweepCodes(deps: Deps) {
  const now = deps.clock.now();
  await deps.db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, now));
  return sendCodes(deps, lte(oneTimeCodes.sendDueAt, now));
}

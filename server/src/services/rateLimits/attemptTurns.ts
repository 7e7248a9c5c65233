import { eq, sql } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import type { Deps } from '../../types/deps.ts';
import { attemptCounts } from '../../types/tables/http.ts';
import { Failure } from '../http/Failure.ts';
import { prepared } from '../sql/prepared.ts';
import { isAtLimit, keyOf, tooManyAttempts, type Count } from './attemptLimits.ts';

const turnMs = 60_000;
/** Short enough that the wait and the attempt itself fit in the app's ten-second time-out. */
const waitsMs = [25, 50, 100, ...Array<number>(30).fill(200)];

const stillUnderWay = () =>
  new Failure(
    429,
    'too_many_attempts',
    {
      en: 'Earlier tries are still being answered. Try again in a moment',
      es: 'Aún se están respondiendo los intentos anteriores. Inténtalo de nuevo en un momento',
    },
    { retryAfterSeconds: 2 },
  );

const { key, count, resetsAt, underWay, underWayUntil } = attemptCounts;
const instant = (name: string) => sql`${sql.placeholder(name)}::timestamptz`;
const failed = sql`case when ${resetsAt} > ${instant('now')} then ${count} else 0 end`;
const running = sql`case when ${underWayUntil} > ${instant('now')} then ${underWay} else 0 end`;
/** The count of running attempts need not survive a database crash, so this commit does not wait for the disk. */
const withoutWaitingForDisk = { commit: sql`set_config('synchronous_commit', 'off', true)` };

const claim = prepared('claim_attempt_turn', (db) =>
  db
    .insert(attemptCounts)
    .values({
      key: sql.placeholder('key'),
      count: 0,
      resetsAt: instant('until'),
      underWay: 1,
      underWayUntil: instant('until'),
    })
    .onConflictDoUpdate({
      target: key,
      set: {
        count: failed,
        resetsAt: sql`case when ${failed} = 0 then excluded.resets_at else ${resetsAt} end`,
        underWay: sql`${running} + 1`,
        underWayUntil: sql`excluded.under_way_until`,
      },
      setWhere: sql`${failed} + ${running} < ${sql.placeholder('most')}`,
    })
    .returning(withoutWaitingForDisk),
);

const release = prepared('release_attempt_turn', (db) =>
  db
    .update(attemptCounts)
    .set({ underWay: sql`greatest(${underWay} - 1, 0)` })
    .where(eq(key, sql.placeholder('key')))
    .returning(withoutWaitingForDisk),
);

async function takeTurn({ db, clock }: Deps, [limit, subject]: Count) {
  for (const waitMs of waitsMs) {
    const now = clock.now();
    const times = { now: now.toISOString(), until: new Date(now.getTime() + turnMs).toISOString() };
    if ((await claim(db, { key: keyOf(limit, subject), most: limit.most, ...times })).length > 0) return;
    if (await isAtLimit(db, now, limit, subject)) throw tooManyAttempts(limit);
    await setTimeout(waitMs);
  }
  throw stillUnderWay();
}

/**
 * Enforces limits on failed attempts under concurrency. Only as many attempts run at once as could all fail without
 * passing a limit, and the rest wait for their outcome. `attempt` must call `noteAttempt` if it fails.
 */
export async function inTurn<T>(deps: Deps, counts: Count[], attempt: () => Promise<T>) {
  const taken: string[] = [];
  try {
    for (const counted of counts) {
      await takeTurn(deps, counted);
      taken.push(keyOf(...counted));
    }
    return await attempt();
  } finally {
    // If releasing fails, the slot expires by itself. That error must not replace the attempt's own result.
    await Promise.allSettled(taken.map((held) => release(deps.db, { key: held })));
  }
}

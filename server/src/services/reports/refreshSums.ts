import { addDays, dayAt, daysBetween, daysFrom, instantOf, laterDay } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { and, between, eq, inArray, lt, min, ne, or, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { reportChanges, reportDays, reportMoney, reportWork } from '../../types/tables/reports.ts';
import { readCompany } from '../company/readCompany.ts';
import type { Span } from './reportSpan.ts';
import { sumDays } from './sumDays.ts';

const daysAtOnce = 31;
const rowsAtOnce = 1000;
/** Few enough that a report never waits long for its turn. */
const daysInOneSweep = 7;
/** This year and all of the last. */
const daysKeptReady = 731;

function chunks<T>(items: T[], size: number) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

const lastTurns = new WeakMap<Db, Promise<unknown>>();

/**
 * A lock lets one process sum at a time. Within a process callers queue in memory first, so that they hold no
 * connection while waiting.
 */
function inTurn<T>(db: Db, work: (tx: Tx) => Promise<T>) {
  const take = () =>
    db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('report sums'))`);
      return work(tx);
    });
  const turn = (lastTurns.get(db) ?? Promise.resolve()).then(take, take);
  lastTurns.set(db, turn);
  return turn;
}

/** Drops the sums of every day that changed. A change that commits later stays noted. */
async function dropStaleSums(tx: Tx, timeZone: string) {
  // Every zone's days begin on a quarter hour.
  const { rows } = await tx.execute<{ quarter: number }>(sql`
    with noted as (delete from ${reportChanges} returning at)
    select distinct floor(extract(epoch from at) / 900)::integer as quarter from noted`);
  const changed = [...new Set(rows.map(({ quarter }) => dayAt(new Date(quarter * 900_000), timeZone)))];
  await tx.delete(reportDays).where(or(inArray(reportDays.day, changed), ne(reportDays.timeZone, timeZone)));
}

async function storeSums(tx: Tx, days: Day[], timeZone: string) {
  for (const batch of chunks(days, daysAtOnce)) {
    const { money, work } = await sumDays(tx, batch, timeZone);
    await tx.insert(reportDays).values(batch.map((day) => ({ day, timeZone })));
    for (const rows of chunks(money, rowsAtOnce)) await tx.insert(reportMoney).values(rows);
    for (const rows of chunks(work, rowsAtOnce)) await tx.insert(reportWork).values(rows);
  }
}

async function unsummedDays(tx: Tx, { from, to }: Span) {
  const summed = await tx
    .select({ day: reportDays.day })
    .from(reportDays)
    .where(between(reportDays.day, from, to));
  const summedDays = new Set(summed.map(({ day }) => day));
  return daysFrom(from, to).filter((day) => !summedDays.has(day));
}

/** Runs `read` once those days' sums hold everything that was committed when it was asked for. */
export function withFreshSums<T>(db: Db, span: Span, read: (tx: Tx) => Promise<T>) {
  return inTurn(db, async (tx) => {
    await dropStaleSums(tx, span.timeZone);
    await storeSums(tx, await unsummedDays(tx, span), span.timeZone);
    return read(tx);
  });
}

/** Sums the days that are over, newest first, so that a report seldom has more than today to add up. */
export async function sweepReportSums({ db, clock }: Deps) {
  const { timeZone } = await readCompany(db);
  const today = dayAt(clock.now(), timeZone);
  const [first] = await db.select({ at: min(orders.completedAt) }).from(orders);
  if (!first?.at) return 0;
  const from = laterDay(dayAt(first.at, timeZone), addDays(today, -daysKeptReady));
  const span = { from, to: addDays(today, -1), timeZone };
  if (span.from > span.to) return 0;

  const changedBeforeToday = lt(reportChanges.at, instantOf(today, timeZone));
  const [change] = await db.select().from(reportChanges).where(changedBeforeToday).limit(1);
  const isSummed = and(between(reportDays.day, from, span.to), eq(reportDays.timeZone, timeZone));
  if (!change && (await db.$count(reportDays, isSummed)) > daysBetween(from, span.to)) return 0;

  return inTurn(db, async (tx) => {
    await dropStaleSums(tx, timeZone);
    const days = (await unsummedDays(tx, span)).slice(-daysInOneSweep);
    await storeSums(tx, days, timeZone);
    return days.length;
  });
}

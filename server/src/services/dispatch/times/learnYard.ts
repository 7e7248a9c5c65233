import { addDays, dayAt, instantOf } from '@lawn/domain/services/days';
import { learnTimeFactor, mostVisitsLearnedFrom } from '@lawn/domain/services/learnedMinutes';
import type { Point } from '@lawn/domain/types/address';
import { and, desc, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { mowers } from '../../../types/tables/dispatch.ts';
import { orders } from '../../../types/tables/orders.ts';
import { yardTimes } from '../../../types/tables/roads.ts';
import { yards, type YardRow } from '../../../types/tables/yards.ts';
import { tryEachDue } from '../../background/dueRows.ts';
import { columnsOf } from '../../sql/sqlJson.ts';
import { stopPoint } from '../board/stopsOn.ts';
import { readDriving, type Leg } from '../roads/readDriving.ts';

/** The driving that a yard adds is the mean of so many of its latest visits. */
const visitsDrivenFrom = 4;

/** When the order's own Mower last did that to it. */
const tappedAt = (action: 'start' | 'complete') =>
  sql<Date | null>`(select case when by_user_id = orders.mower_id then at end from status_events
    where order_id = orders.id and action = ${action} order by version desc limit 1)`.mapWith(
    orders.completedAt,
  );

const readVisits = (db: Queryable, yard: YardRow) =>
  db
    .select({
      ...columnsOf(
        orders,
        'id',
        'mowerId',
        'planId',
        'redoOfId',
        'services',
        'timeZone',
        'billedSubtotalCents',
      ),
      listedMinutes: orders.workMinutes,
      completedAt: sql`${orders.completedAt}`.mapWith(orders.completedAt),
      startedAt: tappedAt('start'),
      endedAt: tappedAt('complete'),
      isPartial: sql<boolean>`${orders.undone} <> '[]' or cardinality(${orders.undoneLater}) > 0`,
    })
    .from(orders)
    .where(
      and(
        eq(orders.yardId, yard.id),
        eq(orders.status, 'completed'),
        eq(orders.sizeTier, yard.sizeTier),
        isNull(orders.quoteId),
      ),
    )
    .orderBy(desc(orders.number))
    .limit(2 * mostVisitsLearnedFrom);

type Visit = Awaited<ReturnType<typeof readVisits>>[number];

const endOfDayOf = ({ completedAt, timeZone }: Visit) =>
  instantOf(addDays(dayAt(completedAt, timeZone), 1), timeZone);

/** The places that the Mower came from and went on to. Null is a base that is not known. */
async function stopsAround(db: Queryable, visit: Visit, mowerId: string) {
  const { completedAt, timeZone } = visit;
  const [mower] = await db.select().from(mowers).where(eq(mowers.userId, mowerId));
  const { baseLat: lat = null, baseLng: lng = null } = mower ?? {};
  const base = lat === null || lng === null ? null : { lat, lng };
  const day = await db
    .select({ id: orders.id, point: stopPoint })
    .from(orders)
    .where(
      and(
        eq(orders.mowerId, mowerId),
        gte(orders.completedAt, instantOf(dayAt(completedAt, timeZone), timeZone)),
        lt(orders.completedAt, endOfDayOf(visit)),
      ),
    )
    .orderBy(orders.completedAt, orders.number);
  const stops = day.filter(({ point }) => point !== null);
  const position = stops.findIndex(({ id }) => id === visit.id);
  return { before: stops[position - 1]?.point ?? base, after: stops[position + 1]?.point ?? base };
}

/** How much less its Mowers would have driven without this yard, in minutes a visit. */
async function addedDriveMinutes(db: Queryable, yard: Point, visits: Visit[]) {
  const detours = [];
  for (const visit of visits) if (visit.mowerId) detours.push(await stopsAround(db, visit, visit.mowerId));
  const legs = detours.flatMap(({ before, after }) => [
    [before, yard],
    [yard, after],
    [before, after],
  ]);
  const driving = await readDriving(
    db,
    legs.filter((leg): leg is Leg => !leg.includes(null)),
  );
  const added = detours.map(({ before, after }) => {
    const minutes = driving.among([before, yard, after]);
    return Math.max(0, minutes(0, 1) + minutes(1, 2) - (before === after ? 0 : minutes(0, 2)));
  });
  return added.reduce((sum, minutes) => sum + minutes, 0) / Math.max(1, added.length);
}

/** Works out from a yard's latest visits how long it takes, and what its usual visit brings in. */
const learnYard = ({ db, clock }: Deps, yardId: string) =>
  db.transaction(async (tx) => {
    const isOfYard = eq(yardTimes.yardId, yardId);
    // Locked, so that a visit which ends meanwhile makes it due again.
    const [before] = await tx.select().from(yardTimes).where(isOfYard).for('update');
    if (!before) return;
    const [yard] = await tx.select().from(yards).where(eq(yards.id, yardId));
    if (!yard || yard.deletedAt || yard.lat === null || yard.lng === null)
      return void (await tx.delete(yardTimes).where(isOfYard));

    const visits = await readVisits(tx, yard);
    const learned = learnTimeFactor(
      visits.map((visit) => ({
        ...visit,
        startedAt: visit.startedAt ?? visit.completedAt,
        isTimedByMower: visit.startedAt !== null && visit.endedAt !== null && visit.redoOfId === null,
      })),
    );
    const whole = visits.filter((visit) => !visit.isPartial && visit.redoOfId === null);
    const usual = whole.find(({ planId }) => planId !== null) ?? whole[0];
    const point = { lat: yard.lat, lng: yard.lng };
    // Where the Mower went next is known only once the day is over.
    const dayEnd = visits[0] ? endOfDayOf(visits[0]) : null;
    const figures = {
      sizeTier: yard.sizeTier,
      learnedFactor: learned?.factor ?? null,
      // The office's minutes were for the yard's size as it was then.
      officeFactor: before.sizeTier === yard.sizeTier ? before.officeFactor : null,
      timedVisitCount: learned?.visitCount ?? 0,
      services: usual?.services ?? null,
      listedMinutes: usual?.listedMinutes ?? null,
      takingsCents: usual?.billedSubtotalCents ?? null,
      addedDriveMinutes: usual ? await addedDriveMinutes(tx, point, whole.slice(0, visitsDrivenFrom)) : null,
      visitedAt: usual?.completedAt ?? null,
      dueAt: dayEnd && dayEnd > clock.now() ? dayEnd : null,
    };
    await tx.update(yardTimes).set(figures).where(isOfYard);
  });

export const sweepYardTimes = (deps: Deps) =>
  tryEachDue(deps, { table: yardTimes, key: yardTimes.yardId, deadline: 'dueAt', batchSize: 50 }, (yardId) =>
    learnYard(deps, yardId),
  );

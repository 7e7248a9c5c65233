import { learnedMinutes } from '@lawn/domain/services/learnedMinutes';
import { menuFor } from '@lawn/domain/services/pricing';
import type { SetYardMinutes, YardMinutes } from '@lawn/domain/types/roads';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Queryable } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { plans } from '../../../types/tables/plans.ts';
import { yardTimes } from '../../../types/tables/roads.ts';
import { yards } from '../../../types/tables/yards.ts';
import { audit } from '../../audit/audit.ts';
import { readCatalog } from '../../catalog/readCatalog.ts';
import { Failure } from '../../http/Failure.ts';
import { found } from '../../http/failures.ts';
import { requestReplan } from '../replan/requestReplan.ts';

const noListedMinutes = () =>
  new Failure(409, 'no_listed_minutes', {
    en: 'No service is priced for this size of yard yet. Set its prices and minutes first',
    es: 'Aún no hay servicios con precio para este tamaño de jardín. Pon antes sus precios y minutos',
  });

/** A yard's minutes are shown for its usual visit: or else for its plan's, or else for the first service on its menu. */
async function readUsualVisit(db: Queryable, yardId: string) {
  const [row] = await db
    .select({ yard: yards, times: yardTimes, planServices: plans.services })
    .from(yards)
    .leftJoin(yardTimes, and(eq(yardTimes.yardId, yards.id), eq(yardTimes.sizeTier, yards.sizeTier)))
    .leftJoin(plans, and(eq(plans.yardId, yards.id), ne(plans.status, 'ended')))
    .where(and(eq(yards.id, yardId), isNull(yards.deletedAt)))
    .orderBy(plans.createdAt)
    .limit(1);
  const { yard, times, planServices } = found(row);
  const menu = menuFor(yard, await readCatalog(db)).items;
  const usual = menu.filter(({ serviceCode }) => (times?.services ?? planServices)?.includes(serviceCode));
  const items = usual.length > 0 ? usual : menu.slice(0, 1);
  return {
    yard,
    times,
    services: items.map(({ serviceCode }) => serviceCode),
    listedMinutes: items.reduce((sum, item) => sum + item.minutes, 0),
  };
}

export async function readYardMinutes(db: Queryable, yardId: string): Promise<YardMinutes> {
  const { times, services, listedMinutes } = await readUsualVisit(db, yardId);
  const minutesAt = (factor: number | null = null) => factor && learnedMinutes(listedMinutes, factor);
  return {
    id: yardId,
    services,
    listedMinutes,
    learnedMinutes: minutesAt(times?.learnedFactor),
    timedVisitCount: times?.timedVisitCount ?? 0,
    officeMinutes: minutesAt(times?.officeFactor),
  };
}

/** Other choices of services scale in proportion. Null goes back to what was learned. */
export const setYardMinutes = (deps: Deps, caller: Caller, yardId: string, { minutes }: SetYardMinutes) =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now();
    const { yard, times, listedMinutes } = await readUsualVisit(tx, yardId);
    if (minutes !== null && listedMinutes === 0) throw noListedMinutes();
    // What was learned at another size no longer holds.
    const relearn = !times && { learnedFactor: null, timedVisitCount: 0, dueAt: now };
    const set = { sizeTier: yard.sizeTier, officeFactor: minutes && minutes / listedMinutes, ...relearn };
    await tx
      .insert(yardTimes)
      .values({ yardId, ...set })
      .onConflictDoUpdate({ target: yardTimes.yardId, set });
    await requestReplan(tx, deps);
    await audit(tx, caller, now, {
      action: minutes === null ? 'yard_minutes_cleared' : 'yard_minutes_set',
      subjectId: yard.ownerId,
      details: { yardId, ...(minutes && { minutes }) },
    });
    return readYardMinutes(tx, yardId);
  });

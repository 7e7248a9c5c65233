import type { Point } from '@lawn/domain/types/address';
import { and, eq, sql, type Column } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { roadLegs } from '../../../types/tables/roads.ts';

const batchSize = 50;
const retryAfterMs = 5 * 60_000;

type DueLeg = { fromId: number; toId: number; origin: Point; destination: Point };

const pointAt = (id: Column) =>
  sql`(select json_build_object('lat', lat, 'lng', lng) from road_places where id = ${id})`;

/** Like `claimDue`, for a table whose key has two columns. */
async function claimLegs({ db, clock }: Deps) {
  const now = clock.now();
  const { rows } = await db.execute<DueLeg>(sql`
    update road_legs set line_due_at = ${new Date(now.getTime() + retryAfterMs).toISOString()}
    where (from_id, to_id) in (
      select from_id, to_id from road_legs where line_due_at <= ${now.toISOString()}
      order by line_due_at limit ${batchSize} for no key update skip locked)
    returning from_id as "fromId", to_id as "toId",
      ${pointAt(roadLegs.fromId)} as origin, ${pointAt(roadLegs.toId)} as destination`);
  return rows;
}

/** Fetches the line of each leg that a route needs, and its time if its ends are not near neighbours. */
export async function fetchLines(deps: Deps) {
  const { db, roads } = deps;
  if (!roads) return 0;
  const claimed = await claimLegs(deps);
  for (const { fromId, toId, origin, destination } of claimed) {
    const drive = await roads
      .drive(origin, destination)
      .catch((err: unknown) => deps.log.warn({ err }, 'No line could be fetched for a route'));
    if (drive === undefined) return 0;
    await db
      .update(roadLegs)
      .set({
        seconds: sql`coalesce(${roadLegs.seconds}, ${drive?.seconds ?? null})`,
        line: drive?.line ?? '',
        lineDueAt: null,
      })
      .where(and(eq(roadLegs.fromId, fromId), eq(roadLegs.toId, toId)));
  }
  return claimed.length;
}

import { addDays, dayAt, laterDay } from '@lawn/domain/services/days';
import { writeAssignments } from '../../server/src/services/orders/assignments.ts';
import { isUnfinishedJob } from '../../server/src/services/orders/openOrders.ts';
import { columnsOf } from '../../server/src/services/sql/sqlJson.ts';
import { orders } from '../../server/src/types/tables/orders.ts';
import type { Dice } from './Dice.ts';
import type { World } from './openWorld.ts';

type Planning = { dice: Dice; mowerIdByYard: Record<string, string>; slotted: string[] };

/**
 * Stands in for dispatch: each yard has its regular Mower, and a job gets a day when it asks for one or its own has
 * passed. Many get today or tomorrow, so that their evening holds meet the storm.
 */
export async function planDays({ db, clock }: World, { dice, mowerIdByYard, slotted }: Planning) {
  const jobs = await db
    .select(columnsOf(orders, 'id', 'version', 'yardId', 'timeZone', 'plannedDate', 'serviceByDate'))
    .from(orders)
    .where(isUnfinishedJob)
    .orderBy(orders.number);
  const assignments = jobs.flatMap(({ id, version, yardId, timeZone, plannedDate, serviceByDate }) => {
    const today = dayAt(clock.now(), timeZone);
    if (!slotted.includes(id) && !(plannedDate && plannedDate < today)) return [];
    const day = dice.pick([today, addDays(today, 1), laterDay(serviceByDate, today)]);
    return { id, version, mowerId: mowerIdByYard[yardId]!, plannedDate: day, stopIndex: 0 };
  });
  if (assignments.length > 0) await db.transaction((tx) => writeAssignments(tx, assignments));
}

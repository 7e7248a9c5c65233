import type { ServiceCode } from '@lawn/domain/types/price';
import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { jsonListOf, jsonOf } from '../sql/sqlJson.ts';

export type Twin = { id: string; services: ServiceCode[] };
type PlanTwin = Twin & { hasBegun: boolean };
export type Declined = { orders: Twin[]; plans: PlanTwin[] };

/** What a declined card has left waiting at the selected yard. */
export const declinedAtYard = jsonOf<Declined>({
  orders: jsonListOf(jsonOf<Twin>({ id: sql`orders.id`, services: sql`orders.services` }), {
    from: orders,
    // This condition must match the index `orders_declined`.
    where: sql`orders.yard_id = yards.id and (orders.status = 'payment_failed' or orders.pay_by is not null)`,
    orderBy: sql`orders.number`,
  }),
  plans: jsonListOf(
    jsonOf<PlanTwin>({
      id: sql`plans.id`,
      services: sql`plans.services`,
      hasBegun: sql`exists (
        select from orders where orders.plan_id = plans.id and orders.status not in ('payment_failed', 'cancelled')
      )`,
    }),
    {
      from: plans,
      where: sql`plans.yard_id = yards.id and plans.pause_reason = 'card_declined'`,
      orderBy: sql`plans.created_at`,
    },
  ),
});

export async function readDeclined(tx: Tx, yardId: string) {
  const [yard] = await tx.select({ declined: declinedAtYard }).from(yards).where(eq(yards.id, yardId));
  return yard!.declined;
}

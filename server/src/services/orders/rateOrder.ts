import { lowRatingStars } from '@lawn/domain/services/paymentRules';
import type { Rating } from '@lawn/domain/types/orderRequests';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { changeOrder } from './changeOrder.ts';
import { clearFlags, raiseFlag } from './flags.ts';

/** A customer may change their rating, and the flag follows the latest. */
export async function rateOrder(tx: Tx, deps: Deps, order: OrderRow, by: Caller, { stars, comment }: Rating) {
  await changeOrder(tx, deps, order, {
    action: 'rate',
    by,
    set: { ratingStars: stars, ratingComment: comment ?? null },
  });
  if (stars <= lowRatingStars) await raiseFlag(tx, order.id, 'low_rating', deps.clock.now());
  else await clearFlags(tx, order.id, ['low_rating']);
}

import type { Day } from '@lawn/domain/types/fields';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import { orders } from '../../types/tables/orders.ts';
import { uuidFrom } from '../http/idempotency.ts';

/** A visit that is booked again after a restore gets the id that it had, by which its payments are found. */
export async function visitId(tx: Tx, planId: string, date: Day) {
  // A date can be booked anew after its visit was cancelled.
  for (let booking = 0; ; booking++) {
    const id = uuidFrom(`visit ${planId} ${date} ${booking}`);
    if ((await tx.$count(orders, eq(orders.id, id))) === 0) return id;
  }
}

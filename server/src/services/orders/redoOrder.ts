import { redoLeadDays } from '@lawn/domain/services/serviceWindow';
import type { Redo } from '@lawn/domain/types/orderRequests';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { audit } from '../audit/audit.ts';
import { lockCustomer } from '../auth/lockCustomer.ts';
import { leadDaysFor } from '../company/companyRules.ts';
import { Failure } from '../http/Failure.ts';
import { found } from '../http/failures.ts';
import { isRepeat } from '../http/idempotency.ts';
import { findYard } from '../yards/yardChanges.ts';
import { slotAgain } from './assignments.ts';
import { datesFor } from './booking.ts';
import { assertAllowed, insertOrder, lockOrder, noticeJob } from './changeOrder.ts';
import { notBooked } from './failures.ts';
import { clearFlags } from './flags.ts';
import { isUnfinishedJob } from './openOrders.ts';
import { readOrder } from './orderViews.ts';

const redoBooked = () =>
  new Failure(409, 'redo_booked', {
    en: 'A return visit for this order is booked already',
    es: 'Ya hay una visita de repaso reservada para este pedido',
  });

const sumOf = (lines: OrderRow['lines']) => lines.reduce((sum, { priceCents }) => sum + priceCents, 0);

/** The chosen services at no charge. Their share of the first visit's price gives their share of its time. */
export function workAgain(first: OrderRow, chosen = first.services) {
  if (chosen.some((code) => !first.services.includes(code))) throw notBooked();
  const priced = (first.redoLines ?? first.lines).filter(({ serviceCode }) =>
    first.services.includes(serviceCode),
  );
  const redoLines = priced.filter(({ serviceCode }) => chosen.includes(serviceCode));
  return {
    services: redoLines.map(({ serviceCode }) => serviceCode),
    lines: redoLines.map((line) => ({ ...line, priceCents: 0 })),
    redoLines,
    workMinutes: Math.ceil((first.workMinutes * sumOf(redoLines)) / sumOf(priced)),
    subtotalCents: 0,
    taxCents: 0,
    totalCents: 0,
  };
}

async function insertRedo(tx: Tx, deps: Deps, first: OrderRow, by: Caller, redo: Redo) {
  const now = deps.clock.now();
  assertAllowed(first, 'redo', by);
  if ((await tx.$count(orders, and(eq(orders.redoOfId, first.id), isUnfinishedJob))) > 0) throw redoBooked();
  const { customerId, yardId, sizeTier, rateBasisPoints, paymentMethodId } = first;
  const { line1, line2, city, region, postalCode, ...yard } = await findYard(tx, customerId, yardId);
  const place = { timeZone: yard.timeZone ?? first.timeZone, planId: null };
  const leadDays = Math.min(redoLeadDays, await leadDaysFor(tx, by));
  const order = {
    ...place,
    ...datesFor(redo.serviceByDate, place, now, leadDays),
    ...workAgain(first, redo.services),
    id: by.requestKey.id,
    status: 'scheduled',
    customerId,
    yardId,
    address: { line1, line2, city, region, postalCode },
    region,
    sizeTier,
    rateBasisPoints,
    // Every order names a card. This one's is never used, and may since have been removed.
    paymentMethodId,
    redoOfId: first.id,
    isRedoPaid: redo.paysMower ?? false,
    createdAt: now,
  } as const;
  await insertOrder(tx, order, by.userId);
  await slotAgain(tx, deps, [order.id]);
  await deps.jobs.enqueue(tx, noticeJob(order, 'redoBooked'));
  await clearFlags(tx, first.id, ['low_rating']);
  await audit(tx, by, now, { action: 'redo_booked', subjectId: customerId, orderId: order.id });
}

/** Books a free return visit for a completed order. */
export async function redoOrder(deps: Deps, caller: Caller, orderId: string, redo: Redo) {
  await deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) return;
    const [order] = await tx
      .select({ customerId: orders.customerId })
      .from(orders)
      .where(eq(orders.id, orderId));
    await lockCustomer(tx, found(order).customerId);
    await insertRedo(tx, deps, await lockOrder(tx, orderId), caller, redo);
  });
  return readOrder(deps.db, caller, caller.requestKey.id);
}

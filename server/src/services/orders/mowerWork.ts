import { billFor, shareOf } from '@lawn/domain/services/pricing';
import type { CompleteOrder } from '@lawn/domain/types/orderRequests';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { mowers } from '../../types/tables/dispatch.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { learnFromVisit } from '../yards/plannedMinutes.ts';
import { changeOrder, saveOrder } from './changeOrder.ts';
import { awaitsCard, notBooked } from './failures.ts';
import { clearFlags, jobFlags } from './flags.ts';
import { dropUnseenChanges } from './priceChanges/dropUnseenChanges.ts';
import { moneyOwed } from './settling/moneyTurn.ts';

const secondTapMs = 10 * 60_000;

/** No Mower sets out for a card that has been declined. The office may start such a job all the same. */
function checkCardStands(order: OrderRow, by: Caller) {
  if (order.payBy && by.role === 'mower') throw awaitsCard();
}

export function announceOnMyWay(
  tx: Tx,
  deps: Deps,
  order: OrderRow,
  by: Caller,
  onMyWayMinutes: number | null,
) {
  checkCardStands(order, by);
  const now = deps.clock.now();
  const isSecondTap = order.onMyWayAt !== null && now.getTime() - order.onMyWayAt.getTime() < secondTapMs;
  return changeOrder(tx, deps, order, {
    action: 'on_my_way',
    by,
    ...(!isSecondTap && { set: { onMyWayAt: now, onMyWayMinutes }, notice: 'onMyWay' }),
  });
}

export function startOrder(tx: Tx, deps: Deps, order: OrderRow, by: Caller) {
  checkCardStands(order, by);
  return changeOrder(tx, deps, order, {
    action: 'start',
    by,
    ...(order.payBy && { set: moneyOwed(order, deps.clock.now()) }),
    notice: 'orderStarted',
    audit: { action: 'order_started' },
  });
}

async function payShareOf(tx: Tx, mowerId: string | null) {
  const [mower] = mowerId ? await tx.select().from(mowers).where(eq(mowers.userId, mowerId)) : [];
  return mower?.payShareBasisPoints ?? null;
}

/** What a Mower's pay is a share of: the bill before tax, or for a paid redo what its services cost the first time. */
export function paidWorkCents(order: OrderRow, undone: OrderRow['services']) {
  if (!order.isRedoPaid || !order.redoLines) return billFor(order, undone).subtotalCents;
  const done = order.redoLines.filter(({ serviceCode }) => !undone.includes(serviceCode));
  return done.reduce((sum, { priceCents }) => sum + priceCents, 0);
}

/** What a finished order keeps of its bill. With no Mower there is no pay. */
export const billedColumns = (
  bill: ReturnType<typeof billFor>,
  payShareBasisPoints: number | null,
  paidCents = bill.subtotalCents,
) => ({
  billedSubtotalCents: bill.subtotalCents,
  billedTaxCents: bill.taxCents,
  billedTotalCents: bill.totalCents,
  mowerPayCents: payShareBasisPoints === null ? null : shareOf(paidCents, payShareBasisPoints),
});

/** Fixes what the customer and the Mower are owed. The card is charged afterwards, so it cannot fail this. */
export async function completeOrder(
  tx: Tx,
  deps: Deps,
  agreed: OrderRow,
  by: Caller,
  input: CompleteOrder,
  doneAt?: Date,
) {
  const now = deps.clock.now();
  const asSeen = dropUnseenChanges(agreed, input.seenTotalCents);
  const order = asSeen ? await saveOrder(tx, agreed, asSeen) : agreed;
  const undone = [...new Map(input.undone?.map((service) => [service.serviceCode, service])).values()];
  const undoneCodes = undone.map((service) => service.serviceCode);
  if (undoneCodes.some((code) => !order.services.includes(code))) throw notBooked();
  const bill = billFor(order, undoneCodes);

  await changeOrder(tx, deps, order, {
    action: 'complete',
    by,
    at: doneAt,
    set: {
      completedAt: doneAt ?? now,
      ...(doneAt && { completionLearnedAt: now }),
      completionNote: input.note ?? null,
      gateClosed: input.gateClosed ?? null,
      undone,
      ...billedColumns(bill, await payShareOf(tx, order.mowerId), paidWorkCents(order, undoneCodes)),
      overdueAt: null,
      ...moneyOwed(order, now),
    },
    notice: 'orderCompleted',
    audit: { action: 'order_completed', details: { totalCents: bill.totalCents } },
  });
  await clearFlags(tx, order.id, jobFlags);
  await learnFromVisit(tx, order, now);
}

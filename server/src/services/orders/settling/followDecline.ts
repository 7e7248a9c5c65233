import { addDays, laterDay } from '@lawn/domain/services/days';
import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import { serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { slotAgain } from '../assignments.ts';
import { endOfDay } from '../booking.ts';
import { changeOrder, noticeJob } from '../changeOrder.ts';
import { clearFlags, jobFlags, raiseFlag } from '../flags.ts';

/** The job leaves its Mower's list for the office's, and cannot be late while it waits on its customer. */
async function loseDay(tx: Tx, deps: Deps, order: OrderRow) {
  await changeOrder(tx, deps, order, {
    action: 'decline',
    by: 'system',
    set: {
      mowerId: null,
      mowerPinned: false,
      plannedDate: null,
      stopIndex: null,
      dayPinned: false,
      announcedAt: null,
      onMyWayAt: null,
      overdueAt: null,
    },
  });
  await clearFlags(tx, order.id, jobFlags);
}

/** A service-by date that has come too near meanwhile moves to the first that a new booking could have. */
async function seekNewDay(tx: Tx, deps: Deps, order: OrderRow) {
  const { today, first } = serviceWindow(deps.clock.now(), order.timeZone);
  const serviceByDate = laterDay(order.serviceByDate, first);
  await changeOrder(tx, deps, order, {
    action: 'reschedule',
    by: 'system',
    set: {
      serviceByDate,
      earliestDate: laterDay(order.earliestDate, addDays(today, 1)),
      overdueAt: endOfDay(serviceByDate, order.timeZone),
    },
    notice: 'orderDateChanged',
  });
}

async function goAhead(tx: Tx, deps: Deps, order: OrderRow) {
  await clearFlags(tx, order.id, ['card_declined']);
  if (unstartedStatuses.includes(order.status)) {
    if (order.plannedDate) await deps.jobs.enqueue(tx, noticeJob(order, 'dayAnnounced'));
    else await seekNewDay(tx, deps, order);
  }
  if (!order.plannedDate || !order.mowerId) await slotAgain(tx, deps, [order.id]);
}

/** What follows when a locked job's card is declined, stays unpaid past `payBy`, or no longer holds it up. */
export async function followDecline(tx: Tx, deps: Deps, order: OrderRow, wasDeclined: boolean) {
  const now = deps.clock.now();
  const { payBy, planId } = order;
  if (planId && wasDeclined !== (payBy !== null)) {
    await deps.jobs.enqueue(tx, { name: 'reviewPlan', payload: { planId } });
  }
  if (!payBy) return wasDeclined ? goAhead(tx, deps, order) : undefined;

  const isTooLate = payBy <= now;
  const losesDay = isTooLate && Boolean(order.plannedDate ?? order.mowerId ?? order.overdueAt);
  if (losesDay) await loseDay(tx, deps, order);
  if (isTooLate) await raiseFlag(tx, order.id, 'card_declined', now);
  if (losesDay || !wasDeclined) await deps.jobs.enqueue(tx, noticeJob(order, 'holdDeclined'));
}

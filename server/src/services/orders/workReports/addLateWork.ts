import { servicesDone } from '@lawn/domain/services/workDone';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import type { WorkReportRow } from '../../../types/tables/workReports.ts';
import { learnFromVisit } from '../../yards/plannedMinutes.ts';
import { saveOrder } from '../changeOrder.ts';
import { raiseFlag } from '../flags.ts';
import { paidWorkCents } from '../mowerWork.ts';

type Work = Pick<WorkReportRow, 'doneAt' | 'note' | 'gateClosed' | 'undone'>;

function payFor(order: OrderRow, undoneLater: OrderRow['undoneLater']) {
  const subtotalWithout = (codes: OrderRow['undoneLater']) =>
    paidWorkCents(order, [...order.undone.map(({ serviceCode }) => serviceCode), ...codes]);
  const paidForCents = subtotalWithout(order.undoneLater);
  if (order.mowerPayCents === null || paidForCents === 0) return order.mowerPayCents;
  // In proportion, since the Mower's share may have changed since the pay was fixed.
  return Math.round((order.mowerPayCents * subtotalWithout(undoneLater)) / paidForCents);
}

/**
 * Adds a Mower's account to their own completed order, which is locked. The bill stands until an agent refunds it.
 * Returns null if the order had it all already, as when the reply to Complete was lost.
 */
export async function addLateWork(tx: Tx, deps: Deps, order: OrderRow, work: Work) {
  const unticked = servicesDone(order).filter((code) =>
    work.undone.some(({ serviceCode }) => serviceCode === code),
  );
  const note = work.note && !order.completionNote?.includes(work.note) ? work.note : null;
  const doneAt = work.doneAt && order.completedAt && work.doneAt < order.completedAt ? work.doneAt : null;
  const isGateNews = work.gateClosed === true && !order.gateClosed;
  if (unticked.length === 0 && !note && !doneAt && !isGateNews) return null;

  const undoneLater = [...order.undoneLater, ...unticked];
  const mowerPayCents = payFor(order, undoneLater);
  await saveOrder(tx, order, {
    undoneLater,
    mowerPayCents,
    ...(note && { completionNote: [order.completionNote, note].filter(Boolean).join('\n') }),
    ...(doneAt && {
      completedAt: doneAt,
      completionLearnedAt: order.completionLearnedAt ?? order.completedAt,
    }),
    ...(isGateNews && { gateClosed: true }),
  });
  if (unticked.length > 0 && !order.redoOfId) await raiseFlag(tx, order.id, 'late_untick', deps.clock.now());
  await learnFromVisit(tx, order, deps.clock.now());
  return { payChangeCents: (mowerPayCents ?? 0) - (order.mowerPayCents ?? 0) };
}

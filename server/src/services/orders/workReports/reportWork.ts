import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { countedDoneAt } from '@lawn/domain/services/workDone';
import type { CompleteOrder } from '@lawn/domain/types/orderRequests';
import type { ReportWork, WorkReceipt } from '@lawn/domain/types/workReport';
import { and, eq, max, ne } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { orders, statusEvents, type OrderRow } from '../../../types/tables/orders.ts';
import { workReports, type WorkReportRow } from '../../../types/tables/workReports.ts';
import { lockCustomer } from '../../auth/lockCustomer.ts';
import { found } from '../../http/failures.ts';
import { isRepeat } from '../../http/idempotency.ts';
import { lockOrder, saveOrder } from '../changeOrder.ts';
import { everHadJob } from '../everHadJob.ts';
import { raiseFlag } from '../flags.ts';
import { completeOrder } from '../mowerWork.ts';
import { settleMoney } from '../settling/settleMoney.ts';
import { addLateWork } from './addLateWork.ts';
import { completeAsReported } from './completeAsReported.ts';

type Report = Omit<WorkReportRow, 'outcome' | 'payChangeCents'>;

/** Work cannot have ended before it was booked, nor before its Mower's own Start or delay. */
async function earliestEnd(tx: Tx, order: OrderRow, mowerId: string) {
  const [last] = await tx
    .select({ at: max(statusEvents.at) })
    .from(statusEvents)
    .where(
      and(
        eq(statusEvents.orderId, order.id),
        eq(statusEvents.byUserId, mowerId),
        ne(statusEvents.action, 'note'),
      ),
    );
  return last?.at ?? order.createdAt;
}

async function toReport(tx: Tx, deps: Deps, order: OrderRow, by: Caller, input: ReportWork): Promise<Report> {
  const now = deps.clock.now();
  const markedAt = input.done ? new Date(input.done.at) : null;
  return {
    id: by.requestKey.id,
    orderId: order.id,
    mowerId: by.userId,
    markedAt,
    doneAt: markedAt && countedDoneAt(markedAt, await earliestEnd(tx, order, by.userId), now),
    seenTotalCents: input.seenTotalCents ?? null,
    note: input.note ?? null,
    gateClosed: input.gateClosed ?? null,
    undone: order.services.flatMap((serviceCode) => {
      const left = input.undone?.find((service) => service.serviceCode === serviceCode);
      return left ? { serviceCode, reason: left.reason ?? '' } : [];
    }),
    receivedAt: now,
  };
}

/** Planning gives a new day to whatever seems not to have been reached, so only an agent's choice of day is a move. */
const hasMoved = (order: OrderRow, { rescheduleCount, done }: ReportWork) =>
  order.rescheduleCount !== rescheduleCount ||
  order.serviceByDate !== done?.serviceByDate ||
  (order.dayPinned && order.plannedDate !== done.plannedDate);

/** The history is where the customer reads it. */
async function addNoteToHistory(tx: Tx, order: OrderRow, { mowerId, note, receivedAt }: Report) {
  if (!note) return;
  // The phone sends it here too if it never heard that its delay, with the same note, had worked.
  const isThere = and(eq(statusEvents.orderId, order.id), eq(statusEvents.reason, note));
  if ((await tx.$count(statusEvents, isThere)) > 0) return;
  const { id: orderId, status, version } = await saveOrder(tx, order, { version: order.version + 1 });
  const event = { action: 'note', from: status, to: status, byUserId: mowerId, reason: note } as const;
  await tx.insert(statusEvents).values({ ...event, orderId, version, at: receivedAt });
}

async function fileReport(tx: Tx, deps: Deps, order: OrderRow, by: Caller, input: ReportWork) {
  const report = await toReport(tx, deps, order, by, input);
  const isTheirs = order.mowerId === by.userId;
  const keep = async (result: WorkReceipt & { payChangeCents?: number }) => {
    await tx.insert(workReports).values({ ...report, ...result });
    return result.outcome;
  };

  // Ticks left from a visit that was put off say nothing of the visit that finished the job.
  const isOfLastVisit = input.done !== undefined || order.rescheduleCount === input.rescheduleCount;
  if (isTheirs && order.status === 'completed' && isOfLastVisit) {
    const added = await addLateWork(tx, deps, order, report);
    return added ? keep({ outcome: 'added', ...added }) : 'added';
  }
  if (!input.done) {
    await addNoteToHistory(tx, order, report);
    return keep({ outcome: 'added' });
  }
  if (isTheirs && jobStatuses.includes(order.status) && !hasMoved(order, input)) {
    await completeAsReported(tx, deps, order, by, report);
    return keep({ outcome: 'completed' });
  }
  await raiseFlag(tx, order.id, 'work_reported', report.receivedAt);
  return keep({ outcome: 'with_office' });
}

/** Takes what a Mower's phone has kept about a job that is or was theirs, whatever has become of the job. */
export async function reportWork(
  deps: Deps,
  caller: Caller,
  orderId: string,
  input: ReportWork,
): Promise<WorkReceipt> {
  const outcome = await deps.db.transaction(async (tx) => {
    if (await isRepeat(tx, caller)) {
      const [earlier] = await tx.select().from(workReports).where(eq(workReports.id, caller.requestKey.id));
      return earlier?.outcome ?? 'added';
    }
    const [job] = await tx
      .select({ customerId: orders.customerId })
      .from(orders)
      .where(and(eq(orders.id, orderId), everHadJob(caller.userId)));
    // So that no words are added to an account that has been erased.
    await lockCustomer(tx, found(job).customerId);
    return fileReport(tx, deps, await lockOrder(tx, orderId), caller, input);
  });
  if (outcome === 'completed') await settleMoney(deps, orderId);
  return { outcome };
}

/** Complete, which keeps a Mower's note and unticks even where the office got there first. */
export async function completeOrAdd(tx: Tx, deps: Deps, order: OrderRow, by: Caller, input: CompleteOrder) {
  const isLate = by.role === 'mower' && order.status === 'completed' && order.address !== null;
  if (!isLate || !(input.note || input.undone?.length)) return completeOrder(tx, deps, order, by, input);
  await fileReport(tx, deps, order, by, { ...input, rescheduleCount: order.rescheduleCount });
}

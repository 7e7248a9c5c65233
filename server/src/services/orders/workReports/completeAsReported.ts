import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { AcceptWork } from '@lawn/domain/types/workReport';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../../../types/caller.ts';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { workReports, type WorkReportRow } from '../../../types/tables/workReports.ts';
import { found } from '../../http/failures.ts';
import { changeOrder, saveOrder } from '../changeOrder.ts';
import { notInThisStatus } from '../failures.ts';
import { clearFlags } from '../flags.ts';
import { completeOrder } from '../mowerWork.ts';

type Report = Pick<WorkReportRow, 'mowerId' | 'doneAt' | 'seenTotalCents' | 'note' | 'gateClosed' | 'undone'>;

/** Completes a locked job for the Mower who did it, at the time that it was done. */
export async function completeAsReported(tx: Tx, deps: Deps, order: OrderRow, by: Caller, report: Report) {
  const { mowerId, note, undone } = report;
  const at = report.doneAt ?? undefined;
  const theirs = order.mowerId === mowerId ? order : await saveOrder(tx, order, { mowerId });
  // The customer is not told that work has started when it is already over.
  const started =
    order.status === 'in_progress'
      ? theirs
      : await changeOrder(tx, deps, theirs, { action: 'start', by, at });
  await completeOrder(
    tx,
    deps,
    started,
    by,
    {
      note,
      undone,
      gateClosed: report.gateClosed ?? undefined,
      seenTotalCents: report.seenTotalCents ?? undefined,
    },
    at,
  );
}

/** An agent's yes to a stop that was marked done after it had been moved. */
export async function acceptWork(tx: Tx, deps: Deps, order: OrderRow, by: Caller, { reportId }: AcceptWork) {
  if (!jobStatuses.includes(order.status)) throw notInThisStatus(order.status);
  const [report] = await tx
    .update(workReports)
    .set({ outcome: 'completed' })
    .where(
      and(
        eq(workReports.id, reportId),
        eq(workReports.orderId, order.id),
        eq(workReports.outcome, 'with_office'),
      ),
    )
    .returning();
  await completeAsReported(tx, deps, order, by, found(report));
  await clearFlags(tx, order.id, ['work_reported']);
}

import { eq } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Dispute } from '../../types/processor.ts';
import { disputes } from '../../types/tables/disputes.ts';
import type { PaymentRow } from '../../types/tables/payments.ts';

/** Keeps the latest word on a dispute of a locked order, and says whether its status is news. */
export async function recordDispute(tx: Tx, payment: PaymentRow, report: Dispute) {
  const { id, status, amountCents, reason, replyByDate, reportedAt } = report;
  const [known] = await tx.select().from(disputes).where(eq(disputes.id, id));
  // Times are in whole seconds. Within one, an ending is taken to have come last.
  const isStale =
    known && (status === 'open' ? reportedAt <= known.reportedAt : reportedAt < known.reportedAt);
  if (isStale) return false;

  const statusAt = known?.status === status ? known.statusAt : reportedAt;
  const latest = { status, amountCents, reason, replyByDate, reportedAt, statusAt };
  await tx
    .insert(disputes)
    .values({ ...latest, id, orderId: payment.orderId, paymentId: payment.id })
    .onConflictDoUpdate({ target: disputes.id, set: latest });
  return known?.status !== status;
}

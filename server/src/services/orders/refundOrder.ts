import { formatMoney } from '@lawn/domain/services/formats';
import { refundableCents, wasCaptured } from '@lawn/domain/services/paymentRules';
import { centsLeftUnderLimit } from '@lawn/domain/services/refundLimit';
import type { RefundOrder } from '@lawn/domain/types/orderRequests';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { disputes } from '../../types/tables/disputes.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import type { RefundRow } from '../../types/tables/payments.ts';
import { readRefundLimit } from '../company/refundLimit.ts';
import { Failure } from '../http/Failure.ts';
import { addRefund, readMoney } from '../payments/money.ts';
import { changeOrder } from './changeOrder.ts';
import { notCaptured, refundTooLarge } from './failures.ts';
import { clearFlags } from './flags.ts';
import { readOrder } from './orderViews.ts';
import { moneyOwed } from './settling/moneyTurn.ts';

export async function clearUntickIfRepaid(tx: Tx, agent: Caller, { id, undoneLater }: OrderRow) {
  if (undoneLater.length > 0 && (await readOrder(tx, agent, id)).impliedRefundCents === 0)
    await clearFlags(tx, id, ['late_untick']);
}

async function checkRefundLimit(tx: Tx, earlier: RefundRow[], amountCents: number) {
  const { limitCents } = await readRefundLimit(tx);
  if (limitCents === null || amountCents <= centsLeftUnderLimit(limitCents, earlier)) return;
  throw new Failure(403, 'refund_limit', {
    en: `Only an owner can refund more than ${formatMoney(limitCents, 'en')} of one order`,
    es: `Solo un dueño puede reembolsar más de ${formatMoney(limitCents, 'es')} de un pedido`,
  });
}

/** Records a refund on a locked order, for the processor to be told of afterwards. */
export async function refundOrder(tx: Tx, deps: Deps, order: OrderRow, by: Caller, input: RefundOrder) {
  const now = deps.clock.now();
  const { amountCents, reason, paymentId } = input;
  const money = await readMoney(tx, order.id);
  // A restore forgets the request's key, but the refund that it made comes back from the processor under its id.
  if (money.refunds.some(({ id }) => id === by.requestKey.id)) return;
  const payment = money.payments
    .filter(wasCaptured)
    .find(({ id, kind }) => (paymentId ? id === paymentId : kind === 'service'));
  if (!payment) throw notCaptured();
  if (!by.isOwner) await checkRefundLimit(tx, money.refunds, amountCents);
  const disputed = await tx.select().from(disputes).where(eq(disputes.orderId, order.id));
  const leftCents = refundableCents(payment, money.refunds, disputed);
  if (amountCents > leftCents) throw refundTooLarge(leftCents);

  const refund = {
    id: by.requestKey.id,
    orderId: order.id,
    paymentId: payment.id,
    agentId: by.userId,
    amountCents,
    reason,
  };
  await addRefund(tx, money, refund, now);
  await changeOrder(tx, deps, order, {
    action: 'refund',
    by,
    set: moneyOwed(order, now),
    audit: { action: 'order_refunded', details: { amountCents } },
  });
  await clearFlags(tx, order.id, ['refund_failed']);
  await clearUntickIfRepaid(tx, by, order);
}

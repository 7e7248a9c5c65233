import type { Caller } from '../../types/caller.ts';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { OrderRow } from '../../types/tables/orders.ts';
import { readMoney } from '../payments/money.ts';
import { changeOrder } from './changeOrder.ts';
import { nothingDue, paymentInProgress } from './failures.ts';
import { clearFlags } from './flags.ts';
import { clearUntickIfRepaid } from './refundOrder.ts';

/** Forgives what is due on a locked order, so that the customer can book again. */
export async function writeOffOrder(tx: Tx, deps: Deps, order: OrderRow, by: Caller, reason: string) {
  const amountCents = order.paymentDueCents;
  if (amountCents === 0) throw nothingDue();
  const { payments } = await readMoney(tx, order.id);
  if (payments.some(({ kind, status }) => kind === 'service' && status === 'pending'))
    throw paymentInProgress();
  await changeOrder(tx, deps, order, {
    action: 'write_off',
    by,
    set: {
      paymentDueCents: 0,
      writtenOffCents: amountCents,
      writeOffReason: reason,
      writtenOffAt: deps.clock.now(),
    },
    audit: { action: 'order_written_off', details: { amountCents } },
  });
  await clearFlags(tx, order.id, ['payment_due']);
  await clearUntickIfRepaid(tx, by, order);
}

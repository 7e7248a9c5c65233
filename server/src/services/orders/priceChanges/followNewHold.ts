import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import { wasCaptured } from '@lawn/domain/services/paymentRules';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import type { OrderRow, StoredPriceChange, Terms } from '../../../types/tables/orders.ts';
import type { PaymentRow } from '../../../types/tables/payments.ts';
import { changePayment, type Money } from '../../payments/money.ts';
import { changeOrder, saveOrder } from '../changeOrder.ts';
import { clearFlags } from '../flags.ts';
import { lastChangeOf, tellMower, withLastChange } from './lastChange.ts';
import { raiseYardSize } from './raiseYardSize.ts';

/** The older hold is marked for voiding here and now, so that not even a smaller bill can be captured from it. */
async function replaceHold(tx: Tx, money: Money, hold: PaymentRow, now: Date) {
  for (const older of money.payments) {
    if (older !== hold && older.kind === 'service' && older.status === 'authorized')
      await changePayment(tx, older, { unansweredSince: now });
  }
  await changePayment(tx, hold, { kind: 'service' });
}

const termsOf = ({ lines, workMinutes, subtotalCents, taxCents, totalCents }: OrderRow): Terms => ({
  lines,
  workMinutes,
  subtotalCents,
  taxCents,
  totalCents,
});

async function agree(tx: Tx, deps: Deps, order: OrderRow, { terms, sizeTier, ...change }: StoredPriceChange) {
  if (change.reason === 'larger_lawn') await raiseYardSize(tx, deps, order, sizeTier, change.isFromOffice);
  await clearFlags(tx, order.id, ['price_change', 'left_for_office']);
  const replaced = { ...termsOf(order), sizeTier: order.sizeTier };
  return changeOrder(tx, deps, order, {
    action: 'change_price',
    by: 'system',
    set: { ...terms, sizeTier, ...withLastChange(order, { status: 'agreed', replaced }) },
    notice: 'priceAgreed',
    jobs: tellMower(order),
  });
}

/**
 * Follows the answer to the hold for a higher total, and returns the locked order as it then is. The total changes
 * only here: once that hold stands, and while the job is unfinished.
 */
export async function followNewHold(tx: Tx, deps: Deps, order: OrderRow, money: Money) {
  const change = lastChangeOf(order);
  const hold = change?.status === 'holding' && money.payments.find(({ id }) => id === change.holdId);
  if (!hold) return order;
  if (!jobStatuses.includes(order.status))
    return saveOrder(tx, order, withLastChange(order, { status: 'hold_failed' }));
  if (hold.status === 'pending') return order;

  // After a restore, the job may turn out to have been charged, from this hold or another.
  const isCharged = money.payments.some((payment) => payment.kind === 'service' && wasCaptured(payment));
  if (wasCaptured(hold) || (hold.status === 'authorized' && !isCharged)) {
    await replaceHold(tx, money, hold, deps.clock.now());
    return agree(tx, deps, order, change);
  }
  await clearFlags(tx, order.id, ['price_change']);
  return changeOrder(tx, deps, order, {
    action: 'change_price',
    by: 'system',
    set: withLastChange(order, { status: hold.problem === 'declined' ? 'card_declined' : 'hold_failed' }),
    notice: 'priceNotHeld',
    jobs: tellMower(order),
  });
}

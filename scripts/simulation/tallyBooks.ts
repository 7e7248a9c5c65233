import type { Books } from './readBooks.ts';
import { count } from './tally.ts';
import { totalWithTax } from './totalWithTax.ts';
import type { Tally } from './types.ts';

export function tallyBooks(tally: Tally, { accounts, plans }: Books) {
  count(tally, 'orders', accounts.length);
  count(tally, 'plans', plans.length);
  count(tally, 'plans resting', plans.filter((plan) => plan.restsFrom).length);
  for (const { order, payments, refunds, ledger } of accounts) {
    const known = [...payments, ...refunds].map(({ processorTxnId }) => processorTxnId);
    const surplus = ledger.filter(({ id, status }) => status === 'voided' && !known.includes(id));
    const sales = payments.filter(({ kind }) => kind === 'service');
    const evening = sales.filter(({ heldForDay }) => heldForDay);
    const counts = {
      [`orders ${order.status}`]: 1,
      'plan visits': Number(order.planId !== null),
      'plan visits with tax a cent off, to keep a total': Number(
        order.planId !== null &&
          order.lines.every(({ taxable }) => taxable) &&
          totalWithTax(order.subtotalCents, order.rateBasisPoints) !== order.totalCents,
      ),
      'quotes accepted': Number(order.quoteId !== null),
      redos: Number(order.redoOfId !== null),
      'redos paid': Number(order.redoOfId !== null && Boolean(order.mowerPayCents)),
      'holds for a higher total that came too late': payments.filter(
        ({ kind, status }) => kind === 'price_change' && status === 'voided',
      ).length,
      'orders written off': Number(order.writtenOffCents > 0),
      'charges without a live hold': payments.filter(
        ({ source, heldForDay }) => source === 'unscheduled' && !heldForDay,
      ).length,
      'evening holds': evening.length,
      'evening holds declined': evening.filter(({ problem }) => problem === 'declined').length,
      'evening declines then paid': sales.filter(
        (sale, index) =>
          sale.holdExpiresAt && sales[index - 1]?.heldForDay && sales[index - 1]?.status === 'failed',
      ).length,
      'jobs waiting with no day': Number(order.payBy !== null && order.plannedDate === null),
      'holds voided and replaced': sales
        .slice(0, -1)
        .filter(({ status, problem }) => status === 'voided' && !problem).length,
      'tips charged': payments.filter(({ kind, capturedAt }) => kind === 'tip' && capturedAt).length,
      'refunds by credit': refunds.filter(({ status, byVoid }) => status === 'succeeded' && !byVoid).length,
      'refunds by void': refunds.filter(({ byVoid }) => byVoid).length,
      'refunds declined': refunds.filter(({ status }) => status === 'failed').length,
      'surplus holds voided': surplus.length,
    };
    for (const { status } of order.priceChanges) count(tally, `price changes ${status}`);
    for (const [name, amount] of Object.entries(counts)) count(tally, name, amount);
  }
}

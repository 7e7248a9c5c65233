import type { Entry } from './Journal.ts';
import type { Account } from './readBooks.ts';

// What must be true of quotes, price changes and redos. No rule here is imported from the product.

const agreedChanges = ({ order }: Account) => order.priceChanges.filter(({ status }) => status === 'agreed');

/** The total before any price change. */
export const bookedCents = (account: Account) =>
  agreedChanges(account)[0]?.fromCents ?? account.order.totalCents;

export function* priceChangeViolations(account: Account, asked: Entry[]) {
  const { order, payments } = account;
  const yeses = asked.filter(({ tap }) => tap.kind === 'agree');
  let totalCents = bookedCents(account);
  for (const { reason, fromCents, toCents } of agreedChanges(account)) {
    if (!yeses.some(({ tap }) => tap.body?.expectedTotalCents === toCents))
      yield `rose to ${toCents} cents without a yes`;
    if (fromCents !== totalCents)
      yield `was asked about a rise from ${fromCents} cents while it cost ${totalCents}`;
    // Each line is rounded, and so is the tax.
    if (reason === 'overgrown' && Math.abs(toCents - 1.5 * fromCents) > order.lines.length + 2)
      yield `rose from ${fromCents} to ${toCents} cents, which is not the office's rule`;
    totalCents = toCents;
  }
  if (order.totalCents !== totalCents)
    yield `costs ${order.totalCents} cents where ${totalCents} were agreed`;
  if (yeses.some(({ tap, wasGranted }) => wasGranted && Number(tap.body?.expectedTotalCents) > totalCents))
    yield 'shows no sign of a yes that was granted';
  if (order.priceChanges.some(({ status }) => status === 'holding'))
    yield 'still waits for the hold of a new total';
  if (
    payments.some(({ kind, status }) => kind === 'price_change' && status !== 'failed' && status !== 'voided')
  )
    yield 'keeps money for a total that it never had';
}

export function* redoViolations({ order, payments, ledger }: Account) {
  if (!order.redoOfId) return;
  if (order.totalCents !== 0 || order.billedTotalCents || order.paymentDueCents > 0)
    yield 'is a redo that costs money';
  if (payments.length > 0 || ledger.length > 0 || order.payBy) yield 'is a redo that touched a card';
  // A second Complete by its Mower may untick more, and takes that pay back.
  const leftCount = order.undone.length + order.undoneLater.length;
  const didWork = order.status === 'completed' && order.mowerId !== null && leftCount < order.services.length;
  if (Boolean(order.mowerPayCents) !== (didWork && order.isRedoPaid))
    yield 'is a redo whose pay is not what the office said';
}

/** A quote makes one order, at the price that was offered, and no redo exists that nobody asked for. */
export function* extraOrderViolations(accounts: Account[], atYard: Entry[]) {
  for (const account of accounts) {
    const { number, quoteId, redoOfId, subtotalCents } = account.order;
    const alike = accounts.filter(({ order }) => order.quoteId === quoteId && order.redoOfId === redoOfId);
    const redosAsked = atYard.filter(({ tap }) => tap.kind === 'redo' && tap.orderId === redoOfId);
    if (redoOfId && alike.length > redosAsked.length) yield `Order ${number} is a redo that nobody asked for`;
    if (!quoteId) continue;
    if (alike.length > 1) yield `Order ${number} is not its quote's only order`;
    const offered = atYard[0]?.tap.home.quotes.get(quoteId);
    if (agreedChanges(account).length === 0 && subtotalCents !== offered?.priceCents)
      yield `Order ${number} does not cost what was quoted`;
  }
}

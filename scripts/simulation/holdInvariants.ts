import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import type { Account } from './readBooks.ts';

// What must be true of an order's holds once things have settled. No rule here is imported from the product.

type Invariant = (account: Account, now: Date) => Iterable<string>;

const hourMs = 3_600_000;

const isUnstarted = ({ order }: Account) => order.status === 'scheduled' || order.status === 'rescheduled';
const liveHolds = ({ ledger }: Account) => ledger.filter(({ status }) => status === 'authorized');
const salesOf = ({ payments }: Account) => payments.filter(({ kind }) => kind === 'service');
const eveningBefore = (day: Day, { order }: Account) => instantOf(addDays(day, -1), order.timeZone, 18);

const onlyJobsAreHeld: Invariant = function* (account, now) {
  const { status, totalCents } = account.order;
  const live = liveHolds(account);
  const isJob = isUnstarted(account) || status === 'in_progress';
  if (live.length > (isJob ? 1 : 0)) yield `is ${status} with ${live.length} live holds`;
  if (live.some(({ amountCents }) => amountCents !== totalCents))
    yield 'is held for another amount than its total';
  const shown = salesOf(account).filter((sale) => sale.status === 'authorized');
  if (shown.map(({ processorTxnId }) => processorTxnId).join() !== live.map(({ id }) => id).join())
    yield 'shows another hold than the processor has';
  if (
    shown.some(({ holdExpiresAt }) => !holdExpiresAt || holdExpiresAt.getTime() - now.getTime() < 6 * hourMs)
  )
    yield 'has a hold that is being left to lapse';
};

/** A late copy is another matter: nothing can stop it from arriving, and it is voided when found. */
const neverTwoPendingAmounts: Invariant = function* (account) {
  let pendingUntil = new Date(0);
  for (const { id, processorTxnId, holdExpiresAt } of salesOf(account)) {
    const sale = account.saleTimes.get(processorTxnId ?? '');
    if (!sale || !holdExpiresAt) continue;
    // The hold for a higher total comes before the old one's void, so that a decline loses nothing.
    const isForNewTotal = account.order.priceChanges.some(({ holdId }) => holdId === id);
    if (sale.createdAt < pendingUntil && !isForNewTotal) yield 'had two amounts pending at once';
    pendingUntil = sale.status === 'authorized' ? holdExpiresAt : sale.statusSetAt;
  }
};

const heldOnTheEvening: Invariant = function* (account, now) {
  const { plannedDate, payBy, timeZone } = account.order;
  for (const { source, heldForDay, at } of salesOf(account)) {
    if (source === 'recurring' && !heldForDay) yield 'was held when its plan booked it';
    if (heldForDay && at < eveningBefore(heldForDay, account)) yield 'was held before its evening';
  }
  if (!isUnstarted(account) || !plannedDate || payBy || account.order.redoOfId) return;
  const isNear =
    now >= eveningBefore(plannedDate, account) && now < instantOf(addDays(plannedDate, 1), timeZone);
  if (isNear && liveHolds(account).length === 0) yield `is planned for ${plannedDate} with nothing held`;
};

const declinedJobsWait: Invariant = function* (account, now) {
  const { order, flags } = account;
  const sales = salesOf(account);
  const last = sales.at(-1);
  const isDeclined =
    isUnstarted(account) && last?.status === 'failed' && last.methodId === order.paymentMethodId;
  if (isDeclined !== (order.payBy !== null)) yield 'has a time to pay by that is untrue or missing';
  const isTooLate = order.payBy !== null && order.payBy <= now;
  if (isTooLate !== flags.includes('card_declined'))
    yield 'has a card_declined flag that is untrue or missing';
  if (isTooLate && (order.plannedDate ?? order.mowerId)) yield 'kept its day or its Mower without paying';
  const fitsNowhere = flags.includes('no_fit') || flags.includes('no_mower');
  if (isUnstarted(account) && !order.payBy && !order.plannedDate && !fitsNowhere)
    yield 'is left without a day';

  for (const [index, sale] of sales.entries()) {
    const before = sales[index - 1];
    const isUnasked = sale.source === 'recurring' || sale.source === 'unscheduled';
    if (isUnasked && before?.problem === 'declined' && before.methodId === sale.methodId)
      yield 'had a declined card tried again unasked';
  }
};

export const holdInvariants = [onlyJobsAreHeld, neverTwoPendingAmounts, heldOnTheEvening, declinedJobsWait];

import {
  bookedCents,
  extraOrderViolations,
  priceChangeViolations,
  redoViolations,
} from './extraWorkInvariants.ts';
import { holdInvariants } from './holdInvariants.ts';
import type { Entry, Journal } from './Journal.ts';
import { orderInvariants } from './orderInvariants.ts';
import type { Account, Books } from './readBooks.ts';

const mayHaveHappened = ({ wasGranted, wasUnanswered }: Entry) => wasGranted || wasUnanswered;

/** What was granted has happened, and nothing has happened that nobody asked for. */
function* brokenPromises(account: Account, asked: Entry[], atYard: Entry[]) {
  const { order, payments, refunds, events } = account;
  for (const { tap, wasGranted } of asked) {
    const made = refunds.filter(({ reason }) => reason === tap.key);
    if (made.length > 1) yield `has ${made.length} refunds for the one request ${tap.key}`;
    if (made.some(({ amountCents }) => amountCents !== tap.body?.amountCents))
      yield `has a refund of another amount than ${tap.key} asked`;
    const isKept: Partial<Record<typeof tap.kind, boolean>> = {
      cancel: order.status === 'cancelled',
      complete: order.status === 'completed',
      start: events.some(({ to }) => to === 'in_progress'),
      refund: made.length > 0,
      writeOff: order.writtenOffCents > 0,
    };
    if (wasGranted && isKept[tap.kind] === false)
      yield `shows no sign of the ${tap.kind} that ${tap.key} was granted`;
  }

  const undone = JSON.stringify(order.undone.map(({ serviceCode }) => serviceCode));
  const reports = asked
    .filter((entry) => entry.tap.kind === 'complete' && mayHaveHappened(entry))
    .map(({ tap }) =>
      JSON.stringify((tap.body!.undone as typeof order.undone).map(({ serviceCode }) => serviceCode)),
    );
  if (order.status === 'completed' && !reports.includes(undone))
    yield 'was billed for other work than its Mower reported';

  for (const { kind, amountCents } of payments) {
    const wasAsked = asked.some(({ tap }) => tap.kind === 'tip' && tap.body?.amountCents === amountCents);
    if (kind === 'tip' && !wasAsked) yield `has a tip of ${amountCents} cents that nobody gave`;
  }
  // A plan's price may fall without a new yes.
  const totalCents = bookedCents(account);
  const isAgreed = atYard.some(({ tap }) => {
    if (tap.kind === 'agree') return false;
    const agreedCents = tap.body?.expectedTotalCents as number;
    return order.planId
      ? tap.kind !== 'confirm' && tap.kind !== 'acceptQuote' && totalCents <= agreedCents
      : totalCents === agreedCents;
  });
  if (!isAgreed && !order.redoOfId) yield `costs ${totalCents} cents, which its customer never agreed to`;
}

function* surplusOrders(accounts: Account[], atYard: Entry[]) {
  const confirms = atYard.filter(({ tap }) => tap.kind === 'confirm');
  const named = new Set(confirms.flatMap(({ orderIds }) => [...orderIds]));
  const unseen = accounts.filter(
    ({ order }) => !order.planId && !order.quoteId && !order.redoOfId && !named.has(order.id),
  );
  const unanswered = confirms.filter(({ wasUnanswered, orderIds }) => wasUnanswered && orderIds.size === 0);
  if (unseen.length > unanswered.length) {
    yield `Orders ${unseen.map(({ order }) => order.number).join()} came of ${unanswered.length} unanswered confirms`;
  }
  for (const id of named) {
    if (!accounts.some(({ order }) => order.id === id)) yield `Order ${id} was confirmed and is gone`;
  }
}

function* planViolations({ plans, accounts }: Books, { wakeDates }: Journal, now: Date) {
  for (const plan of plans) {
    const visits = accounts
      .map(({ order }) => order)
      .filter(({ planId, status }) => planId === plan.id && status !== 'cancelled');
    // Waking starts a new rhythm, whose first date may be one that a visit of the old rhythm was moved away from.
    const dates = visits.map(({ planDate, serviceByDate }) =>
      wakeDates.has(`${plan.id} ${planDate}`) ? `${planDate} due ${serviceByDate}` : planDate,
    );
    if (new Set(dates).size < dates.length)
      yield `Plan ${plan.id} has two visits for one date among ${dates.join()}`;
    if ((plan.status === 'active' || plan.pausedUntil) && !(plan.dueAt && plan.dueAt > now))
      yield `Plan ${plan.id} is ${plan.status} and stuck`;
    const wasStopped = plan.status === 'ended' || plan.pauseReason === 'requested';
    // A visit that had started when the plan stopped may since have been put off.
    const left = visits
      .filter(
        ({ planDate, serviceByDate }) =>
          !plan.pausedUntil || (serviceByDate < plan.pausedUntil && planDate === serviceByDate),
      )
      .find(({ status }) => status === 'scheduled' || status === 'payment_failed');
    if (wasStopped && left)
      yield `Plan ${plan.id} is ${plan.status}, but order ${left.number} is ${left.status}`;
  }
}

export type Violation = { text: string; account?: Account };

/** Every invariant that does not hold. Call it only when all faults are over and all due work has run. */
export function findViolations(books: Books, journal: Journal, now: Date): Violation[] {
  const entries = [...journal.entries.values()];
  const askedOf = Map.groupBy(entries, ({ tap }) => tap.orderId);
  const askedAt = Map.groupBy(entries, ({ tap }) => tap.home.yardId);
  const accountsAt = Map.groupBy(books.accounts, ({ order }) => order.yardId);

  const ofOrders = books.accounts.flatMap((account) => {
    const { id, number, yardId } = account.order;
    return [
      ...orderInvariants.flatMap((invariant) => [...invariant(account)]),
      ...holdInvariants.flatMap((invariant) => [...invariant(account, now)]),
      ...brokenPromises(account, askedOf.get(id) ?? [], askedAt.get(yardId) ?? []),
      ...priceChangeViolations(account, askedOf.get(id) ?? []),
      ...redoViolations(account),
    ].map((what) => ({ text: `Order ${number} ${what}`, account }));
  });
  const strays = books.ledger.length - books.accounts.reduce((total, { ledger }) => total + ledger.length, 0);
  const others = [
    ...journal.problems,
    ...[...askedAt].flatMap(([yardId, atYard]) => [...surplusOrders(accountsAt.get(yardId) ?? [], atYard)]),
    ...[...askedAt].flatMap(([yardId, atYard]) => [
      ...extraOrderViolations(accountsAt.get(yardId) ?? [], atYard),
    ]),
    ...planViolations(books, journal, now),
    ...(strays > 0 ? [`The processor has ${strays} transactions that belong to no order`] : []),
  ];
  return [...ofOrders, ...others.map((text) => ({ text }))];
}

export function describeViolation({ text, account }: Violation) {
  if (!account) return text;
  const list = (name: string, lines: string[]) => `    ${name}: ${lines.join('; ') || 'none'}`;
  return [
    `${text} (${account.order.id})`,
    list(
      'events',
      account.events.map(({ action, to }) => `${action} → ${to}`),
    ),
    list(
      'payments',
      account.payments.map((row) =>
        `${row.kind} ${row.amountCents} ${row.status} ${row.problem ?? ''}`.trim(),
      ),
    ),
    list(
      'refunds',
      account.refunds.map((row) => `${row.amountCents} ${row.status}${row.byVoid ? ' by void' : ''}`),
    ),
    list(
      'ledger',
      account.ledger.map((item) => `${item.type} ${item.amountCents} ${item.status}`),
    ),
  ].join('\n');
}

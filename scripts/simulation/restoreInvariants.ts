import type { LedgerItem, StandInRequest } from '../../server/src/types/standIn.ts';
import type { Violation } from './findViolations.ts';
import type { Journal } from './Journal.ts';
import type { Account, Books } from './readBooks.ts';

// What must be true after a restore. It takes back what people did, so only the money is held to account.

const isTaken = ({ status }: LedgerItem) => status === 'submitted_for_settlement' || status === 'settled';
const isHeld = ({ status }: LedgerItem) => status === 'authorized';
const orderIdOf = (reference: string) => reference.split(':')[0]!;
const visitOf = ({ order }: Account) => order.planId && `${order.planId} ${order.planDate}`;

function* accountViolations({ order, payments, refunds, ledger }: Account, tipsAsked: unknown[]) {
  const taken = ledger.filter(isTaken);
  const sales = taken.filter(({ type }) => type === 'sale');
  const charged = payments.filter(({ status }) => status === 'captured' || status === 'refunded');
  for (const kind of ['service', 'tip']) {
    if (charged.filter((payment) => payment.kind === kind).length > 1) yield `has two ${kind} charges`;
  }
  if (sales.length > 2 || sales.filter(({ amountCents }) => !tipsAsked.includes(amountCents)).length > 1)
    yield 'was charged twice';
  const credits = taken.filter(({ type }) => type === 'credit');
  if (new Set(credits.map(({ reference }) => reference)).size < credits.length)
    yield 'had one refund paid twice';

  const theirsCents = taken.reduce(
    (sum, item) => sum + (item.type === 'sale' ? 1 : -1) * item.amountCents,
    0,
  );
  const oursCents = charged.reduce(
    (sum, { amountCents, refundedCents }) => sum + amountCents - refundedCents,
    0,
  );
  if (theirsCents !== oursCents)
    yield `shows ${oursCents} cents taken where the processor took ${theirsCents}`;

  const isJob = ['scheduled', 'rescheduled', 'in_progress'].includes(order.status);
  const mostHolds = isJob && !charged.some(({ kind }) => kind === 'service') ? 1 : 0;
  if (ledger.filter(isHeld).length > mostHolds) yield 'has a hold too many';
  if (order.moneyUnresolvedSince || [...payments, ...refunds].some(({ status }) => status === 'pending'))
    yield 'is stuck';
}

/** `lost` is the books as they stood just before the restore. */
export function findRestoreViolations(books: Books, lost: Books, journal: Journal): Violation[] {
  const tips = [...journal.entries.values()].map(({ tap }) => tap).filter(({ kind }) => kind === 'tip');
  const known = new Set(books.accounts.map(({ order }) => order.id));
  const isCharged = ({ payments }: Account) =>
    payments.some(({ kind, capturedAt }) => kind === 'service' && capturedAt);
  const lostVisits = lost.accounts
    .filter((account) => !known.has(account.order.id) && isCharged(account))
    .map(visitOf);

  const ofOrders = books.accounts.flatMap((account) => {
    const { id, number, planId } = account.order;
    const asked = tips.filter(({ orderId }) => orderId === id).map(({ body }) => body?.amountCents);
    const isRepeat =
      planId &&
      lostVisits.includes(visitOf(account)) &&
      account.ledger.some((item) => isHeld(item) || isTaken(item));
    return [
      ...accountViolations(account, asked),
      ...(isRepeat ? ['pays for a visit that a lost order paid for'] : []),
    ].map((what) => ({ text: `After a restore, order ${number} ${what}`, account }));
  });
  const strays = books.ledger.filter((item) => isHeld(item) && !known.has(orderIdOf(item.reference)));
  return [
    ...ofOrders,
    ...strays.map(({ reference }) => ({ text: `After a restore, a lost order keeps its hold ${reference}` })),
    ...journal.problems.filter((text) => text.includes('answered 500')).map((text) => ({ text })),
  ];
}

/** Listens to the wire for money that is moved on a restored order before that order has been searched for. */
export function unsearchedOrderAlarm({ accounts, ledger }: Books, raise: (problem: string) => void) {
  const unsearched = new Set(accounts.map(({ order }) => order.id));
  const references = new Map(ledger.map(({ id, reference }) => [id, reference]));
  return ({ operation, subject }: StandInRequest) => {
    const orderId = orderIdOf(references.get(subject ?? '') ?? subject ?? '');
    if (subject === `${orderId}:`) unsearched.delete(orderId);
    if (['sale', 'capture', 'void', 'refund'].includes(operation) && unsearched.has(orderId))
      raise(`After a restore, the ${operation} ${subject} was sent without a search`);
  };
}

import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import type { Transaction } from '../../types/processor.ts';
import { orders } from '../../types/tables/orders.ts';
import { payments, refunds } from '../../types/tables/payments.ts';
import { raiseMismatch } from '../orders/flags.ts';
import { attemptIdOf, orderIdOf, readMoney, type Money } from '../payments/money.ts';
import { differenceOver } from './differences.ts';
import { noteIfLost } from './lostPayments.ts';

type Difference = { transactionId: string; orderNumber: number | null; ours: string; theirs: string };

type Suspect = { transactionId: string; orderId: string | undefined; listed?: Transaction };

/** The processor cuts a search off at 50,000 results, so history is asked for a week at a time. */
const sliceMs = 7 * 86_400_000;

const noMoney: Money = { payments: [], refunds: [] };

async function moneyByOrder(db: Queryable, orderIds: string[]) {
  const rowsOf = (table: typeof payments | typeof refunds) =>
    sql`${table.orderId} = any(${sql.param(orderIds)})`;
  const byOrder = <Row extends { orderId: string }>(rows: Row[]) =>
    Map.groupBy(rows, ({ orderId }) => orderId);
  const allPayments = byOrder(await db.select().from(payments).where(rowsOf(payments)));
  const allRefunds = byOrder(await db.select().from(refunds).where(rowsOf(refunds)));
  return (orderId = ''): Money => ({
    payments: allPayments.get(orderId) ?? [],
    refunds: allRefunds.get(orderId) ?? [],
  });
}

async function suspectsAmong(db: Queryable, transactions: Transaction[]): Promise<Suspect[]> {
  const moneyOf = await moneyByOrder(
    db,
    transactions.flatMap((transaction) => orderIdOf(transaction) ?? []),
  );
  return transactions
    .filter((transaction) => differenceOver(transaction.id, moneyOf(orderIdOf(transaction)), transaction))
    .map((transaction) => ({
      transactionId: transaction.id,
      orderId: orderIdOf(transaction),
      listed: transaction,
    }));
}

const recordedBetween = (db: Queryable, table: typeof payments | typeof refunds, from: Date, to: Date) =>
  db
    .select({ transactionId: sql<string>`${table.processorTxnId}`, orderId: table.orderId })
    .from(table)
    .where(and(between(table.at, from, to), isNotNull(table.processorTxnId)));

async function readOurSide(db: Queryable, orderId: string | undefined) {
  if (!orderId) return undefined;
  const { id, number, moneyLeasedUntil: leasedUntil, moneyUnresolvedSince: unresolvedSince } = orders;
  const [order] = await db
    .select({ id, number, leasedUntil, unresolvedSince })
    .from(orders)
    .where(eq(id, orderId));
  return order && { ...order, money: await readMoney(db, orderId) };
}

/** Whether the rows show this transaction's request as sent, and are still looking for it. */
const isAwaited = ({ payments, refunds }: Money, transaction: Transaction) =>
  [...payments, ...refunds].some(
    ({ id, unansweredSince, watchUntil }) =>
      id === attemptIdOf(transaction) && (unansweredSince ?? watchUntil),
  );

/**
 * The two sides were read at different moments, so a suspect is looked at again. A transaction that we lack is
 * always reported, unless the call that made it is still running.
 */
async function lookAgain({ db, processor, clock }: Deps, { transactionId, orderId }: Suspect) {
  const before = await readOurSide(db, orderId);
  const lookup = await processor.find(transactionId);
  if (lookup.outcome === 'unknown') return 'unreachable';
  const [transaction] = lookup.transactions;
  const order = await readOurSide(db, orderId);
  const money = order?.money ?? noMoney;
  const difference = differenceOver(transactionId, money, transaction);
  if (!difference) return null;

  const { gist, isLacking, ...sides } = difference;
  const isInCall = Boolean(order?.leasedUntil && order.leasedUntil > clock.now());
  const willBeFound = isLacking && transaction !== undefined && isAwaited(money, transaction);
  const isMoving = isInCall || Boolean(order?.unresolvedSince) || !isDeepStrictEqual(before, order);
  if (isLacking ? willBeFound && isInCall : isMoving) return 'inProgress';
  if (order && !willBeFound) await raiseMismatch(db, order.id, gist, clock.now());
  return { transactionId, orderNumber: order?.number ?? null, ...sides };
}

/** Tries to repair a difference before it is reported. False means that the processor stopped answering. */
type Mend = (deps: Deps, transaction: Transaction) => Promise<boolean>;

/**
 * Compares every transaction since `from`, on either side, and flags each order that differs.
 * Null means that the processor stopped answering.
 */
export async function reconcile(deps: Deps, from: Date, mend?: Mend) {
  const { db, processor } = deps;
  const to = deps.clock.now();
  const seen = new Set<string>();
  const suspects: Suspect[] = [];
  for (let start = from.getTime(); start <= to.getTime(); start += sliceMs) {
    const lookup = await processor.list(new Date(start), new Date(start + sliceMs));
    if (lookup.outcome === 'unknown') return null;
    const fresh = lookup.transactions.filter(({ id }) => !seen.has(id));
    for (const { id } of fresh) seen.add(id);
    if (fresh.length > 0) suspects.push(...(await suspectsAmong(db, fresh)));
  }
  const ours = [await recordedBetween(db, payments, from, to), await recordedBetween(db, refunds, from, to)];
  const unlisted = ours.flat().filter(({ transactionId }) => !seen.has(transactionId));

  // Before mending, which voids a lost order's hold and so leaves no trace of the booking.
  for (const { listed } of suspects) if (listed) await noteIfLost(deps, listed);
  for (const { listed } of suspects) if (mend && listed && !(await mend(deps, listed))) return null;

  const report = { compared: seen.size + unlisted.length, inProgress: 0, differences: [] as Difference[] };
  for (const suspect of [...suspects, ...unlisted]) {
    const finding = await lookAgain(deps, suspect);
    if (finding === 'unreachable') return null;
    if (finding === 'inProgress') report.inProgress++;
    else if (finding) report.differences.push(finding);
  }
  return report;
}

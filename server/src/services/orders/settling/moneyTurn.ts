import { unstartedStatuses } from '@lawn/domain/services/orderTransitions';
import type { Tx } from '../../../types/database.ts';
import type { Deps } from '../../../types/deps.ts';
import { processorTimeoutMs } from '../../../types/processor.ts';
import type { OrderRow } from '../../../types/tables/orders.ts';
import { disownResult, prepareCall, recordResult, retryAt, type Call } from '../../payments/calls.ts';
import { readDatabaseLife } from '../../payments/databaseLife.ts';
import { jobDayOf } from '../../payments/holdTimes.ts';
import { addSale, readMoney, type Money } from '../../payments/money.ts';
import {
  needsEveningHold,
  needsLateCharge,
  nextHoldLook,
  paymentDueCents,
  standsDeclined,
  stepKey,
  stepsOwed,
  type Bill,
  type Step,
  type StepResult,
} from '../../payments/steps.ts';
import { lockOrder, saveOrder } from '../changeOrder.ts';
import { followNewHold } from '../priceChanges/followNewHold.ts';
import { lastChangeOf } from '../priceChanges/lastChange.ts';
import { followResult, followStanding } from './followMoney.ts';

/** Several times the processor's time-out, since one step may make a few calls. */
const leaseMs = 7 * processorTimeoutMs;

/** One run through an order's owed steps, each of which is tried once. */
export type Pass = {
  /** A request leaves the search for late copies to the sweep. Only a paying customer's has a sale resent. */
  runBy: 'sweep' | 'request' | 'payingCustomer';
  tried: Map<string, StepResult['progress']>;
};

/** The right to make one call about an order. If its holder dies, the sweep takes over when it ends. */
export type Lease = { call: Call; until: Date };

export function leaseFrom(now: Date) {
  const until = new Date(now.getTime() + leaseMs);
  return { moneyLeasedUntil: until, moneyDueAt: until };
}

/** For a change after which the processor is owed a call. Should the request die, the sweep makes it. */
export const moneyOwed = (order: OrderRow, now: Date) => ({
  moneyDueAt: now,
  moneyUnresolvedSince: order.moneyUnresolvedSince ?? now,
});

const isUnstarted = (order: OrderRow) => unstartedStatuses.includes(order.status);

export function billOf(order: OrderRow): Bill {
  const jobDay = isUnstarted(order) && order.plannedDate ? jobDayOf(order.plannedDate, order.timeZone) : null;
  const bill = { orderId: order.id, methodId: order.paymentMethodId, jobDay };
  if (order.redoOfId || order.status === 'cancelled' || order.status === 'payment_failed')
    return { ...bill, wants: 'nothing', amountCents: 0 };
  if (order.billedTotalCents === null) {
    const change = lastChangeOf(order);
    const newHoldId = change?.status === 'holding' ? change.holdId : undefined;
    return { ...bill, wants: 'hold', amountCents: order.totalCents, newHoldId };
  }
  const amountCents = order.billedTotalCents - order.writtenOffCents;
  return { ...bill, wants: amountCents > 0 ? 'charge' : 'nothing', amountCents };
}

function pickStep(steps: Step[], { runBy, tried }: Pass) {
  if ([...tried.values()].includes('unreachable')) return undefined;
  return steps.find((step) => !tried.has(stepKey(step)) && (step.kind !== 'watch' || runBy === 'sweep'));
}

function deadlinesFor(order: OrderRow, steps: Step[], pass: Pass, now: Date) {
  const isUnresolved = steps.some(
    (step) => step.kind !== 'watch' && pass.tried.get(stepKey(step)) !== 'waiting',
  );
  const moneyUnresolvedSince = isUnresolved ? (order.moneyUnresolvedSince ?? now) : null;
  const retries = steps.map((step) => retryAt(step, now, moneyUnresolvedSince).getTime());
  const moneyDueAt = retries.length > 0 ? new Date(Math.min(...retries)) : null;
  return { moneyUnresolvedSince, moneyDueAt, moneyLeasedUntil: null };
}

function holdDeadlinesFor(order: OrderRow, bill: Bill, money: Money, now: Date) {
  const isDeclined = isUnstarted(order) && standsDeclined(bill, money);
  const payBy = isDeclined ? (order.payBy ?? bill.jobDay?.payBy ?? now) : null;
  return { payBy, holdDueAt: nextHoldLook(bill, money, payBy, now) };
}

/**
 * Records a pending sale that the system starts by itself: the charge for finished work, or the hold on the evening
 * before.
 */
async function addSaleIfDue(tx: Tx, order: OrderRow, bill: Bill, money: Money, now: Date) {
  if (needsLateCharge(bill, money)) {
    await addSale(tx, money, { ...saleFor(bill), source: 'unscheduled' }, now);
  } else if (needsEveningHold(bill, money, now)) {
    const source = order.planId ? 'recurring' : 'unscheduled';
    await addSale(tx, money, { ...saleFor(bill), source, heldForDay: order.plannedDate }, now);
  }
}

async function leaseNext(
  tx: Tx,
  deps: Deps,
  locked: OrderRow,
  money: Money,
  pass: Pass,
): Promise<Lease | undefined> {
  const order = await followNewHold(tx, deps, locked, money);
  const now = deps.clock.now();
  const bill = billOf(order);
  await addSaleIfDue(tx, order, bill, money, now);

  const steps = stepsOwed(bill, money, now);
  const step = pickStep(steps, pass);
  const call =
    step && (await prepareCall(tx, step, { bill, now, customerAsks: pass.runBy === 'payingCustomer' }));
  const lease = leaseFrom(now);
  await followStanding(tx, deps, order, money, {
    ...deadlinesFor(order, steps, pass, now),
    ...holdDeadlinesFor(order, bill, money, now),
    ...(call && lease),
    paymentDueCents: paymentDueCents(bill, money),
  });
  return call && { call, until: lease.moneyLeasedUntil };
}

const saleFor = ({ orderId, methodId, amountCents }: Bill) => ({
  orderId,
  methodId,
  amountCents,
  kind: 'service' as const,
});

/**
 * Leases the order's first owed step, unless another process holds the lease and will do that step too.
 * An order that may have been restored from a backup is `unsearched`: no call is made until it has been compared with
 * the processor.
 */
export async function firstTurn(tx: Tx, deps: Deps, orderId: string, pass: Pass) {
  const order = await lockOrder(tx, orderId);
  const { moneyLeasedUntil, moneyDueAt } = order;
  const now = deps.clock.now();
  if (moneyLeasedUntil && moneyLeasedUntil > now) {
    await saveOrder(tx, order, { moneyDueAt: moneyLeasedUntil });
    return undefined;
  }
  if (!moneyDueAt || (pass.runBy === 'sweep' && moneyDueAt > now)) return undefined;
  // A redo has never had a payment, so a restore can have lost none.
  if (!order.redoOfId && order.moneyKnownIn !== (await readDatabaseLife(tx))) return 'unsearched' as const;
  return leaseNext(tx, deps, order, await readMoney(tx, orderId), pass);
}

/** Records a call's result with all that follows from it, and leases the next step if there is one. */
export async function nextTurn(tx: Tx, deps: Deps, { call, until }: Lease, result: StepResult, pass: Pass) {
  const { orderId } = call.step.payment;
  const order = await lockOrder(tx, orderId);
  const money = await readMoney(tx, orderId);
  if (order.moneyLeasedUntil?.getTime() !== until.getTime()) {
    await disownResult(tx, money, call.step, deps.clock.now());
    await saveOrder(tx, order, { moneyDueAt: deps.clock.now() });
    return undefined;
  }
  await recordResult(tx, money, call.step, result);
  await followResult(tx, deps, order, call.step, result);
  pass.tried.set(stepKey(call.step), result.progress);
  return leaseNext(tx, deps, order, money, pass);
}

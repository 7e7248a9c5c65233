import { and, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../types/database.ts';
import { disputes } from '../../types/tables/disputes.ts';
import { orders } from '../../types/tables/orders.ts';
import { payments, refunds } from '../../types/tables/payments.ts';

// Reports, the books and pay all read money through these three subqueries, so that they split it alike.

type Value = SQL | Column;
/** Picks rows by when their money moved. */
export type When = (at: Column) => SQL | undefined;

export const isTaken = inArray(payments.status, ['captured', 'refunded']);
export const isTip = eq(payments.kind, 'tip');

/** An erased order has no address, and keeps its ZIP alone. */
export const orderPostalCode = sql<string>`coalesce(${orders.address} ->> 'postalCode', ${orders.keptPostalCode}, '')`;

/** The tax within some part of an order's bill. */
const taxIn = (cents: Value) =>
  sql`coalesce(round((${cents})::numeric * ${orders.billedTaxCents} / nullif(${orders.billedTotalCents}, 0)), 0)`;

/** The part of an order's billed work that is subject to tax, from 0 to 1. */
const taxableShare = sql<number>`case when not ${orders.lines} @> '[{"taxable": false}]' then 1 else (
  select coalesce(sum("priceCents") filter (where taxable) / nullif(sum("priceCents"), 0), 0)
  from jsonb_to_recordset(${orders.lines}) as line("serviceCode" text, "priceCents" numeric, taxable boolean)
  where not ${orders.undone} @> jsonb_build_array(jsonb_build_object('serviceCode', "serviceCode"))
) end`;

type Movement = {
  id: Column;
  at: Column;
  processorId: Value;
  amount: Value;
  /** Where the money lies within its charge. Rounding at these ends makes the parts of a charge hold exactly its tax. */
  from: Value;
  to: Value;
  note: Value;
};

function columnsOf({ id, at, processorId, amount, from, to, note }: Movement) {
  const tax = sql`(case when ${isTip} then 0 else ${taxIn(to)} - ${taxIn(from)} end)`;
  const tip = sql`(case when ${isTip} then ${to} - ${from} else 0 end)`;
  const work = sql`(${amount} - ${tax} - ${tip})`;
  const whole = (cents: SQL, name: string) => sql<number>`(${cents})::integer`.as(name);
  return {
    sourceId: sql<string>`${id}::text`.as('source_id'),
    at: sql`${at}`.mapWith(payments.at).as('moved_at'),
    processorId: sql<string | null>`${processorId}`.as('processor_id'),
    note: sql<string | null>`${note}`.as('movement_note'),
    orderNumber: orders.number,
    customerId: orders.customerId,
    mowerId: orders.mowerId,
    region: orders.region,
    postalCode: sql<string>`${orderPostalCode}`.as('order_postal_code'),
    isOfTip: sql<boolean>`${isTip}`.as('is_of_tip'),
    workCents: whole(work, 'work_cents'),
    taxableCents: whole(
      sql`case when ${isTip} then 0 else round((${to} - ${from} - ${tax}) * ${taxableShare}) end`,
      'taxable_cents',
    ),
    taxCents: whole(tax, 'moved_tax_cents'),
    tipCents: whole(tip, 'tip_cents'),
  };
}

export function chargesIn(db: Queryable, when: When) {
  const { id, capturedAt: at, processorTxnId: processorId, amountCents: amount } = payments;
  return db
    .select(columnsOf({ id, at, processorId, amount, from: sql`0`, to: amount, note: sql`null::text` }))
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId))
    .where(and(isTaken, when(at)))
    .as('movement');
}
export type Movements = ReturnType<typeof chargesIn>;

const otherRefund = alias(refunds, 'other_refund');
const refundedCents = (which: SQL) => sql`(
  select coalesce(sum(${otherRefund.amountCents}), 0) from ${refunds} as other_refund
  where ${otherRefund.orderId} = ${payments.orderId} and ${otherRefund.paymentId} = ${payments.id}
    and ${otherRefund.status} = 'succeeded' and ${which})`;

/** Refunds use up a charge from the bottom. */
export function refundsIn(db: Queryable, when: When): Movements {
  const { id, succeededAt: at, processorTxnId, amountCents: amount, reason: note } = refunds;
  const from = refundedCents(
    sql`(${otherRefund.succeededAt}, ${otherRefund.position}) < (${at}, ${refunds.position})`,
  );
  // A charge that was voided before it settled has no credit of its own.
  const processorId = sql`coalesce(${processorTxnId}, ${payments.processorTxnId})`;
  return db
    .select(columnsOf({ id, at, processorId, amount, from, to: sql`${from} + ${amount}`, note }))
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(eq(refunds.status, 'succeeded'), when(at)))
    .as('movement');
}

const otherDispute = alias(disputes, 'other_dispute');

/**
 * Lost disputes use up a charge from the top. What a bank takes beyond what refunds had left holds no tax or tip, and
 * is the company's own loss. Any other dispute moves nothing.
 */
export function disputesIn(db: Queryable, when: When): Movements {
  const { id, statusAt: at, reason: note } = disputes;
  const amount = sql`(case when ${disputes.status} = 'lost' then ${disputes.amountCents} else 0 end)`;
  const refunded = refundedCents(sql`${otherRefund.succeededAt} <= ${at}`);
  const to = sql`greatest(${refunded}, ${payments.amountCents} - (
    select coalesce(sum(${otherDispute.amountCents}), 0) from ${disputes} as other_dispute
    where ${otherDispute.orderId} = ${payments.orderId} and ${otherDispute.paymentId} = ${payments.id}
      and ${otherDispute.status} = 'lost' and (${otherDispute.statusAt}, ${otherDispute.id}) < (${at}, ${id})))`;
  const from = sql`greatest(${refunded}, ${to} - ${amount})`;
  return db
    .select(columnsOf({ id, at, processorId: id, amount, from, to, note }))
    .from(disputes)
    .innerJoin(payments, eq(payments.id, disputes.paymentId))
    .innerJoin(orders, eq(orders.id, disputes.orderId))
    .where(when(at))
    .as('movement');
}

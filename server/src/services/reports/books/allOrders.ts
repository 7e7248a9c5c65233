import { dayAt } from '@lawn/domain/services/days';
import type { Language } from '@lawn/domain/types/wording';
import { eq, gt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../../types/database.ts';
import { users } from '../../../types/tables/auth.ts';
import { disputes } from '../../../types/tables/disputes.ts';
import { orders } from '../../../types/tables/orders.ts';
import { payments } from '../../../types/tables/payments.ts';
import { csvOf, dollars, type CsvColumn } from '../../http/csv.ts';
import { isTaken, isTip, orderPostalCode } from '../movements.ts';

const ordersAtOnce = 1000;
const mowers = alias(users, 'mower');

const paid = (cents: SQL) =>
  sql<number>`(select coalesce(sum(${cents}), 0)::integer from ${payments} where ${payments.orderId} = ${orders.id} and ${isTaken})`;

const readPage = (db: Queryable, afterNumber: number) =>
  db
    .select({
      order: orders,
      postalCode: orderPostalCode,
      customerName: users.name,
      email: users.email,
      mowerName: mowers.name,
      chargedCents: paid(sql`case when not ${isTip} then ${payments.amountCents} end`),
      tipCents: paid(sql`case when ${isTip} then ${payments.amountCents} end`),
      refundedCents: paid(sql`${payments.refundedCents}`),
      lostCents: sql<number>`(select coalesce(sum(${disputes.amountCents}), 0)::integer from ${disputes}
        where ${disputes.orderId} = ${orders.id} and ${disputes.status} = 'lost')`,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.customerId))
    .leftJoin(mowers, eq(mowers.id, orders.mowerId))
    .where(gt(orders.number, afterNumber))
    .orderBy(orders.number)
    .limit(ordersAtOnce);
type Row = Awaited<ReturnType<typeof readPage>>[number];

async function* pagesOf(db: Queryable, afterNumber: number) {
  for (
    let page = await readPage(db, afterNumber);
    page.length > 0;
    page = await readPage(db, page.at(-1)!.order.number)
  )
    yield page;
}

/** Oldest first. An order's days are those at the yard, and its status is the API's. */
export function allOrdersCsv(db: Queryable, afterNumber: number, language: Language) {
  const namesOf = (lines: Row['order']['lines']) => lines.map(({ name }) => name[language]).join(', ');
  const undoneLines = ({ lines, undone, undoneLater }: Row['order']) =>
    lines.filter(
      ({ serviceCode }) =>
        undoneLater.includes(serviceCode) || undone.some((each) => each.serviceCode === serviceCode),
    );
  const columns: CsvColumn<Row>[] = [
    ['Order', 'Pedido', ({ order }) => order.number],
    ['Status', 'Situación', ({ order }) => order.status],
    ['Customer', 'Cliente', (row) => row.customerName],
    ['Email', 'Correo', (row) => row.email],
    [
      'Address',
      'Dirección',
      ({ order: { address } }) => [address?.line1, address?.line2].filter(Boolean).join(', '),
    ],
    ['City', 'Ciudad', ({ order }) => order.address?.city ?? null],
    ['State', 'Estado', ({ order }) => order.region],
    ['ZIP', 'Código postal', (row) => row.postalCode],
    ['Size', 'Tamaño', ({ order }) => order.sizeTier],
    ['Services', 'Servicios', ({ order }) => namesOf(order.lines)],
    ['Not done', 'Sin hacer', ({ order }) => namesOf(undoneLines(order))],
    ['Booked', 'Reservado', ({ order }) => dayAt(order.createdAt, order.timeZone)],
    ['Service by', 'Fecha límite', ({ order }) => order.serviceByDate],
    ['Done', 'Hecho', ({ order }) => order.completedAt && dayAt(order.completedAt, order.timeZone)],
    ['Mower', 'Jardinero', (row) => row.mowerName],
    ['Subtotal', 'Subtotal', ({ order }) => dollars(order.billedSubtotalCents ?? order.subtotalCents)],
    ['Tax', 'Impuesto', ({ order }) => dollars(order.billedTaxCents ?? order.taxCents)],
    ['Total', 'Total', ({ order }) => dollars(order.billedTotalCents ?? order.totalCents)],
    ['Charged', 'Cobrado', (row) => dollars(row.chargedCents)],
    ['Tips', 'Propinas', (row) => dollars(row.tipCents)],
    ['Refunded', 'Reembolsado', (row) => dollars(row.refundedCents)],
    ['Lost in disputes', 'Perdido en disputas', (row) => dollars(row.lostCents)],
    ['Written off', 'Condonado', ({ order }) => dollars(order.writtenOffCents)],
    ['Due', 'Pendiente', ({ order }) => dollars(order.paymentDueCents)],
    ['Mower pay', 'Pago del jardinero', ({ order }) => dollars(order.mowerPayCents)],
    ['Stars', 'Estrellas', ({ order }) => order.ratingStars],
    ['Comment', 'Comentario', ({ order }) => order.ratingComment],
    ["Mower's note", 'Nota del jardinero', ({ order }) => order.completionNote],
    ['Customer ID', 'ID del cliente', ({ order }) => order.customerId],
    ['Plan ID', 'ID del plan', ({ order }) => order.planId],
  ];
  return csvOf(columns, pagesOf(db, afterNumber), language);
}

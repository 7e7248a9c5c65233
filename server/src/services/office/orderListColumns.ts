import { sql } from 'drizzle-orm';
import { orders } from '../../types/tables/orders.ts';
import { customerName } from '../orders/orderViews.ts';
import { columnsOf, isoInstant } from '../sql/sqlJson.ts';

/** An order as the office's lists show it. */
export const orderListColumns = {
  ...columnsOf(
    orders,
    'id',
    'number',
    'status',
    'address',
    'services',
    'lines',
    'serviceByDate',
    'paymentDueCents',
  ),
  timeZone: orders.timeZone,
  completedAt: isoInstant(orders.completedAt),
  totalCents: sql<number>`coalesce(${orders.billedTotalCents}, ${orders.totalCents})`,
  customer: { id: orders.customerId, name: customerName },
};

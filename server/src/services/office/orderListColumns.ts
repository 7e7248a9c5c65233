import { sql } from 'drizzle-orm';
import { orders } from '../../types/tables/orders.ts';
import { columnsOf, isoInstant } from '../http/sqlJson.ts';

/** An order as the office's lists show it. The name is a subquery, since a join may read every customer. */
export const orderListColumns = {
  ...columnsOf(orders, 'id', 'number', 'status', 'address', 'services', 'serviceByDate', 'paymentDueCents'),
  timeZone: orders.timeZone,
  completedAt: isoInstant(orders.completedAt),
  totalCents: sql<number>`coalesce(${orders.billedTotalCents}, ${orders.totalCents})`,
  customer: {
    id: orders.customerId,
    name: sql<string>`(select name from users where users.id = orders.customer_id)`,
  },
};

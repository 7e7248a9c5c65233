import { sql } from 'drizzle-orm';
import { users } from '../../types/tables/auth.ts';
import { orders } from '../../types/tables/orders.ts';

/** An order as the office's lists show it, from `orders` joined to its customer. */
export const orderListColumns = {
  id: orders.id,
  number: orders.number,
  status: orders.status,
  address: orders.address,
  services: orders.services,
  serviceByDate: orders.serviceByDate,
  paymentDueCents: orders.paymentDueCents,
  totalCents: sql<number>`coalesce(${orders.billedTotalCents}, ${orders.totalCents})`,
  customer: { id: users.id, name: users.name },
};

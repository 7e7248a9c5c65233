import type { Customer } from '@lawn/domain/types/office';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { invitations } from '../../types/tables/office.ts';
import { isLiveCustomer } from '../auth/lockCustomer.ts';
import { found } from '../http/failures.ts';

/** An account that the office made has no password, and its email is confirmed by the first sign-in. */
export const usesApp = sql<boolean>`(users.password_hash is not null or users.email_confirmed_at is not null)`;

export async function readCustomer(db: Queryable, customerId: string): Promise<Customer> {
  const { id, name, email, phone, language, createdAt } = users;
  const [row] = await db
    .select({
      id,
      name,
      email,
      phone,
      language,
      createdAt,
      usesApp,
      officeNotes: users.officeNotes,
      invitedAt: invitations.sentAt,
      orderCount: sql<number>`(select count(*)::int from orders where customer_id = users.id)`,
      paymentDueCents: sql<number>`(
        select coalesce(sum(payment_due_cents), 0)::int from orders where customer_id = users.id and payment_due_cents > 0)`,
    })
    .from(users)
    .leftJoin(invitations, eq(invitations.customerId, users.id))
    .where(isLiveCustomer(eq(users.id, customerId)));
  const customer = found(row);
  return {
    ...customer,
    createdAt: customer.createdAt.toISOString(),
    invitedAt: customer.invitedAt?.toISOString() ?? null,
  };
}

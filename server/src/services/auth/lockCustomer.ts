import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { found } from '../http/failures.ts';
import { prepared } from '../sql/prepared.ts';

export const isLiveCustomer = (which: SQL) =>
  and(which, eq(users.role, 'homeowner'), isNull(users.deletedAt));

const selectForUpdate = prepared('lock_customer', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(isLiveCustomer(eq(users.id, sql.placeholder('customerId'))))
    .for('no key update'),
);

/** Makes booking, and removing a yard, a card or the account, take turns. Lock this before any plan or order. */
export async function lockCustomer(tx: Tx, customerId: string) {
  found((await selectForUpdate(tx, { customerId }))[0]);
}

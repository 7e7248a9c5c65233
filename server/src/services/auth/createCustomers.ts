import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users, type UserRow } from '../../types/tables/auth.ts';
import { uniqueViolation } from '../http/failures.ts';
import { insertMany } from '../sql/insertMany.ts';
import { emailTaken } from './failures.ts';

type NewCustomer = Pick<UserRow, 'id' | 'name' | 'email' | 'phone' | 'language' | 'officeNotes'>;

/** Many accounts at once. They have no password, and so first sign in by code. */
export async function createCustomers(tx: Tx, { clock }: Deps, customers: NewCustomer[]) {
  const createdAt = clock.now();
  const rows = customers.map((customer) => ({ ...customer, role: 'homeowner' as const, createdAt }));
  await insertMany(tx, users, rows).catch((error: { cause?: { code?: string } }) => {
    throw error.cause?.code === uniqueViolation ? emailTaken() : error;
  });
}

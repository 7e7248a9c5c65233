import type { ImportRow } from '@lawn/domain/types/customerImport';
import { eq, sql } from 'drizzle-orm';
import type { KnownAccount } from '../../types/customerImport.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { invitations } from '../../types/tables/office.ts';
import { usesApp } from '../office/readCustomer.ts';
import { addressKey } from './addressKey.ts';

type StoredYard = ImportRow['address'] & { id: string; isDeleted: boolean; hasPlan: boolean };

const storedYards = sql<StoredYard[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'line1', line1, 'line2', line2, 'postalCode', postal_code, 'isDeleted', deleted_at is not null,
    'hasPlan', exists (select from plans where plans.yard_id = yards.id)
  ) order by deleted_at nulls first), '[]') from yards where owner_id = users.id)`;

/** Every account with the email of one of the rows, and every customer with the name of one. */
export async function findKnownAccounts(db: Queryable, rows: ImportRow[]): Promise<KnownAccount[]> {
  const listOf = (values: (string | null)[]) =>
    sql`json_array_elements_text(${JSON.stringify(values)}::text::json)`;
  const { id, role, name, email, phone } = users;
  const accounts = await db
    .select({
      id,
      role,
      name,
      email,
      phone,
      usesApp,
      isEmailConfirmed: sql<boolean>`users.email_confirmed_at is not null`,
      wasInvited: sql<boolean>`invitations.sent_at is not null`,
      yards: storedYards,
    })
    .from(users)
    .leftJoin(invitations, eq(invitations.customerId, users.id))
    .where(
      sql`users.id = any(array(
        select id from users where email = any(array(select ${listOf(rows.map((row) => row.email))}))
        union
        select id from users where role = 'homeowner' and deleted_at is null and search_fold(name) collate "C" = any(
          array(select search_fold(value) from ${listOf(rows.map((row) => row.name))}))))`,
    )
    .orderBy(users.createdAt, users.id);
  return accounts.map((account) => ({
    ...account,
    yards: account.yards.map((yard) => ({ ...yard, addressKey: addressKey(yard) })),
  }));
}

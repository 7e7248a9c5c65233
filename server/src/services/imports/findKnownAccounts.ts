import { plainText } from '@lawn/domain/services/plainText';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { KnownAccount } from '../../types/customerImport.ts';
import type { Queryable } from '../../types/database.ts';
import { users } from '../../types/tables/auth.ts';
import { importedRows } from '../../types/tables/imports.ts';
import { plans } from '../../types/tables/plans.ts';
import { yards } from '../../types/tables/yards.ts';
import { columnsOf } from '../sql/sqlJson.ts';
import { addressKey, houseKey } from './addressKey.ts';
import { selectStored } from './storedRows.ts';

const each = (values: (string | null)[]) =>
  sql`json_array_elements_text(${JSON.stringify(values)}::text::json)`;
const anyOf = (values: (string | null)[]) => sql`any(array(select ${each(values)}))`;

/** Every account with the email of one of the rows, and every customer who has, or was imported with, the name of one. */
export async function findKnownAccounts(
  db: Queryable,
  rows: ImportRow[],
  { lock = false } = {},
): Promise<KnownAccount[]> {
  const names = rows.map((row) => row.name);
  const candidates = db
    .select({ id: users.id })
    .from(users)
    .where(
      sql`users.id = any(array(
        select id from users where email = ${anyOf(rows.map((row) => row.email))}
        union
        select id from users where role = 'homeowner' and deleted_at is null and search_fold(name) collate "C" = any(
          array(select search_fold(value) from ${each(names)}))
        union
        select customer_id from imported_rows where name_key = ${anyOf(names.map(plainText))})) and deleted_at is null`,
    )
    .orderBy(users.id);
  const ids = (await (lock ? candidates.for('no key update') : candidates)).map(({ id }) => id);
  if (ids.length === 0) return [];

  const anyId = sql`any(array(select value::uuid from ${each(ids)}))`;
  const accounts = await selectStored(db)
    .where(sql`${users.id} = ${anyId}`)
    .orderBy(users.createdAt, users.id);
  const history = await db
    .select(columnsOf(importedRows, 'customerId', 'importId', 'yardId', 'said'))
    .from(importedRows)
    .where(sql`${importedRows.customerId} = ${anyId}`)
    .orderBy(importedRows.id);
  const byCustomer = Map.groupBy(history, ({ customerId }) => customerId);
  return accounts.map((account) => ({ ...account, history: byCustomer.get(account.id) ?? [] }));
}

/** The addresses, among those of the rows with plans, where anyone has a plan. */
export async function findPlannedLawns(db: Queryable, rows: ImportRow[]) {
  const houses = rows.flatMap(({ address, everyWeeks }) => (address && everyWeeks ? houseKey(address) : []));
  const planned = await db
    .select(columnsOf(yards, 'line1', 'line2', 'postalCode'))
    .from(yards)
    .innerJoin(plans, eq(plans.yardId, yards.id))
    .where(
      and(
        sql`(${yards.postalCode} || coalesce(substring(${yards.line1} from '[0-9]+'), '')) = ${anyOf(houses)}`,
        isNull(yards.deletedAt),
        ne(plans.status, 'ended'),
      ),
    );
  return planned.map(addressKey);
}

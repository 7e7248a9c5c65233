import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Tx } from '../../types/database.ts';

/**
 * Sends the rows as one JSON value, which for hundreds of them is far quicker than a parameter for each cell. A column
 * that the first row leaves out takes its default in all.
 */
export async function insertMany<Table extends PgTable>(tx: Tx, table: Table, rows: Table['$inferInsert'][]) {
  const [first] = rows;
  if (!first) return;
  const fields = Object.keys(getTableColumns(table)).filter((field) => field in first);
  const names = fields.map(toSnakeCase);
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(fields.map((field, at) => [names[at], row[field]])),
  );
  const columns = sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`);
}

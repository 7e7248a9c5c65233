import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** One SQL expression for each field of `T`. */
export type JsonFields<T> = { [Key in keyof T]-?: SQLWrapper };

/** Has the database build a reply's JSON, which is far quicker than mapping rows and serialising them here. */
export function jsonOf<T>(fields: JsonFields<T>) {
  const columns = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql<T>`(select row_to_json(fields) from (select ${sql.join(columns, sql`, `)}) fields)`;
}

export const jsonListOf = <T>(
  item: SQL<T>,
  rows: { from: SQLWrapper; where: SQLWrapper; orderBy: SQLWrapper },
) =>
  sql<
    T[]
  >`array_to_json(array(select ${item} from ${rows.from} where ${rows.where} order by ${rows.orderBy}))`;

export const isoInstant = (column: SQLWrapper) =>
  sql<string>`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The columns that go into a reply under their own names. */
export const columnsOf = <Table, Key extends keyof Table>(table: Table, ...keys: Key[]) =>
  Object.fromEntries(keys.map((key) => [key, table[key]])) as Pick<Table, Key>;

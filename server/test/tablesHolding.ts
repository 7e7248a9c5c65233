import { sql } from 'drizzle-orm';

/** Searches every column of every table in every schema, queued jobs included, and names those that hold the text. */
export async function tablesHolding(db, text: string): Promise<string[]> {
  const tables = await db.execute(sql`
    select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.rows.map(
    ({ schemaname, tablename }) => sql`
      select ${`${schemaname}.${tablename}`}::text as name from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} r
      where strpos(lower(to_jsonb(r)::text), lower(${text})) > 0`,
  );
  const { rows } = await db.execute(sql.join(searches, sql` union `));
  return rows.map(({ name }) => name).sort();
}

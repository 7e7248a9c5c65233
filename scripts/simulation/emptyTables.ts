import type { Database } from '../../server/src/types/database.ts';

/** Readies a database for the next round. What a migration put there stays: four services and the price rules. */
export async function emptyTables(database: Database) {
  const { rows } = await database.executeSql(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'services'",
  );
  const tables = (rows as { tablename: string }[]).map(({ tablename }) => `"${tablename}"`);
  await database.executeSql(`truncate ${tables.join()} restart identity`);
  await database.executeSql('insert into price_rules default values');
  await database.executeSql("delete from services where code not in ('mow', 'weed_eat', 'edge', 'blow')");
  await database.executeSql('update services set taxable = true');
}

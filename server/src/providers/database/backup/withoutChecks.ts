import { sql } from 'drizzle-orm';
import type { Tx } from '../../../types/database.ts';

/** Each query writes the statements to run, so that PostgreSQL itself quotes every name. */
async function statementsFrom(tx: Tx, query: string): Promise<string[]> {
  const { rows } = await tx.execute<{ statement: string }>(
    sql.raw(`select * from (${query}) as written (statement)`),
  );
  return rows.map(({ statement }) => statement);
}

const foreignKeys = "from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace";
const tables = "from pg_tables where schemaname = 'public'";

const dropKeys = `select format('alter table %s drop constraint %I', conrelid::regclass, conname) ${foreignKeys}`;
const addKeys = `select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) ${foreignKeys}`;
const triggers = (action: string) =>
  `select format('alter table %I ${action} trigger user', tablename) ${tables}`;
const moveSequences = `
  select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name)
  from information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
  where table_schema = 'public' and sequence is not null`;

/** Lets rows be loaded in any order with no superuser. Foreign keys are checked at the end, all at once. */
export async function withoutChecks(tx: Tx, load: () => Promise<void>): Promise<void> {
  const written = async (...queries: string[]) =>
    (await Array.fromAsync(queries, (query) => statementsFrom(tx, query))).flat();
  const before = await written(dropKeys, triggers('disable'));
  const after = await written(addKeys, triggers('enable'), moveSequences);

  for (const statement of before) await tx.execute(sql.raw(statement));
  await load();
  for (const statement of after) await tx.execute(sql.raw(statement));
}

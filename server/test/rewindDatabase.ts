import { sql } from 'drizzle-orm';
import { columnList, readTables } from '../src/providers/database/backup/format.ts';
import { withoutChecks } from '../src/providers/database/backup/withoutChecks.ts';
import type { Db } from '../src/types/database.ts';

/** The processor and the clock are outside the database that a real restore takes back. */
const isOurs = ({ name }: { name: string }) => !/^(stand_in_|installation$)/.test(name);

/** Copies our tables, and resolves with a function that puts them back in place, as `pg_restore --data-only` would. */
export async function takeSnapshot(db: Db) {
  const tables = (await readTables(db)).filter(isOurs);
  const copies = await Array.fromAsync(tables, async (table) => {
    const { rows } = await db.execute<{ json: string | null }>(
      sql`select jsonb_agg(stored)::text as json from ${sql.identifier(table.name)} stored`,
    );
    return { table, name: sql.identifier(table.name), json: rows[0]?.json };
  });

  return () =>
    db.transaction((tx) =>
      withoutChecks(tx, async () => {
        await tx.execute(
          sql`truncate ${sql.join(
            copies.map(({ name }) => name),
            sql`, `,
          )}`,
        );
        for (const { table, name, json } of copies.filter((copy) => copy.json)) {
          await tx.execute(sql`
            insert into ${name} (${columnList(table)}) overriding system value
            select ${columnList(table)} from jsonb_populate_recordset(null::${name}, ${json}::text::jsonb)`);
        }
      }),
    );
}

import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { CommandError } from '../../../types/commandError.ts';
import type { Db, Tx } from '../../../types/database.ts';
import type { Job, JobQueue } from '../../../types/jobs.ts';
import { users } from '../../../types/tables/auth.ts';
import { claimDatabase } from '../claimDatabase.ts';
import { createStandInTables } from '../createStandInTables.ts';
import { migrationsFolder } from '../migrationsFolder.ts';
import { columnList, readTables, type Header, type Progress } from './format.ts';
import { parseHeader, readLines } from './readLines.ts';
import { withoutChecks } from './withoutChecks.ts';

function readHeader(file: string, line: string | undefined, migrations: MigrationMeta[]): Header {
  const header = parseHeader(line);
  if (!header) throw new CommandError(`${file} was not made by \`lawn backup\`.`);
  if (header.migrations.some((hash, index) => hash !== migrations[index]?.hash)) {
    throw new CommandError(
      `${file} has migrations that this version lacks. Restore it with the version that made it, or a later one.`,
    );
  }
  return header;
}

async function apply(tx: Tx, migrations: MigrationMeta[]) {
  for (const statement of migrations.flatMap((migration) => migration.sql))
    await tx.execute(sql.raw(statement));
}

/** Loads an older backup into the tables of its own day, and then migrates them as an upgrade would. */
async function inOlderSchema(
  tx: Tx,
  migrations: MigrationMeta[],
  applied: number,
  load: () => Promise<void>,
) {
  const before = await readTables(tx);
  await tx.execute(sql`drop schema public cascade`);
  await tx.execute(sql`create schema public`);
  await apply(tx, migrations.slice(0, applied));
  await load();
  await apply(tx, migrations.slice(applied));

  const after = (await readTables(tx)).map(({ name }) => name);
  const foreign = before.find(({ name }) => !after.includes(name));
  if (foreign)
    throw new CommandError(`This database is not empty: it has another program's table, ${foreign.name}.`);
}

/** Resolves with the jobs on the last line. */
async function loadRows(tx: Tx, lines: AsyncIterable<string>, progress: Progress): Promise<Job[]> {
  const tables = await readTables(tx);
  let table = tables[0]!;
  let jobs: Job[] | undefined;
  for await (const line of lines) {
    if (line.startsWith('[')) {
      const name = sql.identifier(table.name);
      const { rows } = await tx.execute(sql`
        insert into ${name} (${columnList(table)}) overriding system value
        select ${columnList(table)} from jsonb_populate_recordset(null::${name}, ${line}::text::jsonb) returning 1`);
      progress(table.name, rows.length);
      continue;
    }
    const marker = JSON.parse(line) as { table?: string; jobs?: Job[] };
    if ((jobs = marker.jobs)) continue;
    const next = tables.find(({ name }) => name === marker.table);
    if (!next) throw new CommandError(`The backup has a table that is not this product's, ${marker.table}.`);
    table = next;
    // Migrations put in a few rows of their own.
    await tx.execute(sql`delete from ${sql.identifier(table.name)}`);
  }
  if (!jobs) throw new CommandError('The backup is cut short.');
  return jobs;
}

type Target = { db: Db; jobs: JobQueue; migrations?: MigrationMeta[] };

/** Restores all of a backup or none of it, and only into a database with no accounts. */
export async function restoreBackup(target: Target, file: string, progress: Progress): Promise<void> {
  const { db, jobs, migrations = readMigrationFiles({ migrationsFolder }) } = target;
  const lines = readLines(file);
  const header = readHeader(file, (await lines.next()).value, migrations);

  await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${users}`);
    if ((await tx.select({ id: users.id }).from(users).limit(1)).length > 0) {
      throw new CommandError(
        'This database already has accounts. Restore into an empty one: a new DATABASE_URL or DATA_DIR.',
      );
    }
    await claimDatabase(tx, header.kind);

    const load = async () => {
      if (header.kind === 'demo') await createStandInTables(tx);
      await withoutChecks(tx, async () => {
        for (const job of await loadRows(tx, lines, progress)) await jobs.enqueue(tx, job);
      });
    };
    const applied = header.migrations.length;
    await (applied < migrations.length ? inOlderSchema(tx, migrations, applied, load) : load());
  });
  await db.execute(sql`analyze`);
}

import { sql } from 'drizzle-orm';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { CommandError } from '../../../types/commandError.ts';
import type { Db, Tx } from '../../../types/database.ts';
import { readUnfinishedJobs } from '../../jobs/readBacklog.ts';
import { kindOfDatabase } from '../claimDatabase.ts';
import { columnList, readTables, type Header, type Progress } from './format.ts';
import { parseHeader, readLines } from './readLines.ts';

/** Node also ends a line at these two characters, which JSON allows inside a string. */
const asLine = (json: string) => `${json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

async function readHeader(tx: Tx): Promise<Header> {
  const isOurs = (await readTables(tx)).some(({ name }) => name === 'installation');
  const kind = isOurs && (await kindOfDatabase(tx));
  if (!kind)
    throw new CommandError(
      'There is nothing to back up: this database has never been used. Check DATABASE_URL or DATA_DIR.',
    );
  const { rows } = await tx.execute<{ hash: string }>(
    sql`select hash from drizzle.__drizzle_migrations order by id`,
  );
  return { lawnBackup: 1, kind, migrations: rows.map(({ hash }) => hash) };
}

/** A scheduled backup that has lost all its settings finds the demo's database, and must not pass that off as production's. */
async function refuseToReplaceProduction(file: string, { kind }: Header) {
  if (kind === 'production') return;
  const lines = readLines(file);
  const earlier = await lines.next().then(
    ({ value }) => parseHeader(value),
    () => undefined,
  );
  await lines.return(undefined);
  if (earlier?.kind === 'production') {
    throw new CommandError(
      `${file} is a backup of production, and this is a demo's database. Set DATABASE_URL, or name another file.`,
    );
  }
}

async function* linesOf(tx: Tx, header: Header, progress: Progress) {
  yield asLine(JSON.stringify(header));
  for (const table of await readTables(tx)) {
    yield asLine(JSON.stringify({ table: table.name }));
    await tx.execute(sql`
      declare backup no scroll cursor for
      select to_jsonb(stored)::text as json from (select ${columnList(table)} from ${sql.identifier(table.name)}) stored`);
    for (;;) {
      const { rows } = await tx.execute<{ json: string }>(
        sql.raw(`fetch ${table.holdsFiles ? 5 : 1000} from backup`),
      );
      if (rows.length === 0) break;
      yield asLine(`[${rows.map(({ json }) => json).join(',')}]`);
      progress(table.name, rows.length);
    }
    await tx.execute(sql`close backup`);
  }
  yield asLine(JSON.stringify({ jobs: await readUnfinishedJobs(tx) }));
}

/** Writes everything as it stood at one moment, while servers carry on. An older file stays until this is whole. */
export async function writeBackup(db: Db, file: string, progress: Progress): Promise<void> {
  const draft = `${file}.partial`;
  try {
    await db.transaction(async (tx) => {
      await tx.execute(sql`set transaction isolation level repeatable read, read only`);
      const header = await readHeader(tx);
      await refuseToReplaceProduction(file, header);
      const lines = linesOf(tx, header, progress);
      await pipeline(lines, createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }));
    });
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new CommandError(`Cannot write ${file}: ${message}`) : error;
  }
}

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { hash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { migrationsFolder } from '../src/providers/database/migrationsFolder.ts';
import { temporaryFolder } from './temporaryFolder.ts';

const root = join(import.meta.dirname, '../..');
const cache = join(root, '.cache/pglite');

async function makeTemplate(folder: string) {
  const { PGlite } = await import('@electric-sql/pglite');
  const { wrapPglite } = await import('../src/providers/database/wrapPglite.ts');
  const { prepareTemplate } = await import('./prepareTemplate.ts');
  mkdirSync(cache, { recursive: true });
  const draft = mkdtempSync(`${folder}-draft-`);
  const pglite = await PGlite.create(join(draft, 'database'));
  await prepareTemplate(await wrapPglite(pglite));
  await pglite.exec('checkpoint');
  writeFileSync(join(draft, 'database.tar'), await (await pglite.dumpDataDir('none')).bytes());
  await pglite.close();
  // Another process may have made it meanwhile.
  if (existsSync(folder)) rmSync(draft, { recursive: true });
  else renameSync(draft, folder);
}

/** Creating a database takes PGlite seconds, so tests copy one that has the tables and no rows. */
export async function pgliteTemplate() {
  const migrations = readMigrationFiles({ migrationsFolder }).map((migration) => migration.hash);
  const packages = readFileSync(join(root, 'package-lock.json'));
  const folder = join(cache, hash('sha1', `${migrations} ${packages}`));
  if (!existsSync(folder)) await makeTemplate(folder);
  return { folder: join(folder, 'database'), archive: join(folder, 'database.tar') };
}

/** A temporary `DATA_DIR` on which the demo starts without creating its database. */
export async function temporaryDataFolder() {
  const folder = temporaryFolder();
  cpSync((await pgliteTemplate()).folder, join(folder.path, 'database'), { recursive: true });
  return folder;
}

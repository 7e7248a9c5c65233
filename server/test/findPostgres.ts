import { globSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const usualFolders = [
  '/usr/lib/postgresql/*/bin',
  '/usr/pgsql-*/bin',
  '/{opt/homebrew,usr/local}/opt/postgresql*/bin',
  '/Applications/Postgres.app/Contents/Versions/latest/bin',
];

/** The folder of PostgreSQL's server programs, if this machine has them. */
export function findPostgres(): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...usualFolders];
  const initdb = folders.flatMap((folder) => globSync(join(folder, 'initdb')).sort().reverse())[0];
  return initdb && dirname(realpathSync(initdb));
}

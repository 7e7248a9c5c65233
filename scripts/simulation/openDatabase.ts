import { openAsBlob } from 'node:fs';
import { createLog } from '../../server/src/providers/log/createLog.ts';
import type { Database } from '../../server/src/types/database.ts';
import { createTestDatabase } from '../../server/test/createTestDatabase.ts';
import { pgliteTemplate } from '../../server/test/pgliteTemplate.ts';
import { PreparingClient } from './PreparingClient.ts';

/** A new database on that PostgreSQL server, or else an embedded one. */
export async function openDatabase(postgresUrl?: string): Promise<Database> {
  if (postgresUrl) {
    const { openPostgres } = await import('../../server/src/providers/database/openPostgres.ts');
    const { url } = await createTestDatabase(postgresUrl);
    return openPostgres({ url, poolSize: 2, log: createLog('silent'), Client: PreparingClient });
  }
  const { PGlite } = await import('@electric-sql/pglite');
  const { wrapPglite } = await import('../../server/src/providers/database/wrapPglite.ts');
  return wrapPglite(await PGlite.create({ loadDataDir: await openAsBlob((await pgliteTemplate()).archive) }));
}

import type { Logger } from 'pino';
import type { StorageEnvironment } from './environment.ts';
import type { Database } from './types/database.ts';

/** Loads only the driver that is needed, which keeps the embedded database out of production's memory. */
export async function openDatabase(
  { DATABASE_URL: url, DATABASE_POOL_SIZE: poolSize, DATA_DIR: dataDir }: StorageEnvironment,
  log: Logger,
  { migrate = true } = {},
): Promise<Database & AsyncDisposable> {
  const database = url
    ? await (await import('./providers/database/openPostgres.ts')).openPostgres({ url, poolSize, log })
    : await (await import('./providers/database/openEmbedded.ts')).openEmbedded({ dataDir, log });
  try {
    if (migrate) await database.migrate();
  } catch (error) {
    await database.close();
    throw error;
  }
  return { ...database, [Symbol.asyncDispose]: database.close };
}

import type { Logger } from 'pino';
import type { StorageEnvironment } from './environment.ts';
import type { Database } from './types/database.ts';

/** Loads only the driver that is needed, which keeps the embedded database out of production's memory. */
export async function openDatabase(environment: StorageEnvironment, log: Logger): Promise<Database> {
  const { DATABASE_URL: url, DATABASE_POOL_SIZE: poolSize, DATA_DIR: dataDir } = environment;
  if (url) return (await import('./providers/database/openPostgres.ts')).openPostgres({ url, poolSize, log });
  return (await import('./providers/database/openEmbedded.ts')).openEmbedded({ dataDir, log });
}

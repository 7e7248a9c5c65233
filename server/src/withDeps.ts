import type { Logger } from 'pino';
import {
  demoEnvironment,
  productionEnvironment,
  readEnvironment,
  storageEnvironment,
} from './environment.ts';
import { openDatabase } from './openDatabase.ts';
import { kindOfDatabase } from './providers/database/claimDatabase.ts';
import { createLog } from './providers/log/createLog.ts';
import { productionSetting } from './readStorage.ts';
import type { Database } from './types/database.ts';
import type { Deps } from './types/deps.ts';
import type { Wiring } from './types/wiring.ts';

async function wire(database: Database, log: Logger): Promise<Wiring> {
  const kind = (await kindOfDatabase(database.db)) ?? (database.embedded ? 'demo' : 'production');
  if (kind === 'demo' && !productionSetting()) {
    const { wireDemo } = await import('./wireDemo.ts');
    return wireDemo({ database, log, environment: readEnvironment(demoEnvironment) });
  }
  const { wireProduction } = await import('./wireProduction.ts');
  return wireProduction({ database, log, environment: readEnvironment(productionEnvironment) });
}

/** Runs a one-off command on the installation that the settings name. Jobs that it queues wait for a server. */
export async function withDeps<T>(work: (deps: Deps) => Promise<T>): Promise<T> {
  const environment = readEnvironment(productionSetting() ? productionEnvironment : storageEnvironment);
  const log = createLog('warn');
  await using database = await openDatabase(environment, log);
  const { deps, close } = await wire(database, log);
  if (database.embedded)
    console.error(`DATABASE_URL is not set, so this uses the demo's database in ${environment.DATA_DIR}.`);
  return await work(deps).finally(close);
}

import { openAsBlob } from 'node:fs';
import { createLog } from '../../server/src/providers/log/createLog.ts';
import { headStartMs } from '../../server/src/services/orders/settleMoney.ts';
import type { Database } from '../../server/src/types/database.ts';
import { createTestDatabase } from '../../server/test/createTestDatabase.ts';
import { pgliteTemplate } from '../../server/test/pgliteTemplate.ts';
import { openWorld, type World } from './openWorld.ts';
import { runRound, type RoundPlan } from './runRound.ts';

export type RoundTask = Omit<RoundPlan, 'trace'> & { postgresUrl?: string; isTraced: boolean };

async function openDatabase(postgresUrl?: string): Promise<Database> {
  if (postgresUrl) {
    const { openPostgres } = await import('../../server/src/providers/database/openPostgres.ts');
    const { url } = await createTestDatabase(postgresUrl);
    return openPostgres({ url, poolSize: 2, log: createLog('silent') });
  }
  const { PGlite } = await import('@electric-sql/pglite');
  const { wrapPglite } = await import('../../server/src/providers/database/wrapPglite.ts');
  return wrapPglite(await PGlite.create({ loadDataDir: await openAsBlob((await pgliteTemplate()).archive) }));
}

// Requests and sweeps stop waiting for slow work after some real time, which on a busy machine could change the run.
const realSetTimeout = setTimeout;
const patientSetTimeout = (callback: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) =>
  realSetTimeout(callback, ms >= headStartMs ? 86_400_000 : ms, ...args);
Object.assign(globalThis, { setTimeout: patientSetTimeout });

const idleWorlds: World[] = [];

/** Runs one round in a thread of the pool. Rounds that run at once each have a world of their own. */
export default async function roundWorker({ postgresUrl, isTraced, ...plan }: RoundTask) {
  const world = idleWorlds.pop() ?? (await openWorld(await openDatabase(postgresUrl)));
  const trace: string[] = [];
  const result = await runRound(world, { ...plan, trace: isTraced ? (line) => trace.push(line) : undefined });
  idleWorlds.push(world);
  return { ...result, trace };
}

import { createServer } from '../src/createServer.ts';
import { demoEnvironment, readEnvironment } from '../src/environment.ts';
import { createLog } from '../src/providers/log/createLog.ts';
import { wireDemo } from '../src/wireDemo.ts';
import { openTestDatabase } from './openTestDatabase.ts';

/**
 * The demo's wiring on a fresh database, with no seed and nothing running in the background.
 * Its clock starts at `now` and runs on from there.
 */
export async function startTestServer({ now }: { now?: Date | string } = {}) {
  const environment = readEnvironment(demoEnvironment, { LOG_LEVEL: process.env.LOG_LEVEL ?? 'error' });
  const database = await openTestDatabase();
  const log = createLog(environment.LOG_LEVEL);
  const wiring = await wireDemo({ database, log, environment, startAt: now ? new Date(now) : undefined });
  const { deps, areas, controls } = wiring;
  deps.takesNewOrders = undefined;
  deps.roads = null;
  const server = await createServer(wiring, environment);

  async function stop() {
    await server.close();
    await wiring.close();
    await database.close();
  }
  return { deps, server, controls, areas, database, stop };
}

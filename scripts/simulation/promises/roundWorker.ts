import { registerHooks } from 'node:module';
import { openDatabase } from '../openDatabase.ts';
import type { RoundTask } from '../runSimulation.ts';
import { waitForever } from '../waitForever.ts';
import type { World } from './openWorld.ts';

const quickPlanner = new URL('planInWorker.ts', import.meta.url).href;
registerHooks({
  resolve: (name, context, next) => next(name.endsWith('/planInWorker.ts') ? quickPlanner : name, context),
});
waitForever();

// The server is loaded only once the hook is in place.
const { openWorld } = await import('./openWorld.ts');
const { runRound } = await import('./runRound.ts');

const idleWorlds: World[] = [];

/** Runs one company in a thread of the pool. Companies that run at once each have a database of their own. */
export default async function roundWorker(task: RoundTask) {
  const world = idleWorlds.pop() ?? (await openWorld(await openDatabase(task.postgresUrl)));
  const result = await runRound(world, task);
  idleWorlds.push(world);
  return result;
}

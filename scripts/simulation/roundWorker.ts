import { openDatabase } from './openDatabase.ts';
import { openWorld, type World } from './openWorld.ts';
import { runRound } from './runRound.ts';
import type { RoundTask } from './runSimulation.ts';
import { waitForever } from './waitForever.ts';

waitForever();

const idleWorlds: World[] = [];

/** Runs one round in a thread of the pool. Rounds that run at once each have a world of their own. */
export default async function roundWorker({ postgresUrl, isTraced, seed, round, size }: RoundTask) {
  const world = idleWorlds.pop() ?? (await openWorld(await openDatabase(postgresUrl)));
  const trace: string[] = [];
  const result = await runRound(world, {
    seed,
    round,
    orders: size,
    trace: isTraced ? (line) => trace.push(line) : undefined,
  });
  idleWorlds.push(world);
  return { ...result, trace };
}

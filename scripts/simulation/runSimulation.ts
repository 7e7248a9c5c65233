import { hash } from 'node:crypto';
import { Piscina } from 'piscina';
import { startPostgres } from '../../server/test/startPostgres.ts';
import type { default as roundWorker, RoundTask } from './roundWorker.ts';
import { count } from './tally.ts';
import type { Tally } from './types.ts';

export const ordersPerRound = 200;

export type SimulationOptions = {
  seed: number;
  orders: number;
  round?: number;
  trace?: boolean;
  threads: number;
  embedded?: boolean;
};

/** Crashes here are the server's and never the database's, so it need not sync. */
const fastSettings = {
  fsync: 'off',
  synchronous_commit: 'off',
  full_page_writes: 'off',
  autovacuum: 'off',
  max_connections: 500,
};

/** Shares a run's rounds among threads. Each round has a seed of its own, so any one can be replayed alone. */
export async function runSimulation(opened: AsyncDisposableStack, options: SimulationOptions) {
  const { seed, orders, threads, embedded } = options;
  const queue = Array.from({ length: Math.ceil(orders / ordersPerRound) }, (_, index) => ({
    round: index + 1,
    orders: Math.min(ordersPerRound, orders - index * ordersPerRound),
  })).filter(({ round }) => round === (options.round ?? round));
  const roundCount = queue.length;

  const postgresUrl = embedded
    ? undefined
    : opened.adopt(await startPostgres(fastSettings), ({ stop }) => stop()).url;
  // On PostgreSQL a round spends half of its time waiting.
  const concurrentTasksPerWorker = embedded ? 1 : 3;
  const pool = new Piscina<RoundTask, Awaited<ReturnType<typeof roundWorker>>>({
    filename: new URL('roundWorker.ts', import.meta.url).href,
    minThreads: Math.min(threads, roundCount),
    maxThreads: Math.min(threads, roundCount),
    concurrentTasksPerWorker,
    atomics: 'disabled',
  });
  opened.defer(() => pool.destroy());

  const tally: Tally = {};
  const fingerprints: string[] = [];
  const violations: string[] = [];
  async function keepRunning() {
    for (let next; violations.length === 0 && (next = queue.shift());) {
      const result = await pool.run({ ...next, seed, postgresUrl, isTraced: options.trace === true });
      for (const [name, amount] of Object.entries(result.tally)) count(tally, name, amount);
      fingerprints.push(result.fingerprint);
      if (fingerprints.length % 10 === 0) console.error(`${fingerprints.length} of ${roundCount} rounds`);
      if (options.trace) console.log(result.trace.join('\n'));
      if (result.violations.length === 0) continue;
      const replay = `npm run simulate -- --seed ${seed} --orders ${orders} --round ${next.round} --trace`;
      violations.push(
        [`Round ${next.round} fails. Replay it with: ${replay}`, ...result.violations.slice(0, 5)].join(
          '\n  ',
        ),
      );
    }
  }
  await Promise.all(Array.from({ length: threads * concurrentTasksPerWorker }, keepRunning));
  return { tally, violations, fingerprint: hash('sha256', fingerprints.sort().join()).slice(0, 12) };
}

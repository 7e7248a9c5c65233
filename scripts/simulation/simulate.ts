import { program, type Command } from 'commander';
import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { findPostgres } from '../../server/test/findPostgres.ts';
import { Dice } from './Dice.ts';
import { openCluster } from './openCluster.ts';
import { runKills } from './runKills.ts';
import { runRaces } from './runRaces.ts';
import { runSimulation, type Outcome, type Simulation, type SimulationOptions } from './runSimulation.ts';
import { describeSize, describeTally } from './tally.ts';
import { wholeNumber } from './wholeNumber.ts';

type Shared = { seed: number; embedded?: boolean };

function report(seed: number, { tally, violations, fingerprint }: Outcome, verdict: string) {
  const size = `${describeSize(tally)}${fingerprint ? `, fingerprint ${fingerprint}` : ''}`;
  console.log(
    [describeTally(tally), ...violations.slice(0, 20), `Seed ${seed}: ${size}, ${verdict}`].join('\n'),
  );
}

/** Runs a proof, prints what it found, and stops whatever it started, even on Ctrl+C. */
async function prove(
  { seed, embedded }: Shared,
  run: (opened: AsyncDisposableStack, soFar: Outcome) => Promise<Outcome>,
) {
  await using opened = new AsyncDisposableStack();
  const soFar: Outcome = { tally: {}, violations: [] };
  const { promise: interrupted, resolve: interrupt } = Promise.withResolvers<void>();
  // Printed at once, since PostgreSQL's own listener ends the process.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      const { firstUnfinishedRound: round, violations } = soFar;
      report(
        seed,
        soFar,
        `INTERRUPTED with ${violations.length} failed${round ? `. Go on with --from-round ${round}` : ''}`,
      );
      interrupt();
    });
  }
  console.error(`Running with seed ${seed} on ${embedded ? 'the embedded database' : 'PostgreSQL'}`);
  const outcome = await Promise.race([run(opened, soFar), interrupted]);
  if (outcome) report(seed, outcome, outcome.violations.length > 0 ? 'FAILED' : 'every invariant held');
  process.exitCode = outcome?.violations.length === 0 ? 0 : 1;
}

const onCluster = (drive: typeof runRaces) => (options: Shared & { rounds: number }) =>
  prove(options, async (opened) => {
    const dice = new Dice(String(options.seed));
    const cluster = await openCluster(opened, dice, options.embedded === true);
    const violations = await drive(cluster, dice, options.rounds);
    return { tally: cluster.tally, violations: [...violations, ...(await cluster.finish())] };
  });

const seeded = (command: Command) =>
  command.option('--seed <n>', 'decides the choices', wholeNumber(0), randomInt(1_000_000));
const embedded = [
  '--embedded',
  'use the embedded database even where PostgreSQL is installed',
  !findPostgres(),
] as const;

const inRounds = (command: Command) =>
  seeded(command)
    .option('--round <n>', 'replay only this round of the run', wholeNumber(1))
    .option('--from-round <n>', 'leave out the rounds before this one', wholeNumber(1), 1)
    .option('--keep-going', 'run the other rounds after one fails')
    .option('--trace', 'print every step')
    .option('--threads <n>', 'how many cores to use', wholeNumber(1), Math.ceil(availableParallelism() / 2))
    .option(...embedded);

function simulate(simulation: Simulation, options: SimulationOptions) {
  const { size, fromRound, round = fromRound } = options;
  if (round < fromRound) program.error(`Round ${round} is before round ${fromRound}`);
  if (round > Math.ceil(size / simulation.roundSize)) program.error(`A run of ${size} has no round ${round}`);
  return prove(options, (opened, soFar) => runSimulation(opened, simulation, options, soFar));
}

const money = { worker: new URL('roundWorker.ts', import.meta.url), sizeOption: '--orders', roundSize: 200 };
const promises = {
  worker: new URL('promises/roundWorker.ts', import.meta.url),
  sizeOption: 'promises --visits',
  roundSize: 500,
};

program.name('npm run simulate --').description('Checks that money and promises stay right through faults');

inRounds(program.command('run', { isDefault: true }))
  .description('random taps, processor faults, clock jumps and crashes, the same for the same seed')
  .option('--orders <n>', 'how many orders to make, at least', wholeNumber(1), 1000)
  .action((options: SimulationOptions & { orders: number }) =>
    simulate(money, { ...options, size: options.orders }),
  );

inRounds(program.command('promises'))
  .description('companies with sickness, rain, full weeks and edits, held to what their customers were told')
  .option('--visits <n>', 'how many visits to follow to their end, at least', wholeNumber(1), 1000)
  .action((options: SimulationOptions & { visits: number }) =>
    simulate(promises, { ...options, size: options.visits }),
  );

seeded(program.command('races'))
  .description('rival requests sent at once to two server processes on PostgreSQL')
  .option('--rounds <n>', 'how many times to run each race', wholeNumber(1), 100)
  .action(onCluster(runRaces));

seeded(program.command('kills'))
  .description('kill -9 of real server processes under load')
  .option('--rounds <n>', 'how many kills', wholeNumber(1), 50)
  .option(...embedded)
  .action(onCluster(runKills));

await program.parseAsync();

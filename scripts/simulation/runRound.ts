import { createHash } from 'node:crypto';
import { jobRunner, runSweeps } from '../../server/src/services/background/runWork.ts';
import { reconcile } from '../../server/src/services/reconciliation/reconcile.ts';
import type { StandInRequest } from '../../server/src/types/standIn.ts';
import { blindResendAlarm } from './blindResendAlarm.ts';
import { Dice } from './Dice.ts';
import { Faults } from './Faults.ts';
import { describeViolation, findViolations } from './findViolations.ts';
import { lullMs } from './lullMs.ts';
import type { World } from './openWorld.ts';
import { planDays } from './planDays.ts';
import { readBooks } from './readBooks.ts';
import { restoreOlderBackup } from './restoreOlderBackup.ts';
import { moneyAreas, type SimulatedServer } from './SimulatedServer.ts';
import { count } from './tally.ts';
import { tallyBooks } from './tallyBooks.ts';
import { Town } from './Town.ts';
import type { Tally, Tap } from './types.ts';

const [secondMs, minuteMs, hourMs, dayMs] = [1000, 60_000, 3_600_000, 86_400_000];

/** Long enough to outlive a lease. A process that stalls for longer than this is as good as dead. */
const longestStallMs = 150 * secondMs;
const jumpsMs = [
  6 * minuteMs,
  6 * minuteMs,
  35 * minuteMs,
  35 * minuteMs,
  3 * hourMs,
  15 * hourMs,
  2 * dayMs,
  8 * dayMs,
];

export type RoundPlan = { seed: number; round: number; orders: number; trace?: (line: string) => void };
export type RoundResult = { round: number; violations: string[]; tally: Tally; fingerprint: string };

/** A fresh town, through storms of taps and faults, each followed by a lull in which the books are checked. */
export async function runRound(world: World, plan: RoundPlan): Promise<RoundResult> {
  const { db, time, clock, standIn, turns, jobs, servers } = world;
  const dice = new Dice(`${plan.seed} ${plan.round}`);
  const startAt = new Date(Date.UTC(2027, 0, dice.between(1, 365), dice.between(0, 23)));
  const { people, mowerIdByYard } = await world.reset(startAt);
  const town = new Town(people, dice, clock.now);
  const tally: Tally = {};
  const faults = new Faults(dice, time, tally);
  const crashRate = dice.pick([0.005, 0.02, 0.06]);
  const fingerprint = createHash('sha256');

  const newAlarm = () => blindResendAlarm((problem) => world.errors.push(problem));
  let listenIn = newAlarm();

  function note(what: string) {
    // Ids are random, and decide nothing.
    fingerprint.update(`${time.ms} ${what.replace(/[\da-f-]{36}/g, '')}\n`);
    plan.trace?.(`${clock.now().toISOString()} ${what}`);
  }

  /** Runs the jobs that are waiting. A job leaves the queue only once it is done, so it may run twice. */
  async function runJobs(server: SimulatedServer) {
    const waiting = [...jobs];
    const slotted = waiting.flatMap((job) => (job.name === 'slotOrder' ? job.payload.orderId : []));
    await planDays(world, { dice, mowerIdByYard, slotted });
    for (const job of waiting) {
      if (job.name === 'notify' && job.payload.notice.kind === 'planWaking')
        town.journal.wakeDates.add(`${job.payload.notice.planId} ${job.payload.notice.firstDate}`);
      await jobRunner(server.deps, moneyAreas)(job);
      if (jobs.includes(job)) jobs.splice(jobs.indexOf(job), 1);
    }
    return waiting.length;
  }

  const runBackground = async (server: SimulatedServer) =>
    (await runJobs(server)) + (await runSweeps(server.deps, moneyAreas));

  async function answer(server: SimulatedServer, tap: Tap) {
    const reply = await server.send(tap);
    const isHeard = !server.life?.isDead && !dice.chance(crashRate);
    note(`${tap.key} ${isHeard ? `answered ${reply.status}` : 'got no reply'}`);
    town.hear(tap, isHeard ? reply : null);
  }

  async function step() {
    const chosen = dice.pick(turns.waiting);
    const dies = dice.chance(crashRate);
    note(`${chosen.life.label} ${dies ? 'CRASHES before' : 'runs'} ${chosen.step}`);
    if (dies) count(tally, 'crashes');
    await (dies ? turns.kill(chosen.life) : turns.resume(chosen));
  }

  async function start(label: string, work: (server: SimulatedServer) => Promise<unknown>) {
    while (servers.every(({ life }) => life)) await step();
    const server = servers.find(({ life }) => !life)!;
    const life = (server.life = { label, isDead: false, startedAt: clock.now() });
    await turns.start(async () => {
      await work(server).catch(
        (error: Error) => life.isDead || world.errors.push(error.stack ?? error.message),
      );
      server.life = null;
    });
  }

  async function advance(ms: number) {
    const wouldStallTooLong = () =>
      turns.waiting.some(({ life }) => time.ms + ms - life.startedAt.getTime() > longestStallMs);
    while (wouldStallTooLong()) await step();
    await faults.advance(ms);
  }

  async function send(taps: Tap[]) {
    await advance(dice.between(1, 2 * secondMs));
    for (const tap of taps) {
      count(tally, 'requests');
      note(`${tap.key} sends ${tap.method} ${tap.path} ${JSON.stringify(tap.body ?? {})}`);
      await start(tap.key, (server) => answer(server, tap));
    }
    while (turns.waiting.length > 0 && dice.chance(0.85)) await step();
  }

  async function rage(moves: number, isEnough = () => false) {
    standIn.setFaultHook((request) => {
      const fault = faults.choose(request);
      listenIn(request, fault);
      if (fault) note(`  processor's ${request.operation}: ${typeof fault === 'string' ? fault : 'late'}`);
      return fault;
    });
    for (let left = moves; left > 0 && !isEnough(); left--) {
      const move = dice.weighted({ tap: 80, jobs: 14, sweep: 3, stall: 2, jump: 1.5 });
      if (move === 'tap') await send(town.nextTaps());
      else if (move === 'jobs') await start('jobs', runJobs);
      else {
        if (move === 'jump') count(tally, 'clock jumps');
        await advance(
          move === 'jump' ? dice.pick(jumpsMs) : dice.between(1, move === 'stall' ? 100 : 10) * secondMs,
        );
        await start('sweep', runBackground);
      }
    }
  }

  async function finishWork() {
    while (turns.waiting.length > 0) await step();
  }

  async function startAfresh(listener: (request: StandInRequest) => void) {
    note('an older backup is RESTORED');
    while (turns.waiting[0]) await turns.kill(turns.waiting[0].life);
    faults.dropLateRequests();
    const alarm = newAlarm();
    listenIn = (request, fault) => {
      listener(request);
      return alarm(request, fault);
    };
  }

  async function lull() {
    // Most evenings fall in a lull, and a bank that says no is no fault.
    standIn.setFaultHook((request) => {
      const answer = request.operation === 'sale' && dice.chance(0.2) ? 'decline' : null;
      listenIn(request, answer);
      return answer;
    });
    for (const ms of lullMs) {
      await faults.advance(ms);
      for (let passes = 0; (await runBackground(servers[0]!)) > 0; passes++) {
        if (passes > 100) return void world.errors.push('Due work never ends');
      }
    }
  }

  for (;;) {
    await rage(dice.between(100, 400), () => town.orders.size >= plan.orders);
    await finishWork();
    await lull();
    const books = await readBooks(db, await standIn.ledger());
    const violations = [
      ...new Set(world.errors),
      ...findViolations(books, town.journal, clock.now()).map(describeViolation),
    ];
    town.catchUp(books.accounts.map(({ order }) => order));
    note(`lull: ${books.accounts.length} orders, ${books.ledger.length} transactions`);
    if (violations.length === 0 && books.accounts.length < plan.orders) continue;

    // The product's own comparison must agree with ours, and raise no false alarm.
    const report = violations.length === 0 ? await reconcile(servers[0]!.deps, startAt) : undefined;
    if (report === null || report?.differences.length)
      violations.push(`Reconcile found ${JSON.stringify(report?.differences)}`);
    tallyBooks(tally, books);
    if (violations.length === 0) {
      const round = { dice, town, tally, rage, send, finishWork, lull, startAfresh };
      violations.push(...(await restoreOlderBackup(world, round)));
    }
    return { round: plan.round, violations, tally, fingerprint: fingerprint.digest('hex') };
  }
}

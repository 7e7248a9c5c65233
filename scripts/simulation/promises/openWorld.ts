import { isDeepStrictEqual } from 'node:util';
import { madeUpWeather } from '../../../server/src/providers/weather/madeUpWeather.ts';
import { jobRunner, runSweeps } from '../../../server/src/services/background/runWork.ts';
import { dispatchArea } from '../../../server/src/services/dispatch/area.ts';
import { forecastArea } from '../../../server/src/services/dispatch/forecast/area.ts';
import { notificationsArea } from '../../../server/src/services/notifications/area.ts';
import { officeArea } from '../../../server/src/services/office/area.ts';
import type { Database } from '../../../server/src/types/database.ts';
import type { Job } from '../../../server/src/types/jobs.ts';
import type { Mailer } from '../../../server/src/types/messaging.ts';
import type { Processor } from '../../../server/src/types/processor.ts';
import type { Settings } from '../../../server/src/types/settings.ts';
import { emptyTables } from '../emptyTables.ts';
import { moneyAreas, SimulatedServer } from '../SimulatedServer.ts';
import { Turns } from '../Turns.ts';
import { Bank } from './Bank.ts';

export const timeZone = 'America/Chicago';

/** The office's sweeps only keep its search up to date. */
const areas = [notificationsArea, ...moneyAreas, forecastArea, dispatchArea, { routes: officeArea.routes }];
const settings = { publicUrl: 'http://localhost' } as Settings;
const mostPasses = 100;

/** For speed, it leaves out two notices that name no day, and a second review of a plan whose first still waits. */
function isWorthRunning(job: Job, waiting: Job[]) {
  if (job.name === 'notify') return !['receipt', 'orderStarted'].includes(job.payload.notice.kind);
  return job.name !== 'reviewPlan' || !waiting.some((other) => isDeepStrictEqual(other, job));
}

/** One server and its database, on a clock that moves only when told, with a queue that runs only when told. */
export async function openWorld(database: Database) {
  await database.migrate();
  const { db } = database;
  const time = { ms: 0 };
  const clock = { now: () => new Date(time.ms) };
  const bank = new Bank();
  const mailer: Mailer = { send: async () => {} };
  const jobs: Job[] = [];
  const errors: string[] = [];
  const server = new SimulatedServer({
    areas,
    deps: {
      db,
      clock,
      settings,
      mailer,
      pusher: { reachable: () => [], send: async () => 'sent' },
      chat: null,
      processor: bank.processor as Partial<Processor> as Processor,
      timeZones: { at: async () => timeZone },
      weather: madeUpWeather(clock),
    },
    turns: new Turns(),
    onJobs: (queued) => jobs.push(...queued.filter((job) => isWorthRunning(job, jobs))),
    onError: (line) => errors.push(line.trim()),
  });
  const runJob = jobRunner(server.deps, areas);

  async function runJobs() {
    for (let job; (job = jobs.shift());) await runJob(job);
  }

  async function runDueWork() {
    for (let pass = 0; pass < mostPasses; pass++) {
      await runJobs();
      if ((await runSweeps(server.deps, areas)) + jobs.length === 0) return;
    }
    errors.push(`Work was still due after ${mostPasses} passes`);
  }

  async function reset() {
    await emptyTables(database);
    bank.reset();
    jobs.length = errors.length = 0;
  }

  return { db, time, clock, bank, mailer, errors, server, runJobs, runDueWork, reset };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

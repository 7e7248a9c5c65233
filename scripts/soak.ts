// A mixed load on two processes. One is killed, and then PostgreSQL crashes and restarts.
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { residentMegabytes } from '../bench/support/residentMegabytes.ts';
import { httpClient } from '../server/test/httpClient.ts';
import { startPostgres } from '../server/test/startPostgres.ts';
import { lawnBundle, runProcess, startTunedProcess } from '../server/test/startProcess.ts';
import { createTraffic } from './soak/createTraffic.ts';

const { values } = parseArgs({
  options: { minutes: { type: 'string', default: '10' }, customers: { type: 'string', default: '8' } },
});
const PAUSE_MS = 250;
const SAMPLES = 100;
const MOST_GROWTH = 1.1;

await using opened = new AsyncDisposableStack();
const postgres = opened.adopt(await startPostgres(), (it) => it.stop());
const settings = { DATABASE_URL: postgres.url };
const startServer = async () =>
  opened.use(await startTunedProcess([lawnBundle, 'demo', '--empty'], settings));
const [survivor, victim] = await Promise.all([startServer(), startServer()]);
const urls = [survivor.url, victim.url];

const traffic = await createTraffic(urls, PAUSE_MS);
const customers = await Array.fromAsync({ length: Number(values.customers) }, (_, n) =>
  traffic.addCustomer(n),
);
const megabytes: number[] = [];

async function watchAndDisturb() {
  for (let sample = 1; sample <= SAMPLES; sample++) {
    await sleep((Number(values.minutes) * 60_000) / SAMPLES);
    megabytes.push(residentMegabytes(survivor.pid));
    if (sample % 10 === 0)
      console.error(`${sample}%: ${traffic.counts.requests} requests, ${megabytes.at(-1)} MB`);
    if (sample === 40) {
      console.error('Killing one process, and starting another…');
      await victim.stop('SIGKILL');
      urls[1] = (await startServer()).url;
    } else if (sample === 50) {
      console.error('Crashing PostgreSQL…');
      await postgres.restart('immediate');
    }
  }
}
await Promise.all([
  watchAndDisturb(),
  ...customers.map((keepBusy) => keepBusy(() => megabytes.length < SAMPLES)),
]);

// Whatever was cut short is owed within the hour.
await httpClient(survivor.url).ok('POST', '/demo/clock', { advanceHours: 2 });
const losses = await traffic.findLosses();
const reconciled = await runProcess([lawnBundle, 'reconcile'], settings);
const median = (from: number) => megabytes.slice(from, from + 25).sort((a, b) => a - b)[12]!;
const [early, late] = [median(25), median(75)];

const { requests, writes, retried } = traffic.counts;
console.log(`${requests} requests, ${writes} of them writes, and ${retried} tries again`);
console.log([`${losses.length} acknowledged writes lost or doubled`, ...losses].join('\n'));
console.log(
  `Memory: ${early} MB in the second quarter, ${late} MB in the last, ${Math.max(...megabytes)} MB at most`,
);
console.log(`lawn reconcile: ${(reconciled.stdout || reconciled.stderr).trim()}`);

const held = losses.length === 0 && reconciled.exitCode === 0 && late <= early * MOST_GROWTH;
console.log(held ? 'The soak passed' : 'The soak failed');
process.exitCode = held ? 0 : 1;

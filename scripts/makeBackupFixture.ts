// Keeps a small backup of the present schema, which every later version's tests must be able to restore.
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { bookAndMow, prepareBooking, signInToDemo } from '../server/test/demoJourney.ts';
import { lawnSource, runProcess, startProcess } from '../server/test/startProcess.ts';
import { temporaryFolder } from '../server/test/temporaryFolder.ts';

using folder = temporaryFolder();
const settings = { DATA_DIR: folder.path };
await using demo = await startProcess([lawnSource, 'demo', '--empty'], settings);

const { order, homeowner } = await bookAndMow(demo.url);
const agent = await signInToDemo(demo.url, 'agent');
await agent.ok('POST', `/orders/${order.id}/refunds`, { amountCents: 500, reason: 'Missed a corner' });
await homeowner.ok('POST', '/tickets', {
  subject: 'The side gate',
  category: 'other',
  message: 'It sticks 🌱',
});
await homeowner.ok('POST', '/plans', { ...(await prepareBooking(homeowner)), everyWeeks: 2 });
await demo.stop();

const file = join(import.meta.dirname, `../server/test/fixtures/${manifest.version}.backup`);
const { exitCode, stdout, stderr } = await runProcess([lawnSource, 'backup', file], settings);
process.stdout.write(exitCode === 0 ? stdout : stderr);
process.exitCode = exitCode ?? 1;

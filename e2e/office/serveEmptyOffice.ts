// The server on the demo's stand-ins, as a new company finds it: one agent, made as `lawn staff add` makes one.
import { createServer } from '../../server/src/createServer.ts';
import { demoEnvironment, readEnvironment } from '../../server/src/environment.ts';
import { openDatabase } from '../../server/src/openDatabase.ts';
import { createLog } from '../../server/src/providers/log/createLog.ts';
import { listen } from '../../server/src/services/http/listen.ts';
import { addStaff } from '../../server/src/services/office/addStaff.ts';
import { startBackground } from '../../server/src/startBackground.ts';
import { wireDemo } from '../../server/src/wireDemo.ts';
import { moveToMondayMorning } from '../../server/test/demoJourney.ts';

const environment = readEnvironment(demoEnvironment);
const log = createLog('warn');
const wiring = await wireDemo({ database: await openDatabase(environment, log), log, environment });
await addStaff(wiring.deps, { role: 'agent', name: 'Olive Owner', email: process.argv[2] });

const server = await createServer(wiring, environment, { onlyOrigins: [] });
await startBackground(wiring);
wiring.deps.settings.publicUrl = await listen(server, '127.0.0.1', 0);
await moveToMondayMorning(wiring.deps.settings.publicUrl);
console.log(`An empty office is running at ${wiring.deps.settings.publicUrl}`);

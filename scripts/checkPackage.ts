// Installs the last commit as its users would, from a tarball and from a git URL, and takes an order through each.
import { deepEqual, equal, match } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { bookAndMow, signInToDemo } from '../server/test/demoJourney.ts';
import { runProcess, startProcess } from '../server/test/startProcess.ts';
import { temporaryFolder } from '../server/test/temporaryFolder.ts';

const root = join(import.meta.dirname, '..');
using scratch = temporaryFolder();
const inScratch = (path: string) => join(scratch.path, path);

// What the npm that runs this script says of its own project must not reach the ones that it starts.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local_)?prefix)/.test(name),
  ),
);
const run = (cwd: string, program: string, ...args: string[]) =>
  execFileSync(program, args, { cwd, env, stdio: ['ignore', 2, 2] });

function installTarball() {
  run(scratch.path, 'git', 'clone', '--quiet', root, 'clone');
  run(inScratch('clone'), 'npm', 'pack', '--loglevel', 'warn', '--pack-destination', scratch.path);
  const tarball = readdirSync(scratch.path).find((name) => name.endsWith('.tgz'))!;
  run(scratch.path, 'npm', 'install', '--global', '--prefix', inScratch('global'), inScratch(tarball));
  return inScratch('global/bin/lawn');
}

function installFromGit() {
  mkdirSync(inScratch('project'));
  writeFileSync(inScratch('project/package.json'), '{ "private": true }\n');
  run(inScratch('project'), 'npm', 'install', `git+${pathToFileURL(root)}`);
  return inScratch('project/node_modules/.bin/lawn');
}

async function tryOut(lawn: string) {
  using data = temporaryFolder();
  await using demo = await startProcess([lawn, 'demo', '--empty'], { DATA_DIR: data.path });

  const page = await (await fetch(`${demo.url}/orders`)).text();
  const script = await fetch(demo.url + /<script src="([^"]+)"/.exec(page)![1]);
  match(`${script.status} ${script.headers.get('content-type')}`, /^200 .*javascript/);

  const { order, ledger } = await bookAndMow(demo.url);
  deepEqual(
    [order.status, order.payments[0].status, ledger[0].status],
    ['completed', 'captured', 'submitted_for_settlement'],
  );

  // The planner's worker is a file of its own in the package.
  await (await signInToDemo(demo.url, 'homeowner')).ok('POST', '/demo/clock', { advanceHours: 24 });
  const { exitCode, stderr } = await demo.stop();
  equal(exitCode, 0);
  equal(stderr.includes('"level":50'), false, stderr);
  equal((await runProcess([lawn, 'reconcile'], { DATA_DIR: data.path })).exitCode, 0);
}

for (const [source, install] of Object.entries({
  'the tarball': installTarball,
  'a git URL': installFromGit,
})) {
  console.error(`Installing from ${source}…`);
  await tryOut(install());
  console.log(
    `Installed from ${source}, \`lawn demo\` served the web app and took an order through to its capture.`,
  );
}

// Plain JavaScript with no dependencies, since it runs before anything is installed and on Node 20.
import { spawn } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import module from 'node:module';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { isRecentEnough, privateNode } from './privateNode.js';
import { root, SetUpError } from './run.js';
import { serverTuning } from './serverTuning.js';
import { setUp } from './setUp.js';

function benchmark([name, ...args]) {
  const names = readdirSync(join(root, 'bench')).filter((each) =>
    existsSync(join(root, 'bench', each, 'main.ts')),
  );
  if (!names.includes(name)) throw new SetUpError(`Name a benchmark: npm run bench -- ${names.join('|')}`);
  return { needs: name === 'app' ? ['server', 'web'] : ['server'], entry: `bench/${name}/main.ts`, args };
}

function lawn(args) {
  const serves = ['demo', 'serve'].includes(args[0]);
  const needs = serves && !process.env.WEB_DIR ? ['server', 'web'] : ['server'];
  return { needs, entry: 'dist/server/cli.js', args, tuning: serves ? serverTuning : {} };
}

/** What each task needs built, and the module that it then runs. */
const tasks = {
  lawn,
  bench: benchmark,
  build: () => ({ needs: ['server', 'web'] }),
  test: (args) => ({ needs: ['server'], entry: 'scripts/test.ts', args }),
  simulate: (args) => ({ needs: [], entry: 'scripts/simulation/simulate.ts', args }),
  script: ([name, ...args]) => ({ needs: ['server'], entry: `scripts/${name}.ts`, args }),
};

/** This same command line and environment, for a new Node. */
function again({ flags = [], environment = {} }) {
  return {
    args: [...flags, ...process.execArgv, ...process.argv.slice(1)],
    env: { ...environment, ...process.env },
  };
}

/** Runs the command under another Node, and ends as it ends. */
function relaunch(node, { args, env }) {
  const child = spawn(node, args, {
    env: { ...env, PATH: dirname(node) + delimiter + env.PATH, LAWN_RELAUNCHED: '1' },
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

/** Becomes a new Node with the same process id, which Windows cannot do. */
function restart({ args, env }) {
  if (process.platform === 'win32') return relaunch(process.execPath, { args, env });
  process.execve(process.execPath, [process.execPath, ...args], env);
}

/** Killing the launcher must not leave behind a server that holds the port and the data folder. */
function endWithLauncher() {
  delete process.env.LAWN_RELAUNCHED;
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.channel.unref();
}

export async function launch(name, taskArgs) {
  try {
    const { needs, entry, args, tuning = {} } = tasks[name](taskArgs);
    if (!isRecentEnough(process.version)) return relaunch(privateNode(), again(tuning));
    if (tuning.flags && !process.execArgv.includes(tuning.flags[0])) return restart(again(tuning));
    if (process.env.LAWN_RELAUNCHED) endWithLauncher();

    const isCheckout = existsSync(join(root, 'server/src'));
    if (isCheckout) setUp(needs);
    if (!entry) return;

    module.enableCompileCache();
    process.argv = [process.execPath, join(root, entry), ...args];
    await import(pathToFileURL(process.argv[1]));
  } catch (error) {
    if (!(error instanceof SetUpError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

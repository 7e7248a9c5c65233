// Plain JavaScript with no dependencies, since it runs before anything is installed and on Node 20.
import { spawn } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import module from 'node:module';
import { constants } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { isRecentEnough, privateNode } from './privateNode.js';
import { root, SetUpError } from './run.js';
import { setUp } from './setUp.js';

function benchmark([name, ...args]) {
  const names = readdirSync(join(root, 'bench')).filter((each) =>
    existsSync(join(root, 'bench', each, 'main.ts')),
  );
  if (!names.includes(name)) throw new SetUpError(`Name a benchmark: npm run bench -- ${names.join('|')}`);
  return { needs: name === 'app' ? ['server', 'web'] : ['server'], entry: `bench/${name}/main.ts`, args };
}

function lawn(args) {
  const servesWeb = ['demo', 'serve'].includes(args[0]) && !process.env.WEB_DIR;
  return { needs: servesWeb ? ['server', 'web'] : ['server'], entry: 'dist/server/cli.js', args };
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

/** Runs this same command again under another Node, and ends as it ends. */
function relaunch(node) {
  const env = { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH, LAWN_RELAUNCHED: '1' };
  const child = spawn(node, process.argv.slice(1), { env, stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

/** Killing the launcher must not leave behind a server that holds the port and the data folder. */
function endWithLauncher() {
  delete process.env.LAWN_RELAUNCHED;
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.channel.unref();
}

export async function launch(name, taskArgs) {
  try {
    if (!isRecentEnough(process.version)) return relaunch(privateNode());
    if (process.env.LAWN_RELAUNCHED) endWithLauncher();

    const { needs, entry, args } = tasks[name](taskArgs);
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

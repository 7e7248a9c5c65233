import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { serverTuning } from '../../bin/launcher/serverTuning.js';

export const lawnSource = join(import.meta.dirname, '../src/cli.ts');
export const lawnBundle = join(import.meta.dirname, '../../dist/server/cli.js');

export type Settings = Record<string, string | number | undefined>;

/** The process sees these settings and none of the developer's own, whose DATABASE_URL may be a real one. */
function spawnNode(args: string[], settings: Settings) {
  const { PATH, HOME, TMPDIR } = process.env;
  const env = {
    PATH,
    HOME,
    TMPDIR,
    METADATA_SERVER_DETECTION: 'none',
    NODE_COMPILE_CACHE: join(import.meta.dirname, '../../.cache/node'),
    PORT: '0',
    ...settings,
  } as NodeJS.ProcessEnv;
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    // Under load a server logs without end, and only its last lines are of use.
    child[name]
      .setEncoding('utf8')
      .on('data', (text) => (output[name] = (output[name] + text).slice(-200_000)));
  }
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').then(([exitCode]) => {
    process.off('exit', kill);
    return { exitCode: exitCode as number | null, ...output };
  });
  return { child, output, ended };
}

/** Runs Node with these arguments to its end. */
export const runProcess = (args: string[], settings: Settings = {}) => spawnNode(args, settings).ended;

/** Starts a server under Node, and resolves once it has printed its loopback address as ready. */
export async function startProcess(args: string[], settings: Settings = {}) {
  const { child, output, ended } = spawnNode(args, settings);
  const url = await new Promise<string>((resolve, reject) => {
    function look() {
      const found = /(?:running at |"address":")(http:\/\/127\.0\.0\.1:\d+)/.exec(
        output.stdout + output.stderr,
      );
      if (!found) return;
      for (const stream of [child.stdout, child.stderr]) stream.off('data', look);
      resolve(found[1]!);
    }
    for (const stream of [child.stdout, child.stderr]) stream.on('data', look);
    void ended.then(({ stderr }) => reject(new Error(`The server did not start:\n${stderr}`)));
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return {
    url,
    pid: child.pid!,
    output,
    stop,
    [Symbol.asyncDispose]: async () => void (await stop('SIGKILL')),
  };
}

/** Starts a server as the launcher does, for when its speed or memory is what is measured. */
export const startTunedProcess = (args: string[], settings: Settings) =>
  startProcess([...serverTuning.flags, ...args], { ...serverTuning.environment, ...settings });

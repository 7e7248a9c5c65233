import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const cli = join(import.meta.dirname, '../../server/src/cli.ts');

/** Runs the real `lawn demo` on a free loopback port, with a data folder of its own. */
export async function startDemo({ seeded = false } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'lawn-demo-'));
  const server = spawn(process.execPath, [cli, 'demo', ...(seeded ? [] : ['--empty'])], {
    env: {
      ...process.env,
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIR: dataDir,
      DATABASE_URL: '',
      PUBLIC_URL: '',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(server, 'exit');
  const kill = () => server.kill('SIGKILL');
  process.once('exit', kill);
  let log = '';
  server.stderr.on('data', (chunk) => (log += chunk));

  async function stop() {
    kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  }

  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (!url) continue;
    server.stdout.resume();
    return { url, stop, log: () => log };
  }
  await stop();
  throw new Error(`The demo did not start:\n${log}`);
}

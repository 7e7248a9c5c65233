import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const cli = join(import.meta.dirname, '../../server/src/cli.ts');

export type Storage = { DATABASE_URL: string } | { DATA_DIR: string };

/** Nothing of the caller's own settings is passed on, so it can reach no database but the one given. */
export const spawnLawn = (storage: Storage, ...args: string[]) =>
  spawn(process.execPath, [cli, ...args], { env: { ...storage, PORT: '0', LOG_LEVEL: 'error' } });

/** A real `lawn demo --empty`, which can be killed and started again on the same data. */
export class DemoProcess {
  /** Null while it is down. */
  url: string | null = null;
  readonly errors: string[] = [];
  readonly #storage: Storage;
  #child: ChildProcess | undefined;

  constructor(storage: Storage) {
    this.#storage = storage;
  }

  async start() {
    const child = (this.#child = spawnLawn(this.#storage, 'demo', '--empty'));
    const said: string[] = [];
    createInterface(child.stderr).on('line', (line) =>
      (line.startsWith('{') ? this.errors : said).push(line),
    );
    for await (const line of createInterface(child.stdout)) {
      this.url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0] ?? null;
      if (this.url) return;
    }
    throw new Error(`The demo did not start:\n${[...said, ...this.errors].join('\n')}`);
  }

  async stop(signal: 'SIGKILL' | 'SIGTERM') {
    const child = this.#child;
    this.url = null;
    if (child?.exitCode === null && child.signalCode === null && child.kill(signal))
      await once(child, 'exit');
  }
}

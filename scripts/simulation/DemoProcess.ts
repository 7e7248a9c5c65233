import { lawnSource, startProcess } from '../../server/test/startProcess.ts';

export type Storage = { DATABASE_URL: string } | { DATA_DIR: string };

/** A real `lawn demo --empty`, which can be killed and started again on the same data. */
export class DemoProcess {
  /** What it logged, in each life that has ended. */
  readonly errors: string[] = [];
  readonly #storage: Storage;
  #running: Awaited<ReturnType<typeof startProcess>> | undefined;

  constructor(storage: Storage) {
    this.#storage = storage;
  }

  /** Undefined while it is down. */
  get url() {
    return this.#running?.url;
  }

  async start() {
    this.#running = await startProcess([lawnSource, 'demo', '--empty'], {
      ...this.#storage,
      LOG_LEVEL: 'error',
    });
  }

  async stop(signal: 'SIGKILL' | 'SIGTERM') {
    const running = this.#running;
    this.#running = undefined;
    const { stderr = '' } = (await running?.stop(signal)) ?? {};
    this.errors.push(...stderr.split('\n').filter((line) => line.startsWith('{')));
  }
}

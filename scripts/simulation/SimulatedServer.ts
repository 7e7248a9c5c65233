import Fastify, { type FastifyBaseLogger } from 'fastify';
import { createApi } from '../../server/src/createApi.ts';
import { createLog } from '../../server/src/providers/log/createLog.ts';
import { accountArea } from '../../server/src/services/account/area.ts';
import { cardsArea } from '../../server/src/services/cards/area.ts';
import { catalogArea } from '../../server/src/services/catalog/area.ts';
import { companyArea } from '../../server/src/services/company/area.ts';
import { ordersArea } from '../../server/src/services/orders/area.ts';
import { plansArea } from '../../server/src/services/plans/area.ts';
import { quotesArea } from '../../server/src/services/quotes/area.ts';
import { yardsArea } from '../../server/src/services/yards/area.ts';
import type { Area } from '../../server/src/types/area.ts';
import type { Db, Tx } from '../../server/src/types/database.ts';
import type { Deps } from '../../server/src/types/deps.ts';
import type { Job, JobQueue } from '../../server/src/types/jobs.ts';
import type { Processor } from '../../server/src/types/processor.ts';
import { headersFor } from './headersFor.ts';
import { assertAlive, type Life, type Turns } from './Turns.ts';
import type { ApiReply, ApiRequest } from './types.ts';

/** Every area that can move money. Notices and route planning move none, and are left out for speed. */
export const moneyAreas = [
  companyArea,
  catalogArea,
  yardsArea,
  cardsArea,
  ordersArea,
  plansArea,
  quotesArea,
  accountArea,
];

export type Surroundings = {
  deps: Pick<Deps, 'db' | 'clock' | 'processor' | 'timeZones' | 'weather'> & Partial<Deps>;
  /** `moneyAreas` unless given. */
  areas?: Area[];
  turns: Turns;
  /** Hears of jobs once their transaction has committed. */
  onJobs(jobs: Job[]): void;
  onError(line: string): void;
};

type LoggedError = { message: string; stack?: string[]; cause?: LoggedError };

function inBrief(line: string) {
  const { msg, err } = JSON.parse(line) as { msg: string; err?: LoggedError };
  const where = err?.stack?.filter((frame) => frame.includes('/server/src/')).slice(0, 3) ?? [];
  return [`${msg}: ${(err?.cause ?? err)?.message}`, ...where].join('\n    at ');
}

/** The real API, as one of several processes on a database, which stops before each step until it is given its turn. */
export class SimulatedServer {
  readonly deps: Deps;
  /** Null while it has nothing to do. */
  life: Life | null = null;
  readonly #around: Surroundings;
  readonly #api;
  readonly #uncommittedJobs = new WeakMap<Tx, Job[]>();

  constructor(around: Surroundings) {
    this.#around = around;
    const log: FastifyBaseLogger = createLog('error', {
      write: (line) => this.life?.isDead || around.onError(inBrief(line)),
    });
    const jobs: Pick<JobQueue, 'enqueue'> = {
      enqueue: async (tx, ...queued) => void this.#uncommittedJobs.get(tx)!.push(...queued),
    };
    const { db, processor } = around.deps;
    this.deps = {
      settings: {},
      ...around.deps,
      log,
      jobs,
      db: this.#stepwiseDb(db),
      processor: this.#stepwiseProcessor(processor),
    } as Deps;
    this.#api = Fastify({ loggerInstance: log }).register(createApi(this.deps, around.areas ?? moneyAreas));
  }

  async send(request: ApiRequest): Promise<ApiReply> {
    const { method, path, body } = request;
    const reply = await this.#api.inject({
      method,
      url: `/api${path}`,
      headers: headersFor(request),
      payload: body,
    });
    return { status: reply.statusCode, body: reply.body ? reply.json() : {} };
  }

  async #step<T>(name: string, work: () => Promise<T>) {
    const { life } = this;
    if (!life) return work();
    await this.#around.turns.wait(life, name);
    return work().finally(() => this.#around.turns.stepped(life));
  }

  #stepwiseDb(db: Db): Db {
    const transaction: Db['transaction'] = (work) =>
      this.#step('transaction', async () => {
        const queued: Job[] = [];
        const result = await db.transaction((tx) => {
          this.#uncommittedJobs.set(tx, queued);
          return work(tx);
        });
        this.#around.onJobs(queued);
        return result;
      });
    const writes = (['insert', 'update', 'delete', 'execute'] as const).map((name) => [
      name,
      (target: never) => {
        if (this.life) assertAlive(this.life);
        return (db[name] as (target: never) => unknown).call(db, target);
      },
    ]);
    return Object.assign(Object.create(db) as Db, Object.fromEntries(writes) as object, { transaction });
  }

  #stepwiseProcessor(processor: Processor) {
    const calls = Object.entries(processor) as [string, (...args: unknown[]) => Promise<unknown>][];
    return Object.fromEntries(
      calls.map(([name, call]) => [name, (...args: unknown[]) => this.#step(name, () => call(...args))]),
    ) as unknown as Processor;
  }
}

import type { Access } from '@lawn/domain/types/routes/route';
import type { Language } from '@lawn/domain/types/wording';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Caller } from './caller.ts';
import type { Deps } from './deps.ts';
import type { JobName, JobPayloads } from './jobs.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route but the public ones. */
    caller: Caller;
    /** Identifies the caller's session, and is set along with the caller. */
    tokenHash: string;
    readonly language: Language;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Does what has fallen due, or a batch of it, and returns how many things it did. */
export type Sweep = (deps: Deps) => Promise<number>;

/** What one folder of services offers to the wiring. */
export type Area = {
  /** Served under `/api`. */
  routes?(api: Api, deps: Deps): void | Promise<void>;
  /** Served from the root, for pages that people open in a browser. */
  pages?(site: Api, deps: Deps): void | Promise<void>;
  jobs?: { [Name in JobName]?: (deps: Deps, payload: JobPayloads[Name]) => Promise<void> };
  sweeps?: Sweep[];
};

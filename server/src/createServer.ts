import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { createApi } from './createApi.ts';
import { serveWebApp } from './services/http/serveWebApp.ts';
import type { Wiring } from './types/wiring.ts';

type Options = {
  webDir: string;
  trustedProxies?: string[];
  /** Adds hooks that run ahead of everything else. */
  intercept?: (server: FastifyInstance) => void;
};

export async function createServer({ deps, areas, beforeWork }: Wiring, options: Options) {
  const server = Fastify({
    loggerInstance: deps.log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: 100_000,
    // Long enough to upload a photo on a weak signal.
    requestTimeout: 120_000,
    trustProxy: options.trustedProxies?.length ? options.trustedProxies : false,
  });

  options.intercept?.(server);
  if (beforeWork) server.addHook('onRequest', () => beforeWork());
  await server.register(createApi(deps, areas));
  await server.register(serveWebApp(options.webDir));
  return server;
}

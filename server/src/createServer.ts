import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance, type FastifyReply } from 'fastify';
import { randomUUID } from 'node:crypto';
import { createApi } from './createApi.ts';
import type { ServerEnvironment } from './environment.ts';
import { browserPolicy } from './services/http/browserPolicy.ts';
import { refuseOtherSites } from './services/http/refuseOtherSites.ts';
import { sendFailure } from './services/http/sendFailure.ts';
import { serveWebApp } from './services/http/serveWebApp.ts';
import type { Settings } from './types/settings.ts';
import type { Wiring } from './types/wiring.ts';

const firebaseOrigins = ['firestore', 'identitytoolkit', 'securetoken'].map(
  (name) => `https://${name}.googleapis.com`,
);

/** A template may spread its tiles over subdomains, as `{s}`, or be a path on this server. */
const tileOrigins = ({ mapTiles }: Settings) =>
  mapTiles && URL.canParse(mapTiles.url) ? [new URL(mapTiles.url).origin.replace('{s}', '*')] : [];

type Options = {
  trustedProxies?: string[];
  /** When given, these are the only other sites and host names that are answered. */
  onlyOrigins?: string[];
  onReply?: (reply: FastifyReply) => void;
};

export async function createServer(
  { deps, areas, beforeWork, pageHead }: Wiring,
  environment: ServerEnvironment,
  { trustedProxies, onlyOrigins, onReply }: Options = {},
) {
  const server = Fastify({
    loggerInstance: deps.log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: 100_000,
    frameworkErrors: sendFailure,
    // Long enough to upload a photo on a weak signal.
    requestTimeout: 120_000,
    trustProxy: trustedProxies?.length ? trustedProxies : false,
  });

  if (onlyOrigins) server.addHook('onRequest', refuseOtherSites(onlyOrigins));
  if (onlyOrigins?.length) {
    await server.register(cors, { origin: onlyOrigins, methods: '*', exposedHeaders: '*' });
  }
  await server.register(
    helmet,
    browserPolicy({
      imageOrigins: tileOrigins(deps.settings),
      apiOrigins: deps.chat ? firebaseOrigins : [],
      httpsOnly: deps.settings.publicUrl.startsWith('https:'),
    }),
  );
  if (beforeWork) {
    server.addHook('onRequest', async (request) => {
      // The web app's files and the liveness check are served while the database is down.
      if (!request.is404 && request.routeOptions.url !== '/api/health/live') await beforeWork();
    });
  }
  if (onReply) {
    server.addHook('onResponse', (_request, reply, done) => {
      onReply(reply);
      done();
    });
  }
  closeConnectionsAsTheyFinish(server);

  await server.register(createApi(deps, areas));
  await server.register(serveWebApp(environment.WEB_DIR, pageHead));
  return server;
}

/** A connection that was busy when closing began would otherwise be kept alive for over a minute. */
function closeConnectionsAsTheyFinish(fastify: FastifyInstance) {
  fastify.addHook('preClose', async () => {
    const timer = setInterval(() => fastify.server.closeIdleConnections(), 50).unref();
    fastify.server.once('close', () => clearInterval(timer));
  });
}

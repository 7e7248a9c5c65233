import type { FastifyReply } from 'fastify';
import { createServer } from './createServer.ts';
import {
  productionEnvironment,
  readEnvironment,
  trustedProxiesOf,
  type ProductionEnvironment,
} from './environment.ts';
import { openDatabase } from './openDatabase.ts';
import { createLog } from './providers/log/createLog.ts';
import { listen } from './services/http/listen.ts';
import { startBackground } from './startBackground.ts';
import { untilStopped } from './untilStopped.ts';
import { wireProduction } from './wireProduction.ts';

const onOrOff = (setting: string | undefined) => (setting ? 'on' : 'off');

const optionalParts = (environment: ProductionEnvironment) => ({
  braintree: environment.BRAINTREE_ENVIRONMENT,
  androidPush: onOrOff(environment.FIREBASE_PROJECT_ID),
  iosPush: onOrOff(environment.APNS_TEAM_ID),
  firestoreChat: onOrOff(environment.FIREBASE_WEB_API_KEY),
  metrics: onOrOff(environment.METRICS_PORT?.toString()),
});

/** The route's pattern stands in for the path, whose query may hold a name or an address. */
function logReply({ request, statusCode: status, elapsedTime, log }: FastifyReply) {
  const route = request.routeOptions.url;
  if (route?.startsWith('/api/health') && status === 200) return;
  log.info(
    { method: request.method, route, status, ms: Math.round(elapsedTime), userId: request.caller?.userId },
    'Answered',
  );
}

export async function runProduction(): Promise<void> {
  const environment = readEnvironment(productionEnvironment);
  const log = createLog(environment.LOG_LEVEL);
  await using database = await openDatabase(environment, log);
  await using opened = new AsyncDisposableStack();
  const wiring = opened.adopt(await wireProduction({ database, log, environment }), (it) => it.close());

  const observers = [logReply];
  if (environment.METRICS_PORT) {
    const { server, observe } = (await import('./providers/metrics/createMetrics.ts')).createMetrics(
      database,
    );
    opened.defer(() => server.close());
    await listen(server, environment.METRICS_HOST, environment.METRICS_PORT, 'METRICS_');
    observers.push(observe);
  }

  const server = await createServer(wiring, environment, {
    trustedProxies: trustedProxiesOf(environment),
    onReply: (reply) => observers.forEach((observe) => observe(reply)),
  });
  opened.defer(await startBackground(wiring));
  opened.defer(() => server.close());
  const address = await listen(server, environment.HOST, environment.PORT);
  log.info({ address, ...optionalParts(environment) }, 'Ready');

  await untilStopped();
  log.info('Stopping once the requests and jobs under way have finished');
}

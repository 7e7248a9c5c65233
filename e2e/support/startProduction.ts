import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import {
  standInKeys,
  startBraintreeStandIn,
} from '../../server/src/providers/braintree/startBraintreeStandIn.ts';
import { systemClock } from '../../server/src/providers/clock/systemClock.ts';
import { openPostgres } from '../../server/src/providers/database/openPostgres.ts';
import { createLog } from '../../server/src/providers/log/createLog.ts';
import { createTestDatabase } from '../../server/test/createTestDatabase.ts';
import { freePort } from '../../server/test/freePort.ts';
import { startPostgres } from '../../server/test/startPostgres.ts';
import { lawnBundle, runProcess, startProcess } from '../../server/test/startProcess.ts';

const portOf = (server: Server) => (server.address() as AddressInfo).port;

async function startMailServer(opened: AsyncDisposableStack) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      received.push({
        ...(await PostalMime.parse(await buffer(stream))),
        address: envelope.rcptTo[0].address,
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  opened.defer(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return {
    port: portOf(smtp.server),
    mailTo: (email) => received.filter(({ address }) => address === email),
  };
}

/** Finds every address in Austin, as the Census geocoder would answer, and has no weather. */
async function startPlaces(opened: AsyncDisposableStack) {
  const found = { result: { addressMatches: [{ coordinates: { x: -97.765, y: 30.245 } }] } };
  const server = createServer((request, response) =>
    request.url.startsWith('/geocoder/')
      ? response.end(JSON.stringify(found))
      : response.writeHead(404).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  opened.defer(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${portOf(server)}`;
}

/** `lawn serve` on an empty PostgreSQL, with every vendor on loopback. */
export async function startProduction() {
  await using opened = new AsyncDisposableStack();
  const postgres = await startPostgres({ fsync: 'off' });
  opened.defer(postgres.stop);
  const ledgerUrl = (await createTestDatabase(postgres.url)).url;
  const ledger = await openPostgres({ url: ledgerUrl, poolSize: 2, log: createLog('silent') });
  opened.defer(ledger.close);
  const gateway = await startBraintreeStandIn({ db: ledger.db, clock: systemClock });
  opened.defer(gateway.stop);
  const [mail, places, port] = [await startMailServer(opened), await startPlaces(opened), await freePort()];

  const settings = {
    PORT: port,
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    WEB_DIR: process.env.WEB_DIR,
    DATABASE_URL: postgres.url,
    BRAINTREE_ENVIRONMENT: 'sandbox',
    BRAINTREE_STAND_IN_PORT: gateway.account.environment.port,
    BRAINTREE_MERCHANT_ID: standInKeys.merchantId,
    BRAINTREE_PUBLIC_KEY: standInKeys.publicKey,
    BRAINTREE_PRIVATE_KEY: standInKeys.privateKey,
    SMTP_URL: `smtp://127.0.0.1:${mail.port}`,
    MAIL_FROM: 'hello@example.com',
    GEOCODER_URL: places,
    WEATHER_URL: places,
  };
  const server = opened.use(await startProcess([lawnBundle, 'serve'], settings));
  const kept = opened.move();
  return {
    url: server.url,
    log: () => server.output.stderr,
    mailTo: mail.mailTo,
    lawn: (...args) => runProcess([lawnBundle, ...args], settings),
    stop: () => kept.disposeAsync(),
  };
}

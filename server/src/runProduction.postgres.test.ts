import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { freePort } from '../test/freePort.ts';
import { httpClient } from '../test/httpClient.ts';
import { openTestDatabase } from '../test/openTestDatabase.ts';
import { lawnSource, runProcess, startProcess } from '../test/startProcess.ts';
import { reconciliation } from './types/tables/reconciliation.ts';

// No card is touched here, and the nightly reconciliation is put off, so Braintree is never called.
describe('lawn serve', () => {
  const mailServer = createServer((socket) => socket.end('421 Not today\r\n'));
  let database, settings, serving, api;

  beforeAll(async () => {
    await once(mailServer.listen(0, '127.0.0.1'), 'listening');
    database = await openTestDatabase();
    await database.db
      .insert(reconciliation)
      .values({ dueAt: new Date('2999-01-01'), comparedUntil: new Date() });
    settings = {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://app.example.com',
      BRAINTREE_ENVIRONMENT: 'sandbox',
      BRAINTREE_MERCHANT_ID: 'merchant',
      BRAINTREE_PUBLIC_KEY: 'public',
      BRAINTREE_PRIVATE_KEY: 'braintree-secret',
      SMTP_URL: `smtp://127.0.0.1:${mailServer.address().port}`,
      MAIL_FROM: 'hello@example.com',
      METRICS_PORT: await freePort(),
      ANDROID_APP_ID: 'com.example.lawn',
      ANDROID_CERT_SHA256: Array(32).fill('ab').join(':'),
      SIGN_UPS_PER_HOUR: 1,
    };
    serving = await startProcess([lawnSource, 'serve'], settings);
    api = httpClient(serving.url);
  });
  afterAll(async () => {
    await serving.stop('SIGKILL');
    await database.close();
    mailServer.close();
  });

  const logLines = () =>
    serving.output.stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  const readMetrics = async () => (await fetch(`http://127.0.0.1:${settings.METRICS_PORT}/metrics`)).text();
  const signUp = (email, from) =>
    api.call(
      'POST',
      '/auth/signup',
      { name: 'Pat Lee', email, password: 'a secret phrase' },
      { 'x-forwarded-for': from },
    );

  test('says at start which optional parts are on', () => {
    expect(logLines()).toContainEqual(
      expect.objectContaining({
        msg: 'Ready',
        androidPush: 'off',
        iosPush: 'off',
        firestoreChat: 'off',
        metrics: 'on',
      }),
    );
  });

  test('has no demo route, account or stand-in', async () => {
    const { paths } = await api.ok('GET', '/openapi.json');
    expect(Object.keys(paths).filter((path) => /demo|stand-in|test/.test(path))).toEqual([]);
    expect((await api.call('GET', '/demo/clock')).status).toBe(404);
    const demoAgent = { email: 'agent@example.com', password: 'green-grass-demo' };
    expect((await api.call('POST', '/auth/signin', demoAgent)).status).toBe(401);
  });

  test('vouches for the phone apps that it was told of, and no other', async () => {
    const [{ target }] = await (await fetch(`${serving.url}/.well-known/assetlinks.json`)).json();
    expect(target).toMatchObject({
      package_name: 'com.example.lawn',
      sha256_cert_fingerprints: [expect.stringMatching(/^AB:/)],
    });
    expect((await fetch(`${serving.url}/.well-known/apple-app-site-association`)).status).toBe(404);
  });

  test('the demo refuses its database', async () => {
    const { exitCode, stderr } = await runProcess([lawnSource, 'demo'], { DATABASE_URL: database.url });
    expect({ exitCode, stderr }).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('This is a production database'),
    });
  });

  test('tells clients apart by what a proxy on its own machine says, and logs requests without their secrets', async () => {
    const first = await signUp('pat@example.com', '203.0.113.1');
    expect((await signUp('lee@example.com', '198.51.100.9, 203.0.113.1')).status).toBe(429);
    expect((await signUp('lee@example.com', '203.0.113.2')).status).toBe(201);
    await httpClient(serving.url, first.body.token).ok('GET', '/me?from=pat@example.com');

    const line = { reqId: expect.any(String), route: '/api/me', status: 200, userId: first.body.user.id };
    await vi.waitFor(() => expect(logLines()).toContainEqual(expect.objectContaining(line)), 10_000);
    for (const secret of [first.body.token, 'a secret phrase', 'braintree-secret', 'pat@example.com']) {
      expect(serving.output.stderr).not.toContain(secret);
    }
  });

  test('serves metrics on their own port only', async () => {
    const metrics = await readMetrics();
    expect(metrics).toContain(
      'lawn_request_duration_seconds_count{method="GET",route="/api/me",status="200"} 1',
    );
    expect(metrics).toContain('lawn_database_up 1');
    expect(await (await fetch(`${serving.url}/metrics`)).text()).not.toContain('lawn_database_up');
  });

  test('its metrics show that mail is failing', async () => {
    const staff = ['staff', 'add', '--role', 'agent', '--name', 'Sam Ortiz', '--email', 'sam@example.com'];
    expect(await runProcess([lawnSource, ...staff], settings)).toMatchObject({ exitCode: 0 });
    await vi.waitFor(
      async () => expect(await readMetrics()).toContain('lawn_jobs_waiting{kind="delivery"} 1'),
      10_000,
    );
  });

  test('recovers when every database connection is cut', async () => {
    await database.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`);
    expect((await api.call('GET', '/health/live')).status).toBe(200);
    await vi.waitFor(() => api.ok('GET', '/health'), 10_000);
  });

  test('answers the request under way before it stops', async () => {
    const { reply, ended } = await database.db.transaction(async (tx) => {
      await tx.execute(sql`lock table users`);
      const reply = signUp('kim@example.com', '203.0.113.3');
      const isHeldUp = sql`select from pg_locks where relation = 'users'::regclass and not granted and mode = 'RowExclusiveLock'`;
      await vi.waitFor(async () => expect((await tx.execute(isHeldUp)).rows).not.toEqual([]), 10_000);
      const ended = serving.stop();
      await vi.waitFor(() => expect(serving.output.stderr).toContain('Stopping'), 10_000);
      return { reply, ended };
    });
    expect((await reply).status).toBe(201);
    expect((await ended).exitCode).toBe(0);
  });
});

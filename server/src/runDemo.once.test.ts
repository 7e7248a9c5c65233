import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { bookAndMow, moveToMondayMorning, prepareBooking, signInToDemo } from '../test/demoJourney.ts';
import { httpClient } from '../test/httpClient.ts';
import { lawnSource, runProcess, startProcess } from '../test/startProcess.ts';
import { temporaryFolder } from '../test/temporaryFolder.ts';

const folder = temporaryFolder();
const settings = { DATA_DIR: join(folder.path, 'data') };
const lawn = (...args: string[]) => runProcess([lawnSource, ...args], settings);
const startDemo = () => startProcess(['--max-old-space-size=192', lawnSource, 'demo', '--empty'], settings);

let demo: Awaited<ReturnType<typeof startDemo>>;
beforeAll(async () => {
  demo = await startDemo();
  await moveToMondayMorning(demo.url);
});
afterAll(async () => {
  await demo.stop('SIGKILL');
  folder[Symbol.dispose]();
});

test('a second process on the folder is refused', async () => {
  const { exitCode, stderr } = await lawn('demo');
  expect(exitCode).toBe(1);
  expect(stderr).toContain(`Another lawn process is already using ${settings.DATA_DIR}`);
});

test("other sites are refused, and the app's pages carry their policy", async () => {
  const reply = await httpClient(demo.url).call(
    'POST',
    '/demo/clock',
    { advanceHours: 1 },
    { origin: 'https://other.example' },
  );
  expect(reply).toMatchObject({ status: 403, body: { error: { code: 'cross_site' } } });
  expect((await fetch(demo.url)).headers.get('content-security-policy')).toMatch(
    /^default-src 'self';.*frame-ancestors 'none'/,
  );
});

test('what is past a limit is refused with the limit named, in a heap of 192 MB', async () => {
  const [homeowner, mower, agent] = await Promise.all(
    ['homeowner', 'mower', 'agent'].map((role) => signInToDemo(demo.url, role)),
  );
  const { id } = await homeowner.ok('POST', '/orders/confirm', await prepareBooking(homeowner));
  await agent.ok('POST', '/demo/clock', { advanceHours: 1 });
  await mower.ok('POST', `/orders/${id}/start`, {});
  const photos = `/orders/${id}/photos?kind=after`;
  const vast = await sharp({ create: { width: 9000, height: 6000, channels: 3, background: 'green' } })
    .png()
    .toBuffer();
  const rows = `name,email,phone,address,city,state,zip,size\n${'Pat Lee,,,1 Elm St,Austin,TX,78704,small\n'.repeat(20_001)}`;

  const refusals = [
    [await homeowner.call('POST', '/yards', { gateNotes: 'x'.repeat(100_001) }), 413, '100 kB'],
    [await mower.call('POST', photos, new Uint8Array(15_000_001)), 413, '15 MB'],
    [await mower.call('POST', photos, vast), 413, '50 megapixels'],
    [
      await agent.call('POST', '/office/import/preview', Buffer.from(rows), { 'content-type': 'text/csv' }),
      413,
      '20,000',
    ],
    [await homeowner.call('GET', '/orders?limit=101'), 400, '100'],
  ];
  for (const [reply, status, limit] of refusals) {
    expect({ status: reply.status, said: JSON.stringify(reply.body) }).toEqual({
      status,
      said: expect.stringContaining(limit),
    });
  }
});

test('after kill -9 it starts at once, with all that it acknowledged', async () => {
  const { order, ledger, homeowner } = await bookAndMow(demo.url);
  const { now } = await homeowner.ok('POST', '/demo/clock', { advanceHours: 2 });
  await demo.stop('SIGKILL');
  demo = await startDemo();

  const again = httpClient(demo.url, homeowner.token);
  expect(await again.ok('GET', `/orders/${order.id}`)).toEqual(order);
  expect((await again.ok('GET', `/demo/ledger?orderId=${order.id}`)).items).toEqual(ledger);
  expect((await again.ok('GET', '/demo/clock')).now >= now).toBe(true);
});

test('it stops cleanly, and staff can then be added, once each', async () => {
  expect((await demo.stop()).exitCode).toBe(0);
  const add = (email) => lawn('staff', 'add', '--role', 'mower', '--name', 'Sam Ortiz', '--email', email);
  expect(await add(' Sam@Example.com')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('sam@example.com'),
    stderr: expect.stringContaining("uses the demo's database"),
  });
  expect(await add('sam@example.com')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/already/),
  });
});

import { expect, test, vi } from 'vitest';
import { httpClient } from '../test/httpClient.ts';
import { startPostgres } from '../test/startPostgres.ts';
import { lawnSource, startProcess } from '../test/startProcess.ts';

test('a frozen database makes requests answer 503, and they work again once it thaws', async () => {
  await using made = new AsyncDisposableStack();
  const postgres = made.adopt(await startPostgres({ fsync: 'off' }), (it) => it.stop());
  const { url } = made.use(
    await startProcess([lawnSource, 'demo', '--empty'], { DATABASE_URL: postgres.url }),
  );
  const account = { email: 'homeowner@example.com', password: 'green-grass-demo' };
  const api = httpClient(url, (await httpClient(url).ok('POST', '/auth/signin', account)).token);
  const statusesOf = (paths: string[]) =>
    Promise.all(paths.map(async (path) => (await api.call('GET', path)).status));

  const thaw = postgres.freeze();
  try {
    // More than the pool has connections, so that some wait for one.
    const paths = Array(8).fill(['/health', '/orders']).flat();
    expect(await statusesOf([...paths, '/health/live'])).toEqual([...paths.map(() => 503), 200]);
  } finally {
    thaw();
  }
  await vi.waitFor(async () => expect(await statusesOf(['/health', '/orders'])).toEqual([200, 200]), 20_000);
});

import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });

test('each change of date names the new one, and the upgrade recovers the latest', async () => {
  const pat = await t.aCustomer();
  const path = `/orders/${(await pat.book()).id}`;
  const dates = async () => (await ok(pat.get(path))).events.map(({ serviceByDate }) => serviceByDate);
  for (const days of [5, 9]) await ok(pat.post(`${path}/reschedule`, { serviceByDate: t.day(days) }));
  expect(await dates()).toEqual([null, null, t.day(5), t.day(9)]);

  const folder = new URL('../../../migrations/', import.meta.url);
  const name = (await readdir(folder)).find((file) => file.endsWith('_event_dates.sql'));
  const backfill = (await readFile(new URL(name, folder), 'utf8')).split('--> statement-breakpoint').at(-1);
  await t.deps.db.execute('update status_events set service_by_date = null');
  await t.deps.db.execute(backfill);
  expect(await dates()).toEqual([null, null, null, t.day(9)]);
});

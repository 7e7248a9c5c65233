import { billFor, menuFor, quote } from '@lawn/domain/services/pricing';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../../../test/openTestDatabase.ts';
import { temporaryFolder } from '../../../test/temporaryFolder.ts';
import { restoreBackup } from '../../providers/database/backup/restoreBackup.ts';
import { orders } from '../../types/tables/orders.ts';
import { yards } from '../../types/tables/yards.ts';
import { readCatalog } from './readCatalog.ts';

const fixture = join(import.meta.dirname, '../../../test/fixtures/1.0.0.backup');

/** How 1.0.0 split an imported $45 visit to a medium lawn. */
const split = Object.entries({ mow: 2382, weed_eat: 847, edge: 741, blow: 530 }).map(
  ([serviceCode, priceCents]) => ({ serviceCode, priceCents }),
);
const allFour = split.map(({ serviceCode }) => serviceCode);

test("a backup of 1.0.0 keeps every total, and an import's split price becomes one price again", async () => {
  const lines = gunzipSync(readFileSync(fixture))
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  function rowsOf(table) {
    const at = lines.findIndex((line) => line.table === table) + 1;
    if (!Array.isArray(lines[at])) lines.splice(at, 0, []);
    return lines[at];
  }
  const [home] = rowsOf('yards');
  const [imported, mowedAlone, setByAgent] = [1, 2, 3].map(() => ({
    ...home,
    id: randomUUID(),
    size_tier: 'medium',
    own_prices: split,
  }));
  rowsOf('yards').push(imported, mowedAlone, setByAgent);
  const plan = {
    customer_id: home.owner_id,
    every_weeks: 1,
    status: 'active',
    next_date: '2027-06-01',
    created_at: home.created_at,
  };
  rowsOf('plans').push(
    { ...plan, id: randomUUID(), yard_id: imported.id, services: allFour, total_cents: 4871 },
    { ...plan, id: randomUUID(), yard_id: mowedAlone.id, services: ['mow'], total_cents: 2579 },
  );
  rowsOf('audit_entries').push({
    id: 9999,
    agent_id: home.owner_id,
    action: 'own_prices_changed',
    details: { yardId: setByAgent.id },
    at: home.created_at,
  });

  using folder = temporaryFolder();
  const file = join(folder.path, 'lawn.backup');
  writeFileSync(file, gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join('')));
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await restoreBackup({ db, jobs: { enqueue: async () => {} } }, file, () => {});

  const upgraded = await db.select().from(orders);
  expect(upgraded).not.toEqual([]);
  for (const before of rowsOf('orders')) {
    const order = upgraded.find(({ id }) => id === before.id);
    expect(order).toMatchObject({
      lines: before.lines.map((line) => ({ ...line, taxable: true })),
      taxCents: before.tax_cents,
      totalCents: before.total_cents,
      billedTotalCents: before.billed_total_cents,
    });
    expect(order.lines[0].name).toEqual({ en: 'Mowing', es: 'Corte' });
    expect(billFor(order, ['edge']).totalCents).toBe(3248);
  }

  const [catalog, saved] = [await readCatalog(db), await db.select().from(yards)];
  const totalAt = (yard, services) =>
    quote(
      menuFor(
        saved.find(({ id }) => id === yard.id),
        catalog,
      ),
      services,
      825,
    ).totalCents;
  expect(totalAt(home, ['mow', 'edge'])).toBe(4330);
  expect(
    [imported, mowedAlone, setByAgent].map((yard) => [totalAt(yard, allFour), totalAt(yard, ['mow'])]),
  ).toEqual([
    [4871, 4871],
    [4871, 2579],
    [4871, 2579],
  ]);
});

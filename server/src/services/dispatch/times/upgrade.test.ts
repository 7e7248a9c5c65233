import { eq } from 'drizzle-orm';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../../../../test/openTestDatabase.ts';
import { restoreBackup } from '../../../providers/database/backup/restoreBackup.ts';
import { orders } from '../../../types/tables/orders.ts';
import { yardTimes } from '../../../types/tables/roads.ts';
import { sweepYardTimes } from './learnYard.ts';

const fixture = join(import.meta.dirname, '../../../../test/fixtures/1.0.0.backup');

test('a yard that was visited under 1.0.0 gets its figures with no new visit', async () => {
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await restoreBackup({ db, jobs: { enqueue: async () => {} } }, fixture, () => {});
  await sweepYardTimes({ db, clock: { now: () => new Date('2040-01-01') } });

  const [done] = await db.select().from(orders).where(eq(orders.status, 'completed'));
  expect(await db.select().from(yardTimes)).toMatchObject([
    { yardId: done.yardId, takingsCents: done.billedSubtotalCents, dueAt: null },
  ]);
});

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../../../../test/openTestDatabase.ts';
import { temporaryFolder } from '../../../../test/temporaryFolder.ts';
import { restoreBackup } from '../../../providers/database/backup/restoreBackup.ts';
import { users } from '../../../types/tables/auth.ts';
import { disputes } from '../../../types/tables/disputes.ts';
import { orders } from '../../../types/tables/orders.ts';
import { reportDays } from '../../../types/tables/reports.ts';

const fixture = join(import.meta.dirname, '../../../../test/fixtures/1.0.0.backup');

test("1.0.0's agents become owners, and its disputes and write-offs get their dates", async () => {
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
  const [{ id: paymentId, order_id }] = rowsOf('payments');
  const agent = rowsOf('users').find(({ role }) => role === 'agent');
  const at = '2027-05-20T15:00:00.000Z';
  rowsOf('disputes').push({
    id: 'lost',
    order_id,
    payment_id: paymentId,
    status: 'lost',
    amount_cents: 100,
    reason: 'fraud',
    reported_at: at,
  });
  rowsOf('audit_entries').push({
    id: 9001,
    agent_id: agent.id,
    action: 'order_written_off',
    order_id,
    details: {},
    at,
  });

  using folder = temporaryFolder();
  const file = join(folder.path, 'lawn.backup');
  writeFileSync(file, gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join('')));
  const { db, close } = await openTestDatabase();
  onTestFinished(close);
  await restoreBackup({ db, jobs: { enqueue: async () => {} } }, file, () => {});

  const people = await db.select().from(users);
  expect(people.filter(({ isOwner }) => isOwner)).toMatchObject([{ id: agent.id }]);
  expect(await db.select().from(disputes)).toMatchObject([{ statusAt: new Date(at) }]);
  expect((await db.select().from(orders)).find(({ id }) => id === order_id).writtenOffAt).toEqual(
    new Date(at),
  );
  expect(await db.$count(reportDays)).toBe(0);
});

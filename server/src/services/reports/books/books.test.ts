import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { centsIn, readCsv } from '../../../../test/readCsv.ts';
import { reportDispute } from '../../../../test/reportDispute.ts';
import { ok, useTestServer } from '../../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const dates = '?from=2027-05-01&to=2027-05-31';
const formula = '=HYPERLINK("http://example.com","Pat")';

let owner, mower;
const orders: Record<string, { id: string; number: number }> = {};
let disputedCents = 0;

const file = (name: string) => readCsv(owner.get(`/reports/${name}/csv${dates}`));
const rowsOf = async (name: string) =>
  (await file('transactions'))
    .filter((row) => row.Order === String(orders[name].number))
    .map((row) => [row.Type, row.Work, row.Tax, row.Tip, row.Amount].join(' '));

async function done(name: string, customer, booking = {}, body = {}) {
  const order = (orders[name] = await customer.book(booking));
  await ok(owner.post(`/orders/${order.id}/assign`, { mowerId: mower.id }));
  await t.finish(mower, order.id, body);
  await t.settle();
}
const refund = async (name: string, amountCents: number) => {
  await ok(
    owner.post(`/orders/${orders[name].id}/refunds`, { amountCents, reason: '-2 strips, "missed"\nagain' }),
  );
  await t.settle();
};
const salesOf = async (name: string) =>
  (await t.standIn.ledger(orders[name].id)).filter(({ type }) => type === 'sale');
async function lose(sale) {
  await reportDispute(t, 'lost', sale);
  disputedCents += sale.amountCents;
}

beforeAll(async () => {
  [owner, mower] = [await t.anAgent(), await t.aMower()];
  const { code } = await ok(owner.post('/services', { name: 'Hauling', taxable: false }));
  await ok(owner.put('/prices', { serviceCode: code, sizeTier: 'small', priceCents: 2000 }));
  const pat = await t.aCustomer({ name: formula });
  const leaver = await t.aCustomer({ yard: { postalCode: '78745' } });

  await done('voided', pat);
  await refund('voided', 4330);
  for (const name of ['inParts', 'lost', 'won', 'twice']) await done(name, pat);
  await done('untaxed', pat, { services: ['mow', code], expectedTotalCents: 5248 });
  await done('partly', leaver, {}, { undone: [{ serviceCode: 'edge', reason: 'Wet' }] });
  await ok(pat.post(`/orders/${orders.lost.id}/tip`, { amountCents: 700, paymentMethodId: pat.card.id }));
  await ok(pat.post(`/orders/${orders.won.id}/tip`, { amountCents: 500, paymentMethodId: pat.card.id }));
  orders.cancelled = await pat.book();
  await ok(pat.post(`/orders/${orders.cancelled.id}/cancel`, {}));

  // A hold that has lapsed by the time of the work is charged afresh, and that charge is declined.
  const debtor = await t.aCustomer();
  orders.owed = await debtor.book();
  await ok(owner.post(`/orders/${orders.owed.id}/assign`, { mowerId: mower.id }));
  await ok(mower.post(`/orders/${orders.owed.id}/start`, {}));
  await t.advanceHours(24 * 12);
  await t.standIn.setMode('decline');
  await ok(mower.post(`/orders/${orders.owed.id}/complete`, {}));
  await t.settle();
  await t.standIn.setMode('approve');
  await ok(owner.post(`/orders/${orders.owed.id}/write-off`, { reason: 'Moved away' }));

  for (const cents of [1443, 1443, 1444]) await refund('inParts', cents);
  await refund('twice', 1000);
  await reportDispute(t, 'opened', (await salesOf('lost'))[0]);
  await ok(owner.get(`/reports${dates}`));
  await t.advanceHours(24);
  for (const sale of [...(await salesOf('lost')), ...(await salesOf('twice'))]) await lose(sale);
  await reportDispute(t, 'won', (await salesOf('won'))[0]);
  await t.advanceHours(24);
  await ok(leaver.delete('/me'));
  // So that the deleted customer's day is summed again.
  await t.deps.db.execute(sql`delete from report_days where day = '2027-05-03'`);
}, 120_000);

test("every export agrees with the processor's ledger to the cent", async () => {
  const ledger = (await Promise.all(Object.values(orders).map(({ id }) => t.standIn.ledger(id)))).flat();
  const settled = ledger.filter(({ status }) => status === 'settled');
  const signed = ({ type, amountCents }) => (type === 'sale' ? amountCents : -amountCents);
  // A bank takes a lost dispute from the payout, so the ledger has no entry for it.
  const netCents = settled.reduce((sum, entry) => sum + signed(entry), 0) - disputedCents;
  expect(netCents).toBe(4330 + 500 + 5248 + 3248 - 1000);

  const transactions = await file('transactions');
  expect(centsIn(transactions, 'Amount')).toBe(netCents);
  for (const entry of ledger) {
    const rows = transactions.filter(
      (row) => row['Processor ID'] === entry.id && !row.Type.startsWith('Dispute'),
    );
    expect(centsIn(rows, 'Amount'), entry.id).toBe(entry.status === 'settled' ? signed(entry) : 0);
  }

  const clearing = (await file('journal')).filter((row) => row['Account Name'] === 'Braintree Clearing');
  expect(centsIn(clearing, 'Debits') - centsIn(clearing, 'Credits')).toBe(netCents);
  expect(centsIn(await file('revenue'), 'Net taken')).toBe(netCents);

  const all = await readCsv(owner.get('/office/export/orders'));
  expect(all.map((row) => Number(row.Order))).toEqual(Object.values(orders).map(({ number }) => number));
  expect(await readCsv(owner.get(`/office/export/orders?after=${orders.cancelled.number}`))).toEqual(
    all.slice(-1),
  );
  const [charged, tips, refunded, lost] = ['Charged', 'Tips', 'Refunded', 'Lost in disputes'].map((column) =>
    centsIn(all, column),
  );
  expect(charged + tips - refunded - lost).toBe(netCents);
});

test('a charge refunded in parts gives back exactly its tax', async () => {
  expect(await rowsOf('inParts')).toEqual([
    'Charge 40.00 3.30 0.00 43.30',
    'Refund -13.33 -1.10 0.00 -14.43',
    'Refund -13.33 -1.10 0.00 -14.43',
    'Refund -13.34 -1.10 0.00 -14.44',
  ]);
});

test('a lost dispute takes back work, tax and tip, but never more tax than was kept', async () => {
  expect((await rowsOf('lost')).slice(2).sort()).toEqual([
    'Dispute lost -40.00 -3.30 0.00 -43.30',
    'Dispute lost 0.00 0.00 -7.00 -7.00',
  ]);
  expect((await rowsOf('twice')).slice(1)).toEqual([
    'Refund -9.24 -0.76 0.00 -10.00',
    'Dispute lost -40.76 -2.54 0.00 -43.30',
  ]);
  expect((await rowsOf('won')).at(-1)).toBe('Dispute won 0.00 0.00 0.00 0.00');
  expect((await ok(owner.get(`/reports${dates}`))).totals).toMatchObject({
    disputedTaxCents: 584,
    netTipCents: 500,
  });
  expect((await ok(mower.get('/earnings/2027-05-16'))).tipCents).toBe(-700);
});

test('a write-off has a row, and moves no money', async () => {
  expect(
    (await file('transactions')).filter((row) => row.Order === String(orders.owed.number)),
  ).toMatchObject([
    { Date: '2027-05-15', Type: 'Write-off', Amount: '0.00', 'Written off': '43.30', Note: 'Moved away' },
  ]);
});

test("tax by ZIP adds up to the state's, keeps a deleted customer's ZIP, and tells taxable sales apart", async () => {
  const byZip = await file('tax-by-zip');
  expect(byZip).toMatchObject([
    { ZIP: '78704', 'Tax collected': '5.78', 'Sales after refunds': '80.00', 'Taxable sales': '70.00' },
    { ZIP: '78745', 'Tax collected': '2.48', 'Taxable sales': '30.00' },
  ]);
  expect(centsIn(await file('tax'), 'Tax collected')).toBe(826);
  expect(centsIn(await file('transactions'), 'Tax')).toBe(826);
});

test("each day of the journal balances, under the office's account names", async () => {
  await ok(owner.patch('/account-names', { sales: 'Income:Lawn care' }));
  const journal = await readCsv(
    owner.get(`/reports/journal/csv${dates}`, undefined, { 'accept-language': 'es' }),
  );
  const entries = [...Map.groupBy(journal, (row) => row['Journal No.']).values()];
  expect(entries.map(([row]) => row['Journal Date'])).toEqual(['05/03/2027', '05/15/2027', '05/16/2027']);
  for (const entry of entries) expect(centsIn(entry, 'Debits')).toBe(centsIn(entry, 'Credits'));
  expect(journal.find((row) => row['Account Name'] === 'Income:Lawn care').Credits).toBe('280.00');
  expect((await owner.patch('/account-names', { sales: ' ' })).status).toBe(400);
});

test("people's text stays text", async () => {
  const row = (await file('transactions')).find(({ Type }) => Type === 'Refund');
  expect(row.Customer).toBe(`'${formula}`);
  expect(row.Note).toMatch(/^'-2 strips, "missed"\sagain$/);
  expect((await readCsv(owner.get('/office/export/orders')))[0].Customer).toBe(`'${formula}`);
});

test('an export is in the audit trail, and bad dates are refused before it starts', async () => {
  await file('transactions');
  expect((await owner.get('/reports/transactions/csv?from=2027-05-09&to=2027-05-01')).status).toBe(400);
  expect((await ok(owner.get('/office/audit'))).items[0]).toMatchObject({
    action: 'transactions_exported',
    details: { firstDay: '2027-05-01', lastDay: '2027-05-31' },
  });
});

import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { tablesHolding } from '../../../test/tablesHolding.ts';
import { useImports } from '../../../test/useImports.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const office = useImports(t);
const { preview, bringIn, find, actingFor } = office;
const nothingNew = { customers: 0, yards: 0, plans: 0 };
const itemsOf = async (client, path) => (await ok(client.get(path))).items;

test('different people who share an email stay apart, and neither gets it', async () => {
  const lines = [
    'Tom Smith,office@example.com,,1 Sage St,Austin,TX,78704,s,,,,,',
    'Tom Jones,office@example.com,,2 Sage St,Austin,TX,78704,s,,,,,',
    'Al and Bea Ross,pair@example.com,,3 Sage St,Austin,TX,78704,s,,,,,',
    'Cy and Di Webb,pair@example.com,,4 Sage St,Austin,TX,78704,s,,,,,',
  ];
  expect((await bringIn(lines)).counts).toMatchObject({ customers: 4 });
  const people = await find('sage');
  expect(people.map(({ email, yardCount }) => [email, yardCount])).toEqual(Array(4).fill([null, 1]));
  expect((await ok(office.agent.get(`/office/customers/${people[0].id}`))).officeNotes).toBe(
    'email: pair@example.com',
  );
  expect(await preview(lines)).toMatchObject({ counts: nothingNew, changes: [] });
});

test('one lawn gets one plan, in one file or two', async () => {
  const line = (name, street) => `${name},,512-555-0167,${street},Austin,TX,78704,s,,mow,weekly,,`;
  const first = await preview([line('Ed Hume', '9 Teak St #2'), line('Gia Hume', '9 Teak Street Apt 2')]);
  expect(first.counts).toMatchObject({ customers: 2, plans: 1 });
  expect(first.remarks).toMatchObject([{ row: 3, message: expect.stringContaining('no second one') }]);
  await office.save(first.rows);
  expect((await bringIn([line('Lu Hume', '9 TEAK ST UNIT 2')])).counts).toMatchObject({
    customers: 1,
    plans: 0,
  });
});

test('importing again adds nothing and offers nothing, whatever the office has corrected', async () => {
  const lines = ['Jon Smyth,,512-555-0120,14 Quinse Ln,Austin,TX,78704,s,,mow,weekly,,40'];
  await bringIn(lines);
  const jon = await actingFor('smyth');
  await ok(
    office.agent.patch(`/office/customers/${jon.id}`, { name: 'Jonathan Smithers', phone: '512-555-0121' }),
  );
  const [yard] = await itemsOf(jon, '/yards');
  await ok(jon.patch(`/yards/${yard.id}`, { line1: '41 Medlar Ave', sizeTier: 'large' }));
  expect(await preview(lines)).toMatchObject({ counts: nothingNew, changes: [], remarks: [] });
});

test('changed values are shown, and taken only for the rows that the office picks', async () => {
  const line = (name, street, rest) =>
    `${name},${name.slice(0, 3)}@example.com,${street},Austin,TX,78704,s,${rest}`;
  await bringIn([
    line('Ivy Cho', ',1 Sumak Rd', ',mow,weekly,,40'),
    line('Ren Ito', ',2 Yew Rd', ',mow,weekly,,40'),
  ]);
  const later = [
    line('Ivy Cho', '512-555-0130 x4,1 Sumac Rd', 'Code 9,mow,every 3 weeks,,50'),
    line('Ren Ito', ',2 Yew Rd', ',mow,weekly,,55'),
  ];
  const { rows, changes, counts } = await preview(later);
  expect(counts).toMatchObject(nothingNew);
  expect(changes).toMatchObject([
    { fields: ['phone', 'address', 'gateNotes', 'everyWeeks', 'priceCents'], here: { priceCents: 4000 } },
    { fields: ['priceCents'], inFile: { row: 3, priceCents: 5500 } },
  ]);

  expect((await office.save(rows, { takeChanges: [2] })).counts.changed).toBe(1);
  await t.settle();
  const [ivy, ren] = [await actingFor('5125550130'), await actingFor('ito')];
  expect(await itemsOf(ivy, '/yards')).toMatchObject([{ line1: '1 Sumac Rd', gateNotes: 'Code 9' }]);
  expect(await itemsOf(ivy, '/plans')).toMatchObject([{ everyWeeks: 3, totalCents: 5413 }]);
  expect(await itemsOf(ren, '/plans')).toMatchObject([{ totalCents: 4330 }]);
  expect((await preview(later)).changes).toMatchObject([{ inFile: { row: 3 } }]);
});

test('a mended row gives a customer who was saved in part her yard, plan and price', async () => {
  const line = (zip, rhythm) => `Pia Nash,,512-555-0150,3 Hazel Ct,Austin,TX,${zip},s,,mow,${rhythm},,44`;
  expect((await bringIn([line('7870', 'weekly')])).counts).toMatchObject({ customers: 1, yards: 0 });
  expect((await bringIn([line('78704', 'wekly')])).counts).toMatchObject({
    customers: 0,
    yards: 1,
    plans: 0,
  });
  expect((await bringIn([line('78704', 'weekly')])).counts).toMatchObject({ ...nothingNew, plans: 1 });
  expect(await itemsOf(await actingFor('nash'), '/plans')).toMatchObject([{ totalCents: 4763 }]);
});

describe('undoing an import', () => {
  const lines = [
    ...Array.from(
      { length: 30 },
      (_, n) =>
        `Idle Person${n},idle${n}@example.com,,${n + 1} Rue St,Austin,TX,78704,s,Code 7741,mow,weekly,,`,
    ),
    'Busy Bee,busy@example.com,,50 Rue St,Austin,TX,78704,s,,mow,weekly,,',
    'Old Hand,old@example.com,,51 Rue St,Austin,TX,78704,s,,mow,weekly,,',
  ];
  let old, step;
  beforeAll(async () => {
    old = await t.aCustomer({ name: 'Old Hand', email: 'old@example.com' });
    const importId = crypto.randomUUID();
    await office.save((await preview(lines)).rows, { importId, fileName: 'wrong.csv' });
    await ok((await actingFor('busy')).post('/payment-methods', { nonce: 'fake-valid-nonce' }));
    do step = await ok(office.agent.post(`/office/imports/${importId}/undo`, {}));
    while (!step.isDone);
  });

  test('removes those who have done nothing, and only what it added for an earlier customer', async () => {
    expect(step.kept).toBe(1);
    expect(await find('rue')).toMatchObject([{ name: 'Busy Bee' }]);
    expect(await itemsOf(old, '/yards')).toMatchObject([{ id: old.yard.id }]);
    expect(await itemsOf(old, '/plans')).toEqual([]);
    for (const trace of ['idle7@', 'Code 7741']) expect(await tablesHolding(t.deps.db, trace)).toEqual([]);
    expect(await itemsOf(office.agent, '/office/imports')).toContainEqual(
      expect.objectContaining({
        fileName: 'wrong.csv',
        customers: 31,
        yards: 32,
        undoneAt: expect.any(String),
      }),
    );
  });

  test('lets the file be imported again', async () => {
    expect((await bringIn(lines)).counts).toMatchObject({ customers: 30, yards: 31, plans: 31 });
  });
});

test("office notes are the office's alone, and go with the account, as does what a file said", async () => {
  const pat = await t.aHomeowner({ name: 'Pat Oddie', email: 'oddie@example.com' });
  await bringIn(['Pat Oddie,oddie@example.com,,6 Box Elder Ln,Austin,TX,78704,s,,,,,']);
  await ok(office.agent.patch(`/office/customers/${pat.id}`, { officeNotes: 'Haggles' }));
  expect((await ok(office.agent.get(`/office/customers/${pat.id}`))).officeNotes).toBe('Haggles');
  expect(JSON.stringify(await ok(pat.get('/me')))).not.toContain('Haggles');
  await ok(pat.delete('/me'));
  for (const trace of ['Haggles', 'Box Elder']) expect(await tablesHolding(t.deps.db, trace)).toEqual([]);
});

test('the export keeps text as text, and reads back unchanged', async () => {
  const service = await ok(office.agent.post('/services', { name: 'Hedge trimming' }));
  await ok(office.agent.put('/prices', { serviceCode: service.code, sizeTier: 'small', priceCents: 2000 }));
  await bringIn([
    '=1+1,,512-555-0160 x7,7 Cress St,Austin,TX,78704,s,"-5°, ""latch""",hedge trimming + mow,every 4 weeks,2027-05-20,70',
  ]);
  const sum = await actingFor('cress');
  const [yard] = await itemsOf(sum, '/yards');
  await ok(sum.patch(`/yards/${yard.id}`, { hasDog: true, avoidWeekdays: [1, 5] }));
  await ok(office.agent.patch(`/yards/${yard.id}/prices`, { edge: 900 }));
  await ok(
    office.agent.patch(`/office/customers/${sum.id}`, {
      language: 'es',
      officeNotes: 'Do not service\nbefore 9',
    }),
  );
  await ok(office.agent.post('/office/customers', { name: 'No Yard', phone: '512-555-0161' }));

  const file = await ok(office.agent.get('/office/export/customers'));
  const cells = Papa.parse(file.trim(), { header: true }).data;
  expect(cells).toContainEqual(expect.objectContaining({ name: "'=1+1", services: 'mow + Hedge trimming' }));
  const read = await office.previewFile(file);
  expect(read).toMatchObject({ counts: { ...nothingNew, alreadyHere: cells.length }, changes: [] });
  expect(read.rows.find(({ name }) => name === '=1+1')).toMatchObject({
    ...{ phone: '+15125550160;ext=7', language: 'es', officeNotes: 'Do not service\nbefore 9' },
    ...{ gateNotes: '-5°, "latch"', hasDog: true, avoidWeekdays: [1, 5] },
    ...{ services: ['mow', service.code], everyWeeks: 4, nextDate: '2027-05-20', priceCents: 7000 },
    otherPrices: [{ services: ['edge'], priceCents: 900 }],
  });
});

test('a smaller size that is taken from a file replaces the confirmed one', async () => {
  const line = (size) => [`Ida Lowe,,512-555-0188,5 Fennel St,Austin,TX,78704,${size},,,,,`];
  await bringIn(line('medium'));
  const ida = await actingFor('fennel');
  const [{ id }] = await itemsOf(ida, '/yards');
  await ok(ida.patch(`/yards/${id}`, { sizeTier: 'large' }));
  await bringIn(line('small'), { takeChanges: [2] });
  expect(await itemsOf(ida, '/yards')).toMatchObject([{ sizeTier: 'small', confirmedSizeTier: 'small' }]);
});

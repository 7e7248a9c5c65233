import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { takeSnapshot } from '../../../test/rewindDatabase.ts';
import { useImports } from '../../../test/useImports.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ replans: false });
const office = useImports(t);
const nothingNew = { customers: 0, yards: 0, plans: 0 };
const download = () => ok(office.agent.get('/office/export/customers'));
const rowsOf = (file) => Papa.parse(file.trim(), { header: true }).data;

test('another installation reads the export whole, and exports the same', async () => {
  const { agent } = office;
  const { code } = await ok(agent.post('/services', { name: 'Mow & edge' }));
  await ok(agent.put('/prices', { serviceCode: code, sizeTier: 'small', priceCents: 2000 }));
  const startAfresh = await takeSnapshot(t.deps.db);

  const her = await t.aCustomer();
  const forHer = { 'x-customer-id': her.id };
  const yardPath = `/yards/${her.yard.id}`;
  const plan = async (more) => {
    await t.advanceHours(0.01);
    return ok(her.post('/plans', her.booking({ serviceByDate: t.day(12), ...more })));
  };
  const weekly = await plan({ everyWeeks: 1, restsInWinter: false });
  const monthly = await plan({ everyWeeks: 4, services: [code], expectedTotalCents: 2165 });
  await ok(her.post(`/plans/${weekly.id}/skip`, {}));
  await ok(her.patch(`/plans/${monthly.id}`, { preferredWeekday: 2 }));
  await ok(agent.put(`${yardPath}/prices/set`, { services: ['mow', 'edge'], priceCents: 3500 }));
  await ok(agent.patch(`${yardPath}/prices`, { [code]: 1900, blow: 700 }));
  await ok(agent.patch(yardPath, { sizeTier: 'small', gateNotes: 'Side gate\n"4411"' }, forHer));
  const overState = { line1: '9 State Line Rd', city: 'Texarkana', region: 'TX', postalCode: '71854' };
  const large = { sizeTier: 'large', largerThanSqFt: 20_000, lat: 33.4, lng: -94 };
  await ok(agent.post('/yards', { ...overState, ...large, overruleState: true }, forHer));

  const file = await download();
  expect(rowsOf(file)).toMatchObject([
    { services: 'mow + edge', price: '35.00', 'next date': t.day(19), 'all year': 'yes' },
    { services: 'Mow & edge', price: '19.00', 'plan of yard': '2', 'preferred day': 'tue' },
    { 'state overruled': 'yes', 'larger than': '20000' },
  ]);
  expect(await office.previewFile(file)).toMatchObject({ counts: nothingNew, changes: [], remarks: [] });

  await startAfresh();
  const { rows, remarks } = await office.previewFile(file);
  expect(remarks).toEqual([]);
  expect((await office.save(rows)).counts).toMatchObject({ customers: 1, yards: 2, plans: 2 });
  expect(rowsOf(await download())).toEqual(expect.arrayContaining(rowsOf(file)));
  expect(await office.previewFile(file)).toMatchObject({ counts: nothingNew, changes: [], remarks: [] });
  await startAfresh();
});

test('a paused plan is marked, and is next due when its pause is over', async () => {
  const startAfresh = await takeSnapshot(t.deps.db);
  const her = await t.aCustomer();
  const plan = await ok(her.post('/plans', her.booking({ everyWeeks: 1, serviceByDate: t.day(12) })));
  await ok(her.post(`/plans/${plan.id}/pause`, { until: t.day(30) }));
  const file = await download();
  expect(rowsOf(file)).toMatchObject([{ 'plan paused': 'yes', 'next date': t.day(33) }]);

  await startAfresh();
  await office.save((await office.previewFile(file)).rows);
  expect(rowsOf(await download())).toMatchObject([
    { 'next date': t.day(33), 'office notes': expect.stringContaining('paused: mow + edge, weekly') },
  ]);
});

test('an imported lawn past the largest for list prices gets a plan only with its own price', async () => {
  await ok(office.agent.patch('/price-rules', { largestLawnSqFt: 20_000 }));
  const { counts, remarks } = await office.bringIn([
    'Ann Acre,,,1 Ranch Rd,Austin,TX,78704,2 acres,,mow,weekly,,',
    'Bo Broad,,,2 Ranch Rd,Austin,TX,78704,2 acres,,mow,weekly,,180',
    'Cy Close,,,3 Ranch Rd,Austin,TX,78704,20000,,mow,weekly,,',
  ]);
  expect([counts.plans, remarks]).toEqual([2, []]);
  expect(rowsOf(await download()).find(({ name }) => name === 'Ann Acre')).toMatchObject({
    frequency: '',
    'larger than': '87119',
  });
});

import { beforeAll, expect, test } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from '../notifications/readOutbox.ts';

const t = useTestServer();
let agent;
beforeAll(async () => {
  agent = await t.anAgent();
});

const header = 'name,email,phone,address,city,state,zip,size,notes,services,frequency,next date,price';
const preview = (...lines) =>
  ok(agent.post('/office/import/preview', [header, ...lines].join('\n'), { 'content-type': 'text/csv' }));
const save = (rows, invite = false) => ok(agent.post('/office/import', { rows, invite }));
const bringIn = async (...lines) => save((await preview(...lines)).rows);
const find = async (q) => (await ok(agent.get(`/office/customers?q=${q}`))).items;
const actingFor = async (q) => t.client(agent.token, { 'x-customer-id': (await find(q))[0].id });

test('a preview saves nothing, the import does what it said, and a second run adds nothing', async () => {
  const lines = [
    'Dana Whitfield,dana@example.com,512-555-0102,77 Birch Court,Austin,TX,78745,small,Side gate,mow + edge,weekly,5/14/2027,$60',
    'Dana Whitfield,DANA@example.com,,12 Cedar Way,Austin,TX,78745,medium,,,,,',
    'Walter Brandt,,512-555-0103,903 Dogwood Drive,Austin,TX,78748,medium,,,,,',
    'Walter Brandt,,(512) 555-0103,905 Dogwood Drive,Austin,TX,78748,medium,,,,,',
  ];
  const { rows, counts } = await preview(...lines);
  expect(counts).toEqual({ customers: 2, yards: 4, plans: 1, alreadyHere: 0, changed: 0, invitations: 1 });
  expect(await find('dana')).toEqual([]);

  const [once, atTheSameTime] = await Promise.all([save(rows), save(rows)]);
  expect([once.counts.yards, atTheSameTime.counts.yards].sort()).toEqual([0, 4]);
  const respelled = lines.map((line) => line.replace('Court', 'ct.').replace('Walter', 'WALTER'));
  expect((await bringIn(...respelled)).counts).toEqual({
    customers: 0,
    yards: 0,
    plans: 0,
    alreadyHere: 4,
    changed: 0,
    invitations: 0,
  });
  expect(await find('walter')).toMatchObject([{ email: null, yardCount: 2 }]);
  expect((await ok(agent.get('/office/audit'))).items).toMatchObject([
    { action: 'customers_imported', details: { customers: 2, yards: 4, plans: 1 } },
  ]);
});

test("a plan waits for a card and a yes, and then books at the row's price", async () => {
  await bringIn(
    'Zoë Marsh,zoe@example.com,,5 Elm Street,Austin,TX,78704,small,,mow + edge,weekly,5/7/2027,60',
  );
  await t.settle();
  const zoe = await actingFor('zoe');
  const [yard] = (await ok(zoe.get('/yards'))).items;
  expect(yard).toMatchObject({
    timeZone: 'America/Chicago',
    setPrices: [{ services: ['mow', 'edge'], priceCents: 6000 }],
  });
  const [plan] = (await ok(zoe.get('/plans'))).items;
  expect(plan).toMatchObject({ status: 'paused', pauseReason: 'imported', totalCents: 6495 });
  expect((await ok(zoe.get('/orders'))).items).toEqual([]);
  const waiting = async () => {
    const { items } = await ok(agent.get('/office/customers?show=waiting'));
    expect((await ok(agent.get('/office/counts'))).waitingCustomers).toBe(items.length);
    return items.map(({ name }) => name);
  };
  expect(await waiting()).toContain('Zoë Marsh');

  const card = await ok(zoe.post('/payment-methods', { nonce: 'fake-valid-nonce' }));
  await ok(zoe.post(`/plans/${plan.id}/resume`, { paymentMethodId: card.id, expectedTotalCents: 6495 }));
  await t.settle();
  expect((await ok(zoe.get('/orders'))).items).toMatchObject([
    { serviceByDate: '2027-05-07', totalCents: 6495, status: 'scheduled' },
  ]);
  expect(await waiting()).not.toContain('Zoë Marsh');
});

test('a yard whose pin is not found is listed, and cannot be booked until it is placed', async () => {
  await bringIn('Rory Field,,512-555-0106,The old Miller place,Austin,TX,78704,small,,,,,');
  expect(await ok(agent.get('/office/counts'))).toMatchObject({ pinsBeingFound: 1, pinsToPlace: 0 });
  await t.settle();
  const [yard] = (await ok(agent.get('/office/unplaced-yards'))).items;
  expect(yard).toMatchObject({ line1: 'The old Miller place', customer: { name: 'Rory Field' } });

  const rory = await actingFor('rory');
  const card = await ok(rory.post('/payment-methods', { nonce: 'fake-valid-nonce' }));
  const booking = {
    yardId: yard.id,
    services: ['mow', 'edge'],
    serviceByDate: t.day(3),
    paymentMethodId: card.id,
    expectedTotalCents: 4330,
  };
  expect((await rory.post('/orders/confirm', booking)).status).toBe(409);
  await ok(rory.patch(`/yards/${yard.id}`, { lat: 30.25, lng: -97.76 }));
  await ok(rory.post('/orders/confirm', booking));
  expect(await ok(agent.get('/office/counts'))).toMatchObject({ pinsBeingFound: 0, pinsToPlace: 0 });
});

test('invitations go only when asked, and once', async () => {
  const { rows } = await preview(
    'Ida Cole,ida@example.com,,1 Fir St,Austin,TX,78704,s,,,,,',
    'Ida Cole,ida@example.com,,2 Fir St,Austin,TX,78704,s,,,,,',
  );
  const mailAfter = async (invite) => {
    await save(rows, invite);
    await t.settle();
    return (await readOutbox(t.deps.db, 'ida@example.com')).length;
  };
  expect([await mailAfter(false), await mailAfter(true), await mailAfter(true)]).toEqual([0, 1, 1]);
});

test("a yard and its gate notes never go to an account that may be someone else's", async () => {
  await t.aHomeowner({
    name: 'Sam Reed',
    email: 'sam@example.com',
    confirmed: false,
    password: 'a-strangers-password',
  });
  await t.aHomeowner({ name: 'Kim Park', email: 'kim@example.com' });
  const namesake = await t.aHomeowner({ name: 'Lou Hart', phone: '+15125550107' });
  const { rows, remarks } = await preview(
    'Sam Reed,sam@example.com,,1 Gum St,Austin,TX,78704,s,Code 1234,,,,',
    'Otto Vance,kim@example.com,,2 Gum St,Austin,TX,78704,s,,,,,',
    `Avery Agent,${agent.email},,3 Gum St,Austin,TX,78704,s,,,,,`,
    'Lou Hart,,512-555-0107,4 Gum St,Austin,TX,78704,s,Code 1234,,,,',
    'Kimberly Park,kim@example.com,,5 Gum St,Austin,TX,78704,s,,,,,',
  );
  expect(remarks.map(({ row, message }) => `${row} ${message}`)).toEqual([
    expect.stringMatching(/^2 .*has not confirmed/),
    expect.stringMatching(/^3 .*is the email of Kim Park/),
    expect.stringMatching(/^4 .*staff account/),
  ]);
  expect((await save(rows)).counts).toMatchObject({ customers: 3, yards: 4 });
  expect(await find('otto')).toMatchObject([{ email: null }]);
  expect(await find('kim@')).toMatchObject([{ name: 'Kim Park', yardCount: 1 }]);
  expect((await ok(namesake.get('/yards'))).items).toEqual([]);
});

test('the preview says once where yards could not be booked', async () => {
  const { rows, remarks } = await preview(
    'Al Roy,al@example.com,,1 Oak St,Boston,MA,02125,s,,,,,',
    'Bo Roy,bo@example.com,,2 Oak St,Boston,MA,02125,s,,,,,',
  );
  expect(rows).toHaveLength(2);
  expect(remarks).toEqual([
    { row: 2, kind: 'note', message: expect.stringContaining("MA 02125 can't be booked") },
  ]);
});

test('a yard that was deleted does not come back', async () => {
  const line = 'Max Stone,max@example.com,,9 Ash St,Austin,TX,78704,s,,mow,weekly,,';
  await bringIn(line);
  const max = await actingFor('stone');
  await ok(max.delete(`/yards/${(await ok(max.get('/yards'))).items[0].id}`));
  expect((await bringIn(line)).counts).toMatchObject({ yards: 0, plans: 0, alreadyHere: 1 });
});

test('a plan for a service that is not on offer is set aside, in the language asked for', async () => {
  await ok(agent.put('/prices', { serviceCode: 'blow', sizeTier: 'large', priceCents: 900, active: false }));
  const file = `${header}\nNia Wood,nia@example.com,,1 Bay St,Austin,TX,78704,large,,blow,weekly,,`;
  const reply = await ok(
    agent.post('/office/import/preview', file, {
      'content-type': 'application/vnd.ms-excel',
      'accept-language': 'es',
    }),
  );
  expect(reply).toMatchObject({
    rows: [{ everyWeeks: null, officeNotes: '1 Bay St: blow, weekly' }],
    remarks: [{ row: 2, isSetAside: true, message: expect.stringContaining('soplado') }],
  });
  expect((await agent.post('/office/import/preview')).body.error.code).toBe('unreadable_file');
});

import { beforeAll, describe, expect, it } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { auditEntries } from '../../types/tables/http.ts';

const t = useTestServer({ prices: false });
let agent, homeowner;

beforeAll(async () => {
  agent = await t.anAgent();
  homeowner = await t.aHomeowner();
});

const lastAudit = async () => (await t.deps.db.select().from(auditEntries).orderBy(auditEntries.id)).at(-1);

describe('prices', () => {
  const smallMow = { serviceCode: 'mow', sizeTier: 'small' };

  it("lists what the office set in the menu's order, page by page", async () => {
    await ok(agent.put('/prices', { serviceCode: 'edge', sizeTier: 'small', priceCents: 1000 }));
    await ok(agent.put('/prices', { ...smallMow, priceCents: 3000 }));
    const first = await ok(homeowner.get('/prices?limit=1'));
    const second = await ok(homeowner.get(`/prices?limit=1&cursor=${first.nextCursor}`));
    expect(first.items).toEqual([{ ...smallMow, priceCents: 3000, active: true, minutes: 20 }]);
    expect(second).toMatchObject({ items: [{ serviceCode: 'edge' }], nextCursor: null });
  });

  it('keeps what a change leaves out, and audits the old price', async () => {
    await ok(agent.put('/prices', { ...smallMow, priceCents: 3000, active: false, minutes: 25 }));
    const changed = await ok(agent.put('/prices', { ...smallMow, priceCents: 3200 }));
    expect(changed).toEqual({ ...smallMow, priceCents: 3200, active: false, minutes: 25 });
    expect(await lastAudit()).toMatchObject({
      agentId: agent.id,
      action: 'price_changed',
      details: { priceCents: 3200, previousPriceCents: 3000 },
    });
  });

  it('takes a PATCH without the price, once there is one', async () => {
    const changed = await ok(agent.patch('/prices', { ...smallMow, minutes: 30 }));
    expect(changed).toEqual({ ...smallMow, priceCents: 3200, active: false, minutes: 30 });
    expect((await agent.patch('/prices', { ...smallMow, sizeTier: 'large', minutes: 30 })).status).toBe(404);
  });

  it.each([0, -1, 12.5, '30'])('refuses a price of %j', async (priceCents) => {
    const { status, body } = await agent.put('/prices', { ...smallMow, priceCents });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['priceCents']]);
  });
});

describe("a yard's rate", () => {
  it("is its ZIP's, else its state's, and none outside the served ZIPs", async () => {
    const { id } = await ok(homeowner.post('/yards', { ...austinYard, postalCode: '78704-2104' }));
    const rate = async () => (await ok(homeowner.get(`/yards/${id}`))).rateBasisPoints;
    expect(await rate()).toBeNull();

    await ok(agent.put('/tax-rates', { region: 'texas', rateBasisPoints: 0 }));
    expect(await rate()).toBe(0);
    await ok(agent.put('/tax-rates', { region: 'TX', postalCode: '78704', rateBasisPoints: 887.5 }));
    expect(await rate()).toBe(887.5);

    await ok(agent.put('/served-zips', { postalCodes: ['78745', '02125', '78745-0001'] }));
    expect(await ok(agent.get('/served-zips'))).toEqual({ postalCodes: ['02125', '78745'] });
    expect(await rate()).toBeNull();
    await ok(agent.put('/served-zips', { postalCodes: [] }));
    expect(await rate()).toBe(887.5);

    expect((await agent.delete('/tax-rates?region=TX&postalCode=78704')).status).toBe(204);
    expect(await lastAudit()).toMatchObject({
      action: 'tax_rate_removed',
      details: { rateBasisPoints: 887.5 },
    });
    expect(await rate()).toBe(0);
    expect((await agent.delete('/tax-rates?region=TX&postalCode=78704')).status).toBe(404);
  });

  it("is listed with each state's rate ahead of its ZIPs'", async () => {
    await ok(agent.put('/tax-rates', { region: 'MA', postalCode: '02125', rateBasisPoints: 625 }));
    await ok(agent.put('/tax-rates', { region: 'MA', rateBasisPoints: 600 }));
    const first = await ok(agent.get('/tax-rates?limit=1'));
    const second = await ok(agent.get(`/tax-rates?limit=1&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items]).toEqual([
      { region: 'MA', postalCode: null, rateBasisPoints: 600 },
      { region: 'MA', postalCode: '02125', rateBasisPoints: 625 },
    ]);
  });

  it('refuses a third decimal', async () => {
    const { body } = await agent.put('/tax-rates', { region: 'NY', rateBasisPoints: 887.555 });
    expect(body.error.fields.rateBasisPoints).toMatch(/two decimals/);
  });
});

describe('an edit of the served ZIPs that began from 11111 and 22222', () => {
  const zips = (digits: string) => [...digits].map((digit) => digit.repeat(5));

  it.each([
    { theirs: '12', ours: '', status: 200, served: '' },
    { theirs: '123', ours: '24', status: 200, served: '234' },
    { theirs: '1', ours: '123', status: 200, served: '13' },
    { theirs: '', ours: '', status: 200, served: '' },
    { theirs: '', ours: '12', status: 200, served: '' },
    { theirs: '', ours: '123', status: 409, served: '' },
    { theirs: '123', ours: '', status: 409, served: '123' },
    { theirs: '1', ours: '2', status: 409, served: '1' },
  ])('meets $theirs with $ours, and leaves $served', async ({ theirs, ours, status, served }) => {
    await ok(agent.put('/served-zips', { postalCodes: zips(theirs) }));
    const reply = await agent.put('/served-zips', { previous: zips('21'), postalCodes: zips(ours) });
    expect([reply.status, (await ok(agent.get('/served-zips'))).postalCodes]).toEqual([status, zips(served)]);
  });
});

it('works Monday to Saturday until the office says otherwise', async () => {
  expect((await ok(homeowner.get('/company'))).workingWeekdays).toEqual([1, 2, 3, 4, 5, 6]);
  const details = { name: 'Greenway', timeZone: 'America/Denver' };
  await ok(agent.put('/company', { ...details, phone: '(512) 555-0123', workingWeekdays: [5, 1] }));
  await ok(agent.put('/company', { ...details, name: 'Greenway Lawns' }));
  expect(await ok(homeowner.get('/company'))).toEqual({
    ...details,
    name: 'Greenway Lawns',
    phone: '+15125550123',
    workingWeekdays: [1, 5],
  });
  expect((await agent.put('/company', { ...details, workingWeekdays: [] })).status).toBe(400);
});

it('changes only the company details that a PATCH names', async () => {
  const before = await ok(agent.get('/company'));
  expect(await ok(agent.patch('/company', {}))).toEqual(before);
  expect(await ok(agent.patch('/company', { phone: null }))).toEqual({ ...before, phone: null });
  expect((await agent.patch('/company', { name: null })).status).toBe(400);
});

it.each([
  ['put', '/prices'],
  ['get', '/tax-rates'],
  ['put', '/tax-rates'],
  ['delete', '/tax-rates?region=TX'],
  ['get', '/served-zips'],
  ['put', '/served-zips'],
  ['put', '/company'],
])('%s %s is for agents only', async (method, path) => {
  expect([(await t.anonymous[method](path)).status, (await homeowner[method](path)).status]).toEqual([
    401, 403,
  ]);
});

it.each(['/prices', '/company'])('%s needs a session', async (path) => {
  expect((await t.anonymous.get(path)).status).toBe(401);
});

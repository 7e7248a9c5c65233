import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { auditEntries } from '../../types/tables/http.ts';
import { insertYard } from './insertYard.ts';
import { readYard } from './yardViews.ts';

const t = useTestServer();
const { lat: _lat, lng: _lng, ...unplaced } = austinYard;

afterEach(() => vi.restoreAllMocks());

describe('adding a yard', () => {
  it('tidies the address, and works out the time zone and the tax rate', async () => {
    const homeowner = await t.aHomeowner();
    const { status, body } = await homeowner.post('/yards', {
      ...austinYard,
      region: ' texas ',
      line2: ' ',
      avoidWeekdays: [6, 0, 6],
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      region: 'TX',
      line2: null,
      gateNotes: '',
      avoidWeekdays: [0, 6],
      timeZone: 'America/Chicago',
      rateBasisPoints: 825,
    });
    expect(await ok(homeowner.get('/yards'))).toEqual({ items: [body], nextCursor: null });
  });

  it('saves one that is not served, on the right side of a time-zone border', async () => {
    const homeowner = await t.aHomeowner();
    const yard = await ok(
      homeowner.post('/yards', {
        ...austinYard,
        region: 'AZ',
        postalCode: '86442',
        lat: 35.109183,
        lng: -114.598155,
      }),
    );
    expect(yard).toMatchObject({ timeZone: 'America/Phoenix', rateBasisPoints: null });
  });

  it.each([
    ['at sea', 0, 0],
    ['with its sign lost', 30.245, 97.765],
    ['just over the border', 42.3, -83.02],
  ])('refuses a pin %s', async (_, lat, lng) => {
    const { status, body } = await (await t.aHomeowner()).post('/yards', { ...austinYard, lat, lng });
    expect([status, body.error.message]).toEqual([
      400,
      "That pin isn't in the United States. Move it onto the yard",
    ]);
  });

  it('names each bad field', async () => {
    const bad = {
      ...austinYard,
      postalCode: '787',
      gateNotes: 'x'.repeat(301),
      avoidWeekdays: [0, 1, 2, 3, 4, 5, 6],
    };
    const { body } = await (await t.aHomeowner()).post('/yards', bad);
    expect(Object.keys(body.error.fields).sort()).toEqual(['avoidWeekdays', 'gateNotes', 'postalCode']);
  });

  it('adds one for a repeated request', async () => {
    const homeowner = await t.aHomeowner();
    const send = () => ok(homeowner.post('/yards', austinYard, { 'idempotency-key': 'once' }));
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);
    expect((await ok(homeowner.get('/yards'))).items).toHaveLength(1);
  });

  it('stops at 50, also when the last ones come at once', async () => {
    const homeowner = await t.aHomeowner();
    await t.deps.db.transaction(async (tx) => {
      for (let count = 0; count < 49; count++) await insertYard(tx, t.deps, homeowner.id, austinYard);
    });
    const replies = await Promise.all([1, 2, 3].map(() => homeowner.post('/yards', austinYard)));
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 429, 429]);
    expect(replies.find((reply) => reply.status === 429).body.error.message).toMatch(/50 yards/);
    expect((await ok(homeowner.get('/yards'))).items).toHaveLength(50);
  });
});

describe('who may', () => {
  it('shows a yard to its owner and an agent acting for them, and to nobody else', async () => {
    const [owner, stranger, mower, agent] = [
      await t.aHomeowner(),
      await t.aHomeowner(),
      await t.aMower(),
      await t.anAgent(),
    ];
    const forOwner = { 'x-customer-id': owner.id };
    const { id } = await ok(agent.post('/yards', austinYard, forOwner));
    const statusFor = async (who, headers?) => (await who.get(`/yards/${id}`, undefined, headers)).status;
    expect([await statusFor(owner), await statusFor(agent, forOwner)]).toEqual([200, 200]);
    expect([
      await statusFor(t.anonymous),
      await statusFor(mower),
      await statusFor(stranger, forOwner),
    ]).toEqual([401, 403, 404]);
    expect((await ok(stranger.get('/yards'))).items).toEqual([]);
    expect([
      (await mower.post('/yards', austinYard)).status,
      (await mower.post('/geocode', unplaced)).status,
    ]).toEqual([403, 403]);
    expect(
      await t.deps.db.select().from(auditEntries).where(eq(auditEntries.subjectId, owner.id)),
    ).toMatchObject([{ action: 'yard_added', agentId: agent.id }]);
  });

  it('lets only an agent give a yard its own prices, which booking then uses', async () => {
    const [customer, agent] = [await t.aCustomer(), await t.anAgent()];
    const path = `/yards/${customer.yard.id}/prices`;
    const mow = { serviceCode: 'mow', priceCents: 2000 };
    expect((await customer.put(path, { ownPrices: [mow] })).status).toBe(403);
    expect((await agent.put(path, { ownPrices: [mow, mow] })).status).toBe(400);
    await ok(agent.put(path, { ownPrices: [mow] }));
    expect((await customer.book({ expectedTotalCents: 3248 })).subtotalCents).toBe(3000);
  });

  it('keeps the own prices that a PATCH leaves out, and drops those that a PUT does', async () => {
    const [customer, agent] = [await t.aCustomer(), await t.anAgent()];
    const path = `/yards/${customer.yard.id}/prices`;
    const [mow, edge] = [
      { serviceCode: 'mow', priceCents: 2000 },
      { serviceCode: 'edge', priceCents: 800 },
    ];
    await Promise.all(
      [{ edge: 800 }, { mow: 2000 }, { blow: 400 }].map((body) => ok(agent.patch(path, body))),
    );
    expect((await ok(agent.patch(path, { blow: null }))).ownPrices).toEqual([mow, edge]);
    expect((await agent.patch(path, { mow: 0 })).status).toBe(400);
    expect((await ok(agent.put(path, { ownPrices: [edge] }))).ownPrices).toEqual([edge]);
  });
});

it('takes the time zone of a pin that has moved', async () => {
  const customer = await t.aCustomer();
  const moved = await ok(customer.patch(`/yards/${customer.yard.id}`, { lat: 31.77, lng: -106.44 }));
  expect(moved).toMatchObject({ line1: austinYard.line1, timeZone: 'America/Denver' });
  expect(await ok(customer.patch(`/yards/${customer.yard.id}`, {}))).toEqual(moved);
});

it('looks up a pin, and tells an unknown address from an outage', async () => {
  const homeowner = await t.aHomeowner();
  expect((await ok(homeowner.post('/geocode', unplaced))).pin.lat).toBeCloseTo(30.27, 1);
  expect(await ok(homeowner.post('/geocode', { ...unplaced, line1: 'The old mill' }))).toEqual({ pin: null });
  vi.spyOn(t.deps.geocoder, 'locate').mockRejectedValue(new Error('down'));
  expect((await homeowner.post('/geocode', unplaced)).body.error.code).toBe('geocoder_unavailable');
});

describe('a yard imported with no pin', () => {
  async function imported(changes = {}) {
    const owner = await t.aHomeowner();
    const { id } = await t.deps.db.transaction((tx) =>
      insertYard(tx, t.deps, owner.id, { ...unplaced, ...changes }),
    );
    return { owner, id, read: () => readYard(t.deps.db, id) };
  }

  it('is placed in the background, after an outage too', async () => {
    const yard = await imported();
    vi.spyOn(t.deps.geocoder, 'locate').mockRejectedValueOnce(new Error('down'));
    await t.settle();
    expect((await yard.read()).lat).toBeNull();
    await t.advanceHours(1);
    expect(await yard.read()).toMatchObject({ lat: expect.closeTo(30.27, 1), timeZone: 'America/Chicago' });
  });

  it('stays unplaced if it is not found, and is looked up again only once corrected', async () => {
    const yard = await imported({ line1: 'Alder Lane' });
    const locate = vi.spyOn(t.deps.geocoder, 'locate');
    await t.settle();
    await t.advanceHours(2);
    expect([locate.mock.calls.length, (await yard.read()).lat]).toEqual([1, null]);
    await ok(yard.owner.patch(`/yards/${yard.id}`, { line1: '418 Alder Lane' }));
    await t.settle();
    expect((await yard.read()).timeZone).toBe('America/Chicago');
  });

  it('keeps a pin that was placed by hand while the geocoder was thinking', async () => {
    const yard = await imported();
    vi.spyOn(t.deps.geocoder, 'locate').mockImplementation(async () => {
      await ok(yard.owner.patch(`/yards/${yard.id}`, { lat: 30.1, lng: -97.9 }));
      return { lat: 30.3, lng: -97.7 };
    });
    await t.settle();
    expect(await yard.read()).toMatchObject({ lat: 30.1, lng: -97.9 });
  });
});

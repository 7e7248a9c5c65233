import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { yards } from '../../types/tables/yards.ts';

const t = useTestServer({ replans: false });

const agentFor = async (customer) => {
  const agent = await t.anAgent();
  return { agent, acting: t.client(agent.token, { 'x-customer-id': customer.id }) };
};

test('refuses a state that is not the ZIP’s, naming both, on a new yard and on a change', async () => {
  const pat = await t.aCustomer();
  const message = 'ZIP 78704 is in Texas, not Oregon';
  for (const reply of [
    await pat.post('/yards', { ...austinYard, region: 'OR' }),
    await pat.patch(`/yards/${pat.yard.id}`, { region: 'oregon' }),
  ]) {
    expect(reply).toMatchObject({ status: 400, body: { error: { message, fields: { region: message } } } });
  }
  const { body } = await pat.patch(
    `/yards/${pat.yard.id}`,
    { postalCode: '97301' },
    { 'accept-language': 'es' },
  );
  expect(body.error.message).toBe('El código postal 97301 es de Oregon, no de Texas');
  expect((await ok(pat.get('/yards'))).items).toMatchObject([{ region: 'TX', postalCode: '78704' }]);
});

test('fills the state from the ZIP, and asks for it where the ZIP tells none', async () => {
  const pat = await t.aHomeowner();
  const stateless = { ...austinYard, region: undefined };
  expect(await ok(pat.post('/yards', stateless))).toMatchObject({ region: 'TX', rateBasisPoints: 825 });
  const { body } = await pat.post('/yards', { ...stateless, postalCode: '56800' });
  expect(body.error.fields.region).toContain('no state with ZIP 56800');
  await ok(pat.post('/yards', { ...austinYard, postalCode: '56800' }));
});

test('lets only an agent overrule it, and only on purpose', async () => {
  const pat = await t.aHomeowner();
  const { agent, acting } = await agentFor(pat);
  const fortCampbell = { ...austinYard, region: 'TN', postalCode: '42223', lat: 36.63, lng: -87.46 };
  expect((await pat.post('/yards', { ...fortCampbell, overruleState: true })).status).toBe(403);
  expect((await acting.post('/yards', fortCampbell)).status).toBe(400);

  const yard = await ok(acting.post('/yards', { ...fortCampbell, overruleState: true }));
  expect(yard).toMatchObject({ region: 'TN', zipCheck: 'overruled' });
  await ok(pat.patch(`/yards/${yard.id}`, { ...fortCampbell, gateNotes: 'Side gate' }));
  expect((await pat.patch(`/yards/${yard.id}`, { region: 'OR' })).status).toBe(400);
  expect((await pat.patch(`/yards/${yard.id}`, { region: 'OR', overruleState: true })).status).toBe(403);
  expect((await ok(agent.get('/office/counts'))).statesToCheck).toBe(0);
});

test.each([
  ['its state is mended', { region: 'OR' }, { region: 'TX' }, 'agrees'],
  ['its ZIP is mended', { postalCode: '97301' }, { postalCode: '78704' }, 'agrees'],
  ['an agent vouches for it', { postalCode: '73949' }, { overruleState: true }, 'overruled'],
])(
  'lists an older yard in the wrong state for the office until %s, open order or not',
  async (_, stored, change, zipCheck) => {
    const pat = await t.aCustomer();
    const { agent, acting } = await agentFor(pat);
    const { id } = pat.yard;
    await pat.book();
    await t.deps.db
      .update(yards)
      .set({ ...stored, zipCheck: null })
      .where(eq(yards.id, id));
    await t.settle();

    expect(await ok(pat.patch(`/yards/${id}`, { gateNotes: 'Code 12' }))).toMatchObject(stored);
    expect((await ok(agent.get('/office/counts'))).statesToCheck).toBe(1);
    expect((await ok(agent.get('/office/states-to-check'))).items).toMatchObject([
      { id, customer: { id: pat.id } },
    ]);

    expect(await ok(acting.patch(`/yards/${id}`, change))).toMatchObject({ region: 'TX', zipCheck });
    expect((await ok(agent.get('/office/states-to-check'))).items).toEqual([]);
  },
);

test('takes another spelling of the street under an open order, and no other street', async () => {
  const pat = await t.aCustomer({ yard: { line1: '12 N. Oak St' } });
  const path = `/yards/${pat.yard.id}`;
  expect(await ok(pat.get(`${path}/use`))).toEqual({ hasOpenOrder: false });
  await pat.book();
  expect(await ok(pat.get(`${path}/use`))).toEqual({ hasOpenOrder: true });

  const respelled = { line1: '12 North Oak Street', city: 'AUSTIN' };
  expect(await ok(pat.patch(path, respelled))).toMatchObject({ ...respelled, lat: pat.yard.lat });
  for (const change of [
    { line1: '14 North Oak Street' },
    { line1: '12 North Oak Ave' },
    { postalCode: '78745' },
  ]) {
    expect((await pat.patch(path, change)).body.error.code).toBe('yard_has_open_order');
  }
  expect((await (await t.aHomeowner()).get(`${path}/use`)).status).toBe(404);
});

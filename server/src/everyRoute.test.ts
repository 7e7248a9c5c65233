import { routes } from '@lawn/domain/types/routes/table';
import { constantFrom, oneof, record, sample, string, tuple } from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test, vi } from 'vitest';
import { aPhoto } from '../test/demoJourney.ts';
import { inputsFor, type KnownValues } from '../test/inputsFor.ts';
import { operationsIn, type Operation } from '../test/operations.ts';
import { austinYard, ok, useTestServer } from '../test/useTestServer.ts';
import { createSession } from './services/auth/sessions.ts';

const t = useTestServer();
const { FUZZ_SEED = 1, FUZZ_RUNS = 10 } = process.env;

let operations: Operation[];
beforeAll(async () => void (operations = operationsIn(await ok(t.anonymous.get('/openapi.json')))));

const roles = ['homeowner', 'mower', 'agent'];
const rolesFor = ({ access }: Operation) =>
  access === 'customer'
    ? ['homeowner']
    : access === 'owner'
      ? ['agent']
      : Array.isArray(access)
        ? access
        : roles;

test('the server serves the table of routes, no more and no less', () => {
  const served = operations.map(({ name }) => name.replace(/\{(\w+)\}/g, ':$1'));
  expect(served.sort()).toEqual(Object.keys(routes).sort());
});

test('every route has decided who may call it, and only these are open to anyone', () => {
  expect(operations.filter(({ access }) => !access)).toEqual([]);
  const open = operations.filter(({ access, path }) => access === 'public' && !path.startsWith('/demo'));
  expect(open.map(({ name }) => name).sort()).toEqual([
    'GET /brand',
    'GET /brand/logo',
    'GET /card-form',
    'GET /health',
    'GET /health/live',
    'GET /openapi.json',
    'POST /auth/otp',
    'POST /auth/signin',
    'POST /auth/signup',
    'POST /webhooks/braintree',
  ]);
});

test('every other route answers 401 to a stranger and 403 to the wrong role', async () => {
  const people = { homeowner: await t.aHomeowner(), mower: await t.aMower(), agent: await t.anAgent() };
  const wrong = [];
  for (const operation of operations.filter(({ access }) => access !== 'public')) {
    const refused = roles.filter((role) => !rolesFor(operation).includes(role));
    for (const who of ['stranger', ...refused]) {
      const call = (people[who] ?? t.anonymous)[operation.method.toLowerCase()];
      const { status } = await call(operation.path.replace(/\{\w+\}/g, randomUUID()));
      if (status !== (who === 'stranger' ? 401 : 403))
        wrong.push(`${operation.name} answered ${status} to a ${who}`);
    }
  }
  expect(wrong).toEqual([]);
});

/** People and records in every state that a route might act on. */
async function populate() {
  const [agent, homeowner] = [await t.anAgent(), await t.aCustomer()];
  const mower = await t.aMower();
  const orders = [];
  for (const day of [2, 3, 4, 5, 6, 7]) orders.push((await homeowner.book({ serviceByDate: t.day(day) })).id);
  for (const id of orders) await ok(agent.post(`/orders/${id}/assign`, { mowerId: mower.id }));
  await t.finish(mower, orders[0]);
  await t.finish(mower, orders[1]);
  await ok(mower.post(`/orders/${orders[2]}/start`, {}));
  const photo = await ok(
    mower.post(`/orders/${orders[2]}/photos?kind=before`, await aPhoto(), { 'content-type': 'image/jpeg' }),
  );
  const plan = await ok(
    homeowner.post('/plans', homeowner.booking({ everyWeeks: 1, serviceByDate: t.day(9) })),
  );
  const ticket = await ok(
    homeowner.post('/tickets', { subject: 'Gate', category: 'other', message: 'It sticks' }),
  );
  const spareYard = await ok(homeowner.post('/yards', austinYard));
  const spareCard = await ok(homeowner.post('/payment-methods', { nonce: 'fake-valid-amex-nonce' }));
  await t.standIn.setMode('decline');
  orders.push(
    (await homeowner.post('/orders/confirm', homeowner.booking({ serviceByDate: t.day(8) }))).body.order.id,
  );
  await t.standIn.setMode('approve');
  await t.settle();

  /** By the part of a path that comes before the id. */
  const ids = {
    orders,
    photos: [photo.id],
    plans: [plan.id],
    tickets: [ticket.id],
    yards: [homeowner.yard.id, spareYard.id],
    'payment-methods': [homeowner.card.id, spareCard.id],
    customers: [homeowner.id, (await t.aHomeowner()).id],
    agents: [(await t.anAgent({ isOwner: false })).id],
    mowers: [(await t.aMower()).id],
  };
  const days = [-1, 0, 1, 2, 3, 10, 30].map(t.day);
  const known: KnownValues = {
    ...Object.fromEntries(
      Object.entries({ ...austinYard, ...homeowner.booking() }).map(([field, value]) => [field, [value]]),
    ),
    ...{ uuid: Object.values(ids).flat(), orderId: orders, mowerId: [mower.id], customerId: ids.customers },
    ...{ date: days, serviceByDate: days, nonce: ['fake-valid-nonce'], timeZone: ['America/Denver'] },
    ...{ email: ['one@example.com', 'two@example.com'], phone: ['512 555 0142'], amountCents: [100, 4330] },
  };
  return { people: { homeowner, mower, agent }, ids, known };
}

/** Reading comes first, and what removes things or changes everyone's prices and hours comes last. */
const harm = ({ method, path }: Operation) =>
  [
    method !== 'GET',
    /cancel|end|close|deactivate|rain/.test(path),
    /PUT|DELETE/.test(method),
    method === 'DELETE' && path === '/me',
  ].lastIndexOf(true);

test('no input makes a route fail with a 500, or a job fail afterwards', { timeout: 600_000 }, async () => {
  const { people, ids, known } = await populate();
  using logged = vi.spyOn(t.deps.log, 'error');
  const [faults, succeeded] = [[], new Set()];

  for (const operation of operations
    .filter(({ path }) => !path.startsWith('/demo'))
    .toSorted((a, b) => harm(a) - harm(b))) {
    const parts = operation.path.split('/').map((part, index, all) => {
      if (!part.startsWith('{')) return constantFrom(part);
      const fitting = constantFrom(...(ids[all[index - 1]] ?? known.uuid));
      return oneof(
        { weight: 9, arbitrary: fitting },
        constantFrom(...known.uuid),
        string({ minLength: 1 }).map(encodeURIComponent),
      );
    });
    const requests = record({
      role: constantFrom(...rolesFor(operation)),
      path: tuple(...parts).map((each) => each.join('/')),
      query: inputsFor(operation.query, known),
      body:
        operation.method === 'GET'
          ? constantFrom(undefined)
          : inputsFor(operation.body ?? { type: 'object' }, known),
    });

    for (const { role, path, query, body } of await sample(requests, {
      seed: Number(FUZZ_SEED),
      numRuns: Number(FUZZ_RUNS),
      unbiased: true,
    })) {
      // An earlier request may have signed this person out.
      const token = await createSession(t.deps.db, { id: people[role].id, role }, t.deps.clock.now());
      const search = new URLSearchParams(
        Object.entries(query ?? {}).map(([name, value]) => [
          name,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]),
      );
      const call = t.client(token, { 'content-type': 'application/json' })[operation.method.toLowerCase()];
      const { status } = await call(`${path}?${search}`, JSON.stringify(body));
      if (status < 300) succeeded.add(operation.name);
      if (status >= 500)
        faults.push(`${status} ${operation.method} ${path}?${search} ${JSON.stringify(body)}`.slice(0, 600));
    }
  }

  await t.advanceHours(24);
  expect(faults).toEqual([]);
  expect(logged.mock.calls).toEqual([]);
  // Inputs that were all turned away at the door would prove little.
  expect(succeeded.size).toBeGreaterThan(operations.length * 0.6);
});

import { addDays, dayAt } from '@lawn/domain/services/days';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { createUser } from '../src/services/auth/createUser.ts';
import { createSession } from '../src/services/auth/sessions.ts';
import { runDueWork } from '../src/services/background/runWork.ts';
import { createMower } from '../src/services/dispatch/team/createMower.ts';
import { servicePrices, taxRates } from '../src/types/tables/pricing.ts';
import { startTestServer } from './startTestServer.ts';

/** A Monday, 10 am in Austin. */
const monday = '2027-05-03T15:00:00Z';

export const austinYard = {
  line1: '418 Alder Lane',
  city: 'Austin',
  region: 'TX',
  postalCode: '78704',
  lat: 30.245,
  lng: -97.765,
  sizeTier: 'small',
};

const smallPrices = { mow: 3000, weed_eat: 1200, edge: 1000, blow: 800 };

async function seedPrices(db) {
  const rows = ['small', 'medium', 'large'].flatMap((sizeTier, size) =>
    Object.entries(smallPrices).map(([serviceCode, cents]) => ({
      serviceCode,
      sizeTier,
      priceCents: cents * (1 + size / 2),
      active: true,
      minutes: (serviceCode === 'mow' ? 30 : 10) * (1 + size / 2),
    })),
  );
  await db.insert(servicePrices).values(rows);
  await db.insert(taxRates).values([
    { region: 'TX', rateBasisPoints: 825 },
    { region: 'OR', rateBasisPoints: 0 },
  ]);
}

/** The body of a reply that must have succeeded. */
export async function ok(reply) {
  const { status, body } = await reply;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/**
 * One server for a test file, with prices and tax rates (TX 8.25%, OR 0%) and nobody in it.
 * Nothing runs in the background: `settle` and `advanceHours` do what is due. Without `replans`, jobs still get a
 * Mower and a day, but routes are never searched, which is most of what moving the clock costs.
 */
export function useTestServer({ now = monday, prices = true, replans = true } = {}) {
  let started: Awaited<ReturnType<typeof startTestServer>>;

  beforeAll(async () => {
    started = await startTestServer({ now });
    if (!replans)
      started.areas = started.areas.map((area) => ({ ...area, jobs: { ...area.jobs, replan: undefined } }));
    if (prices) await seedPrices(started.deps.db);
  });
  beforeEach(async () => {
    started.controls.standIn.setFaultHook(null);
    await started.controls.standIn.setMode('approve');
  });
  afterAll(() => started?.stop());

  /** Calls under `/api` that resolve with `{status, body, headers}`. */
  function client(token?: string, always = {}) {
    const call =
      (method) =>
      async (path: string, payload?: unknown, headers = {}) => {
        const authorization = token ? { authorization: `Bearer ${token}` } : {};
        const reply = await started.server.inject({
          method,
          url: `/api${path}`,
          payload,
          headers: { ...authorization, ...always, ...headers },
        });
        const isJson = String(reply.headers['content-type']).includes('json');
        return { status: reply.statusCode, body: isJson ? reply.json() : reply.body, headers: reply.headers };
      };
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }

  async function person(role, name, overrides = {}) {
    const { deps } = started;
    const details = {
      role,
      name,
      email: `${role}-${randomUUID()}@example.com`,
      confirmed: true,
      ...overrides,
    };
    const user = await deps.db.transaction((tx) => createUser(tx, deps, details));
    const token = await createSession(deps.db, user, deps.clock.now());
    return { id: user.id, email: user.email, token, ...client(token) };
  }

  const t = {
    get deps() {
      return started.deps;
    },
    get server() {
      return started.server;
    },
    get controls() {
      return started.controls;
    },
    get standIn() {
      return started.controls.standIn;
    },
    client,
    anonymous: client(),
    settle: () => runDueWork(started.deps, started.areas),
    async advanceHours(hours: number) {
      await started.controls.clock.advanceHours(hours);
      await t.settle();
    },
    /** The day in Austin, `offset` days from now. */
    day: (offset = 0) => addDays(dayAt(started.deps.clock.now(), 'America/Chicago'), offset),

    anAgent: (overrides = {}) => person('agent', 'Avery Agent', { isOwner: true, ...overrides }),
    async aMower(profile = {}, overrides = {}) {
      const mower = await person('mower', 'Morgan Mower', overrides);
      await started.deps.db.transaction((tx) =>
        createMower(tx, mower.id, { base: { lat: 30.25, lng: -97.75 }, ...profile }),
      );
      return mower;
    },
    aHomeowner: (overrides = {}) => person('homeowner', 'Harper Homeowner', overrides),

    /** A homeowner with a Small yard in Austin and a card. `booking()` is a confirm body for mowing and edging, $43.30. */
    async aCustomer({ yard: yardOverrides = {}, nonce = 'fake-valid-nonce', ...overrides } = {}) {
      const homeowner = await t.aHomeowner(overrides);
      const yard = await ok(homeowner.post('/yards', { ...austinYard, ...yardOverrides }));
      const card = await ok(homeowner.post('/payment-methods', { nonce }));
      const booking = (changes = {}) => ({
        yardId: yard.id,
        services: ['mow', 'edge'],
        serviceByDate: t.day(3),
        paymentMethodId: card.id,
        expectedTotalCents: 4330,
        ...changes,
      });
      const book = (changes = {}) => ok(homeowner.post('/orders/confirm', booking(changes)));
      return { ...homeowner, yard, card, booking, book };
    },

    /** Starts and completes an order as its Mower or an agent. */
    async finish(by, orderId: string, body = {}) {
      await ok(by.post(`/orders/${orderId}/start`, {}));
      return ok(by.post(`/orders/${orderId}/complete`, body));
    },

    /** The processor's own view of an order, as lines like `sale authorized 4330`. */
    ledger: async (orderId: string) =>
      (await t.standIn.ledger(orderId)).map(
        ({ type, status, amountCents }) => `${type} ${status} ${amountCents}`,
      ),
  };
  return t;
}

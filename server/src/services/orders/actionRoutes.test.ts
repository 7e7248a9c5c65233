import { nextStatus, rolesFor } from '@lawn/domain/services/orderTransitions';
import { orderStatusSchema } from '@lawn/domain/types/order';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { orders } from '../../types/tables/orders.ts';

const t = useTestServer();
let people, strangers, order;

beforeAll(async () => {
  people = { homeowner: await t.aCustomer(), mower: await t.aMower(), agent: await t.anAgent() };
  order = await people.homeowner.book();
  await t.settle();
  strangers = { homeowner: await t.aCustomer(), mower: await t.aMower() };
});

const actions = {
  pay: () => ['pay', { paymentMethodId: people.homeowner.card.id, expectedTotalCents: 4330 }],
  cancel: () => ['cancel', {}],
  reschedule: () => ['reschedule', { serviceByDate: t.day(9) }],
  on_my_way: () => ['on-my-way', {}],
  start: () => ['start', {}],
  complete: () => ['complete', {}],
  weather_delay: () => ['weather-delay', {}],
  no_access: () => ['no-access', { cause: 'locked_gate' }],
  rate: () => ['rating', { stars: 5 }],
  tip: () => ['tip', { amountCents: 500, paymentMethodId: people.homeowner.card.id }],
  refund: () => ['refunds', { amountCents: 100, reason: 'Goodwill' }],
  write_off: () => ['write-off', { reason: 'Goodwill' }],
};

async function statusOf(person, action) {
  const [path, body] = actions[action]();
  return (await person.post(`/orders/${order.id}/${path}`, body)).status;
}

it.each(Object.keys(actions))(
  'refuses %s to nobody, a stranger, the wrong role and the wrong status',
  async (action) => {
    const roles = rolesFor(action as never);
    expect(await statusOf(t.anonymous, action)).toBe(401);
    for (const role of roles.filter((name) => name !== 'agent'))
      expect(await statusOf(strangers[role], action)).toBe(404);

    for (const status of orderStatusSchema.options) {
      await t.deps.db.update(orders).set({ status }).where(eq(orders.id, order.id));
      for (const role of ['homeowner', 'mower', 'agent'] as const) {
        if (nextStatus(status, action as never, role)) continue;
        expect(await statusOf(people[role], action), `${role} on ${status}`).toBe(
          roles.includes(role) ? 409 : 403,
        );
      }
    }
  },
);

it('shows an order to its customer, its Mower and agents, and to nobody else', async () => {
  for (const person of Object.values<any>(people))
    expect((await ok(person.get(`/orders/${order.id}`))).id).toBe(order.id);
  for (const person of Object.values<any>(strangers))
    expect((await person.get(`/orders/${order.id}`)).status).toBe(404);
  expect((await people.agent.get('/orders/not-an-id')).status).toBe(404);
  expect((await ok(strangers.homeowner.get('/orders'))).items).toEqual([]);
  expect((await ok(strangers.mower.get('/jobs'))).items).toEqual([]);
  expect((await people.mower.get('/orders')).status).toBe(403);
  expect((await people.homeowner.get('/jobs')).status).toBe(403);
});

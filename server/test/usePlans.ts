import { afterEach } from 'vitest';
import { ok } from './useTestServer.ts';

/** Makes weekly plans for new customers, and ends them after each test so that moving the clock stays quick. */
export function usePlans(t) {
  const live = [];
  afterEach(async () => {
    for (const { customer, path } of live.splice(0)) await customer.post(`${path}/end`, {});
  });

  async function aPlan(changes = {}, who = {}) {
    const customer = await t.aCustomer(who);
    const plan = await ok(customer.post('/plans', customer.booking({ everyWeeks: 1, ...changes })));
    const path = `/plans/${plan.id}`;
    live.push({ customer, path });
    return {
      customer,
      plan,
      path,
      orders: async () => (await ok(customer.get('/orders'))).items.reverse(),
      read: () => ok(customer.get(path)),
      act: (action, body = {}) => customer.post(`${path}/${action}`, body),
    };
  }
  return {
    aPlan,
    datesOf: (plan) => plan.visits.map((visit) => visit.serviceByDate),
    days: (...offsets) => offsets.map((offset) => t.day(offset)),
  };
}

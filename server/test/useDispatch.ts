import { afterEach, beforeEach } from 'vitest';
import { dispatchState, forecastCells, forecasts, rainedOutDays } from '../src/types/tables/dispatch.ts';
import { readOutbox } from '../src/services/notifications/readOutbox.ts';
import { instantOf, addDays, weekdayOf } from '@lawn/domain/services/days';
import { ok, useTestServer } from './useTestServer.ts';

/** A test server on which each test starts on a Monday at 10 am in Austin, in dry weather, with no Mower or job. */
export function useDispatch() {
  const t = useTestServer();
  const d = {
    t,
    agent: null as any,
    rainChances: {} as Record<string, number>,

    async advanceTo(day: string, hour: number) {
      const ms = instantOf(day, 'America/Chicago', hour).getTime() - t.deps.clock.now().getTime();
      await t.advanceHours(ms / 3_600_000);
    },

    /** The order as the office sees it, once all that was due has run. */
    async read(order: { id: string }) {
      await t.settle();
      return ok(d.agent.get(`/orders/${order.id}`));
    },

    /** A new customer's order, slotted in. It takes 40 minutes. */
    async aJob({ yard = {}, by = 3 } = {}) {
      const customer = await t.aCustomer({ yard });
      const order = await customer.book({ serviceByDate: t.day(by) });
      booked.push(order.id);
      return { ...(await d.read(order)), customer };
    },

    async assign(order: { id: string }, mower: { id: string }, plannedDate?: string) {
      return ok(d.agent.post(`/orders/${order.id}/assign`, { mowerId: mower.id, plannedDate }));
    },

    async replan() {
      await ok(d.agent.post('/replan', {}));
      await t.settle();
      return (await ok(d.agent.get('/replan'))).last;
    },

    /** The subjects of someone's emails that match, oldest first. */
    async mailTo(person: { email: string }, pattern: RegExp) {
      const sent = await readOutbox(t.deps.db, person.email);
      return sent
        .flatMap(({ channel, subject }) => (channel === 'email' && pattern.test(subject) ? subject : []))
        .reverse();
    },
  };
  let booked: string[] = [];

  beforeEach(async () => {
    d.rainChances = {};
    t.deps.weather.rainChances = async () => d.rainChances;
    t.deps.takesNewOrders = undefined;
    await d.advanceTo(addDays(t.day(), 7 - ((weekdayOf(t.day()) + 6) % 7)), 10);
    d.agent = await t.anAgent();
  });

  afterEach(async () => {
    for (const id of booked) await d.agent.post(`/orders/${id}/cancel`, {});
    booked = [];
    for (const { id } of (await ok(d.agent.get('/mowers'))).items)
      await d.agent.post(`/mowers/${id}/deactivate`, {});
    for (const table of [forecasts, forecastCells, rainedOutDays]) await t.deps.db.delete(table);
    await t.deps.db.update(dispatchState).set({ replanDueAt: null });
  });
  return d;
}

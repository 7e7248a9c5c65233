import { weekdayOf } from '@lawn/domain/services/days';
import { expect, it } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer({ now: '2027-04-05T15:00:00Z', replans: false });

it('charges a weekly plan exactly right through a season of rain, a skip, a price rise and an expired card', async () => {
  const [mower, agent] = [await t.aMower(), await t.anAgent()];
  const customer = await t.aCustomer({ nonce: 'test-1111-7-2027-season' });
  const plan = await ok(
    customer.post('/plans', customer.booking({ everyWeeks: 1, serviceByDate: '2027-04-08' })),
  );
  const path = `/plans/${plan.id}`;
  const jobsDue = async () =>
    (await ok(mower.get('/jobs'))).items.filter((job) => job.serviceByDate <= t.day());

  const happenings = {
    '2027-04-22': async () => ok(mower.post(`/orders/${(await jobsDue())[0].id}/weather-delay`, {})),
    '2027-05-08': () => ok(customer.post(`${path}/skip`, {})),
    '2027-06-10': () => ok(agent.put('/prices', { serviceCode: 'mow', sizeTier: 'small', priceCents: 3500 })),
    '2027-06-12': () => ok(customer.patch(path, { expectedTotalCents: 4871 })),
    '2027-07-31': async () => {
      const [{ id }] = (await ok(mower.get('/jobs'))).items;
      await ok(agent.post(`/orders/${id}/assign`, { mowerId: mower.id, plannedDate: '2027-08-05' }));
    },
    // The card was good through July, so this visit's hold is declined. It is done two days late.
    '2027-08-05': async () => {
      expect(await ok(customer.get(path))).toMatchObject({ status: 'paused', pauseReason: 'card_declined' });
      const card = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
      await ok(customer.patch(path, { paymentMethodId: card.id }));
    },
    '2027-09-18': () => ok(customer.post(`${path}/end`, {})),
  };

  while (t.day() < '2027-09-25') {
    await happenings[t.day()]?.();
    for (const job of await jobsDue()) await t.finish(mower, job.id);
    // A session ends after sixty days unused.
    for (const person of [agent, customer]) await ok(person.get('/me'));
    // Visits fall on Thursdays, and are booked on the Saturdays before.
    await t.advanceHours(24 * { 1: 3, 4: 2, 6: 5 }[weekdayOf(t.day())]);
  }

  // 24 Thursdays from April 8 to September 16. Eleven are booked before the yes, less the skip; 13 come after.
  const taken = (await t.standIn.ledger())
    .filter(({ status }) => status === 'settled')
    .map((sale) => sale.amountCents);
  expect(taken).toEqual([...Array(10).fill(4330), ...Array(13).fill(4871)]);
  // The skipped visit and the one after the end were never held.
  const untaken = (await t.standIn.ledger()).filter(({ status }) => status !== 'settled');
  expect(untaken.map(({ status }) => status)).toEqual(['processor_declined']);

  const visits = (await ok(customer.get('/orders'))).items.filter((order) => order.status === 'completed');
  expect(visits.reduce((sum, order) => sum + order.billedTotalCents, 0)).toBe(106_623);
  expect(visits.filter((order) => order.rescheduleCount > 0)).toHaveLength(1);
  expect(visits.map((order) => order.serviceByDate)).toContain('2027-04-29');
}, 180_000);

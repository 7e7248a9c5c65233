import { chargedCents, refundedCents } from '@lawn/domain/services/reportFigures';
import { stateNames } from '@lawn/domain/types/address';
import { describe, expect, test, vi } from 'vitest';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { users } from '../../types/tables/auth.ts';
import { outbox } from '../../types/tables/notifications.ts';
import { orders } from '../../types/tables/orders.ts';
import { servicePrices, taxRates } from '../../types/tables/pricing.ts';
import { billOf } from '../orders/settling/moneyTurn.ts';
import { readMoney } from '../payments/money.ts';
import { needsEveningHold, needsLateCharge, stepsOwed } from '../payments/steps.ts';
import { reconcile } from '../reconciliation/reconcile.ts';
import { seedDemo } from './seedDemo.ts';

const signIn = async (t, role) => {
  const credentials = { email: `${role}@example.com`, password: 'green-grass-demo' };
  return t.client((await ok(t.anonymous.post('/auth/signin', credentials))).token);
};

describe('the empty demo', () => {
  const t = useTestServer({ prices: false });

  test('a seed that is cut short leaves nothing behind', async () => {
    const now = vi.spyOn(t.deps.clock, 'now').mockImplementation(() => {
      throw new Error('Cut short');
    });
    await expect(seedDemo(t.deps, { empty: true })).rejects.toThrow('Cut short');
    now.mockRestore();
    expect(await t.deps.db.$count(servicePrices)).toBe(0);
  });

  test('two processes seed it once, with prices, every state and three accounts', async () => {
    await Promise.all([seedDemo(t.deps, { empty: true }), seedDemo(t.deps, { empty: true })]);
    await seedDemo(t.deps, { empty: false });

    expect(await t.deps.db.$count(users)).toBe(3);
    expect(await t.deps.db.$count(orders)).toBe(0);
    const rates = Object.fromEntries(
      (await t.deps.db.select().from(taxRates)).map((rate) => [rate.region, rate.rateBasisPoints]),
    );
    expect(Object.keys(rates).sort()).toEqual(Object.keys(stateNames).sort());
    expect(rates).toMatchObject({ OR: 0, TX: 825, MN: 687.5, NY: 887.5 });

    const { items } = await ok((await signIn(t, 'homeowner')).get('/prices'));
    expect(items).toHaveLength(12);
    expect(items.filter(({ sizeTier }) => sizeTier === 'small').map(({ priceCents }) => priceCents)).toEqual([
      3000, 1200, 1000, 800,
    ]);
  });
});

describe('the made-up town, seeded on a Sunday', () => {
  const t = useTestServer({ prices: false, now: '2027-05-09T16:00:00Z' });

  test('is seeded without a word to anyone, and agrees with the processor', { timeout: 60_000 }, async () => {
    await seedDemo(t.deps, { empty: false });
    expect(await t.deps.db.$count(outbox)).toBe(0);

    const report = await reconcile(t.deps, new Date('2027-03-01'));
    expect(report.compared).toBeGreaterThan(400);
    expect(report).toMatchObject({ differences: [], inProgress: 0 });
  });

  test('by the real rules, no order owes the processor a call, and one has a payment due', async () => {
    const now = t.deps.clock.now();
    const all = await t.deps.db.select().from(orders);
    for (const order of all) {
      const [bill, money] = [billOf(order), await readMoney(t.deps.db, order.id)];
      expect(stepsOwed(bill, money, now)).toEqual([]);
      expect(needsEveningHold(bill, money, now) || needsLateCharge(bill, money)).toBe(false);
    }
    expect(all.filter((order) => order.paymentDueCents > 0)).toHaveLength(1);
  });

  test("its reports add up to the processor's own ledger", async () => {
    const { totals } = await ok((await signIn(t, 'agent')).get(`/reports?from=${t.day(-60)}`));
    const taken = (await t.standIn.ledger()).filter(({ status }) =>
      ['settled', 'submitted_for_settlement'].includes(status),
    );
    const centsOf = (type) =>
      taken.filter((item) => item.type === type).reduce((sum, item) => sum + item.amountCents, 0);
    expect(chargedCents(totals)).toBe(centsOf('sale'));
    expect(refundedCents(totals)).toBe(centsOf('credit'));
    expect(totals.refunds).toBe(3);
  });

  test('the Mower has a route today, and a job on it can be charged', async () => {
    const mower = await signIn(t, 'mower');
    const { stops } = await ok(mower.get('/route'));
    expect(stops).toHaveLength(6);
    await t.finish(mower, stops[0].id);
    expect(await t.ledger(stops[0].id)).toEqual(['sale submitted_for_settlement 4330']);
  });

  test('the homeowner can book at once', async () => {
    const homeowner = await signIn(t, 'homeowner');
    const [yard] = (await ok(homeowner.get('/yards'))).items;
    const [card] = (await ok(homeowner.get('/payment-methods'))).items;
    const booking = {
      yardId: yard.id,
      services: ['mow', 'edge'],
      serviceByDate: t.day(20),
      paymentMethodId: card.id,
      expectedTotalCents: 4330,
    };
    expect(await ok(homeowner.post('/orders/confirm', booking))).toMatchObject({ status: 'scheduled' });
  });
});

import { dayAt } from '@lawn/domain/services/days';
import { eq, sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { sentTo } from '../../../../test/sentTo.ts';
import { useDispatch } from '../../../../test/useDispatch.ts';
import { ok } from '../../../../test/useTestServer.ts';
import { migrationsFolder } from '../../../providers/database/migrationsFolder.ts';
import { orders } from '../../../types/tables/orders.ts';
import { payments } from '../../../types/tables/payments.ts';

// Each test starts on a Monday at 10 am in Austin. A Visa hold that the customer starts then lapses in 8 days.
const d = useDispatch();
const { t } = d;
let mower;
beforeEach(async () => void (mower = await t.aMower()));

/** A job pinned to the day `offset` days from now. */
async function aJobOn(offset: number, yard = {}) {
  const job = await d.aJob({ by: offset, yard });
  const day = t.day(offset);
  await d.assign(job, mower, day);
  return { ...job, day, eve: t.day(offset - 1), path: `/orders/${job.id}` };
}

/** Stops on the way at the moment when the first hold is voided, as a running server would. */
async function outliveFirstHold() {
  await t.advanceHours(7.5 * 24);
}

async function aDeclinedJob() {
  const job = await aJobOn(10);
  await ok(job.customer.patch('/me', { notify: false }));
  await outliveFirstHold();
  await t.standIn.setMode('decline');
  await d.advanceTo(job.eve, 18);
  await t.standIn.setMode('approve');
  return job;
}

async function payWithNewCard({ customer, path }) {
  const card = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
  return ok(customer.post(`${path}/pay`, { paymentMethodId: card.id, expectedTotalCents: 4330 }));
}

describe('a job that is further off than its hold lasts', () => {
  it('has the hold voided in time, and gets another at 6 pm before its day', async () => {
    const job = await aJobOn(28);
    await t.advanceHours(7.49 * 24);
    expect(await t.ledger(job.id)).toEqual(['sale authorized 4330']);
    await t.advanceHours(1);
    await d.advanceTo(job.eve, 17);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330']);
    expect(await d.read(job)).toMatchObject({
      status: 'scheduled',
      card: { brand: 'Visa', last4: '1111' },
      payments: [{ status: 'voided' }],
    });

    await t.advanceHours(1);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale authorized 4330']);
    await d.advanceTo(job.day, 11);
    await t.finish(mower, job.id);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 4330']);
  });

  it("counts the evening on the yard's clock", async () => {
    const salem = { city: 'Salem', region: 'OR', postalCode: '97301', lat: 44.94, lng: -123.03 };
    const customer = await t.aCustomer({ yard: salem });
    const order = await customer.book({ serviceByDate: t.day(10), expectedTotalCents: 4000 });
    const eve = t.day(9);
    await d.assign(order, mower, t.day(10));
    await outliveFirstHold();
    await d.advanceTo(eve, 19);
    expect(await t.ledger(order.id)).toEqual(['sale voided 4000']);
    await t.advanceHours(1);
    expect(await t.ledger(order.id)).toEqual(['sale voided 4000', 'sale authorized 4000']);
    await ok(customer.post(`/orders/${order.id}/cancel`, {}));
  });

  it('gets its hold at once when it is moved to today', async () => {
    const job = await aJobOn(11);
    await outliveFirstHold();
    await d.advanceTo(t.day(1), 9);
    await d.assign(job, mower, t.day());
    await t.settle();
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale authorized 4330']);
  });

  it('is charged at Complete when it is started early', async () => {
    const job = await aJobOn(11);
    await outliveFirstHold();
    await t.finish(mower, job.id);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 4330']);
  });

  it('is seen to after an upgrade from 1.0.0, which kept no expiry', async () => {
    const job = await aJobOn(11);
    const { db } = t.deps;
    await db.update(payments).set({ holdExpiresAt: null }).where(eq(payments.orderId, job.id));
    await db.update(orders).set({ holdDueAt: null }).where(eq(orders.id, job.id));
    const migration = readFileSync(join(migrationsFolder, '0017_hold_deadlines.sql'), 'utf8');
    await db.execute(sql.raw(migration.split('--> statement-breakpoint').at(-1)));
    await t.advanceHours(6.4 * 24);
    expect(await t.ledger(job.id)).toEqual(['sale authorized 4330']);
    await t.advanceHours(3);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330']);
    await d.advanceTo(job.eve, 18);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale authorized 4330']);
  });
});

describe('a hold that is still live on the evening before', () => {
  it('stays if it lasts the day', async () => {
    const job = await aJobOn(3);
    await d.advanceTo(job.day, 9);
    expect(await t.ledger(job.id)).toEqual(['sale authorized 4330']);
  });

  it('is replaced if it does not, but only once its void has gone through', async () => {
    const job = await aJobOn(8);
    t.standIn.setFaultHook(({ operation }) => (operation === 'void' ? 'unreachable' : null));
    await d.advanceTo(job.eve, 18);
    await t.advanceHours(1);
    expect(await t.ledger(job.id)).toEqual(['sale authorized 4330']);
    t.standIn.setFaultHook(null);
    await t.advanceHours(1);
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale authorized 4330']);
  });

  it('is not captured after its void was sent, which may yet arrive', async () => {
    const job = await aJobOn(8);
    let arrive;
    t.standIn.setFaultHook(({ operation }) =>
      operation === 'void' ? { late: (go) => (arrive = go) } : null,
    );
    await d.advanceTo(job.eve, 18);
    t.standIn.setFaultHook(null);
    await t.finish(mower, job.id);
    await arrive();
    expect(await t.ledger(job.id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 4330']);
  });
});

describe('an evening decline', () => {
  it('is told at once with notifications off, and keeps the Mower away', async () => {
    const job = await aDeclinedJob();
    const [mail] = await sentTo(t, job.customer.email, 'email');
    expect(mail.subject).toMatch(/^Card declined: pay by Thu, \w+ \d+, 7:00\sAM to keep your visit$/);
    expect(mail.text).toContain('$43.30 on your Visa ending in 1111');
    expect(await d.read(job)).toMatchObject({ status: 'scheduled', plannedDate: job.day, flags: [] });
    for (const action of ['on-my-way', 'start'])
      expect((await mower.post(`${job.path}/${action}`, {})).body.error.code).toBe('awaits_card');
  });

  it('costs nothing if she pays by 7 am', async () => {
    const job = await aDeclinedJob();
    await d.advanceTo(job.day, 6);
    expect(await payWithNewCard(job)).toMatchObject({ payBy: null, card: { last4: '4444' } });
    await t.advanceHours(3);
    expect(await d.read(job)).toMatchObject({ plannedDate: job.day, mowerId: mower.id, flags: [] });
    await t.finish(mower, job.id);
    expect(await t.ledger(job.id)).toEqual([
      'sale voided 4330',
      'sale processor_declined 4330',
      'sale submitted_for_settlement 4330',
    ]);
  });

  it('takes the day away at 7 am, lists the job, and gives it another once paid', async () => {
    const job = await aDeclinedJob();
    await d.advanceTo(job.day, 7);
    const waiting = { status: 'scheduled', plannedDate: null, mowerId: null, flags: ['card_declined'] };
    expect(await d.read(job)).toMatchObject(waiting);
    expect((await ok(mower.get('/jobs'))).items).toEqual([]);
    expect(await d.mailTo(job.customer, /can't come until/)).toHaveLength(1);

    await t.advanceHours(4 * 24);
    await d.replan();
    const refusal = await d.agent.post(`${job.path}/assign`, { mowerId: mower.id });
    expect(refusal.body.error.code).toBe('awaits_card');
    expect(await d.read(job)).toMatchObject(waiting);
    expect(await t.ledger(job.id)).toHaveLength(2);

    await payWithNewCard(job);
    const paid = await d.read(job);
    expect(paid).toMatchObject({ mowerId: mower.id, serviceByDate: t.day(2), payBy: null, flags: [] });
    expect(paid.plannedDate > t.day()).toBe(true);
  });

  it('is tried on the card that takes over from a removed one', async () => {
    const job = await aDeclinedJob();
    await ok(job.customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
    await ok(job.customer.delete(`/payment-methods/${job.customer.card.id}`));
    const order = await d.read(job);
    expect(order).toMatchObject({ payBy: null, plannedDate: job.day });
    expect(order.payments.at(-1)).toMatchObject({ status: 'authorized', card: { last4: '4444' } });
  });

  it('becomes payment due, with no new try, if the office has the work done anyway', async () => {
    const job = await aDeclinedJob();
    await t.finish(d.agent, job.id);
    expect(await d.read(job)).toMatchObject({ paymentDueCents: 4330, payBy: null, flags: ['payment_due'] });
    expect(await t.ledger(job.id)).toHaveLength(2);
  });

  it('is the only reason for which a scheduled job takes a payment', async () => {
    const { customer, path } = await aJobOn(10);
    await outliveFirstHold();
    const reply = await customer.post(`${path}/pay`, {
      paymentMethodId: customer.card.id,
      expectedTotalCents: 4330,
    });
    expect(reply.body.error.code).toBe('nothing_due');
  });
});

describe("a plan's later visit", () => {
  async function aLaterVisit(nonce = 'fake-valid-nonce') {
    const customer = await t.aCustomer({ nonce });
    const plan = await ok(customer.post('/plans', { ...customer.booking(), everyWeeks: 1 }));
    const newest = async () => d.read((await ok(customer.get('/orders'))).items[0]);
    await t.finish(d.agent, (await newest()).id);
    await t.advanceHours(5 * 24);
    const visit = await newest();
    const [eve, day] = [t.day(4), t.day(5)];
    await d.assign(visit, mower, day);
    const path = `/plans/${plan.id}`;
    const readPlan = () => t.settle().then(() => ok(customer.get(path)));
    const end = () => ok(customer.post(`${path}/end`, {}));
    return { customer, visit, eve, day, path, readPlan, [Symbol.asyncDispose]: end };
  }

  it('is Scheduled with nothing held until the evening before', async () => {
    await using plan = await aLaterVisit();
    const { visit } = plan;
    expect(visit).toMatchObject({ status: 'scheduled', payments: [], events: [{ to: 'scheduled' }] });
    await d.advanceTo(plan.eve, 18);
    const [hold, ...others] = (await d.read(visit)).payments;
    expect([hold.status, others]).toEqual(['authorized', []]);
    expect(dayAt(new Date(hold.holdExpiresAt), visit.timeZone)).toBe(t.day(3));
  });

  it('is charged afresh where Mastercard will not capture less than it held', async () => {
    await using plan = await aLaterVisit('fake-valid-mastercard-nonce');
    await d.advanceTo(plan.day, 9);
    await t.finish(mower, plan.visit.id, { undone: [{ serviceCode: 'edge', reason: 'Too wet' }] });
    expect(await t.ledger(plan.visit.id)).toEqual(['sale voided 4330', 'sale submitted_for_settlement 3248']);
  });

  it('follows the plan to another card', async () => {
    await using plan = await aLaterVisit();
    const card = await ok(plan.customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
    await ok(plan.customer.patch(plan.path, { paymentMethodId: card.id }));
    await d.advanceTo(plan.eve, 18);
    expect((await d.read(plan.visit)).payments).toMatchObject([{ card: { last4: '4444' } }]);
  });

  it('cannot be used to try cards past the limit, by Resume or by Change plan', async () => {
    await using plan = await aLaterVisit();
    const { customer, path, visit } = plan;
    await t.standIn.setMode('decline');
    await d.advanceTo(plan.eve, 18);
    const choice = { paymentMethodId: customer.card.id };
    const replies = [];
    for (let round = 0; round < 6; round++)
      replies.push(await customer.post(`${path}/resume`, choice), await customer.patch(path, choice));
    await t.standIn.setMode('approve');
    expect(replies[0].body.pauseReason).toBe('card_declined');
    expect(replies.slice(-2).map(({ status }) => status)).toEqual([429, 429]);
    expect((await t.ledger(visit.id)).length).toBeLessThanOrEqual(11);
  });

  it.each(['orders', 'plans'])(
    'pauses the plan on a decline, until a card given under /%s works',
    async (way) => {
      await using plan = await aLaterVisit();
      const { customer, visit } = plan;
      await t.standIn.setMode('decline');
      await d.advanceTo(plan.eve, 18);
      await t.standIn.setMode('approve');
      expect(await plan.readPlan()).toMatchObject({ status: 'paused', pauseReason: 'card_declined' });
      expect(await d.mailTo(customer, /declined/)).toHaveLength(1);

      const card = await ok(customer.post('/payment-methods', { nonce: 'fake-valid-mastercard-nonce' }));
      const choice = { paymentMethodId: card.id, expectedTotalCents: 4330 };
      await ok(customer.post(way === 'orders' ? `/orders/${visit.id}/pay` : `${plan.path}/resume`, choice));
      expect(await plan.readPlan()).toMatchObject({ status: 'active', paymentMethodId: card.id });
      expect(await d.read(visit)).toMatchObject({ status: 'scheduled', plannedDate: plan.day, payBy: null });
      expect(await t.ledger(visit.id)).toEqual(['sale processor_declined 4330', 'sale authorized 4330']);
    },
  );
});

import { forecastCell } from '@lawn/domain/services/forecastCell';
import { orderSchema } from '@lawn/domain/types/order';
import { beforeAll, describe, expect, it } from 'vitest';
import { austinYard, ok, useTestServer } from '../../../test/useTestServer.ts';
import { forecasts } from '../../types/tables/dispatch.ts';

const t = useTestServer({ replans: false });
let mower, agent;
beforeAll(async () => {
  [mower, agent] = [await t.aMower(), await t.anAgent()];
});

async function aJob(changes = {}, person = {}) {
  const customer = await t.aCustomer(person);
  const { id } = await customer.book(changes);
  await t.settle();
  return { customer, id, path: `/orders/${id}` };
}
const flagsOf = async (path) => (await ok(agent.get(path))).flags;

describe('doing the job', () => {
  it('captures the hold at Complete', async () => {
    const { customer, id, path } = await aJob();
    await t.finish(mower, id, { note: 'All done' });

    expect(await ok(customer.get(path))).toMatchObject({
      status: 'completed',
      mowerFirstName: 'Morgan',
      completionNote: 'All done',
      billedTotalCents: 4330,
      payments: [{ status: 'captured', amountCents: 4330 }],
    });
    expect(await t.ledger(id)).toEqual(['sale submitted_for_settlement 4330']);
  });

  it('charges only what was done, with its tax', async () => {
    const { id } = await aJob();
    const done = await t.finish(mower, id, { undone: [{ serviceCode: 'edge', reason: 'Car on the drive' }] });

    expect(done).toMatchObject({
      totalCents: 4330,
      billed: { subtotalCents: 3000, taxCents: 248, totalCents: 3248 },
    });
    expect(await t.ledger(id)).toEqual(['sale submitted_for_settlement 3248']);
  });

  it('voids the hold when nothing was done, and refuses a service that was never booked', async () => {
    const { id, path } = await aJob();
    const undone = (...codes) => ({
      undone: codes.map((serviceCode) => ({ serviceCode, reason: 'Flooded' })),
    });
    await ok(mower.post(`${path}/start`));

    expect((await mower.post(`${path}/complete`, undone('blow'))).status).toBe(400);
    expect((await ok(mower.post(`${path}/complete`, undone('mow', 'edge')))).paymentDueCents).toBe(0);
    expect(await t.ledger(id)).toEqual(['sale voided 4330']);
  });

  it('shows the Mower the address, gate notes, first name and phone only until the job is over', async () => {
    const { id, path } = await aJob(
      {},
      { name: 'Quinn, Harper', phone: '+15125550123', yard: { gateNotes: 'Code 4417' } },
    );
    expect((await ok(mower.get('/jobs'))).items.find((job) => job.id === id)).toMatchObject({
      yard: { line1: '418 Alder Lane', gateNotes: 'Code 4417' },
      customer: { firstName: 'Harper', phone: '+15125550123' },
    });

    const replies = [await t.finish(mower, id), await ok(mower.get(path)), await ok(mower.get('/jobs'))];
    expect(JSON.stringify(replies.slice(0, 2))).not.toMatch(/Alder|Code 4417|Harper|5550123|Visa/);
    expect(replies[2].items.map((job) => job.id)).not.toContain(id);
  });

  it('lets one of Cancel and Start win, and the money follows the winner', async () => {
    const { customer, id, path } = await aJob();
    const [cancel, start] = await Promise.all([
      customer.post(`${path}/cancel`, {}),
      mower.post(`${path}/start`, {}),
    ]);

    expect([cancel.status, start.status].sort()).toEqual([200, 409]);
    expect(await t.ledger(id)).toEqual([cancel.status === 200 ? 'sale voided 4330' : 'sale authorized 4330']);
  });
});

describe('delays', () => {
  it('passes over wet days and Sunday, and flags the third', async () => {
    const { path } = await aJob({ serviceByDate: '2027-05-06' });
    await t.deps.db.delete(forecasts);
    await t.deps.db
      .insert(forecasts)
      .values({ cell: forecastCell(austinYard), day: '2027-05-07', rainChance: 60 });
    const delay = (key) =>
      ok(mower.post(`${path}/weather-delay`, { note: 'Storms' }, { 'idempotency-key': key }));

    const saturday = {
      status: 'rescheduled',
      serviceByDate: '2027-05-08',
      rescheduleCount: 1,
      weatherNote: 'Storms',
    };
    expect(await delay('first')).toMatchObject(saturday);
    expect(await delay('first')).toMatchObject(saturday);
    expect((await delay('second')).serviceByDate).toBe('2027-05-10');
    expect(await flagsOf(path)).not.toContain('rescheduled_often');
    await delay('third');
    expect(await flagsOf(path)).toContain('rescheduled_often');
  });

  it('charges nothing when the Mower cannot get in', async () => {
    const { id, path } = await aJob();
    await ok(mower.post(`${path}/start`, {}));
    const order = await ok(mower.post(`${path}/no-access`, { cause: 'loose_dog' }));

    expect(order).toMatchObject({ status: 'rescheduled', delayCause: 'loose_dog', weatherNote: null });
    expect(await t.ledger(id)).toEqual(['sale authorized 4330']);
  });

  it('flags a job once its date has ended at the yard, until it gets a new one', async () => {
    const { customer, path } = await aJob({ serviceByDate: t.day(2) });
    await t.advanceHours(61);
    expect(await flagsOf(path)).not.toContain('overdue');
    await t.advanceHours(2);
    expect(await flagsOf(path)).toContain('overdue');

    expect((await ok(customer.post(`${path}/reschedule`, { serviceByDate: t.day(4) }))).status).toBe(
      'scheduled',
    );
    expect(await flagsOf(path)).not.toContain('overdue');
  });
});

describe('lists', () => {
  async function everyPage(person, path) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(person.get(`${path}?limit=2&cursor=${cursor}`));
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  it('pages orders newest first, each in the published shape', async () => {
    const customer = await t.aCustomer();
    const ids = [];
    for (const days of [9, 4, 6, 4, 5]) ids.unshift((await customer.book({ serviceByDate: t.day(days) })).id);

    const items = await everyPage(customer, '/orders');
    expect(items.map((order) => orderSchema.strict().parse(order).id)).toEqual(ids);
    expect((await ok(customer.get('/orders?limit=5'))).nextCursor).toBeNull();
    expect((await everyPage(agent, '/orders')).slice(0, 5)).toEqual(items);
    expect((await customer.get('/orders?limit=101')).body.error.fields.limit).toBe('Must be at most 100');
    expect((await customer.get('/orders?cursor=nonsense')).status).toBe(400);
  });

  it('pages jobs by service-by date', async () => {
    await t.settle();
    const dates = (await everyPage(mower, '/jobs')).map((job) => job.serviceByDate);
    expect(dates).toHaveLength((await ok(mower.get('/jobs'))).items.length);
    expect(dates.length).toBeGreaterThan(4);
    expect(dates).toEqual(dates.toSorted());
  });
});

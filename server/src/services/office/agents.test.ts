import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { operationsIn } from '../../../test/operations.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { readOutbox } from '../notifications/readOutbox.ts';
import { addStaff } from './addStaff.ts';

const t = useTestServer({ replans: false });

const aClerk = () => t.anAgent({ isOwner: false });
const codeOf = ({ status, body }) => `${status} ${body.error?.code ?? ''}`.trim();

async function activeOwners(by) {
  const { items } = await ok(by.get('/agents'));
  return items.filter(({ isOwner, status }) => isOwner && status !== 'deactivated').map(({ id }) => id);
}

async function anOnlyOwner() {
  const owner = await t.anAgent();
  for (const id of await activeOwners(owner))
    if (id !== owner.id) await ok(owner.post(`/agents/${id}/deactivate`));
  return owner;
}

async function aPaidOrder(owner) {
  const mower = await t.aMower({ payShareBasisPoints: 6137 });
  const { id } = await (await t.aCustomer()).book();
  await ok(owner.post(`/orders/${id}/assign`, { mowerId: mower.id }));
  await t.finish(mower, id);
  await t.settle();
  return { id, mower };
}

test("an agent who is no owner is refused by each owners' route, and these are among them", async () => {
  const clerk = await aClerk();
  const closed = operationsIn(await ok(t.anonymous.get('/openapi.json'))).filter(
    ({ access }) => access === 'owner',
  );
  for (const { method, path, name } of closed) {
    const reply = await clerk[method.toLowerCase()](path.replace(/\{\w+\}/g, randomUUID()));
    expect(codeOf(reply), name).toBe('403 owners_only');
  }
  expect(closed.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'PUT /prices',
      'PUT /tax-rates',
      'PATCH /mowers/{id}',
      'POST /agents',
      'POST /services',
    ]),
  );
});

test('every file of data is for owners alone', async () => {
  const operations = operationsIn(await ok(t.anonymous.get('/openapi.json')));
  const files = operations.filter(({ path }) => /csv|export/.test(path));
  expect(files.length).toBeGreaterThan(4);
  expect(files.filter(({ access }) => access !== 'owner')).toEqual([]);
});

test('no reply to an agent who is no owner holds pay', async () => {
  const [owner, clerk] = [await t.anAgent(), await aClerk()];
  const { id, mower } = await aPaidOrder(owner);
  await ok(owner.patch(`/mowers/${mower.id}`, { minutesPerDay: 420 }));
  const plainReads = operationsIn(await ok(t.anonymous.get('/openapi.json')))
    .filter(({ method, path, access }) => method === 'GET' && access !== 'public' && !path.includes('{'))
    .map(({ path }) => path);
  const paths = [...plainReads, `/mowers/${mower.id}`, `/orders/${id}`, `/board?day=${t.day()}`];
  // The share is 61.37%, which makes $24.55 of a $40 job.
  const pay = /payShare|payCents|payChange|mowerPay|profit|:6137\b|:2455\b/i;
  async function showingPay(by) {
    const showing = [];
    for (const path of paths) if (pay.test(JSON.stringify((await by.get(path)).body))) showing.push(path);
    return showing;
  }
  expect(await showingPay(clerk)).toEqual([]);
  expect(await showingPay(owner)).toEqual(expect.arrayContaining(['/mowers', '/reports', '/office/audit']));

  const timeOff = await ok(
    clerk.post(`/mowers/${mower.id}/time-off`, { firstDay: t.day(20), lastDay: t.day(20) }),
  );
  expect(JSON.stringify(timeOff)).not.toMatch(pay);
  expect((await ok(clerk.get('/reports'))).totals).toMatchObject({ jobs: 1, workCents: 4000 });
});

test('the command makes an owner, and an invitation makes one only when asked', async () => {
  expect((await addStaff(t.deps, { role: 'agent', name: 'Olive', email: 'olive@example.com' })).isOwner).toBe(
    true,
  );
  const owner = await t.anAgent();
  const invite = (body) => owner.post('/agents', body, { 'idempotency-key': body.email });
  const invited = await invite({ name: 'Cleo', email: 'cleo@example.com' });
  expect(invited).toMatchObject({ status: 201, body: { isOwner: false, status: 'invited' } });
  expect((await invite({ name: 'Cleo', email: 'cleo@example.com' })).body.id).toBe(invited.body.id);
  expect((await invite({ name: 'Pat', email: 'pat@example.com', isOwner: true })).body.isOwner).toBe(true);
  expect((await invite({ name: 'Olive', email: 'olive@example.com' })).status).toBe(409);
  await t.settle();
  expect(await readOutbox(t.deps.db, 'cleo@example.com')).toHaveLength(1);
});

test('a change of rights holds from the next request, and is in the audit trail', async () => {
  const [owner, clerk] = [await t.anAgent(), await aClerk()];
  await ok(owner.patch(`/agents/${clerk.id}`, { isOwner: true }));
  expect((await clerk.get('/account-names')).status).toBe(200);
  await ok(owner.patch(`/agents/${clerk.id}`, { isOwner: false }));
  expect((await clerk.get('/account-names')).status).toBe(403);
  await ok(owner.post(`/agents/${clerk.id}/deactivate`));
  expect((await clerk.get('/me')).status).toBe(401);
  expect(codeOf(await owner.post(`/agents/${clerk.id}/invite`))).toBe('409 agent_deactivated');
  expect((await ok(owner.post(`/agents/${clerk.id}/reactivate`))).status).toBe('active');

  const { items } = await ok(owner.get(`/office/audit?subjectId=${clerk.id}`));
  expect(items.map(({ action }) => action)).toEqual([
    'agent_reactivated',
    'agent_deactivated',
    'owner_removed',
    'owner_added',
  ]);
  expect((await owner.patch(`/agents/${(await t.aMower()).id}`, { isOwner: true })).status).toBe(404);
});

describe('the last owner', () => {
  test('cannot step down, be deactivated or leave, though other agents remain', async () => {
    const [owner, clerk] = [await anOnlyOwner(), await aClerk()];
    expect(codeOf(await owner.patch(`/agents/${owner.id}`, { isOwner: false }))).toBe('409 last_owner');
    expect(codeOf(await owner.post(`/agents/${owner.id}/deactivate`))).toBe('409 last_owner');
    expect((await owner.delete('/me')).status).toBe(409);
    expect(await activeOwners(clerk)).toEqual([owner.id]);
    expect((await clerk.delete('/me')).status).toBe(204);
  });

  const removals = {
    demoting: (by, other) => by.patch(`/agents/${other.id}`, { isOwner: false }),
    deactivating: (by, other) => by.post(`/agents/${other.id}/deactivate`),
    leaving: (by) => by.delete('/me'),
  };
  test.each(Object.keys(removals))('remains when two are %s at once', async (how) => {
    const [one, other, clerk] = [await anOnlyOwner(), await t.anAgent(), await aClerk()];
    const replies = await Promise.all([removals[how](one, other), removals[how](other, one)]);
    expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
    expect(await activeOwners(clerk)).toHaveLength(1);
  });
});

test("the refund limit counts an order's refunds together, and does not bind an owner", async () => {
  const [owner, clerk] = [await t.anAgent(), await aClerk()];
  const { id } = await aPaidOrder(owner);
  await t.advanceHours(24);
  const refund = async (by, amountCents) => {
    const reply = await by.post(`/orders/${id}/refunds`, { amountCents, reason: 'Missed a strip' });
    return reply.status < 300 ? 'given' : codeOf(reply);
  };
  expect(await refund(clerk, 500)).toBe('given');
  await ok(owner.put('/refund-limit', { limitCents: 2000 }));
  expect(await refund(clerk, 1501)).toBe('403 refund_limit');
  const both = await Promise.all([refund(clerk, 1500), refund(clerk, 1500)]);
  expect(both.sort()).toEqual(['403 refund_limit', 'given']);
  expect(await refund(owner, 1000)).toBe('given');
  await ok(owner.put('/refund-limit', { limitCents: null }));
  expect(await refund(clerk, 100)).toBe('given');
});

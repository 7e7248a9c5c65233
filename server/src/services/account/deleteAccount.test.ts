import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { tablesHolding } from '../../../test/tablesHolding.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { photos } from '../../types/tables/photos.ts';

const t = useTestServer();

const personal = {
  name: 'Zebulon Quillfeather',
  email: 'zq.unique@example.com',
  phone: '5125550188',
  line1: '9071 Xanadu Trail',
  line2: 'Rear cottage',
  city: 'Wimberley',
  lat: 30.251937,
  gateNotes: 'Latch sticks, keypad beside it',
  pushToken: 'token-of-zebulons-phone',
  weatherNote: 'Puddles by the koi pond',
  accessNote: 'Mastiff named Biscuit',
  completionNote: 'Left the gnome upright',
  undoneReason: 'Kayak on the walk',
  comment: 'Lovely stripes this week',
  refundReason: 'Trampled the dahlias',
  cancelReason: 'Away at a wedding',
  subject: 'About my dahlias',
  message: 'They were prize winners',
  reply: 'So sorry about those flowers',
  chat: 'Is anybody about today',
};

async function aCustomerWithAHistory(agent, mower) {
  const { name, email, line1, line2, city, lat, gateNotes } = personal;
  const pat = await t.aCustomer({
    name,
    email,
    phone: `+1${personal.phone}`,
    yard: { line1, line2, city, lat, gateNotes },
  });
  await ok(pat.patch('/me', { pushToken: personal.pushToken }));
  const order = await pat.book();
  const act = async (by, action, body = {}, headers = {}) => {
    await t.settle();
    await ok(by.post(`/orders/${order.id}/${action}`, body, headers));
  };
  await act(mower, 'weather-delay', { note: personal.weatherNote });
  await act(mower, 'no-access', { cause: 'loose_dog', note: personal.accessNote });
  await act(mower, 'start');
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
  await act(mower, 'photos?kind=after', photo, { 'content-type': 'image/jpeg' });
  await act(mower, 'complete', {
    note: personal.completionNote,
    undone: [{ serviceCode: 'edge', reason: personal.undoneReason }],
  });
  await act(pat, 'rating', { stars: 5, comment: personal.comment });
  await act(agent, 'refunds', { amountCents: 500, reason: personal.refundReason });
  await t.advanceHours(24);

  const plan = await ok(pat.post('/plans', pat.booking({ everyWeeks: 1 })));
  await ok(pat.post(`/plans/${plan.id}/pause`, {}));
  await ok(pat.post(`/orders/${(await pat.book()).id}/cancel`, { reason: personal.cancelReason }));
  const ticket = await ok(
    pat.post('/tickets', {
      subject: personal.subject,
      category: 'quality',
      orderId: order.id,
      message: personal.message,
    }),
  );
  await ok(pat.post('/chat', { body: personal.chat }));
  await t.settle();

  // One notification is left waiting for a retry, and one more with a code in the queue.
  vi.spyOn(t.deps.pusher, 'send').mockRejectedValueOnce(new Error('Push is down'));
  await ok(agent.post(`/tickets/${ticket.id}/messages`, { body: personal.reply }));
  await t.settle();
  await ok(agent.post(`/tickets/${ticket.id}/messages`, { body: personal.reply }));
  await ok(t.anonymous.post('/auth/otp', { email }));
  return { ...pat, order };
}

async function whatIsStored() {
  const stored = [];
  for (const text of [...Object.values(personal), 'Zebulon']) {
    const tables = await tablesHolding(t.deps.db, String(text));
    if (tables.length > 0) stored.push(`${text} in ${tables}`);
  }
  return stored;
}

describe('deleting an account', () => {
  it('is refused to the only agent', async () => {
    const first = await t.anAgent();
    expect((await first.delete('/me')).body.error.code).toBe('last_agent');
    const second = await t.anAgent();
    const replies = await Promise.all([first.delete('/me'), second.delete('/me')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('leaves nothing personal in any table, and keeps the books', async () => {
    const [agent, mower] = [await t.anAgent(), await t.aMower()];
    const pat = await aCustomerWithAHistory(agent, mower);
    expect(await whatIsStored()).toHaveLength(Object.keys(personal).length + 1);

    expect((await pat.delete('/me')).status).toBe(204);
    expect(await whatIsStored()).toEqual([]);
    await t.advanceHours(1);
    expect(await whatIsStored()).toEqual([]);
    expect(await t.deps.db.$count(photos)).toBe(0);
    // The processor keeps its own record of past sales, as the real one does.
    expect(await tablesHolding(t.deps.db, pat.card.processorToken)).toEqual(['public.stand_in_transactions']);

    expect((await pat.get('/me')).status).toBe(401);
    expect(await ok(agent.get(`/orders/${pat.order.id}`))).toMatchObject({
      address: null,
      totalCents: 4330,
      billed: { taxCents: 248, totalCents: 3248 },
    });
    const again = await ok(
      t.anonymous.post('/auth/signup', { name: 'Someone', email: personal.email, password: 'green grass' }),
    );
    expect((await ok(t.client(again.token).get('/orders'))).items).toEqual([]);
    await ok(mower.delete('/me'));
  });

  it("waits for a homeowner's open order and for a Mower's jobs", async () => {
    const mower = await t.aMower({ base: { lat: 30.277413, lng: -97.75 } });
    const pat = await t.aCustomer();
    const order = await pat.book();
    await t.settle();
    expect((await pat.delete('/me')).body.error.code).toBe('open_orders');
    expect((await mower.delete('/me')).body.error.code).toBe('open_jobs');

    await ok(pat.post(`/orders/${order.id}/cancel`, {}));
    expect([(await pat.delete('/me')).status, (await mower.delete('/me')).status]).toEqual([204, 204]);
    expect(await tablesHolding(t.deps.db, '30.277413')).toEqual([]);
  });

  it('and booking at the same moment never both succeed', async () => {
    const pat = await t.aCustomer();
    const replies = await Promise.all([pat.delete('/me'), pat.post('/orders/confirm', pat.booking())]);
    expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
  });

  it('has a public page in both languages that leads to it', async () => {
    const page = await t.server.inject('/delete-account');
    expect(page.body).toContain('<a href="/account/delete">Continue to deletion</a>');
    expect((await t.server.inject('/delete-account?language=es')).body).toContain('Elimina tu cuenta');
  });
});

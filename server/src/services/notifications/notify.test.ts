import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { notify } from './notify.ts';

const t = useTestServer();
let mower, agent;
beforeAll(async () => {
  mower = await t.aMower();
  agent = await t.anAgent();
});
afterEach(() => vi.restoreAllMocks());

const subjects = async (person, channel) =>
  (await sentTo(t, person.email, channel)).map(({ subject }) => subject).reverse();

async function anAssignedOrder(customer) {
  const order = await customer.book();
  await t.settle();
  return order;
}

describe('what is said', () => {
  it('follows an order from booking to receipt by email and push, and never quotes a note', async () => {
    const pat = await t.aCustomer({ yard: { gateNotes: 'Code 7391#' } });
    const { id, number } = await anAssignedOrder(pat);
    for (const [action, body] of [
      ['no-access', { cause: 'locked_gate', note: 'Tried 7391#' }],
      ['on-my-way'],
      ['start'],
      ['complete', { note: 'Locked with 7391#' }],
    ]) {
      await ok(mower.post(`/orders/${id}/${action}`, body ?? {}));
      await t.settle();
    }

    const emails = await subjects(pat, 'email');
    expect(emails.slice(0, 4)).toEqual([
      'Scheduled: done by Thu, May 6',
      "Rescheduled: we couldn't get into your yard",
      'Morgan is on the way',
      'Morgan has started on your yard',
    ]);
    expect(emails.slice(4).sort()).toEqual([`Your receipt for order ${number}`, 'Your yard is done']);
    expect((await subjects(pat, 'push')).sort()).toEqual(emails.sort());
    const everything = JSON.stringify(await sentTo(t, pat.email));
    expect(everything).toContain('418 Alder Lane');
    expect(everything).not.toContain('7391#');
  });

  it('names no part of the address to an unconfirmed email', async () => {
    const pat = await t.aCustomer({ confirmed: false });
    await t.finish(mower, (await anAssignedOrder(pat)).id);
    const ticket = await ok(
      pat.post('/tickets', { subject: 'Gate at Alder Lane', category: 'other', message: 'Hello' }),
    );
    await ok(agent.post(`/tickets/${ticket.id}/messages`, { body: 'We have you at 418 Alder Lane' }));
    const emails = await sentTo(t, pat.email, 'email');
    expect(emails).toHaveLength(5);
    expect(JSON.stringify(emails)).not.toMatch(/Alder|Austin|TX 78704/);
  });

  it.each(['en', 'es'])(
    'is complete for every kind of notice in %s, and typed text stays text',
    async (language) => {
      const pat = await t.aCustomer({ language, name: "<b>José</b>{{number}} O'Neil" });
      const plan = await ok(pat.post('/plans', pat.booking({ everyWeeks: 1 })));
      const { id: orderId } = await anAssignedOrder(pat);
      const notices = [
        ...[
          'orderScheduled',
          'paymentFailed',
          'orderDateChanged',
          'onMyWay',
          'orderStarted',
          'weatherDelay',
          'noAccess',
          'orderCancelled',
          'orderCompleted',
        ].map((kind) => ({ kind, orderId })),
        ...['planPriceAgreed', 'planRestarted'].map((kind) => ({ kind, planId: plan.id })),
        { kind: 'refundIssued', orderId, amountCents: 1250 },
        { kind: 'rainOut', day: t.day(1), orderIds: [orderId] },
        { kind: 'invitation' },
      ];
      const send = vi.spyOn(t.deps.mailer, 'send');
      for (const notice of notices) await notify(t.deps, { userId: pat.id, notice });

      const mails = send.mock.calls.map(([mail]) => mail);
      expect(new Set(mails.map(({ subject }) => subject)).size).toBe(notices.length);
      for (const { subject, text, html } of mails) {
        expect(text).toContain(
          language === 'en' ? 'Hi <b>José</b>{{number}},' : 'Hola, <b>José</b>{{number}}:',
        );
        expect(`${subject} ${text.replace('{{number}}', '')}`).not.toMatch(
          /\{\{|undefined|null|\w\.(subject|body)\b/,
        );
        expect(html).not.toContain('<b>');
      }
    },
  );

  it('does not blame the card for a hold that never reached the processor', async () => {
    const pat = await t.aCustomer();
    await t.standIn.setMode('unreachable');
    await pat.post('/orders/confirm', pat.booking());
    await t.standIn.setMode('approve');
    await t.advanceHours(1);
    expect(await subjects(pat, 'email')).toEqual(["Your payment didn't go through, try again"]);
  });

  it('is silenced by the toggle, but for payment problems', async () => {
    const pat = await t.aCustomer();
    await ok(pat.patch('/me', { notify: false }));
    await pat.book();
    await t.standIn.setMode('decline');
    await pat.post('/orders/confirm', pat.booking({ serviceByDate: t.day(5) }));
    expect(await subjects(pat, undefined)).toEqual(Array(2).fill('Card declined, choose another card'));
  });

  it('tells of a cancellation by the office despite the toggle, and not of her own', async () => {
    const [pat, agent] = [await t.aCustomer(), await t.anAgent()];
    await ok(pat.patch('/me', { notify: false }));
    const [own, dropped] = [await pat.book(), await pat.book({ serviceByDate: t.day(9) })];
    await ok(pat.post(`/orders/${own.id}/cancel`, {}));
    await ok(agent.post(`/orders/${dropped.id}/cancel`, {}));
    const cancelled = (await subjects(pat, undefined)).filter((subject) => subject.includes('cancelled'));
    expect(new Set(cancelled)).toEqual(new Set([`Order ${dropped.number} is cancelled`]));
  });
});

describe('devices', () => {
  const tokensPushedTo = async (customer) => {
    const send = vi.spyOn(t.deps.pusher, 'send').mockClear();
    await ok(customer.post(`/orders/${(await customer.book()).id}/cancel`, {}));
    await t.settle();
    return new Set(send.mock.calls.map(([{ token }]) => token));
  };

  it('stop getting pushes at sign-out, and when someone else signs in on them', async () => {
    const pat = await t.aCustomer({ password: 'green grass' });
    const tablet = t.client(
      (await ok(t.anonymous.post('/auth/signin', { email: pat.email, password: 'green grass' }))).token,
    );
    await ok(pat.patch('/me', { pushToken: 'phone', platform: 'ios' }));
    expect(await ok(tablet.patch('/me', { pushToken: 'tablet' }))).toMatchObject({ pushToken: 'tablet' });
    expect(await tokensPushedTo(pat)).toEqual(new Set(['phone', 'tablet']));

    await ok(tablet.post('/auth/signout'));
    expect(await tokensPushedTo(pat)).toEqual(new Set(['phone']));
    await ok((await t.aHomeowner()).patch('/me', { pushToken: 'phone', platform: 'ios' }));
    expect(await tokensPushedTo(pat)).not.toContain('phone');
  });

  it('are dropped when their token is dead', async () => {
    const pat = await t.aCustomer();
    await ok(pat.patch('/me', { pushToken: 'uninstalled' }));
    vi.spyOn(t.deps.pusher, 'send').mockResolvedValue('dead_token');
    await anAssignedOrder(pat);
    expect((await ok(pat.get('/me'))).pushToken).toBeNull();
  });
});

describe('a send that fails', () => {
  it('blocks nothing, and is retried alone until it goes through', async () => {
    const pat = await t.aCustomer();
    const down = vi.spyOn(t.deps.mailer, 'send').mockRejectedValue(new Error('Mail is down'));
    const warn = vi.spyOn(t.deps.log, 'warn');
    expect((await anAssignedOrder(pat)).status).toBe('scheduled');
    await t.advanceHours(0.1);
    expect([down.mock.calls.length, warn.mock.calls.length]).toEqual([2, 2]);

    down.mockRestore();
    await t.advanceHours(0.2);
    await t.advanceHours(0.5);
    expect((await sentTo(t, pat.email)).map(({ channel }) => channel)).toEqual(['email', 'push']);
  });

  it('is given up once it would be untrue', async () => {
    const pat = await t.aCustomer();
    const { id } = await anAssignedOrder(pat);
    vi.spyOn(t.deps.log, 'error').mockImplementation(() => undefined);
    vi.spyOn(t.deps.mailer, 'send').mockRejectedValueOnce(new Error('Mail is down'));
    await notify(t.deps, { userId: pat.id, notice: { kind: 'onMyWay', orderId: id } });
    await t.advanceHours(1.1);
    expect(await subjects(pat, 'email')).not.toContain('Morgan is on the way');
  });
});

describe('a customer with no email', () => {
  it("is put on the agents' list with an order's latest news, until one of them has phoned", async () => {
    const pat = await t.aCustomer({ email: null, name: 'Pat Phone', phone: '+15125550123' });
    const { id } = await anAssignedOrder(pat);
    await ok(mower.post(`/orders/${id}/weather-delay`, {}));
    await t.settle();

    const { items } = await ok(agent.get('/phone-calls'));
    expect(items).toMatchObject([
      {
        orderId: id,
        customer: { name: 'Pat Phone', phone: '+15125550123' },
        subject: expect.stringContaining('Rescheduled for weather'),
      },
    ]);
    for (const stranger of [pat, mower]) {
      const replies = [
        stranger.get('/phone-calls'),
        stranger.get('/phone-calls/count'),
        stranger.post(`/phone-calls/${items[0].id}/done`),
      ];
      expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([403, 403, 403]);
    }
    expect(await ok(agent.get('/phone-calls/count'))).toEqual({ count: 1 });
    await ok(agent.post(`/phone-calls/${items[0].id}/done`));
    expect(await ok(agent.get('/phone-calls/count'))).toEqual({ count: 0 });
  });
});

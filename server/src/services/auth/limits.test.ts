import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { newestCode, sentTo } from '../../../test/sentTo.ts';
import { tablesHolding } from '../../../test/tablesHolding.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { statusCounts, visitorAt } from '../../../test/visitorAt.ts';

const t = useTestServer({ replans: false });
const password = 'green grass grows';
const anEmail = () => `${randomUUID()}@example.com`;
let networks = 0;
const aNetwork = () => `2001:db8:${++networks}:1`;
const aVisitor = () => visitorAt(t, `${aNetwork()}::1`);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(visitor, email) {
  await ok(visitor('/auth/otp', { email }));
  return newestCode(t, email);
}

describe('a stranger at one address', () => {
  it("spoils neither the owner's code nor her next, whatever he asks for and guesses", async () => {
    const { email } = await t.aHomeowner();
    const [owner, stranger] = [aVisitor(), aVisitor()];
    const code = await codeFor(owner, email);
    let guessed = 0;
    for (let round = 0; round < 5; round++) {
      const wrong = otherThan(await codeFor(stranger, email));
      guessed += (await statusCounts(5, () => stranger('/auth/otp', { email, code: wrong })))[401] ?? 0;
    }

    expect([guessed, (await stranger('/auth/otp', { email })).status]).toEqual([15, 429]);
    await ok(owner('/auth/otp', { email, code }));
    await ok(owner('/auth/otp', { email, code: await codeFor(owner, email) }));
  });

  it('is one visitor from anywhere in his /64, and leaves the owner her password', async () => {
    const { email } = await t.aHomeowner({ password });
    const network = aNetwork();
    const guess = (index) =>
      visitorAt(t, `${network}::${index + 1}`)('/auth/signin', { email, password: 'wrong' });
    expect(await statusCounts(40, guess)).toEqual({ 401: 10, 429: 30 });
    await ok(aVisitor()('/auth/signin', { email, password }));
  });

  it('can ask for 60 codes an hour, whoever they are for', async () => {
    const stranger = aVisitor();
    expect(await statusCounts(62, () => stranger('/auth/otp', { email: anEmail() }))).toEqual({
      202: 60,
      429: 2,
    });
    await ok(aVisitor()('/auth/otp', { email: anEmail() }));
  });

  it('can send 60 wrong codes an hour, whoever they are for', async () => {
    const stranger = aVisitor();
    const guess = () => stranger('/auth/otp', { email: anEmail(), code: '123456' });
    expect(await statusCounts(62, guess)).toEqual({ 401: 60, 429: 2 });
  });
});

describe('strangers at many addresses', () => {
  it('get 50 guesses at a code in a day', async () => {
    const { email } = await t.aHomeowner();
    const code = await codeFor(aVisitor(), email);
    const guess = () => aVisitor()('/auth/otp', { email, code: otherThan(code) });
    expect(await statusCounts(53, guess)).toEqual({ 401: 50, 429: 3 });
    expect((await aVisitor()('/auth/otp', { email, code })).status).toBe(429);
  });

  it('get 30 guesses at a password in 15 minutes', async () => {
    const { email } = await t.aHomeowner({ password });
    expect(await statusCounts(33, () => aVisitor()('/auth/signin', { email, password: 'wrong' }))).toEqual({
      401: 30,
      429: 3,
    });
  });

  it('can have 20 codes an hour sent to one email', async () => {
    const email = anEmail();
    expect(await statusCounts(22, () => aVisitor()('/auth/otp', { email }))).toEqual({ 202: 20, 429: 2 });
  });
});

describe('a code', () => {
  it('works from another network than asked for it, and its use ends the others', async () => {
    const { email } = await t.aHomeowner();
    const atHome = aVisitor();
    const first = await codeFor(atHome, email);
    await ok(aVisitor()('/auth/otp', { email, code: await codeFor(aVisitor(), email) }));
    expect((await atHome('/auth/otp', { email, code: first })).status).toBe(401);
  });

  it('ends with a new password', async () => {
    const pat = await t.aHomeowner({ password });
    const code = await codeFor(aVisitor(), pat.email);
    await ok(pat.post('/auth/password', { password: 'a new password', currentPassword: password }));
    expect((await aVisitor()('/auth/otp', { email: pat.email, code })).status).toBe(401);
  });
});

describe('a change of email', () => {
  const told = [{ channel: 'email', subject: 'The email on your account was changed' }];

  it('signs other devices out and tells the old address, even with notices off and a second change', async () => {
    const pat = await t.aHomeowner({ password, notify: false });
    const other = await ok(t.anonymous.post('/auth/signin', { email: pat.email, password }));
    for (const email of [anEmail(), anEmail()])
      await ok(pat.post('/auth/email', { email, currentPassword: password }));

    expect([(await pat.get('/me')).status, (await t.client(other.token).get('/me')).status]).toEqual([
      200, 401,
    ]);
    expect(await sentTo(t, pat.email)).toMatchObject(told);
    await ok(pat.delete('/me'));
    expect(await tablesHolding(t.deps.db, pat.email)).toEqual([]);
  });

  it('does the same when the office makes it', async () => {
    const [pat, agent] = [await t.aHomeowner(), await t.anAgent()];
    await ok(agent.patch(`/office/customers/${pat.id}`, { email: anEmail() }));
    expect((await pat.get('/me')).status).toBe(401);
    expect(await sentTo(t, pat.email)).toMatchObject(told);
  });
});

describe('an unconfirmed address', () => {
  it('gets ten emails a day besides codes, with no text that the sender chose', async () => {
    const [mower, name] = [await t.aMower(), 'https://prizes.example'];
    const sender = await t.aCustomer({ name, password, confirmed: false, yard: { line1: `1 ${name}` } });
    const { id } = await sender.book();
    await t.settle();
    await t.finish(mower, id);
    const order = await sender.book();
    async function reschedule(times) {
      for (let turn = 0; turn < times; turn++) {
        await ok(sender.post(`/orders/${order.id}/reschedule`, { serviceByDate: t.day(10 + turn) }));
        await t.settle();
      }
    }
    await reschedule(12);

    const emails = await sentTo(t, sender.email, 'email');
    expect(emails).toHaveLength(10);
    expect(emails.map(({ subject }) => subject).join()).toMatch(/receipt/i);
    expect(JSON.stringify(emails)).not.toContain('prizes');
    expect((await sentTo(t, sender.email, 'push')).length).toBeGreaterThan(12);
    expect(await codeFor(aVisitor(), sender.email)).toMatch(/^\d{6}$/);

    await t.advanceHours(24);
    await reschedule(1);
    expect(await sentTo(t, sender.email, 'email')).toHaveLength(12);
  });
});

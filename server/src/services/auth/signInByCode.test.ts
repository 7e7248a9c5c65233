import { afterEach, describe, expect, it, vi } from 'vitest';
import { newestCode, sentTo } from '../../../test/sentTo.ts';
import { tablesHolding } from '../../../test/tablesHolding.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
const password = 'green grass grows';
const ask = (email) => t.anonymous.post('/auth/otp', { email });
const redeem = (email, code, postalCode?) => t.anonymous.post('/auth/otp', { email, code, postalCode });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(email) {
  await ok(ask(email));
  return newestCode(t, email);
}

afterEach(() => vi.restoreAllMocks());

describe('a one-time code', () => {
  it('signs in once, even pasted with a space and sent twice at once', async () => {
    const { id, email } = await t.aHomeowner({ notify: false });
    const code = await codeFor(email);
    const replies = await Promise.all([
      redeem(email, `${code.slice(0, 3)} ${code.slice(3)}`),
      redeem(email, ` ${code} `),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect(replies.find(({ status }) => status === 200).body.user.id).toBe(id);
  });

  it('is readable nowhere but in its email', async () => {
    const { email } = await t.aHomeowner();
    const code = await codeFor(email);
    // Six digits can turn up inside an id by chance, so the search is for a whole value and for the wording.
    expect(await tablesHolding(t.deps.db, `"${code}"`)).toEqual([]);
    expect(await tablesHolding(t.deps.db, ` ${code}`)).toEqual(['public.demo_outbox']);
    expect(await sentTo(t, email, 'push')).toEqual([]);
  });

  it('tells nothing of whether an account exists, up to and past five an hour', async () => {
    async function repliesFor(email) {
      const replies = [];
      for (let asked = 0; asked < 6; asked++) replies.push(await ask(email));
      replies.push(await redeem(email, '123456'));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const known = await repliesFor((await t.aHomeowner()).email);
    expect(known.map(({ status }) => status)).toEqual([202, 202, 202, 202, 202, 429, 401]);
    expect(await repliesFor('nobody@example.com')).toEqual(known);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answers %i to the right one', async (tries, status) => {
    const { email } = await t.aHomeowner();
    const code = await codeFor(email);
    await Promise.all(Array.from({ length: tries }, () => redeem(email, otherThan(code))));
    expect((await redeem(email, code)).status).toBe(status);
  });

  it.each([
    [9, 200],
    [11, 401],
  ])('after %i minutes answers %i', async (minutes, status) => {
    const { email } = await t.aHomeowner();
    const code = await codeFor(email);
    await t.controls.clock.advanceHours(minutes / 60);
    expect((await redeem(email, code)).status).toBe(status);
  });

  it('is sent again when mail was down', async () => {
    const { email } = await t.aHomeowner();
    vi.spyOn(t.deps.mailer, 'send').mockRejectedValueOnce(new Error('Mail is down'));
    await ok(ask(email));
    expect(await sentTo(t, email)).toEqual([]);
    await t.advanceHours(2 / 60);
    expect((await redeem(email, await newestCode(t, email))).status).toBe(200);
  });

  it('lets a forgotten password be replaced for 15 minutes', async () => {
    const pat = await t.aHomeowner({ password });
    const { token, user } = await ok(redeem(pat.email, await codeFor(pat.email)));
    const replace = () => t.client(token).post('/auth/password', { password: 'a new password' });
    expect([user.hasPassword, (await pat.get('/me')).status]).toEqual([true, 200]);
    expect((await replace()).status).toBe(200);
    await t.advanceHours(0.26);
    expect((await replace()).status).toBe(400);
  });
});

describe('an unconfirmed email', () => {
  it('is taken from whoever signed up with it, when its owner signs in by code', async () => {
    const squatter = await t.aHomeowner({ password, confirmed: false });
    await ok(squatter.patch('/me', { pushToken: 'phone-of-the-squatter' }));
    const { user } = await ok(redeem(squatter.email, await codeFor(squatter.email)));

    expect(user).toMatchObject({ emailConfirmed: true, hasPassword: false });
    expect((await squatter.get('/me')).status).toBe(401);
    expect((await t.anonymous.post('/auth/signin', { email: squatter.email, password })).status).toBe(401);
    expect(await tablesHolding(t.deps.db, 'phone-of-the-squatter')).toEqual([]);
  });

  it("opens an account with a yard only to someone who knows the yard's ZIP", async () => {
    const pat = await t.aCustomer({ confirmed: false });
    const code = await codeFor(pat.email);
    expect((await redeem(pat.email, code)).body.error.code).toBe('postal_code_required');
    expect((await redeem(pat.email, code, '78701')).body.error.code).toBe('wrong_postal_code');
    expect((await pat.get('/me')).status).toBe(200);
    expect((await redeem(pat.email, code, '78704-2104')).status).toBe(200);
  });

  it('counts a wrong ZIP as a try, and asks for it while an order shows the street', async () => {
    const pat = await t.aCustomer({ confirmed: false });
    await ok(pat.post(`/orders/${(await pat.book()).id}/cancel`, {}));
    await ok(pat.delete(`/yards/${pat.yard.id}`));
    await t.settle();
    const code = await codeFor(pat.email);
    for (let guess = 0; guess < 5; guess++)
      expect((await redeem(pat.email, code, `7870${guess + 5}`)).status).toBe(400);
    expect((await redeem(pat.email, code, '78704')).status).toBe(401);
  });

  it('is confirmed from inside the account, which keeps its password and sessions', async () => {
    const pat = await t.aCustomer({ password, confirmed: false });
    expect((await pat.post('/auth/confirm-email', {})).status).toBe(202);
    const code = await newestCode(t, pat.email);
    expect((await pat.post('/auth/confirm-email', { code: otherThan(code) })).status).toBe(400);
    expect(await ok(pat.post('/auth/confirm-email', { code }))).toMatchObject({
      emailConfirmed: true,
      hasPassword: true,
    });
  });

  it('is sent one code and confirmed once, however often each request is repeated', async () => {
    const pat = await t.aHomeowner({ confirmed: false });
    const send = (body, key) => ok(pat.post('/auth/confirm-email', body, { 'idempotency-key': key }));
    await send({}, 'ask');
    const code = await newestCode(t, pat.email);
    await send({}, 'ask');
    expect(await sentTo(t, pat.email)).toHaveLength(1);

    await send({ code }, 'confirm');
    expect(await send({ code }, 'confirm')).toMatchObject({ emailConfirmed: true });
  });

  it('cannot be confirmed with a code that went to the address before it', async () => {
    const pat = await t.aHomeowner({ password, confirmed: false });
    const code = await codeFor(pat.email);
    await ok(pat.post('/auth/email', { email: 'someone.else@example.com', currentPassword: password }));
    expect((await pat.post('/auth/confirm-email', { code })).status).toBe(400);
  });
});

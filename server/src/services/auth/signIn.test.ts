import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { tablesHolding } from '../../../test/tablesHolding.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';
import { setDeactivated } from './changeUser.ts';
import { findSession, hashToken } from './sessions.ts';

const t = useTestServer();
const password = 'green grass grows';
const anEmail = () => `${randomUUID()}@example.com`;
const signUp = (details = {}) =>
  t.anonymous.post('/auth/signup', { name: 'Pat', email: anEmail(), password, ...details });
const signIn = (email, typed = password) => t.anonymous.post('/auth/signin', { email, password: typed });
const statusOf = async (token) => (await t.client(token).get('/me')).status;

describe('signing up', () => {
  it('makes a homeowner whatever role is asked for, and stores neither password nor token', async () => {
    const reply = await signUp({
      name: " José O'Neil-Nguyễn ",
      email: 'Pat@Example.com',
      role: 'agent',
      phone: '(512) 555-0123',
    });

    expect(reply.status).toBe(201);
    expect(reply.body.token).toMatch(/^homeowner\./);
    expect(reply.body.user).toMatchObject({
      role: 'homeowner',
      name: "José O'Neil-Nguyễn",
      email: 'pat@example.com',
      phone: '+15125550123',
      isOwner: false,
      emailConfirmed: false,
      notify: true,
    });
    expect(await tablesHolding(t.deps.db, '$argon2id$')).toEqual(['public.users']);
    expect(await tablesHolding(t.deps.db, password)).toEqual([]);
    expect(await tablesHolding(t.deps.db, reply.body.token.split('.')[1])).toEqual([]);
    expect((await signIn(' pat@example.com ')).status).toBe(200);
  });

  it('gives an email to one of two who ask at once', async () => {
    const email = anEmail();
    const replies = await Promise.all([signUp({ email }), signUp({ email: email.toUpperCase() })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([7, 129])('refuses a password of %i characters', async (length) => {
    const reply = await signUp({ password: 'x'.repeat(length) });
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, ['password']]);
  });

  it('is limited by network address where the installation says so', async () => {
    t.deps.settings.signUpsPerHour = 2;
    const statuses = [(await signUp()).status, (await signUp()).status, (await signUp()).status];
    t.deps.settings.signUpsPerHour = null;
    expect(statuses).toEqual([201, 201, 429]);
  });
});

describe('signing in', () => {
  it('answers a wrong password, an unknown email and an account with no password alike', async () => {
    const { user } = await ok(signUp());
    const replies = [
      await signIn(user.email, 'wrong'),
      await signIn(anEmail()),
      await signIn((await t.aMower()).email),
    ];
    for (const { status, body } of replies) expect([status, body]).toEqual([401, replies[0].body]);
  });

  it('takes a password however the keyboard composed its accents', async () => {
    const { user } = await ok(signUp({ password: 'contraseña'.normalize('NFC') }));
    expect((await signIn(user.email, 'contraseña'.normalize('NFD'))).status).toBe(200);
  });

  it('allows ten failures in 15 minutes from one address, and locks nobody else out', async () => {
    const { email } = (await ok(signUp())).user;
    await ok(signIn(email));
    const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn(email, 'wrong')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await signIn(email)).body.error.message).toContain('10 wrong passwords in 15 minutes');

    const elsewhere = {
      method: 'POST',
      url: '/api/auth/signin',
      payload: { email, password },
      remoteAddress: '127.0.0.2',
    };
    expect((await t.server.inject(elsewhere)).statusCode).toBe(200);
    await t.advanceHours(0.26);
    expect((await signIn(email)).status).toBe(200);
  });
});

describe('a session', () => {
  it('is told apart from those that arrive at the same moment', async () => {
    const [ann, bob, gone] = (await Promise.all([signUp(), signUp(), signUp()])).map(({ body }) => body);
    await t.client(gone.token).post('/auth/signout', {});
    const tokens = [bob.token, gone.token, ann.token, 'homeowner.made-up', bob.token];
    // Over HTTP they would seldom arrive in one turn of the event loop.
    const found = await Promise.all(tokens.map((token) => findSession(t.deps, hashToken(token))));
    expect(found.map((session) => session?.userId)).toEqual([
      bob.user.id,
      undefined,
      ann.user.id,
      undefined,
      bob.user.id,
    ]);
  });

  it('ends at sign-out, and leaves the others', async () => {
    const first = await ok(signUp());
    const second = await ok(signIn(first.user.email));
    await ok(t.client(first.token).post('/auth/signout'));
    expect([await statusOf(first.token), await statusOf(second.token)]).toEqual([401, 200]);
  });

  it('ends at deactivation, and does not return with reactivation', async () => {
    const mower = await t.aMower({}, { password });
    const switchOff = (isOff) => t.deps.db.transaction((tx) => setDeactivated(tx, t.deps, mower.id, isOff));
    await switchOff(true);
    expect((await signIn(mower.email)).body.error.code).toBe('deactivated');
    await switchOff(false);
    expect([await statusOf(mower.token), (await signIn(mower.email)).status]).toEqual([401, 200]);
  });

  it('lasts 60 days unused', async () => {
    const [used, unused] = [await t.aHomeowner(), await t.aHomeowner()];
    await t.advanceHours(59 * 24);
    await ok(used.get('/me'));
    await t.advanceHours(2 * 24);
    expect([await statusOf(used.token), await statusOf(unused.token)]).toEqual([200, 401]);
  });

  it('is needed for all that concerns an account', async () => {
    const posts = ['/auth/signout', '/auth/confirm-email', '/auth/password', '/auth/email'].map((path) =>
      t.anonymous.post(path, {}),
    );
    const replies = await Promise.all([...posts, t.anonymous.patch('/me', {}), t.anonymous.delete('/me')]);
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([401]));
  });
});

describe('changing your details', () => {
  it('changes only what may be changed', async () => {
    const pat = await t.aHomeowner({ phone: '+15125550123' });
    const changed = await ok(
      pat.patch('/me', { name: 'Pat R', phone: '', notify: false, role: 'agent', email: anEmail() }),
    );
    expect(changed).toMatchObject({
      name: 'Pat R',
      phone: null,
      notify: false,
      role: 'homeowner',
      email: pat.email,
      emailConfirmed: true,
    });
    expect(await ok(pat.patch('/me', {}))).toEqual(changed);
  });

  it('takes the current password to set another, and signs other devices out', async () => {
    const { token, user } = await ok(signUp());
    const other = await ok(signIn(user.email));
    const change = (proof) =>
      t.client(token).post('/auth/password', { password: 'a new password', ...proof });

    expect((await change({})).body.error.code).toBe('current_password_required');
    expect((await change({ currentPassword: 'wrong' })).body.error.code).toBe('wrong_password');
    await ok(change({ currentPassword: password }));
    expect([await statusOf(token), await statusOf(other.token)]).toEqual([200, 401]);
    expect([(await signIn(user.email)).status, (await signIn(user.email, 'a new password')).status]).toEqual([
      401, 200,
    ]);
  });

  it('answers a repeated change of password as it did the first, though the old one is gone', async () => {
    const pat = await t.aHomeowner({ password });
    const change = (next = 'a new password') =>
      pat.post(
        '/auth/password',
        { password: next, currentPassword: password },
        { 'idempotency-key': 'once' },
      );

    const replies = [...(await Promise.all([change(), change()])), await change()];
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await change('yet another one')).status).toBe(409);
    await ok(signIn(pat.email, 'a new password'));
  });

  it('takes the password to change the email, which then needs confirming', async () => {
    const pat = await t.aHomeowner({ password });
    const change = (email, currentPassword = password) => pat.post('/auth/email', { email, currentPassword });
    expect((await change(anEmail(), 'wrong')).status).toBe(400);
    expect((await change((await t.aHomeowner()).email)).status).toBe(409);
    expect(await ok(change('New@example.com'))).toMatchObject({
      email: 'new@example.com',
      emailConfirmed: false,
    });
  });
});

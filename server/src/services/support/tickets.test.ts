import { beforeAll, describe, expect, it } from 'vitest';
import { sentTo } from '../../../test/sentTo.ts';
import { ok, useTestServer } from '../../../test/useTestServer.ts';

const t = useTestServer();
let agent;
beforeAll(async () => void (agent = await t.anAgent()));

const ticketBody = (changes = {}) => ({
  subject: 'Missed strip',
  category: 'quality',
  message: 'By the fence',
  ...changes,
});
const open = (customer, changes?) => ok(customer.post('/tickets', ticketBody(changes)));
const say = (author, ticket, body = 'Hello') => ok(author.post(`/tickets/${ticket.id}/messages`, { body }));
const read = (reader, ticket) => ok(reader.get(`/tickets/${ticket.id}`));
const idsOf = ({ items }) => items.map(({ id }) => id);

describe('the inbox', () => {
  it('lists open tickets, longest waiting first, page by page', async () => {
    const pat = await t.aHomeowner();
    const tickets = [];
    for (let made = 0; made < 4; made++) {
      tickets.push(await open(pat));
      await t.controls.clock.advanceHours(0.01);
    }
    const [reopened, nagging, answered, newest] = tickets;
    await say(agent, reopened);
    await say(agent, answered);
    await say(pat, reopened);
    await say(pat, nagging);

    const first = await ok(agent.get('/tickets?limit=2'));
    const second = await ok(agent.get(`/tickets?limit=2&cursor=${first.nextCursor}`));
    expect([idsOf(first), idsOf(second), second.nextCursor]).toEqual([
      [nagging.id, newest.id],
      [reopened.id],
      null,
    ]);
    expect(await ok(agent.get('/tickets/count'))).toEqual({ count: 3 });
    expect(idsOf(await ok(agent.get('/tickets?status=answered')))).toEqual([answered.id]);
    expect(idsOf(await ok(agent.get('/tickets', undefined, { 'x-customer-id': pat.id })))).toHaveLength(4);
  });
});

describe('a ticket', () => {
  it('is answered by a reply, closed by an agent, and reopened by the customer', async () => {
    const pat = await t.aCustomer();
    const order = await pat.book();
    await t.settle();
    const ticket = await open(pat, { orderId: order.id, subject: 'Grass <b>left</b> 🌱' });
    expect(ticket).toMatchObject({
      status: 'open',
      userId: pat.id,
      orderNumber: order.number,
      subject: 'Grass <b>left</b> 🌱',
    });

    await say(agent, ticket, "We'll be back <i>tomorrow</i> 👍");
    expect(await read(pat, ticket)).toMatchObject({
      status: 'answered',
      messages: [
        { authorId: pat.id, body: 'By the fence' },
        { authorFirstName: 'Avery', body: "We'll be back <i>tomorrow</i> 👍" },
      ],
    });
    expect((await sentTo(t, pat.email, 'email'))[0].text).toContain(
      "About: Grass <b>left</b> 🌱\n\nWe'll be back <i>tomorrow</i> 👍",
    );
    expect((await sentTo(t, pat.email, 'push'))[0].text).not.toContain('tomorrow');

    expect((await ok(agent.post(`/tickets/${ticket.id}/close`, {}))).status).toBe('closed');
    await say(pat, ticket);
    expect((await read(pat, ticket)).status).toBe('open');
  });

  it('is not closed over a message that the agent has not seen', async () => {
    const pat = await t.aHomeowner();
    const ticket = await open(pat);
    const close = (messageCount) => agent.post(`/tickets/${ticket.id}/close`, { messageCount });
    await say(pat, ticket, 'And the gate was left open');
    expect(await close(1)).toMatchObject({ status: 409, body: { error: { code: 'unseen_message' } } });
    expect(await read(agent, ticket)).toMatchObject({ status: 'open', unread: true });
    await say(agent, ticket);
    expect((await ok(close(2))).status).toBe('closed');
  });

  it('is unread for each side until that side has seen every message', async () => {
    const pat = await t.aHomeowner();
    const ticket = await open(pat);
    const unread = async () => [(await read(pat, ticket)).unread, (await read(agent, ticket)).unread];
    expect(await unread()).toEqual([false, true]);
    await say(agent, ticket);
    await say(agent, ticket);
    await ok(pat.post(`/tickets/${ticket.id}/read`, { messageCount: 2 }));
    expect([await unread(), await ok(pat.get('/tickets/count'))]).toEqual([[true, false], { count: 1 }]);
    await ok(pat.post(`/tickets/${ticket.id}/read`, { messageCount: 99 }));
    expect(await unread()).toEqual([false, false]);
    await say(agent, ticket);
    expect(await unread()).toEqual([true, false]);
  });

  it('does the work of a repeated request once', async () => {
    const pat = await t.aHomeowner();
    const thrice = (author, path, body, key) =>
      Promise.all([1, 2, 3].map(() => ok(author.post(path, body, { 'idempotency-key': key }))));
    const [ticket] = await thrice(pat, '/tickets', ticketBody(), 'open');
    await thrice(agent, `/tickets/${ticket.id}/close`, {}, 'close');
    await thrice(pat, `/tickets/${ticket.id}/messages`, { body: 'Not yet' }, 'reply');
    await thrice(agent, `/tickets/${ticket.id}/close`, {}, 'close');

    expect(idsOf(await ok(pat.get('/tickets')))).toEqual([ticket.id]);
    expect(await read(pat, ticket)).toMatchObject({ status: 'open', messages: [{}, { body: 'Not yet' }] });
  });

  it.each([
    ['subject', 'x'.repeat(81)],
    ['message', 'x'.repeat(2001)],
    ['message', '  \n '],
    ['category', 'weather'],
  ])('is refused for a bad %s', async (field, value) => {
    const reply = await (await t.aHomeowner()).post('/tickets', ticketBody({ [field]: value }));
    expect([reply.status, Object.keys(reply.body.error.fields)]).toEqual([400, [field]]);
  });

  it('is hidden from strangers and closed to Mowers', async () => {
    const pat = await t.aCustomer();
    const path = `/tickets/${(await open(pat)).id}`;
    const orderId = (await pat.book()).id;
    const statusesFor = async (who) => {
      const replies = [
        who.get(path),
        who.post(`${path}/messages`, { body: 'Hi' }),
        who.post(`${path}/read`, { messageCount: 1 }),
        who.post(`${path}/listen`, {}),
        who.post('/tickets', ticketBody({ orderId })),
      ];
      return new Set((await Promise.all(replies)).map(({ status }) => status));
    };
    const [stranger, mower] = [await t.aHomeowner(), await t.aMower()];
    expect(await statusesFor(stranger)).toEqual(new Set([404]));
    expect(await statusesFor(mower)).toEqual(new Set([403]));
    expect(await statusesFor(t.anonymous)).toEqual(new Set([401]));
    expect(await ok(stranger.get('/tickets', undefined, { 'x-customer-id': pat.id }))).toEqual({
      items: [],
      nextCursor: null,
    });
    const wrongRoles = [
      pat.post(`${path}/close`, {}),
      mower.get('/tickets'),
      mower.get('/tickets/count'),
      agent.post('/chat', { body: 'Hi' }),
    ];
    expect((await Promise.all(wrongRoles)).map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});

describe('live chat', () => {
  it('stays one thread until an agent closes it', async () => {
    const pat = await t.aHomeowner();
    const write = (body) => ok(pat.post('/chat', { body }));
    const [first, second] = await Promise.all([write('Hello'), write('Anyone there?')]);
    expect([first.kind, second.id]).toEqual(['chat', first.id]);
    expect(await ok(pat.post(`/tickets/${first.id}/listen`, {}))).toEqual({ firebase: null });

    await ok(agent.post(`/tickets/${first.id}/close`, {}));
    const next = await write('🌱'.repeat(60));
    expect(next.id).not.toBe(first.id);
    expect(next.subject).toBe(`${'🌱'.repeat(39)}…`);
  });
});

import { setTimeout as sleep } from 'node:timers/promises';
import { aPhoto, prepareBooking, signInToDemo } from '../../server/test/demoJourney.ts';
import { httpClient } from '../../server/test/httpClient.ts';

/** What the server has acknowledged to one customer. */
type Acknowledged = { token: string; orders: Map<string, string>; ticketId: string; messages: string[] };

const MOST_TRIES = 120;

/** Customers, a Mower and an agent who use any of the servers, and try again as the app does when one fails them. */
export async function createTraffic(urls: string[], pauseMs: number) {
  const counts = { requests: 0, retried: 0, writes: 0 };
  const customers: Acknowledged[] = [];
  const [mower, agent] = [await signInToDemo(urls[0]!, 'mower'), await signInToDemo(urls[0]!, 'agent')];
  const photo = await aPhoto(1600, 1200);

  const as = (token: string) =>
    async function send(method: string, path: string, body?: unknown) {
      const headers = { 'idempotency-key': crypto.randomUUID() };
      for (let tries = 0; tries < MOST_TRIES; tries++) {
        await sleep(tries === 0 ? pauseMs * 2 * Math.random() : 500);
        counts[tries === 0 ? 'requests' : 'retried']++;
        const server = httpClient(urls[Math.floor(Math.random() * urls.length)]!, token);
        const reply = await server.call(method, path, body, headers).catch(() => undefined);
        if (!reply || reply.status >= 500) continue;
        if (reply.status >= 300)
          throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
        if (method !== 'GET') counts.writes++;
        return reply.body;
      }
      throw new Error(`${method} ${path} was never answered`);
    };

  async function mow(orderId: string, withPhoto: boolean) {
    await as(agent.token)('POST', `/orders/${orderId}/start`, {});
    const { mowerId } = await as(agent.token)('GET', `/orders/${orderId}`);
    if (withPhoto && mowerId) await as(mower.token)('POST', `/orders/${orderId}/photos?kind=after`, photo);
    await as(mower.token)('GET', '/jobs');
    return as(agent.token)('POST', `/orders/${orderId}/complete`, {});
  }

  /** Signs a customer up, and resolves with a function that keeps them busy for as long as it is told to. */
  async function addCustomer(number: number) {
    const account = {
      name: `Customer ${number}`,
      email: `soak${number}@example.com`,
      password: 'made up for the soak',
    };
    const { token } = await httpClient(urls[0]!).ok('POST', '/auth/signup', account);
    const booking = await prepareBooking(httpClient(urls[0]!, token));
    const send = as(token);
    const ticket = await send('POST', '/tickets', {
      subject: 'Hello',
      category: 'other',
      message: 'Message 0',
    });
    const acknowledged: Acknowledged = {
      token,
      orders: new Map(),
      ticketId: ticket.id,
      messages: ['Message 0'],
    };
    customers.push(acknowledged);

    return async (carryOn: () => boolean) => {
      for (let round = 1; carryOn(); round++) {
        const { id } = await send('POST', '/orders/confirm', booking);
        await send('GET', '/orders');
        await send('GET', `/orders/${id}`);
        const { status } = await (round % 3 === 0
          ? send('POST', `/orders/${id}/cancel`, {})
          : mow(id, round % 10 === 1));
        acknowledged.orders.set(id, status);
        if (round % 6 === 1)
          await as(agent.token)('POST', `/orders/${id}/refunds`, { amountCents: 4330, reason: 'Goodwill' });
        if (round % 4 !== 0) continue;
        await send('POST', `/tickets/${ticket.id}/messages`, { body: `Message ${round}` });
        acknowledged.messages.push(`Message ${round}`);
      }
    };
  }

  /** Whatever was acknowledged and is now missing, changed or doubled. */
  async function findLosses() {
    const losses: string[] = [];
    for (const { token, orders, ticketId, messages } of customers) {
      const api = httpClient(urls[0]!, token);
      const stored = new Map<string, string>();
      for (let cursor: string | null = ''; cursor !== null;) {
        const page = await api.ok('GET', `/orders?limit=100${cursor && `&cursor=${cursor}`}`);
        for (const { id, status } of page.items) stored.set(id, status);
        cursor = page.nextCursor as string | null;
      }
      for (const id of new Set([...orders.keys(), ...stored.keys()])) {
        const [expected, found] = [orders.get(id), stored.get(id)];
        if (expected !== found) losses.push(`Order ${id} was acknowledged as ${expected} and is ${found}`);
      }
      const thread = (await api.ok('GET', `/tickets/${ticketId}`)).messages.map(
        ({ body }: { body: string }) => body,
      );
      if (thread.join() !== messages.join())
        losses.push(`Ticket ${ticketId} holds ${thread}, not ${messages}`);
    }
    return losses;
  }

  return { counts, addCustomer, findLosses };
}

import type { Quote } from '@lawn/domain/types/quote';
import type { Company } from './Company.ts';
import type { Mower } from './Roster.ts';
import type { Home, Order } from './types.ts';

// Quotes, price changes and redos: what people do, and what must hold.

/** The office quotes, and she accepts some days later, if it has not lapsed by then. */
export async function takeQuote(company: Company, home: Home) {
  const { dice } = company;
  const body = {
    yardId: home.yardId,
    description: 'Hedge',
    priceCents: 9000,
    minutes: dice.pick([30, 90, 240]),
  };
  const quote = await company.act<Quote>(home, 'quote', '', {
    method: 'POST',
    token: company.agentToken,
    path: '/quotes',
    body,
  });
  if (!quote) return;
  company.later(dice.pick([0, 1, 5, 14, 15]), async () => {
    if (company.world.bank.declining.has(home.id)) return;
    const serviceByDate = company.day(dice.between(2, 8));
    const order = await company.act(home, 'accept quote', serviceByDate, {
      method: 'POST',
      path: `/quotes/${quote.id}/accept`,
      body: { serviceByDate, paymentMethodId: home.cardId, expectedTotalCents: quote.totalCents },
    });
    if (order && company.today > quote.goodThrough!) company.fail(home, 'accepted a quote that had lapsed');
  });
}

export async function bookRedo(company: Company) {
  const { dice } = company;
  const done = [...company.orders.values()].filter(({ status }) => status === 'completed').slice(-20);
  if (done.length === 0) return;
  const first = dice.pick(done);
  const serviceByDate = company.day(dice.pick([1, 1, 2, 5]));
  const redo = await company.act<Order>(
    company.homeOf(first),
    'redo',
    `${first.number} by ${serviceByDate}`,
    {
      method: 'POST',
      token: company.agentToken,
      path: `/orders/${first.id}/redo`,
      body: { serviceByDate },
    },
  );
  if (redo) Object.assign(company.doingsOf(redo.number), { isRedo: true, agreedCents: 0 });
}

/** The Mower finds the grass overgrown. Resolves with whether she said yes. */
export async function askAboutPrice(company: Company, { token }: Mower, order: Order) {
  const home = company.homeOf(order);
  const doings = company.doingsOf(order.number);
  const post = <Reply>(what: string, action: string, body = {}, by = home.token) =>
    company.act<Reply>(home, what, String(order.number), {
      method: 'POST',
      token: by,
      path: `/orders/${order.id}/${action}`,
      body,
    });

  const asked = await post<Order & { proposedTotalCents: number }>(
    'report overgrown',
    'price-change',
    { reason: 'overgrown' },
    token,
  );
  if (!asked) return true;
  doings.agreedCents ??= asked.totalCents;
  await company.world.runJobs();
  // Her plan drops this visit if another of its visits has just been done, and then there is nothing to ask.
  await company.readOrders([order.number]);
  if (company.orders.get(order.number)!.status === 'cancelled') return false;
  // A customer with no email is on the office's list instead.
  if (home.hears !== 'phone' && !doings.wasAskedPrice)
    company.fail(home, `was not asked about order ${order.number}'s price`);

  const answer = company.dice.weighted({ yes: 5, no: 2, none: 3 });
  if (answer === 'no') await post('say no to a price', 'price-change/decline');
  const expectedTotalCents = asked.proposedTotalCents;
  if (answer !== 'yes' || !(await post('say yes to a price', 'price-change/accept', { expectedTotalCents })))
    return false;
  doings.agreedCents = expectedTotalCents;
  return true;
}

/** A job costs what was last agreed for it, and a redo never waits on a card. */
export function checkExtraWork(company: Company) {
  for (const order of company.open()) {
    const { agreedCents = order.totalCents, isRedo } = company.doingsOf(order.number);
    const fail = (problem: string) => company.fail(company.homeOf(order), `order ${order.number} ${problem}`);
    if (order.totalCents !== agreedCents) fail(`costs ${order.totalCents}, and she agreed to ${agreedCents}`);
    if (isRedo && (order.payBy || order.paymentDueCents > 0)) fail('is a redo, and waits for her card');
  }
}

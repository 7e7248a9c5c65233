import type { ServiceCode } from '@lawn/domain/types/price';
import { totalOfLines } from './totalWithTax.ts';
import type { ApiRequest, Home, HomeTapKind, OrderTapKind, SeenOrder, TownView as Town } from './types.ts';

// What each kind of tap sends. People act on what they last saw, so many of these are refused.

const dayMs = 86_400_000;

const dateIn = ({ now }: Town, days: number) =>
  new Date(now().getTime() + days * dayMs).toISOString().slice(0, 10);

const dateSoon = (town: Town) => dateIn(town, town.dice.pick([3, 3, 4, 6, 9, 20]));

function someServices({ dice, prices }: Town) {
  const services = Object.keys(prices).filter((code) => dice.chance(code === 'mow' ? 0.85 : 0.35));
  return services.length > 0 ? services : ['aeration'];
}

function totalOf({ prices, untaxed, minimumCents }: Town, home: Home, services: ServiceCode[]) {
  const lines = services.map((code) => ({ priceCents: prices[code]!, taxable: !untaxed.includes(code) }));
  const shortCents = minimumCents - lines.reduce((sum, { priceCents }) => sum + priceCents, 0);
  const topUp = { priceCents: Math.max(0, shortCents), taxable: lines.some(({ taxable }) => taxable) };
  return totalOfLines([...lines, topUp], home.rateBasisPoints);
}

/** The newest card more often than not, since an older one may have expired or been declined. */
const someCard = ({ dice }: Town, { cardIds }: Home) =>
  dice.chance(0.6) ? cardIds.at(-1) : dice.pick(cardIds);

const post = (token: string, path: string, body = {}): ApiRequest => ({ method: 'POST', token, path, body });

function booking(town: Town, home: Home) {
  const services = someServices(town);
  return {
    yardId: home.yardId,
    services,
    serviceByDate: dateSoon(town),
    paymentMethodId: someCard(town, home),
    expectedTotalCents: totalOf(town, home, services),
  };
}

function planAction(town: Town, home: Home): ApiRequest {
  const { dice } = town;
  const path = `/plans/${dice.pick(home.planIds)}`;
  const action = dice.weighted({ change: 3, skip: 2, pause: 2, resume: 3, end: 1 });
  const paymentMethodId = someCard(town, home);
  if (action === 'resume') return post(home.token, `${path}/resume`, { paymentMethodId });
  if (action === 'pause' && dice.chance(0.5))
    return post(home.token, `${path}/pause`, { until: dateSoon(town) });
  if (action !== 'change') return post(home.token, `${path}/${action}`);
  const services = someServices(town);
  const expectedTotalCents = totalOf(town, home, services);
  const body = {
    services,
    expectedTotalCents,
    paymentMethodId,
    everyWeeks: dice.pick([1, 1, 2, 3, 4]),
    preferredWeekday: dice.pick([null, null, 2, 5]),
    restsInWinter: dice.chance(0.8),
  };
  return { method: 'PATCH', token: home.token, path, body };
}

function addCard({ dice, now }: Town, home: Home, key: string) {
  const kind = dice.weighted({ good: 6, declining: 1, expiring: 2 });
  const year = now().getUTCFullYear() + (kind === 'expiring' ? 0 : 4);
  const last4 = kind === 'declining' ? '7777' : dice.pick(['1111', '4444', '4444', '0005', '0009']);
  const nonce = `test-${last4}-${now().getUTCMonth() + 1}-${year}-${key}`;
  return post(home.token, '/payment-methods', { nonce });
}

export const homeTaps: Record<HomeTapKind, (town: Town, home: Home, key: string) => ApiRequest> = {
  confirm: (town, home) => post(home.token, '/orders/confirm', booking(town, home)),
  plan: (town, home) =>
    post(home.token, '/plans', { ...booking(town, home), everyWeeks: town.dice.pick([1, 1, 2]) }),
  springPlan: (town, home) => post(home.token, '/plans/spring', { ...booking(town, home), everyWeeks: 1 }),
  planAction,
  setSeason(town) {
    const { dice } = town;
    const [token, path] = [dice.pick(town.agentTokens), '/season'];
    if (dice.chance(0.2)) return { method: 'DELETE', token, path };
    // Winter is about to begin, or about to end.
    const closesIn = dice.between(-28, 8);
    const yearly = (days: number) => dateIn(town, days).slice(5).replace('02-29', '02-28');
    return {
      method: 'PUT',
      token,
      path,
      body: { closesOn: yearly(closesIn), opensOn: yearly(closesIn + 33) },
    };
  },
  addCard,
  removeCard: ({ dice }, { token, cardIds }) => ({
    method: 'DELETE',
    token,
    path: `/payment-methods/${dice.pick(cardIds)}`,
  }),
  setPrice({ dice, agentTokens, prices }) {
    const serviceCode = dice.pick(Object.keys(prices));
    const priceCents = Math.max(100, prices[serviceCode]! + dice.between(-300, 300));
    return {
      method: 'PUT',
      token: dice.pick(agentTokens),
      path: '/prices',
      body: { serviceCode, sizeTier: 'small', priceCents },
    };
  },
  setTaxed({ dice, agentTokens, untaxed }) {
    const code = dice.pick(['edge', 'aeration']);
    const body = { taxable: untaxed.includes(code) };
    return { method: 'PATCH', token: dice.pick(agentTokens), path: `/services/${code}`, body };
  },
  setTax: ({ dice, agentTokens }, { region, rateBasisPoints }) => ({
    method: 'PUT',
    token: dice.pick(agentTokens),
    path: '/tax-rates',
    body: { region, rateBasisPoints: Math.max(0, rateBasisPoints + dice.pick([-25, 12.5, 50, 100])) },
  }),
  offerQuote: ({ dice, agentTokens }, { yardId }) =>
    post(dice.pick(agentTokens), '/quotes', {
      yardId,
      description: 'Hedge',
      priceCents: dice.between(2000, 40_000),
      minutes: 60,
      taxable: dice.chance(0.7),
    }),
  acceptQuote(town, home) {
    const [id, { totalCents }] = town.dice.pick([...home.quotes].slice(-2));
    return post(
      town.dice.chance(0.2) ? town.dice.pick(town.agentTokens) : home.token,
      `/quotes/${id}/accept`,
      {
        serviceByDate: dateSoon(town),
        paymentMethodId: someCard(town, home),
        expectedTotalCents: totalCents,
      },
    );
  },
  look: (_town, { token }) => ({ method: 'GET', token, path: '/orders?limit=5' }),
};

type OrderTap = (
  town: Town,
  home: Home,
  order: SeenOrder,
  key: string,
) => [token: string, path: string, body?: object];

const agent = ({ dice, agentTokens }: Town) => dice.pick(agentTokens);
const crew = (town: Town, home: Home) => (town.dice.chance(0.15) ? agent(town) : home.mowerToken);

export const orderTaps: Record<OrderTapKind, OrderTap> = {
  pay: (town, home, order) => [
    home.token,
    'pay',
    { paymentMethodId: someCard(town, home), expectedTotalCents: order.billedTotalCents ?? order.totalCents },
  ],
  cancel: (town, home, { status }) => [
    town.dice.chance(status === 'in_progress' ? 0.8 : 0.3) ? agent(town) : home.token,
    'cancel',
  ],
  start: (town, home) => [crew(town, home), 'start'],
  complete(town, home, { services }) {
    const left = town.dice.chance(0.2) ? services.filter(() => town.dice.chance(0.5)) : [];
    return [
      crew(town, home),
      'complete',
      { undone: left.map((serviceCode) => ({ serviceCode, reason: 'Too wet' })) },
    ];
  },
  delay: (town, home) =>
    town.dice.chance(0.7)
      ? [crew(town, home), 'weather-delay']
      : [crew(town, home), 'no-access', { cause: 'locked_gate' }],
  reschedule: (town, home) => [home.token, 'reschedule', { serviceByDate: dateSoon(town) }],
  // The reason is the key, by which the journal knows the refund again.
  refund(town, _home, order, reason) {
    const paidCents = order.billedTotalCents || order.totalCents;
    const tip = town.tips.get(order.id);
    const body =
      tip && town.dice.chance(0.4)
        ? { paymentId: tip.id, amountCents: town.dice.pick([tip.amountCents, 100]) }
        : {
            amountCents: town.dice.pick([
              paidCents,
              Math.ceil(paidCents / 2),
              town.dice.between(1, paidCents),
            ]),
          };
    return [agent(town), 'refunds', { ...body, reason }];
  },
  report: (town, home) => [
    crew(town, home),
    'price-change',
    town.dice.chance(0.85) ? { reason: 'overgrown' } : { reason: 'larger_lawn', sizeTier: 'medium' },
  ],
  agree: (town, home, order) => [
    town.dice.chance(0.2) ? agent(town) : home.token,
    'price-change/accept',
    { expectedTotalCents: order.priceChanges?.at(-1)?.toCents ?? order.totalCents },
  ],
  refuse: (town, home) =>
    town.dice.chance(0.6)
      ? [home.token, 'price-change/decline']
      : [crew(town, home), 'price-change/withdraw'],
  putOff: (_town, home) => [home.mowerToken, 'price-change/leave'],
  redo: (town, _home, { services }) => [
    agent(town),
    'redo',
    {
      serviceByDate: dateSoon(town),
      services: services.slice(0, town.dice.between(1, 4)),
      paysMower: town.dice.chance(0.5),
    },
  ],
  writeOff: (town) => [agent(town), 'write-off', { reason: 'Goodwill' }],
  tip: (town, home) => [
    home.token,
    'tip',
    { amountCents: town.dice.pick([500, 500, 1000]), paymentMethodId: someCard(town, home) },
  ],
};

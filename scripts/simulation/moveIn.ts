import type { Home, MustSend, People } from './types.ts';

/** Mowing alone starts just under it, and price changes take it to both sides. */
const minimumCents = 3100;
const prices = { mow: 3000, weed_eat: 1200, edge: 1000, blow: 800, aeration: 2500 };

const places = [
  { city: 'Austin', region: 'TX', postalCode: '78704', lat: 30.245, lng: -97.765, rateBasisPoints: 825 },
  { city: 'Albany', region: 'NY', postalCode: '12203', lat: 42.68, lng: -73.82, rateBasisPoints: 887.5 },
  { city: 'Salem', region: 'OR', postalCode: '97301', lat: 44.94, lng: -123.03, rateBasisPoints: 0 },
];

type Tokens = Record<'homeowner' | 'mower' | 'agent', string[]>;

/** Sets services, prices and tax rates, and gives each homeowner a yard and a card, all through the API. */
export async function moveIn(send: MustSend, tokens: Tokens): Promise<People> {
  const put = (path: string, body: Record<string, unknown>) =>
    send({ method: 'PUT', token: tokens.agent[0], path, body });
  const body = { name: 'Aeration', taxable: false };
  await send({ method: 'POST', token: tokens.agent[0], path: '/services', body });
  await send({ method: 'PATCH', token: tokens.agent[0], path: '/price-rules', body: { minimumCents } });
  for (const [serviceCode, priceCents] of Object.entries(prices)) {
    await put('/prices', {
      serviceCode,
      sizeTier: 'small',
      priceCents,
      active: true,
      minutes: 10,
    });
  }
  for (const [serviceCode, priceCents] of Object.entries(prices))
    await put('/prices', {
      serviceCode,
      sizeTier: 'medium',
      priceCents: 2 * priceCents,
      active: true,
      minutes: 20,
    });
  for (const { region, rateBasisPoints } of places) await put('/tax-rates', { region, rateBasisPoints });

  const homes: Home[] = [];
  for (const [index, token] of tokens.homeowner.entries()) {
    const { rateBasisPoints, ...place } = places[index % places.length]!;
    const body = { ...place, line1: `${index + 1} Alder Lane`, sizeTier: 'small' };
    const yard = await send({ method: 'POST', token, path: '/yards', body });
    const card = await send({
      method: 'POST',
      token,
      path: '/payment-methods',
      body: { nonce: 'fake-valid-nonce' },
    });
    const mowerToken = tokens.mower[index % tokens.mower.length]!;
    homes.push({
      token,
      mowerToken,
      yardId: yard.id,
      region: place.region,
      rateBasisPoints,
      cardIds: [card.id],
      planIds: [],
      quotes: new Map(),
    });
  }
  return { homes, agentTokens: tokens.agent, prices: { ...prices }, minimumCents, untaxed: ['aeration'] };
}

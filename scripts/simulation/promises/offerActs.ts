import type { Company } from './Company.ts';
import { postalCodes } from './Offer.ts';

const minutes: Record<string, number> = { mow: 30, edge: 10 };

export function putPrice(company: Company, serviceCode: string) {
  const { priceCents, blankPrices } = company.offer;
  const active = !blankPrices.has(serviceCode);
  const body = {
    serviceCode,
    sizeTier: 'small',
    priceCents: priceCents[serviceCode],
    active,
    minutes: minutes[serviceCode],
  };
  return company.act(null, 'price edit', `${serviceCode} ${active ? body.priceCents : 'blank'}`, {
    method: 'PUT',
    path: '/prices',
    body,
  });
}

export function putRate(company: Company, postalCode: string) {
  const { rateBasisPoints, blankRates } = company.offer;
  const body = { region: 'TX', postalCode, rateBasisPoints: rateBasisPoints[postalCode] };
  return blankRates.has(postalCode)
    ? company.act(null, 'tax edit', `${postalCode} blank`, {
        method: 'DELETE',
        path: `/tax-rates?region=TX&postalCode=${postalCode}`,
      })
    : company.act(null, 'tax edit', `${postalCode} ${body.rateBasisPoints}`, {
        method: 'PUT',
        path: '/tax-rates',
        body,
      });
}

export function putServedZips(company: Company) {
  // An empty list would mean everywhere.
  const body = { postalCodes: ['78701', ...postalCodes.filter((zip) => !company.offer.unserved.has(zip))] };
  return company.act(null, 'area edit', body.postalCodes.join(), {
    method: 'PUT',
    path: '/served-zips',
    body,
  });
}

export async function changePrice(company: Company) {
  const { dice, offer } = company;
  if (dice.chance(0.3)) {
    const postalCode = dice.pick(postalCodes);
    if (offer.blankRates.has(postalCode)) return;
    offer.rateBasisPoints[postalCode] = dice.pick([675, 825, 887.5]);
    return putRate(company, postalCode);
  }
  const serviceCode = dice.pick(['mow', 'edge']);
  offer.priceCents[serviceCode]! += dice.pick([-100, 200, 300]);
  return putPrice(company, serviceCode);
}

/** Takes a ZIP, a price or a tax rate away, and puts it back minutes or days later. */
export async function withdrawOffer(company: Company) {
  const { dice, offer } = company;
  const [withdrawn, what, put] = dice.pick([
    [offer.unserved, dice.pick(postalCodes), putServedZips],
    [offer.blankRates, dice.pick(postalCodes), putRate],
    [offer.blankPrices, 'edge', putPrice],
  ] as const);
  if (withdrawn.has(what)) return;
  withdrawn.add(what);
  await put(company, what);
  company.later(dice.pick([0, 1, 3, 8]), () => {
    withdrawn.delete(what);
    return put(company, what);
  });
}

export async function setPriceRise(company: Company) {
  const { dice, offer } = company;
  const body = { basisPoints: dice.pick([300, 500, 1250]), startsOn: company.day(dice.pick([0, 1, 4])) };
  await company.act(null, 'percentage rise', JSON.stringify(body), {
    method: 'POST',
    path: '/price-rise',
    body,
  });
  offer.rise = body;
  await followPriceRise(company);
}

/** The server makes a rise in the first seconds of its day, before anyone is up. */
export async function followPriceRise({ offer, today, world }: Company) {
  const { rise, priceCents } = offer;
  if (!rise || rise.startsOn > today) return;
  offer.rise = null;
  for (const [code, cents] of Object.entries(priceCents))
    priceCents[code] = Math.floor((cents * (10_000 + rise.basisPoints) + 5000) / 10_000);
  await world.runDueWork();
}

import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { billFor, menuFor, quote, shareOf, withinAgreed } from './pricing.ts';

const seeded = { seed: 20270105, numRuns: 500 };
const codes = ['mow', 'weed_eat', 'edge', 'blow', 'aeration'];
const services = codes.map((code) => ({ code, name: code, nameEs: null, taxable: code !== 'aeration' }));
const catalogOf = (prices, rules = {}) => ({
  services,
  prices,
  minimumCents: null,
  largestLawnSqFt: null,
  ...rules,
});
const rates = fc.integer({ min: 0, max: 1_000_000 }).map((hundredths) => hundredths / 100);
const menus = fc
  .tuple(...codes.map(() => fc.integer({ min: 1, max: 1_000_000 })))
  .map((cents) => menuFor(smallYard, catalogOf(codes.map((code, i) => price(code, 'small', cents[i])))));

const price = (serviceCode, sizeTier, priceCents, active = true) => ({
  serviceCode,
  sizeTier,
  priceCents,
  active,
  minutes: 20,
});
const prices = [
  price('aeration', 'medium', 2000),
  price('edge', 'medium', 1000),
  price('mow', 'medium', 4500),
  price('edge', 'small', 1000),
  price('mow', 'small', 3000),
  price('mow', 'large', 6000),
  price('blow', 'small', 800, false),
];
const smallYard = { sizeTier: 'small', ownPrices: [] };

const taxedOf = ({ lines }) =>
  lines.reduce((sum, line) => sum + (line.serviceCode === 'aeration' ? 0 : line.priceCents), 0);

describe('menuFor', () => {
  it("lists the active services of the yard's size, in the menu's order", () => {
    expect(menuFor(smallYard, catalogOf(prices)).items).toMatchObject([
      { serviceCode: 'mow', priceCents: 3000, minutes: 20 },
      { serviceCode: 'edge', priceCents: 1000, minutes: 20 },
    ]);
  });

  it("takes a yard's own price, but not for a service that is switched off", () => {
    const ownPrices = [
      { serviceCode: 'mow', priceCents: 2500 },
      { serviceCode: 'blow', priceCents: 500 },
    ];
    expect(
      menuFor({ ...smallYard, ownPrices }, catalogOf(prices)).items.map((item) => item.priceCents),
    ).toEqual([2500, 1000]);
  });
});

describe('shareOf', () => {
  it.each([
    [12_000, 887.5, 1065],
    [4000, 825, 330],
    [200, 825, 17],
    [1000, 687.5, 69],
    [5000, 1.15, 1],
    [1, 4999.99, 0],
    [4000, 0, 0],
  ])('%i cents at %f basis points is %i', (cents, rate, share) => {
    expect(shareOf(cents, rate)).toBe(share);
  });

  it('is the nearest cent, with a half rounded up', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10_000_000 }), rates, (cents, rate) => {
        const exact = BigInt(cents) * BigInt(rate.toFixed(2).replace('.', ''));
        const over = BigInt(shareOf(cents, rate)) * 1_000_000n - exact;
        expect(over > -500_000n && over <= 500_000n).toBe(true);
      }),
      seeded,
    );
  });
});

describe('quote', () => {
  it('is $40.00 for mowing and edging with no tax, and $30.00 without the edging', () => {
    const menu = menuFor(smallYard, catalogOf(prices));
    expect(quote(menu, ['mow', 'edge'], 0)).toMatchObject({ totalCents: 4000, workMinutes: 40 });
    expect(quote(menu, ['mow'], 0).totalCents).toBe(3000);
  });

  it('charges each chosen service once, whatever the order of the taps', () => {
    fc.assert(
      fc.property(menus, fc.array(fc.constantFrom(...codes)), rates, (menu, taps, rate) => {
        const priced = quote(menu, taps, rate);
        const chosen = [...new Set(taps)].map((code) => menu.items[codes.indexOf(code)].priceCents);
        expect(priced.subtotalCents).toBe(chosen.reduce((sum, cents) => sum + cents, 0));
        expect(priced.totalCents).toBe(priced.subtotalCents + shareOf(taxedOf(priced), rate));
        expect(quote(menu, taps.toReversed(), rate)).toEqual(priced);
      }),
      seeded,
    );
  });
});

it('bills a job with services left undone as if only the rest had been booked', () => {
  fc.assert(
    fc.property(menus, fc.subarray(codes), fc.subarray(codes), rates, (menu, booked, undone, rate) => {
      const order = { ...quote(menu, booked, rate), rateBasisPoints: rate };
      const { totalCents } = billFor(order, undone);
      expect(totalCents).toBe(
        quote(
          menu,
          booked.filter((code) => !undone.includes(code)),
          rate,
        ).totalCents,
      );
      expect(totalCents).toBeLessThanOrEqual(order.totalCents);
    }),
    seeded,
  );
});

it('fits a dearer quote to the agreed total, with lines and tax that add up', () => {
  const chosen = fc.subarray(codes, { minLength: 1 });
  fc.assert(
    fc.property(
      menus,
      menus,
      rates,
      rates,
      chosen,
      fc.subarray(codes),
      (oldMenu, menu, oldRate, rate, booked, undone) => {
        const [agreed, today] = [quote(oldMenu, booked, oldRate), quote(menu, booked, rate)];
        const order = { ...withinAgreed(today, agreed, rate), rateBasisPoints: rate };
        const prices = order.lines.map((line) => line.priceCents);
        expect(order.totalCents).toBe(Math.min(agreed.totalCents, today.totalCents));
        expect(prices.reduce((sum, cents) => sum + cents) + order.taxCents).toBe(order.totalCents);
        expect(order.subtotalCents + order.taxCents).toBe(order.totalCents);
        expect(Math.min(...prices)).toBeGreaterThan(0);
        expect(order.taxCents).toBeGreaterThanOrEqual(0);
        if (order.subtotalCents > booked.length)
          expect(Math.abs(order.taxCents - shareOf(taxedOf(order), rate))).toBeLessThanOrEqual(1);
        expect(billFor(order, []).totalCents).toBe(order.totalCents);
        expect(billFor(order, undone).totalCents).toBeLessThanOrEqual(order.totalCents);
        if (today.totalCents > agreed.totalCents)
          expect(withinAgreed(today, agreed, oldRate).lines).toEqual(agreed.lines);
      },
    ),
    seeded,
  );
});

const centsOf = ({ lines }) => lines.map(({ serviceCode, priceCents }) => `${serviceCode} ${priceCents}`);

describe('a minimum of $35', () => {
  const catalog = catalogOf(prices, { minimumCents: 3500 });
  const menu = menuFor({ sizeTier: 'medium' }, catalog);

  it('is a line of its own, taxed if any of the work is', () => {
    expect(centsOf(quote(menu, ['edge'], 1000))).toEqual(['edge 1000', 'minimum 2500']);
    expect(quote(menu, ['edge'], 1000)).toMatchObject({ services: ['edge'], totalCents: 3850 });
    expect(quote(menu, ['aeration'], 1000).totalCents).toBe(3500);
    expect(centsOf(quote(menu, ['mow'], 1000))).toEqual(['mow 4500']);
    expect(quote(menu, [], 1000).totalCents).toBe(0);
  });

  it('is billed as booked, and not at all if nothing was done', () => {
    const order = { ...quote(menu, ['edge', 'aeration'], 1000), rateBasisPoints: 1000 };
    expect(order.totalCents).toBe(3650);
    expect(billFor(order, ['edge']).totalCents).toBe(2550);
    expect(billFor(order, ['edge', 'aeration']).totalCents).toBe(0);
  });

  it("leaves alone a yard's own price, and a plan that has not agreed to it", () => {
    const own = menuFor({ ...smallYard, ownPrices: [{ serviceCode: 'mow', priceCents: 2000 }] }, catalog);
    expect(centsOf(quote(own, ['mow'], 0))).toEqual(['mow 2000']);
    const agreed = { totalCents: 1000, lines: [] };
    expect(centsOf(withinAgreed(quote(menu, ['edge'], 0), agreed, 0))).toEqual(['edge 1000']);
  });
});

it("a set's own price is for exactly that set, and is shared among its lines to the cent", () => {
  const yardAt = (priceCents) => ({ ...smallYard, setPrices: [{ services: ['edge', 'mow'], priceCents }] });
  const menu = menuFor(yardAt(3600), catalogOf(prices));
  expect(centsOf(quote(menu, ['mow', 'edge'], 0))).toEqual(['mow 2700', 'edge 900']);
  expect(centsOf(quote(menu, ['mow'], 0))).toEqual(['mow 3000']);
  fc.assert(
    fc.property(menus, fc.integer({ min: 2, max: 1_000_000 }), (listed, cents) => {
      const { lines, subtotalCents } = quote({ ...listed, ...yardAt(cents) }, ['mow', 'edge'], 825);
      expect(subtotalCents).toBe(cents);
      expect(Math.min(...lines.map((line) => line.priceCents))).toBeGreaterThan(0);
    }),
    seeded,
  );
});

it.each([
  ['medium', null, 10_000, 4500],
  ['large', null, 10_000, 0],
  ['large', null, 43_560, 6000],
  ['large', 43_560, 43_560, 0],
  ['large', 43_560, 87_120, 6000],
  ['small', 43_560, 43_560, 3000],
])(
  'mowing a %s lawn that is over %s sq ft, with list prices up to %i, costs %i',
  (sizeTier, largerThanSqFt, largestLawnSqFt, cents) => {
    const menu = menuFor({ sizeTier, largerThanSqFt }, catalogOf(prices, { largestLawnSqFt }));
    expect([menu.needsQuote, quote(menu, ['mow'], 0).totalCents]).toEqual([cents === 0, cents]);
  },
);

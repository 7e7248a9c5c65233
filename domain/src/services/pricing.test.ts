import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { serviceCodeSchema } from '../types/price.ts';
import { billFor, menuFor, quote, shareOf, withinAgreed } from './pricing.ts';

const seeded = { seed: 20270105, numRuns: 500 };
const codes = serviceCodeSchema.options;
const rates = fc.integer({ min: 0, max: 1_000_000 }).map((hundredths) => hundredths / 100);
const menus = fc
  .tuple(...codes.map(() => fc.integer({ min: 1, max: 1_000_000 })))
  .map((cents) => codes.map((serviceCode, i) => ({ serviceCode, priceCents: cents[i], minutes: 10 })));

const price = (serviceCode, sizeTier, priceCents, active = true) => ({
  serviceCode,
  sizeTier,
  priceCents,
  active,
  minutes: 20,
});
const prices = [
  price('edge', 'small', 1000),
  price('mow', 'small', 3000),
  price('mow', 'large', 6000),
  price('blow', 'small', 800, false),
];
const smallYard = { sizeTier: 'small', ownPrices: [] };

describe('menuFor', () => {
  it("lists the active services of the yard's size, in the menu's order", () => {
    expect(menuFor(smallYard, prices)).toEqual([
      { serviceCode: 'mow', priceCents: 3000, minutes: 20 },
      { serviceCode: 'edge', priceCents: 1000, minutes: 20 },
    ]);
  });

  it("takes a yard's own price, but not for a service that is switched off", () => {
    const ownPrices = [
      { serviceCode: 'mow', priceCents: 2500 },
      { serviceCode: 'blow', priceCents: 500 },
    ];
    expect(menuFor({ ...smallYard, ownPrices }, prices).map((item) => item.priceCents)).toEqual([2500, 1000]);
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
    const menu = menuFor(smallYard, prices);
    expect(quote(menu, ['mow', 'edge'], 0)).toMatchObject({ totalCents: 4000, workMinutes: 40 });
    expect(quote(menu, ['mow'], 0).totalCents).toBe(3000);
  });

  it('charges each chosen service once, whatever the order of the taps', () => {
    fc.assert(
      fc.property(menus, fc.array(fc.constantFrom(...codes)), rates, (menu, taps, rate) => {
        const priced = quote(menu, taps, rate);
        const chosen = [...new Set(taps)].map((code) => menu[codes.indexOf(code)].priceCents);
        expect(priced.subtotalCents).toBe(chosen.reduce((sum, cents) => sum + cents, 0));
        expect(priced.totalCents).toBe(priced.subtotalCents + shareOf(priced.subtotalCents, rate));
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
          expect(Math.abs(order.taxCents - shareOf(order.subtotalCents, rate))).toBeLessThanOrEqual(1);
        expect(billFor(order, []).totalCents).toBe(order.totalCents);
        expect(billFor(order, undone).totalCents).toBeLessThanOrEqual(order.totalCents);
        if (today.totalCents > agreed.totalCents)
          expect(withinAgreed(today, agreed, oldRate).lines).toEqual(agreed.lines);
      },
    ),
    seeded,
  );
});

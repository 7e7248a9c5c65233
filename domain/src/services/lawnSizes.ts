import type { SizeTier } from '../types/price.ts';

/** The most square feet of lawn in each tier. Anything larger is large. */
export const mostSquareFeet = { small: 5000, medium: 10_000 };

export function sizeTierOf(squareFeet: number): SizeTier {
  if (squareFeet <= mostSquareFeet.small) return 'small';
  return squareFeet <= mostSquareFeet.medium ? 'medium' : 'large';
}

/** Whether a lawn of this tier is past the limit. Null where the tier lies on both sides of it, so someone must say. */
export function isTierPast(sizeTier: SizeTier, limitSqFt: number) {
  const { small, medium } = mostSquareFeet;
  const [over, upTo] = ({ small: [0, small], medium: [small, medium], large: [medium, Infinity] } as const)[
    sizeTier
  ];
  if (upTo <= limitSqFt) return false;
  return over >= limitSqFt ? true : null;
}

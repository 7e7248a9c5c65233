import type { SizeTier } from '../types/price.ts';

/** The most square feet of lawn in each tier. Anything larger is large. */
export const mostSquareFeet = { small: 5000, medium: 10_000 };

export function sizeTierOf(squareFeet: number): SizeTier {
  if (squareFeet <= mostSquareFeet.small) return 'small';
  return squareFeet <= mostSquareFeet.medium ? 'medium' : 'large';
}

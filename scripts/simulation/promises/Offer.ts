import { totalWithTax } from '../totalWithTax.ts';
import type { Home } from './types.ts';

export const postalCodes = ['78704', '78745', '78748'];

/** What the office has put on sale, and where. */
export class Offer {
  readonly priceCents: Record<string, number> = { mow: 3000, edge: 1000 };
  readonly rateBasisPoints = Object.fromEntries(postalCodes.map((postalCode) => [postalCode, 825]));
  readonly blankPrices = new Set<string>();
  readonly blankRates = new Set<string>();
  readonly unserved = new Set<string>();
  rise: { basisPoints: number; startsOn: string } | null = null;

  /** Null where her visit cannot be sold. */
  totalFor({ postalCode, services }: Home) {
    if (this.unserved.has(postalCode) || this.blankRates.has(postalCode)) return null;
    if (services.some((code) => this.blankPrices.has(code))) return null;
    const subtotalCents = services.reduce((sum, code) => sum + this.priceCents[code]!, 0);
    return totalWithTax(subtotalCents, this.rateBasisPoints[postalCode]!);
  }
}

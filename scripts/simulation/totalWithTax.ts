/** Worked out here rather than by the product's own rule, so that a mistake in that rule shows. */
export const totalWithTax = (subtotalCents: number, rateBasisPoints: number) =>
  subtotalCents + Number((BigInt(subtotalCents) * BigInt(rateBasisPoints * 100) + 500_000n) / 1_000_000n);

export function totalOfLines(lines: { priceCents: number; taxable: boolean }[], rateBasisPoints: number) {
  const centsOf = (isTaxed: boolean) =>
    lines.reduce((sum, { priceCents, taxable }) => sum + (taxable === isTaxed ? priceCents : 0), 0);
  return totalWithTax(centsOf(true), rateBasisPoints) + centsOf(false);
}

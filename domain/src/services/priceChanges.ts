import type { OrderPriceChange } from '../types/priceChange.ts';
import { sizeTierSchema, type SizeTier } from '../types/price.ts';

export const isLargerSize = (size: SizeTier, than: SizeTier) =>
  sizeTierSchema.options.indexOf(size) > sizeTierSchema.options.indexOf(than);

/** It waits for the customer's answer, or for her bank's. */
export const isOpenChange = ({ status }: Pick<OrderPriceChange, 'status'>) =>
  status === 'asked' || status === 'holding';

/** Overgrown grass is paid for once. */
export const isPricedAsOvergrown = (changes: Pick<OrderPriceChange, 'reason' | 'status'>[]) =>
  changes.some(({ reason, status }) => reason === 'overgrown' && status === 'agreed');

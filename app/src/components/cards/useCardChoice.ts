import { usePaymentMethods } from '../../providers/queries/usePaymentMethods';
import { useListChoice } from '../ui/useListChoice';
import { useCardExpiry } from './useCardExpiry';

/**
 * The card to pay with: the user's choice, or else the preferred or the default one. Never one that has expired,
 * and one that was last declined only where there is no other.
 */
export function useCardChoice(timeZone: string | null | undefined, preferredId?: string | null) {
  const query = usePaymentMethods();
  const expiryOf = useCardExpiry(timeZone);
  const usable = query.data?.items.filter((card) => !expiryOf(card).isExpired) ?? [];
  const { chosen, choose, expectNew } = useListChoice(usable);
  const good = usable.filter(({ wasDeclined }) => !wasDeclined);
  const offered = good.length > 0 ? good : usable;
  const card =
    chosen ??
    usable.find(({ id }) => id === preferredId) ??
    offered.find(({ isDefault }) => isDefault) ??
    offered[0];
  return { query, card, isChosen: chosen !== undefined, choose, expectNew, expiryOf };
}

export type CardChoice = ReturnType<typeof useCardChoice>;

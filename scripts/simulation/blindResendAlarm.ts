import type { StandInFault, StandInRequest } from '../../server/src/types/standIn.ts';

/**
 * Listens to the wire for a sale or a refund that is sent again without a search for the first.
 * The books can hide that, since a surplus is voided later, but the customer would have seen it.
 */
export function blindResendAlarm(raise: (problem: string) => void) {
  const sendsAllowed = new Map<string | null, number>();
  return ({ operation, subject }: StandInRequest, fault?: StandInFault | null) => {
    // That answer leaves no doubt that nothing happened.
    if (fault === 'network-down') return null;
    const change = operation === 'search' ? 1 : operation === 'sale' || operation === 'refund' ? -1 : 0;
    const allowed = (sendsAllowed.get(subject) ?? 1) + change;
    sendsAllowed.set(subject, allowed);
    if (allowed < 0) raise(`The ${operation} ${subject} was sent again without a search`);
    return null;
  };
}

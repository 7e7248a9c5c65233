import { useState } from 'react';
import type { ApiFailure } from '../../types/apiFailure';
import { besideError } from './besideError';

/** The total to show and to send. After a price mismatch it is the server's, until our own figure catches up. */
export function useAgreedTotal(ownCents: number) {
  const [correction, setCorrection] = useState<{ wrongCents: number; rightCents: number }>();
  return {
    totalCents: correction?.wrongCents === ownCents ? correction.rightCents : ownCents,
    correctFrom(failure: ApiFailure) {
      const { totalCents } = besideError(failure);
      if (totalCents !== undefined) setCorrection({ wrongCents: ownCents, rightCents: totalCents });
    },
  };
}

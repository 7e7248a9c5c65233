import { isOtherAddress } from '@lawn/domain/services/addresses';
import type { Point } from '@lawn/domain/types/address';
import type { Yard } from '@lawn/domain/types/yard';
import { useState } from 'react';
import type { PinQuestion } from './PinDialog';
import { typedPlace, type Place } from './yardDetails';
import { pinOf } from './yardFacts';

/** Keeps the pin that the user has seen, with the address that it was for. Another address needs another look. */
export function usePinQuestion(yard?: Yard) {
  const [seen, setSeen] = useState<{ address?: Place; pin: Point | null }>({
    address: yard,
    pin: yard ? pinOf(yard) : null,
  });
  const [question, setQuestion] = useState<PinQuestion>();

  const ask = (address: Place) =>
    new Promise<Point | null>((resolve) =>
      setQuestion({
        address,
        pin: seen.address && !isOtherAddress(seen.address, address) ? seen.pin : null,
        near: seen.pin,
        answer(pin) {
          setQuestion(undefined);
          if (pin) setSeen({ address, pin });
          resolve(pin);
        },
      }),
    );

  /** The yard's own pin, while the address names the same lawn. */
  const savedPinFor = (address: Partial<Place>) =>
    yard && !isOtherAddress(yard, typedPlace(address)) ? pinOf(yard) : null;

  return { question, ask, savedPinFor };
}

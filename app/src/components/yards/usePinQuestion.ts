import type { Address, Point } from '@lawn/domain/types/address';
import type { Yard } from '@lawn/domain/types/yard';
import { useState } from 'react';
import type { PinQuestion } from './PinDialog';
import { pinOf } from './yardFacts';

type Place = Omit<Address, 'line2'>;

const keyOf = ({ line1, city, region, postalCode }: Partial<Place>) =>
  JSON.stringify([line1, city, region, postalCode]);

/** Keeps the pin that the user has seen, with the address that it was for. Another address needs another look. */
export function usePinQuestion(yard?: Yard) {
  const [seen, setSeen] = useState({ key: yard && keyOf(yard), pin: yard ? pinOf(yard) : null });
  const [question, setQuestion] = useState<PinQuestion>();

  const ask = (address: Place) =>
    new Promise<Point | null>((resolve) =>
      setQuestion({
        address,
        pin: keyOf(address) === seen.key ? seen.pin : null,
        near: seen.pin,
        answer(pin) {
          setQuestion(undefined);
          if (pin) setSeen({ key: keyOf(address), pin });
          resolve(pin);
        },
      }),
    );

  /** The yard's own pin, while its address is unchanged. */
  const savedPinFor = (address: Partial<Place>) =>
    yard && keyOf(address) === keyOf(yard) ? pinOf(yard) : null;

  return { question, ask, savedPinFor };
}

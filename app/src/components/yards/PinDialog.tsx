import type { Address, Point } from '@lawn/domain/types/address';
import { useState } from 'react';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { PinPicker } from './PinPicker';

export type PinQuestion = {
  address: Omit<Address, 'line2'>;
  pin: Point | null;
  near: Point | null;
  /** Null where the user went back to the form. */
  answer: (pin: Point | null) => void;
};

/** The last step of saving an address, so that no pin is ever saved unseen. */
export function PinDialog({ address, pin: startingPin, near, answer }: PinQuestion) {
  const t = useYardsText();
  const [pin, setPin] = useState(startingPin);
  const { line1, city, region, postalCode } = address;
  return (
    <Dialog title={t('pinTitle')} onClose={() => answer(null)}>
      <Text tone="muted">{`${line1}, ${city}, ${region} ${postalCode}`}</Text>
      <PinPicker
        label={t('mapLabel', { street: line1 })}
        address={{ line1, city, region, postalCode }}
        near={near}
        value={pin}
        onChange={setPin}
      />
      <Button
        writes
        label={t('save')}
        disabled={!pin}
        hint={pin ? undefined : t('pinNeeded')}
        onPress={() => answer(pin)}
      />
    </Dialog>
  );
}

import { capitalOf } from '@lawn/domain/services/stateCapitals';
import type { Address, Point } from '@lawn/domain/types/address';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState } from 'react';
import { useYardsText } from '../../providers/language/translations/useYardsText';
import { useActingFor } from '../../providers/session/useActingFor';
import { currentPosition, locateAddress } from '../../services/location';
import { Button } from '../ui/Button';
import { Map } from '../ui/Map';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = {
  label: string;
  value: Point | null | undefined;
  onChange: (pin: Point) => void;
  /** Looked up once, when the picker opens with no pin. */
  address?: Omit<Address, 'line2'>;
  /** Where the map starts if there is neither. */
  near?: Point | null;
};

/** Places a pin from the address, the device's position, a tap or a drag. Any one of them is enough. */
export function PinPicker({ label, value, onChange, address, near }: Props) {
  const t = useYardsText();
  const isAgent = useActingFor() !== undefined;
  const [toLookUp] = useState(value ? undefined : address);
  const [news, setNews] = useState<'looking' | 'notFound' | 'noLocation' | null>(toLookUp ? 'looking' : null);
  const [isLocating, setIsLocating] = useState(false);

  const place = (pin: Point) => {
    setNews(null);
    onChange(pin);
  };

  const takeLookUp = useEffectEvent((pin: Point | null) => {
    // A pin placed by hand meanwhile is the better one.
    if (value) return;
    if (pin) place(pin);
    else setNews('notFound');
  });
  useEffect(() => {
    if (toLookUp) void locateAddress(toLookUp).then((pin) => takeLookUp(pin));
  }, [toLookUp]);

  const locate = async () => {
    setIsLocating(true);
    const pin = await currentPosition();
    setIsLocating(false);
    if (pin) place(pin);
    else setNews('noLocation');
  };

  return (
    <Stack gap="sm">
      <Map
        label={label}
        pin={value}
        onPinChange={place}
        near={near ?? capitalOf(address?.region ?? '')}
        height={280}
      />
      <Text live variant="caption" tone={news && news !== 'looking' ? 'warning' : 'muted'}>
        {t(`pin.${news ?? (value ? 'placed' : 'none')}`)}
      </Text>
      {!isAgent && (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('useLocation')}
          busy={isLocating}
          onPress={() => void locate()}
        />
      )}
    </Stack>
  );
}

import { quote, type MenuItem } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { useState, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import type { BookableYard } from '../yards/yardFacts';
import { toBookingParams } from './bookingParams';
import { ServicePicker } from './ServicePicker';
import { TotalBar } from './TotalBar';

type Props = {
  yard: BookableYard;
  menu: MenuItem[];
  newestOrderId?: string;
  /** Above the services. It is made by the parent, so a tap here does not draw it again. */
  children: ReactNode;
};

/** The price is worked out here from the cached price list, so a tap needs no request. */
export function ServicesStep({ yard, menu, newestOrderId, children }: Props) {
  const t = useBookingText();
  const common = useCommonText();
  const formats = useFormats();
  const nav = useNav();
  const [services, setServices] = useState<ServiceCode[]>([]);
  const { lines, taxCents, totalCents } = quote(menu, services, yard.rateBasisPoints);

  // Once these choices have become an order, the next booking starts clean.
  const [continuedAfter, setContinuedAfter] = useState<{ orderId?: string }>();
  if (continuedAfter && continuedAfter.orderId !== newestOrderId) {
    setContinuedAfter(undefined);
    setServices([]);
  }
  const proceed = () => {
    setContinuedAfter({ orderId: newestOrderId });
    nav.to('BookDate', toBookingParams({ yardId: yard.id, services: lines.map((line) => line.serviceCode) }));
  };

  const taxNote = taxCents > 0 ? t('includesTax', { amount: formats.money(taxCents) }) : undefined;
  return (
    <Screen
      title={t('title')}
      footer={
        <TotalBar totalCents={totalCents} note={lines.length === 0 ? t('pickOne') : taxNote}>
          <Button label={common('continue')} disabled={lines.length === 0} onPress={proceed} />
        </TotalBar>
      }
    >
      {children}
      <ServicePicker menu={menu} value={services} onChange={setServices} />
      <Text variant="caption" tone="muted">
        {t('onlyWhatYouPick')}
      </Text>
    </Screen>
  );
}

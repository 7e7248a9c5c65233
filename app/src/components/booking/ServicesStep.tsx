import { quote, type MenuItem } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { createContext, use, useState, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import type { BookableYard } from '../yards/yardFacts';
import { ServicePicker, ServiceSection, type SetServices } from './ServicePicker';
import { startBooking } from './startBooking';
import { TotalBar } from './TotalBar';

type Props = { yard: BookableYard; menu: MenuItem[]; newestOrderId?: string; children: ReactNode };

type Choice = { services: ServiceCode[]; setServices: SetServices; noteContinued: () => void };

const ChoiceContext = createContext<Choice>({ services: [], setServices() {}, noteContinued() {} });

/** Holds the choice above the screen, so that a tap draws the list and the total again and nothing around them. */
function ChoiceHolder({ newestOrderId, children }: Pick<Props, 'newestOrderId' | 'children'>) {
  const [services, setServices] = useState<ServiceCode[]>([]);

  // Once these choices have become an order, the next booking starts clean.
  const [continuedAfter, setContinuedAfter] = useState<{ orderId?: string }>();
  if (continuedAfter && continuedAfter.orderId !== newestOrderId) {
    setContinuedAfter(undefined);
    setServices([]);
  }
  const noteContinued = () => setContinuedAfter({ orderId: newestOrderId });
  return <ChoiceContext value={{ services, setServices, noteContinued }}>{children}</ChoiceContext>;
}

function ChosenServices({ menu }: Pick<Props, 'menu'>) {
  const { services, setServices } = use(ChoiceContext);
  return <ServicePicker menu={menu} value={services} onChange={setServices} />;
}

/** The price is worked out here from the cached price list, so a tap needs no request. */
function ChosenTotal({ yard, menu }: Pick<Props, 'yard' | 'menu'>) {
  const t = useBookingText();
  const common = useCommonText();
  const formats = useFormats();
  const nav = useNav();
  const { services, noteContinued } = use(ChoiceContext);
  const { lines, taxCents, totalCents } = quote(menu, services, yard.rateBasisPoints);
  const proceed = () => {
    noteContinued();
    nav.to('BookDate', startBooking({ yardId: yard.id, services: lines.map((line) => line.serviceCode) }));
  };

  const taxNote = taxCents > 0 ? t('includesTax', { amount: formats.money(taxCents) }) : undefined;
  return (
    <TotalBar totalCents={totalCents} note={lines.length === 0 ? t('pickOne') : taxNote}>
      <Button label={common('continue')} disabled={lines.length === 0} onPress={proceed} />
    </TotalBar>
  );
}

export function ServicesStep({ yard, menu, newestOrderId, children }: Props) {
  const t = useBookingText();
  return (
    <ChoiceHolder newestOrderId={newestOrderId}>
      <Screen title={t('title')} footer={<ChosenTotal yard={yard} menu={menu} />}>
        {children}
        <ServiceSection>
          <ChosenServices menu={menu} />
        </ServiceSection>
        <Note>{t('onlyWhatYouPick')}</Note>
      </Screen>
    </ChoiceHolder>
  );
}

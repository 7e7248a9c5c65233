import { quote, type MenuItem } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useFormats } from '../../providers/language/useFormats';
import { useIsInView } from '../../providers/navigation/useIsInView';
import { useNav } from '../../providers/navigation/useNav';
import { useStateThroughReload } from '../../providers/navigation/useStateThroughReload';
import { useUser } from '../../providers/session/useUser';
import { recentBookings } from '../../services/recentBookings';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import type { BookableYard } from '../yards/yardFacts';
import { ServicePicker, ServiceSection, type SetServices } from './ServicePicker';
import { startBooking } from './startBooking';
import { TotalBar } from './TotalBar';

type Props = { yard: BookableYard; menu: MenuItem[]; children: ReactNode };

type Choice = {
  services: ServiceCode[];
  setServices: SetServices;
  noteContinued: (bookingId?: string) => void;
};

const ChoiceContext = createContext<Choice>({ services: [], setServices() {}, noteContinued() {} });

/** Holds the choice above the screen, so that a tap draws the list and the total again and nothing around them. */
function ChoiceHolder({ children }: Pick<Props, 'children'>) {
  const userId = useUser().id;
  const isInView = useIsInView();
  const [services, setServices] = useStateThroughReload<ServiceCode[]>('services', []);
  const [bookingId, noteContinued] = useStateThroughReload<string | undefined>('booking', undefined);

  // Once these choices have become an order, the next booking starts clean.
  useEffect(() => {
    if (!bookingId || !isInView) return;
    const bookings = recentBookings(userId);
    void Promise.resolve(bookings.peek(bookingId) ?? bookings.read(bookingId)).then(
      ({ isClosed, orderId }) => {
        if (!isClosed && !orderId) return;
        noteContinued(undefined);
        setServices([]);
      },
    );
  }, [bookingId, isInView, userId, noteContinued, setServices]);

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
    const params = startBooking({ yardId: yard.id, services: lines.map((line) => line.serviceCode) });
    noteContinued(params.booking);
    nav.to('BookDate', params);
  };

  const taxNote = taxCents > 0 ? t('includesTax', { amount: formats.money(taxCents) }) : undefined;
  return (
    <TotalBar totalCents={totalCents} note={lines.length === 0 ? t('pickOne') : taxNote}>
      <Button label={common('continue')} disabled={lines.length === 0} onPress={proceed} />
    </TotalBar>
  );
}

export function ServicesStep({ yard, menu, children }: Props) {
  const t = useBookingText();
  return (
    <ChoiceHolder>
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

import { quote, type Menu } from '@lawn/domain/services/pricing';
import { minimumCode } from '@lawn/domain/types/price';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useCommonText } from '../../providers/language/translations/useCommonText';
import { useMenuText } from '../../providers/language/translations/useMenuText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { Button } from '../ui/Button';
import { dotted } from '../ui/dotted';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';
import type { BookableYard } from '../yards/yardFacts';
import { QuoteOffer } from './QuoteOffer';
import { ServicePicker, ServiceSection, type SetServices } from './ServicePicker';
import { startBooking } from './startBooking';
import { TotalBar } from './TotalBar';
import { useServiceChoice, type ServiceChoice } from './useServiceChoice';

type Props = { yard: BookableYard; menu: Menu; children: ReactNode };

type PartProps = Pick<Props, 'yard' | 'menu'> & { choice: ServiceChoice };

function ChosenServices({ yard, menu, choice }: PartProps) {
  const setServices = useCallback<SetServices>(
    (change) => choice.setState(({ services }) => ({ services: change(services) })),
    [choice],
  );
  return (
    <ServicePicker menu={menu} value={useStore(choice).services} onChange={setServices} quoteFor={yard} />
  );
}

/** The price is worked out here from the cached price list, so a tap needs no request. */
function ChosenTotal({ yard, menu, choice }: PartProps) {
  const t = useBookingText();
  const menuText = useMenuText();
  const common = useCommonText();
  const formats = useFormats();
  const nav = useNav();
  const { services } = useStore(choice);
  const priced = quote(menu, services, yard.rateBasisPoints);
  const { lines, taxCents, totalCents } = priced;
  const proceed = () => {
    const params = startBooking({ yardId: yard.id, services: priced.services });
    choice.setState({ bookingId: params.booking });
    nav.to('BookDate', params);
  };

  const taxNote = taxCents > 0 ? t('includesTax', { amount: formats.money(taxCents) }) : undefined;
  const isMinimum = lines.some(({ serviceCode }) => serviceCode === minimumCode);
  const priceNote = dotted(isMinimum && menuText('minimumApplies'), taxNote) || undefined;
  const emptyNote = menu.needsQuote && services.length > 0 ? menuText('tooLarge') : t('pickOne');
  return (
    <TotalBar totalCents={totalCents} note={lines.length === 0 ? emptyNote : priceNote}>
      <Button label={common('continue')} disabled={lines.length === 0} onPress={proceed} />
    </TotalBar>
  );
}

/** A tap draws the list and the total again, and nothing around them. */
export function ServicesStep({ yard, menu, children }: Props) {
  const t = useBookingText();
  const choice = useServiceChoice();
  return (
    <Screen title={t('title')} footer={<ChosenTotal yard={yard} menu={menu} choice={choice} />}>
      {children}
      {menu.needsQuote && <QuoteOffer yard={yard} />}
      <ServiceSection>
        <ChosenServices yard={yard} menu={menu} choice={choice} />
      </ServiceSection>
      <Note>{t('onlyWhatYouPick')}</Note>
    </Screen>
  );
}

import type { Menu, MenuItem } from '@lawn/domain/services/pricing';
import { formatMonths } from '@lawn/domain/services/serviceMonths';
import { nameOf } from '@lawn/domain/services/serviceNames';
import type { ServiceCode, SetPrice } from '@lawn/domain/types/price';
import type { Service } from '@lawn/domain/types/service';
import type { Yard } from '@lawn/domain/types/yard';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Tag from 'lucide-react-native/icons/tag';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useMenuText } from '../../providers/language/translations/useMenuText';
import { useFormats } from '../../providers/language/useFormats';
import { useLanguage } from '../../providers/language/useLanguage';
import { useMenuNames } from '../../providers/queries/useMenuNames';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { dotted } from '../ui/dotted';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { QuoteOffer } from './QuoteOffer';

export type SetServices = (change: (chosen: ServiceCode[]) => ServiceCode[]) => void;
type RowProps = { service: Service; priceCents?: number; isChosen: boolean; onChange: SetServices };

// A tap draws its own row again and leaves the others alone.
const ServiceRow = memo(function ServiceRow({ service, priceCents, isChosen, onChange }: RowProps) {
  const { code } = service;
  const t = useMenuText();
  const { language } = useLanguage();
  const formats = useFormats();
  const words = useMemo(() => {
    const months = formatMonths(service.months, language);
    const about = (language === 'es' ? service.descriptionEs : null) ?? service.description;
    return {
      label: nameOf(service)[language],
      description: dotted(about, months && t('onlyIn', { months })),
      trailing: priceCents === undefined ? undefined : formats.money(priceCents),
    };
  }, [service, priceCents, language, formats, t]);
  return (
    <ChoiceRow
      card
      role="checkbox"
      {...words}
      checked={isChosen}
      onPress={() =>
        onChange((chosen) =>
          chosen.includes(code) ? chosen.filter((other) => other !== code) : [...chosen, code],
        )
      }
    />
  );
});

function OwnSet({ set, onChange }: { set: SetPrice; onChange: SetServices }) {
  const t = useMenuText();
  const services = useMenuNames()(set.services).toLocaleLowerCase();
  const price = useFormats().money(set.priceCents);
  return (
    <ListItem
      icon={Tag}
      title={t('ownSet', { services })}
      trailing={price}
      onPress={() => onChange(() => set.services)}
    />
  );
}

type Props = {
  menu: Menu;
  value: ServiceCode[];
  onChange: SetServices;
  /** With it, the services that are sold by quote are offered too. */
  quoteFor?: Pick<Yard, 'id'>;
};

/** The usual services, and any that were chosen or have the yard's own price. The rest are a tap away. */
export function ServicePicker({ menu, value, onChange, quoteFor }: Props) {
  const t = useMenuText();
  const [chosenAtFirst] = useState(value);
  const [showsAll, setShowsAll] = useState(false);
  const isOwn = ({ serviceCode, isOwnPrice }: MenuItem) =>
    isOwnPrice || menu.setPrices.some(({ services }) => services.includes(serviceCode));
  const items = menu.needsQuote ? menu.items.filter(isOwn) : menu.items;
  const isUsual = (item: MenuItem) => item.service.isUsual || isOwn(item);
  const leads = (item: MenuItem) =>
    isUsual(item) || chosenAtFirst.includes(item.serviceCode) || !items.some(isUsual);
  const quoted = quoteFor ? menu.byQuote : [];
  // Opening adds rows beneath, so that nothing moves from under the thumb.
  const rest = items.filter((item) => !leads(item));
  const shown = [
    ...items.filter(leads),
    ...rest.filter(({ serviceCode }) => showsAll || value.includes(serviceCode)),
  ];
  const shownQuoted = quoted.filter((service) => showsAll || service.isUsual);
  const hiddenCount = items.length + quoted.length - shown.length - shownQuoted.length;
  return (
    <>
      {menu.setPrices.map((set) => (
        <OwnSet key={set.services.join()} set={set} onChange={onChange} />
      ))}
      {shown.map((item) => (
        <ServiceRow
          key={item.serviceCode}
          service={item.service}
          priceCents={menu.needsQuote && !item.isOwnPrice ? undefined : item.priceCents}
          isChosen={value.includes(item.serviceCode)}
          onChange={onChange}
        />
      ))}
      {quoteFor &&
        shownQuoted.map((service) => <QuoteOffer key={service.code} yard={quoteFor} service={service} />)}
      {hiddenCount > 0 && (
        <Button
          variant="quiet"
          icon={ChevronDown}
          label={t('more', { count: hiddenCount })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

/** The heading around a ServicePicker, apart from it so that a tap need not draw it again. */
export function ServiceSection({ children }: { children: ReactNode }) {
  const t = useBookingText();
  return (
    <Section title={t('needs')}>
      <Stack gap="sm" role="group" aria-label={t('needs')}>
        {children}
      </Stack>
    </Section>
  );
}

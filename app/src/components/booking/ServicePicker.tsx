import type { Menu } from '@lawn/domain/services/pricing';
import { nameOf } from '@lawn/domain/services/serviceNames';
import type { ServiceCode } from '@lawn/domain/types/price';
import type { Service } from '@lawn/domain/types/service';
import { memo, useMemo, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useFormats } from '../../providers/language/useFormats';
import { useLanguage } from '../../providers/language/useLanguage';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';

export type SetServices = (change: (chosen: ServiceCode[]) => ServiceCode[]) => void;
type RowProps = { service: Service; priceCents: number; isChosen: boolean; onChange: SetServices };

// A tap draws its own row again and leaves the others alone.
const ServiceRow = memo(function ServiceRow({ service, priceCents, isChosen, onChange }: RowProps) {
  const { code } = service;
  const { language } = useLanguage();
  const formats = useFormats();
  const words = useMemo(
    () => ({
      label: nameOf(service)[language],
      description: (language === 'es' ? service.descriptionEs : null) ?? service.description ?? undefined,
      trailing: formats.money(priceCents),
    }),
    [service, priceCents, language, formats],
  );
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

type Props = { menu: Menu; value: ServiceCode[]; onChange: SetServices };

export function ServicePicker({ menu, value, onChange }: Props) {
  return menu.items.map(({ serviceCode, service, priceCents }) => (
    <ServiceRow
      key={serviceCode}
      service={service}
      priceCents={priceCents}
      isChosen={value.includes(serviceCode)}
      onChange={onChange}
    />
  ));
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

import type { MenuItem } from '@lawn/domain/services/pricing';
import type { ServiceCode } from '@lawn/domain/types/price';
import { memo, useMemo, type ReactNode } from 'react';
import { useBookingText } from '../../providers/language/translations/useBookingText';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useFormats } from '../../providers/language/useFormats';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';

export type SetServices = (change: (chosen: ServiceCode[]) => ServiceCode[]) => void;
type RowProps = { code: ServiceCode; priceCents: number; isChosen: boolean; onChange: SetServices };

// A tap draws its own row again and leaves the other three alone.
const ServiceRow = memo(function ServiceRow({ code, priceCents, isChosen, onChange }: RowProps) {
  const t = useBookingText();
  const names = useDomainText();
  const formats = useFormats();
  const words = useMemo(
    () => ({
      label: names(`service.${code}`),
      description: t(`about.${code}`),
      trailing: formats.money(priceCents),
    }),
    [code, priceCents, t, names, formats],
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

type Props = { menu: MenuItem[]; value: ServiceCode[]; onChange: SetServices };

export function ServicePicker({ menu, value, onChange }: Props) {
  return menu.map(({ serviceCode, priceCents }) => (
    <ServiceRow
      key={serviceCode}
      code={serviceCode}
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

import { sizeTierSchema } from '@lawn/domain/types/price';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { dotted } from '../../ui/dotted';
import { FormMoney } from '../../ui/form/FormMoney';
import { FormNumber } from '../../ui/form/FormNumber';
import { Grid } from '../../ui/Grid';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';

/** A price and minutes for each size, held in the form as `NAME.small.priceCents`. */
export function SizeFields({ name, service }: { name: string; service?: string }) {
  const t = usePriceSettingsText();
  const names = useDomainText();
  return (
    <Grid minWidth={230} gap="lg">
      {sizeTierSchema.options.map((sizeTier) => {
        const size = names(`size.${sizeTier}`);
        const cell = `${name}.${sizeTier}`;
        return (
          <Row key={sizeTier} stacks gap="sm" align="start">
            <Stack grow style={{ flexGrow: 3 }}>
              <FormMoney
                name={`${cell}.priceCents`}
                label={size}
                aria-label={service ? t('priceOf', { service, size }) : size}
              />
            </Stack>
            <Stack grow style={{ flexGrow: 2 }}>
              <FormNumber
                mostDecimals={0}
                name={`${cell}.minutes`}
                label={t('minutes')}
                aria-label={service ? t('minutesOf', { service, size }) : dotted(t('minutes'), size)}
              />
            </Stack>
          </Row>
        );
      })}
    </Grid>
  );
}

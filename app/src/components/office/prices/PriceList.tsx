import { sizeTierSchema } from '@lawn/domain/types/price';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCatalog } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { findPrice } from './priceGrid';

export function PriceList() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const names = useDomainText();
  const namesOf = useMenuNames();
  const formats = useFormats();
  const nav = useNav();
  return (
    <Section
      title={t('prices')}
      action={
        <Button
          variant="quiet"
          size="small"
          label={common('edit')}
          aria-label={t('editPrices')}
          onPress={() => nav.to('EditPrices')}
        />
      }
    >
      <QueryView query={useCatalog()}>
        {({ services, prices }) => (
          <Grid minWidth={220}>
            {services.map(({ code: serviceCode }) => (
              <Card key={serviceCode} style={{ flexGrow: 1 }}>
                <Text variant="strong">{namesOf([serviceCode])}</Text>
                {sizeTierSchema.options.map((sizeTier) => {
                  const price = findPrice(prices, serviceCode, sizeTier);
                  const size = names(`size.${sizeTier}`);
                  return price?.active ? (
                    <ValueRow
                      key={sizeTier}
                      label={`${size} · ${formats.minutes(price.minutes)}`}
                      value={formats.money(price.priceCents)}
                    />
                  ) : (
                    <ValueRow key={sizeTier} label={size} value={t('notOffered')} tone="muted" />
                  );
                })}
              </Card>
            ))}
          </Grid>
        )}
      </QueryView>
    </Section>
  );
}

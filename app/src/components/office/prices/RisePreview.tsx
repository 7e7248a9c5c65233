import { sizeTierSchema } from '@lawn/domain/types/price';
import type { RisePreview as Preview, RiseQuery } from '@lawn/domain/types/priceRise';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { usePlansText } from '../../../providers/language/translations/usePlansText';
import { useSeasonSettingsText } from '../../../providers/language/translations/useSeasonSettingsText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useRaisedPlans, useRisePreview } from '../../../providers/queries/usePriceRise';
import { Card } from '../../ui/Card';
import { dotted } from '../../ui/dotted';
import { Grid } from '../../ui/Grid';
import { ListItem } from '../../ui/ListItem';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { ShortList } from '../ShortList';

function useChangeWords() {
  const { money } = useFormats();
  return ({ fromCents, toCents }: { fromCents: number; toCents: number }) =>
    `${money(fromCents)} → ${money(toCents)}`;
}

function ListPrices({ prices, minimum }: Preview) {
  const t = useSeasonSettingsText();
  const servicesText = useServicesText();
  const names = useDomainText();
  const namesOf = useMenuNames();
  const changeOf = useChangeWords();
  const codes = [...new Set(prices.map(({ serviceCode }) => serviceCode))];
  return (
    <Section title={t('listPrices')}>
      <Grid minWidth={240}>
        {codes.map((code) => (
          <Card key={code}>
            <Text variant="strong">{namesOf([code])}</Text>
            {sizeTierSchema.options.map((size) => {
              const price = prices.find(
                ({ serviceCode, sizeTier }) => serviceCode === code && sizeTier === size,
              );
              return price && <ValueRow key={size} label={names(`size.${size}`)} value={changeOf(price)} />;
            })}
          </Card>
        ))}
      </Grid>
      {minimum && <ValueRow label={servicesText('minimum')} value={changeOf(minimum)} />}
    </Section>
  );
}

function RaisedPlans({ rule }: { rule: RiseQuery }) {
  const t = useSeasonSettingsText();
  const planText = usePlansText();
  const changeOf = useChangeWords();
  const query = useRaisedPlans(rule);
  return (
    <Section title={t('plans')}>
      <QueryView query={query}>
        {() => (
          <ShortList items={query.items} query={query} firstCount={5}>
            {(plan) => (
              <ListItem
                key={plan.id}
                title={plan.customer.name}
                subtitle={dotted(
                  plan.street,
                  planText(`name.${plan.everyWeeks}`),
                  plan.hasOwnPrice && t('ownPrice'),
                )}
              >
                <Text>{changeOf(plan)}</Text>
              </ListItem>
            )}
          </ShortList>
        )}
      </QueryView>
    </Section>
  );
}

/** Who a rise would affect, and by how much. */
export function RisePreview({ rule }: { rule: RiseQuery }) {
  const t = useSeasonSettingsText();
  const { money, number } = useFormats();
  return (
    <QueryView query={useRisePreview(rule)}>
      {(preview) => (
        <Stack gap="xl">
          <Grid minWidth={150}>
            <Stat label={t('plansAsked')} value={number(preview.planCount)} />
            <Stat label={t('ownPriceYards')} value={number(preview.ownPriceYardCount)} />
            <Stat label={t('moreMoney')} value={money(preview.fourWeeksMoreCents)} note={t('ifAllAgree')} />
          </Grid>
          {preview.planCount > 0 && <RaisedPlans rule={rule} />}
          <ListPrices {...preview} />
        </Stack>
      )}
    </QueryView>
  );
}

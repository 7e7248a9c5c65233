import { addDays } from '@lawn/domain/services/days';
import { formatPhone } from '@lawn/domain/services/formats';
import { usTimeZones } from '@lawn/domain/types/company';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useCompany } from '../../../providers/queries/useCompany';
import { useSetup } from '../../../providers/queries/useOffice';
import { useServedZips } from '../../../providers/queries/useServiceArea';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { CompanyDialog } from './CompanyDialog';
import { PriceList } from './PriceList';
import { ServedZipsDialog } from './ServedZipsDialog';
import { TaxRates } from './TaxRates';

const aSunday = '2023-01-01';

function CompanyDetails() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const formats = useFormats();
  const isFirstTime = useSetup().data?.done.company === false;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title={t('company')}
      action={
        <Button
          variant="quiet"
          size="small"
          label={common('edit')}
          aria-label={t('editCompany')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <QueryView query={useCompany()}>
        {({ name, phone, timeZone, workingWeekdays }) => {
          const zone = usTimeZones.find((known) => known === timeZone);
          const days = workingWeekdays.map((weekday) =>
            formats.day(addDays(aSunday, weekday), 'weekdayShort'),
          );
          return (
            <Card>
              <Text variant="strong">{name}</Text>
              <ValueRow label={t('phone')} value={phone ? formatPhone(phone) : t('notSet')} />
              <ValueRow label={t('timeZone')} value={zone ? t(`zone.${zone}`) : timeZone} />
              <ValueRow label={t('workingDays')} value={days.join(', ')} />
            </Card>
          );
        }}
      </QueryView>
      {isEditing && <CompanyDialog isFirstTime={isFirstTime} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

function ServedZipList() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section
      title={t('servedZips')}
      action={
        <Button
          variant="quiet"
          size="small"
          label={common('edit')}
          aria-label={t('editZips')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <QueryView query={useServedZips()}>
        {({ postalCodes }) => (
          <Card>
            <Text tone="muted">
              {postalCodes.length > 0 ? t('zipCount', { count: postalCodes.length }) : t('everyZip')}
            </Text>
            {postalCodes.length > 0 && <Text>{postalCodes.join(', ')}</Text>}
          </Card>
        )}
      </QueryView>
      {isEditing && <ServedZipsDialog onClose={() => setIsEditing(false)} />}
    </Section>
  );
}

export function PricesScreen() {
  const t = usePriceSettingsText();
  const nav = useNav();
  return (
    <Screen title={t('title')} width="wide">
      <PriceList />
      <Grid minWidth={340} gap="xl">
        <Stack>
          <CompanyDetails />
          <ServedZipList />
        </Stack>
        <TaxRates />
      </Grid>
      <Button variant="quiet" icon={ListChecksIcon} label={t('checklist')} onPress={() => nav.to('Setup')} />
    </Screen>
  );
}

import { formatPhone } from '@lawn/domain/services/formats';
import { usTimeZones } from '@lawn/domain/types/company';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useNav } from '../../../providers/navigation/useNav';
import { useCompany } from '../../../providers/queries/useCompany';
import { useSetup } from '../../../providers/queries/useOffice';
import { useServedZips } from '../../../providers/queries/useServiceArea';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { DialogButton } from '../DialogButton';
import { useOfficeFormats } from '../useOfficeFormats';
import { CompanyDialog } from './CompanyDialog';
import { ExtraWorkRules } from './ExtraWorkRules';
import { LogoSetting } from './LogoSetting';
import { PriceList } from './PriceList';
import { PriceRiseSetting } from './PriceRiseSetting';
import { PriceRules } from './PriceRules';
import { SeasonSetting } from './SeasonSetting';
import { ServedZipsDialog } from './ServedZipsDialog';
import { TaxRates } from './TaxRates';

function CompanyDetails() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const formats = useOfficeFormats();
  const isOwner = useIsOwner();
  const isFirstTime = useSetup().data?.done.company === false;

  return (
    <Section
      title={t('company')}
      action={
        isOwner && (
          <DialogButton label={common('edit')} aria-label={t('editCompany')}>
            {(close) => <CompanyDialog isFirstTime={isFirstTime} onClose={close} />}
          </DialogButton>
        )
      }
    >
      <QueryView query={useCompany()}>
        {({ name, phone, timeZone, workingWeekdays }) => {
          const zone = usTimeZones.find((known) => known === timeZone);

          return (
            <Card>
              <Text variant="strong">{name}</Text>
              <ValueRow label={t('phone')} value={phone ? formatPhone(phone) : t('notSet')} />
              <ValueRow label={t('timeZone')} value={zone ? t(`zone.${zone}`) : timeZone} />
              <ValueRow label={t('workingDays')} value={formats.weekdays(workingWeekdays)} />
            </Card>
          );
        }}
      </QueryView>
      {isOwner && <LogoSetting />}
    </Section>
  );
}

function ServedZipList() {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const isOwner = useIsOwner();

  return (
    <Section
      title={t('servedZips')}
      action={
        isOwner && (
          <DialogButton label={common('edit')} aria-label={t('editZips')}>
            {(close) => <ServedZipsDialog onClose={close} />}
          </DialogButton>
        )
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
    </Section>
  );
}

export function PricesScreen() {
  const t = usePriceSettingsText();
  const nav = useNav();
  const owners = useOwnersText();
  const isOwner = useIsOwner();
  return (
    <Screen title={t('title')} subtitle={isOwner ? undefined : owners('readOnly')} width="wide">
      <PriceList />
      <Grid minWidth={340} gap="xl">
        <Stack>
          <PriceRules />
          <PriceRiseSetting />
          <SeasonSetting />
          <CompanyDetails />
          <ServedZipList />
          <ExtraWorkRules />
        </Stack>
        <TaxRates />
      </Grid>
      {isOwner && (
        <Button
          variant="quiet"
          icon={ListChecksIcon}
          label={t('checklist')}
          onPress={() => nav.to('Setup')}
        />
      )}
    </Screen>
  );
}

import type { Season } from '@lawn/domain/types/season';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useSeasonSettingsText } from '../../../providers/language/translations/useSeasonSettingsText';
import { useSeason, useSeasonPlans } from '../../../providers/queries/useSeason';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { useSeasonWords } from '../../booking/useSeasonWords';
import { Card } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { DialogButton } from '../DialogButton';
import { SeasonDialog } from './SeasonDialog';

function SeasonFacts({ season }: { season: Season }) {
  const t = useSeasonSettingsText();
  const words = useSeasonWords();
  const plans = useSeasonPlans().data;
  return (
    <>
      <ValueRow label={t('opens')} value={words.yearlyDay(season.opensOn)} />
      <ValueRow label={t('closes')} value={words.yearlyDay(season.closesOn)} />
      <ValueRow label={t('wakeWeeks')} value={t('weeks', { count: season.wakeWeeks })} />
      {plans && (
        <>
          <ValueRow
            label={t('resting')}
            value={t('someOf', { some: plans.restingCount, all: plans.willRestCount })}
          />
          <ValueRow label={t('optedOut')} value={String(plans.optedOutCount)} />
        </>
      )}
    </>
  );
}

export function SeasonSetting() {
  const t = useSeasonSettingsText();
  const common = useCommonText();
  const query = useSeason();
  const editable = useIsOwner() && query.data;
  return (
    <Section
      title={t('season')}
      action={
        editable && (
          <DialogButton label={common('edit')} aria-label={t('editSeason')}>
            {(close) => <SeasonDialog season={editable.season} onClose={close} />}
          </DialogButton>
        )
      }
    >
      <QueryView query={query}>
        {({ season }) => (
          <Card>{season ? <SeasonFacts season={season} /> : <Text tone="muted">{t('noSeason')}</Text>}</Card>
        )}
      </QueryView>
    </Section>
  );
}

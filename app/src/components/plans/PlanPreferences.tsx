import type { Plan } from '@lawn/domain/types/plan';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useSeason } from '../../providers/queries/useSeason';
import { PreferredWeekday } from '../booking/PreferredWeekday';
import { useSeasonWords } from '../booking/useSeasonWords';
import { Switch } from '../ui/Switch';

export type Preferences = Pick<Plan, 'preferredWeekday' | 'restsInWinter'>;

type Props = {
  avoidWeekdays: number[];
  value: Preferences;
  onChange: (change: Partial<Preferences>) => void;
};

export function PlanPreferences({ avoidWeekdays, value, onChange }: Props) {
  const t = useSeasonsText();
  const words = useSeasonWords();
  const season = useSeason().data?.season;
  return (
    <>
      <PreferredWeekday
        avoidWeekdays={avoidWeekdays}
        value={value.preferredWeekday}
        onChange={(preferredWeekday) => onChange({ preferredWeekday })}
      />
      {season && (
        <Switch
          label={t('allYear')}
          description={words.restsBetween(season)}
          value={!value.restsInWinter}
          onChange={(allYear) => onChange({ restsInWinter: !allYear })}
        />
      )}
    </>
  );
}

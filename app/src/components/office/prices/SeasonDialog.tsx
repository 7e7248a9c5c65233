import { addDays, daysFrom } from '@lawn/domain/services/days';
import { isInSeason } from '@lawn/domain/services/season';
import { seasonSchema, type Season } from '@lawn/domain/types/season';
import { allMonths } from '@lawn/domain/types/service';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useSeasonSettingsText } from '../../../providers/language/translations/useSeasonSettingsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useRemoveSeason, useSeasonPlans, useSetSeason } from '../../../providers/queries/useSeason';
import { useSeasonWords } from '../../booking/useSeasonWords';
import { Button } from '../../ui/Button';
import { capitalized } from '../../ui/capitalized';
import { Dialog } from '../../ui/Dialog';
import { Form, notSent } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Grid } from '../../ui/Grid';
import { Note } from '../../ui/Note';
import { Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { useOfficeToday } from '../team/useOfficeToday';

const usualSeason: Season = { opensOn: '03-15', closesOn: '11-15', wakeWeeks: 2 };

const firstOf = (month: number) => `2023-${String(month).padStart(2, '0')}-01`;

/** The days of a month as `MM-DD`, in a year with no February 29. */
const daysOf = (month: number) =>
  daysFrom(firstOf(month), addDays(firstOf(month), 30))
    .map((day) => day.slice(5))
    .filter((monthDay) => Number(monthDay.slice(0, 2)) === month);

function YearlyDayField({ name }: { name: 'opensOn' | 'closesOn' }) {
  const t = useSeasonSettingsText();
  const formats = useFormats();
  return (
    <FormField<string> name={name}>
      {({ value, onChange, error }) => {
        const [month, day] = [Number(value.slice(0, 2)), Number(value.slice(3))];
        return (
          <Grid minWidth={140}>
            <Select
              label={t(`${name}.month`)}
              options={allMonths.map((each) => ({
                value: each,
                label: capitalized(formats.day(firstOf(each), 'month')),
              }))}
              value={month}
              onChange={(chosen) => onChange(daysOf(chosen).slice(0, day).at(-1)!)}
            />
            <Select
              label={t(`${name}.day`)}
              options={daysOf(month).map((each, index) => ({ value: each, label: String(index + 1) }))}
              value={value}
              error={error}
              onChange={onChange}
            />
          </Grid>
        );
      }}
    </FormField>
  );
}

export function SeasonDialog({ season, onClose }: { season: Season | null; onClose: () => void }) {
  const t = useSeasonSettingsText();
  const common = useCommonText();
  const words = useSeasonWords();
  const confirm = useConfirm();
  const today = useOfficeToday();
  const { willRestCount = 0, restingCount = 0 } = useSeasonPlans().data ?? {};
  const set = useSetSeason();
  const remove = useRemoveSeason();

  const save = async (dates: Season) => {
    if (willRestCount > 0 && isInSeason(season, today) && !isInSeason(dates, today)) {
      const isSure = await confirm({
        title: t('restsNow', { count: willRestCount }),
        message: t('restsNowEffect', { day: words.yearlyDay(dates.opensOn) }),
        confirmLabel: common('save'),
      });
      if (!isSure) return notSent;
    }
    return set.mutateAsync(dates).then(onClose);
  };

  const workAllYear = async () => {
    const message = restingCount > 0 ? t('removeEffect', { count: restingCount }) : undefined;
    if (await confirm({ title: t('removeQuestion'), message, confirmLabel: t('removeSeason'), danger: true }))
      remove.mutate(undefined, { onSuccess: onClose });
  };

  return (
    <Dialog title={t('season')} onClose={onClose}>
      <Form schema={seasonSchema} initialValues={season ?? usualSeason} onSubmit={save}>
        <YearlyDayField name="opensOn" />
        <YearlyDayField name="closesOn" />
        <FormField<number> name="wakeWeeks">
          {(field) => (
            <Segmented
              {...field}
              label={t('wakeWeeks')}
              options={[1, 2, 3, 4].map((count) => ({ value: count, label: t('weeks', { count }) }))}
            />
          )}
        </FormField>
        <Note>{t('seasonEffect')}</Note>
        <SubmitButton label={common('save')} />
        {season && (
          <Button
            writes
            variant="quiet"
            label={t('removeSeason')}
            busy={remove.isPending}
            onPress={() => void workAllYear()}
          />
        )}
      </Form>
    </Dialog>
  );
}

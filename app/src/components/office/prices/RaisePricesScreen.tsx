import { addDays } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { priceRiseSchema, type PriceRise } from '@lawn/domain/types/priceRise';
import { useFormState } from 'react-final-form';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useSeasonSettingsText } from '../../../providers/language/translations/useSeasonSettingsText';
import { useNav } from '../../../providers/navigation/useNav';
import { usePriceRise, useSetPriceRise } from '../../../providers/queries/usePriceRise';
import { Banner } from '../../ui/Banner';
import { Checkbox } from '../../ui/Checkbox';
import { Form, notSent, type FormValues } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormNumber } from '../../ui/form/FormNumber';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Grid } from '../../ui/Grid';
import { Note } from '../../ui/Note';
import { PagedCalendar } from '../../ui/PagedCalendar';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { useOfficeToday } from '../team/useOfficeToday';
import { RisePreview } from './RisePreview';
import { useRiseWords } from './useRiseWords';

/** The field that is named for basis points holds the percentage, so that their errors show beside it. */
const toInput = ({ basisPoints: percent, ...others }: FormValues) => ({
  ...others,
  basisPoints: typeof percent === 'number' ? Math.round(percent * 100) : (percent as unknown),
});

function Preview() {
  const t = useSeasonSettingsText();
  const { values = {} } = useFormState<FormValues>({ subscription: { values: true } });
  const basisPoints = priceRiseSchema.shape.basisPoints.safeParse(toInput(values).basisPoints).data;
  if (!basisPoints) return <Banner message={t('typeToPreview')} />;
  return <RisePreview rule={{ basisPoints, rounding: values.roundsToDollar ? 'dollar' : 'cent' }} />;
}

export function RaisePricesScreen() {
  const t = useSeasonSettingsText();
  const wordsOf = useRiseWords();
  const confirm = useConfirm();
  const toast = useToast();
  const nav = useNav();
  const today = useOfficeToday();
  const last = usePriceRise().data?.rise;
  const set = useSetPriceRise();

  const save = async (rise: PriceRise) => {
    const isNow = rise.startsOn === today;
    const isSure = await confirm({
      title: t('question', wordsOf(rise)),
      message: t(isNow ? 'atOnce' : 'untilThen'),
      confirmLabel: t('raise'),
      danger: isNow,
    });
    if (!isSure) return notSent;
    await set.mutateAsync(rise);
    toast(t(isNow ? 'riseMade' : 'riseComing', wordsOf(rise)));
    return nav.back();
  };

  return (
    <Form
      discardable
      schema={priceRiseSchema}
      initialValues={{ roundsToDollar: false, startsOn: addDays(today, 14) }}
      toInput={toInput}
      onSubmit={save}
    >
      <Screen
        title={t('raise')}
        subtitle={t('noRise')}
        width="wide"
        footer={<SubmitButton label={t('raise')} />}
      >
        {last && (
          <Banner
            message={
              last.isMade
                ? t('riseMade', wordsOf(last))
                : `${t('riseComing', wordsOf(last))} ${t('replaces')}`
            }
          />
        )}
        <Grid minWidth={340} gap="xl">
          <Stack>
            <FormNumber name="basisPoints" mostDecimals={2} label={t('percent')} />
            <FormField<boolean> name="roundsToDollar">
              {(field) => <Checkbox {...field} label={t('round')} />}
            </FormField>
            <Section title={t('startsOn')}>
              <FormField<Day> name="startsOn">
                {({ value, onChange, error }) => (
                  <>
                    <PagedCalendar
                      label={t('startsOn')}
                      first={today}
                      last={addDays(today, 363)}
                      value={value}
                      onChange={onChange}
                    />
                    {error && <Banner tone="danger" message={error} />}
                  </>
                )}
              </FormField>
            </Section>
            <Note>{t('asksFirst')}</Note>
          </Stack>
          <Preview />
        </Grid>
      </Screen>
    </Form>
  );
}

import { stateNames } from '@lawn/domain/types/address';
import { taxPlaceSchema, type TaxRate } from '@lawn/domain/types/price';
import { problem } from '@lawn/domain/types/wording';
import { z } from 'zod';
import { useToast } from '../../../providers/feedback/useToast';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useTaxRates, useSetTaxRate } from '../../../providers/queries/useServiceArea';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormNumber } from '../../ui/form/FormNumber';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { Select } from '../../ui/Select';
import { useOfficeFormats } from '../useOfficeFormats';
import { taxPlaceName } from './taxPlaceName';

const states = Object.entries(stateNames).map(([value, label]) => ({ value, label, description: value }));

const notAPercentage = problem({
  en: 'Enter a percentage up to 30, like 8.25',
  es: 'Escribe un porcentaje de hasta 30, como 8.25',
});
const aFraction = problem({
  en: 'Enter it as a percentage: 8.25, not 0.0825',
  es: 'Escríbelo como porcentaje: 8.25, no 0.0825',
});

/** The figure stands in the field as it was typed, so 825 and 0.0825 are refused rather than read as 8.25. */
const percentSchema = z
  .number()
  .min(0)
  .max(30, notAPercentage)
  .refine((percent) => percent === 0 || percent >= 0.2, aFraction);

const formSchema = taxPlaceSchema
  .extend({ percent: percentSchema })
  .transform(({ percent, ...place }) => ({ ...place, rateBasisPoints: Math.round(percent * 10_000) / 100 }));

/** Adding a place that has a rate replaces it, which is easy to do by leaving out the ZIP. */
function ReplacedRate() {
  const t = usePriceSettingsText();
  const formats = useOfficeFormats();
  const region = useFormField<string>('region').value;
  const postalCode = useFormField<string | undefined>('postalCode').value;
  const place = taxPlaceSchema.safeParse({ region, postalCode }).data;
  const old = useTaxRates().items?.find((rate) => place && taxPlaceName(rate) === taxPlaceName(place));
  if (!old) return null;
  return (
    <Banner
      tone="warning"
      message={t('replacesRate', { place: taxPlaceName(old), percent: formats.percent(old.rateBasisPoints) })}
    />
  );
}

/** With no rate, it adds one. */
export function TaxRateDialog({ rate, onClose }: { rate?: TaxRate; onClose: () => void }) {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const formats = useOfficeFormats();
  const toast = useToast();
  const setRate = useSetTaxRate();
  const save = async (input: TaxRate) => {
    await setRate.mutateAsync(input);
    toast(t('rateSaved', { place: taxPlaceName(input), percent: formats.percent(input.rateBasisPoints) }));
    onClose();
  };
  return (
    <Dialog
      title={rate ? t('editTaxRate', { place: taxPlaceName(rate) }) : t('addTaxRate')}
      onClose={onClose}
    >
      <Form
        schema={formSchema}
        initialValues={rate && { ...rate, percent: Math.round(rate.rateBasisPoints * 100) / 10_000 }}
        onSubmit={save}
      >
        {!rate && (
          <>
            <FormField name="region">
              {(field) => <Select {...field} label={t('state')} options={states} />}
            </FormField>
            <FormText name="postalCode" kind="zip" autoComplete="off" label={t('zip')} hint={t('zipHint')} />
          </>
        )}
        <FormNumber
          startsFocused={Boolean(rate)}
          name="percent"
          mostDecimals={4}
          label={t('rate')}
          hint={t('rateHint')}
          suffix="%"
        />
        {!rate && <ReplacedRate />}
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

import { stateNames } from '@lawn/domain/types/address';
import { taxPlaceSchema, type TaxRate } from '@lawn/domain/types/price';
import { problem } from '@lawn/domain/types/wording';
import { z } from 'zod';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useSetTaxRate } from '../../../providers/queries/useServiceArea';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormNumber } from '../../ui/form/FormNumber';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Select } from '../../ui/Select';
import { percentOf, taxPlaceName } from './taxWording';

const states = Object.entries(stateNames).map(([value, label]) => ({ value, label, description: value }));

/** The figure stands in the field as it was typed, so 825 is refused rather than read as 8.25. */
const percentSchema = z
  .number()
  .min(0)
  .max(
    30,
    problem({
      en: 'Enter a percentage up to 30, like 8.25',
      es: 'Escribe un porcentaje de hasta 30, como 8.25',
    }),
  )
  .refine(
    (percent) => Number(percent.toFixed(4)) === percent,
    problem({ en: 'Use at most four decimals', es: 'Usa como máximo cuatro decimales' }),
  );

const formSchema = taxPlaceSchema
  .extend({ percent: percentSchema })
  .transform(({ percent, ...place }) => ({ ...place, rateBasisPoints: Math.round(percent * 10_000) / 100 }));

/** With no rate, it adds one. */
export function TaxRateDialog({ rate, onClose }: { rate?: TaxRate; onClose: () => void }) {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const setRate = useSetTaxRate();
  return (
    <Dialog
      title={rate ? t('editTaxRate', { place: taxPlaceName(rate) }) : t('addTaxRate')}
      onClose={onClose}
    >
      <Form
        schema={formSchema}
        initialValues={rate && { ...rate, percent: percentOf(rate.rateBasisPoints) }}
        onSubmit={(input) => setRate.mutateAsync(input).then(onClose)}
      >
        {!rate && (
          <>
            <FormField name="region">
              {(field) => <Select {...field} label={t('state')} options={states} />}
            </FormField>
            <FormText name="postalCode" kind="zip" autoComplete="off" label={t('zip')} hint={t('zipHint')} />
          </>
        )}
        <FormNumber name="percent" label={t('rate')} hint={t('rateHint')} suffix="%" />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

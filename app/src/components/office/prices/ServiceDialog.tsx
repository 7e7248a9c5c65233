import { sizeTierSchema, type ServicePrice } from '@lawn/domain/types/price';
import { allMonths, serviceInputSchema, type Service } from '@lawn/domain/types/service';
import type { FormApi } from 'final-form';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useMenuText } from '../../../providers/language/translations/useMenuText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useAddService, useChangeService, useChangePrice } from '../../../providers/queries/useCatalog';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { Dialog } from '../../ui/Dialog';
import { Form, notSent } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormText } from '../../ui/form/FormText';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { Note } from '../../ui/Note';
import { Switch } from '../../ui/Switch';
import { changedPrices, gridOf, sizeCellsSchema } from './priceGrid';
import { MonthsField, MowersField } from './ServiceLimits';
import { SizeFields } from './SizeFields';
import { useConfirmPausing } from './useConfirmPausing';

const formSchema = serviceInputSchema.extend({
  retired: z.boolean().optional(),
  sizes: sizeCellsSchema.optional(),
});

const newService = { taxable: true, isUsual: false, byQuote: false, months: allMonths, mowerIds: null };

function PriceFields() {
  const t = useServicesText();
  const menuText = useMenuText();
  const { value, onChange } = useFormField<boolean>('byQuote');
  return (
    <>
      <Switch label={menuText('byQuote')} description={t('byQuoteHint')} value={value} onChange={onChange} />
      {!value && (
        <>
          <SizeFields name="sizes" />
          <Note>{t('priceHint')}</Note>
        </>
      )}
    </>
  );
}

type Props = { service?: Service; prices: ServicePrice[]; onClose: () => void };

/** Adds a service, or with `service` changes one. */
export function ServiceDialog({ service, prices, onClose }: Props) {
  const t = useServicesText();
  const common = useCommonText();
  const namesOf = useMenuNames();
  const add = useAddService();
  const change = useChangeService();
  const changePrice = useChangePrice();
  const confirmPausing = useConfirmPausing();
  const [pricesBefore] = useState(prices);
  // If the service is added and then a price fails, saving again must not add it twice.
  const savedCode = useRef(service?.code);

  async function save({ sizes = {}, ...details }: z.infer<typeof formSchema>, form: FormApi) {
    const priceChanges = (code: string) =>
      details.byQuote ? [] : changedPrices(pricesBefore, { [code]: sizes });
    if (service && !service.retired && !service.byQuote) {
      const serviceCode = service.code;
      const removedPrices =
        details.retired || details.byQuote
          ? sizeTierSchema.options.map((sizeTier) => ({ serviceCode, sizeTier }))
          : priceChanges(serviceCode).filter(({ active }) => active === false);
      if (removedPrices.length > 0 && !(await confirmPausing({ removedPrices }))) return notSent;
    }
    const saved = savedCode.current
      ? await change.mutateAsync({ ...onlyEdited(details, form), code: savedCode.current })
      : await add.mutateAsync(details);
    savedCode.current = saved.code;
    for (const price of priceChanges(saved.code)) await changePrice.mutateAsync(price);
    return onClose();
  }

  return (
    <Dialog title={service ? namesOf([service.code]) : t('add')} onClose={onClose}>
      <Form
        schema={formSchema}
        initialValues={service ? { ...service, sizes: gridOf(pricesBefore)[service.code] } : newService}
        onSubmit={save}
      >
        <FormText startsFocused={!service} name="name" label={t('name')} />
        <FormText name="nameEs" label={t('nameEs')} hint={t('nameEsHint')} />
        <PriceFields />
        <FormField name="taxable">{(field) => <Switch {...field} label={t('taxable')} />}</FormField>
        <FormField name="isUsual">
          {(field) => <Switch {...field} label={t('isUsual')} description={t('isUsualHint')} />}
        </FormField>
        <MonthsField />
        <MowersField />
        <FormText name="description" label={t('description')} />
        <FormText name="descriptionEs" label={t('descriptionEs')} />
        {service && (
          <>
            <FormField name="retired">
              {(field) => <Switch {...field} label={t('retired')} description={t('retiredHint')} />}
            </FormField>
            <Note>{t('effect')}</Note>
          </>
        )}
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

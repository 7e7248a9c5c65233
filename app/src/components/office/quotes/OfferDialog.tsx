import { nameOf } from '@lawn/domain/services/serviceNames';
import { offerSchema, type Offer, type Quote } from '@lawn/domain/types/quote';
import { useToast } from '../../../providers/feedback/useToast';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useFormats } from '../../../providers/language/useFormats';
import { useLanguage } from '../../../providers/language/useLanguage';
import { useCatalog } from '../../../providers/queries/useCatalog';
import { useCreateQuote, useOfferQuote } from '../../../providers/queries/useQuotes';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormMoney } from '../../ui/form/FormMoney';
import { FormNumber } from '../../ui/form/FormNumber';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Select } from '../../ui/Select';

/** With no quote, it makes a new one for the yard. */
type Props = { yardId: string; quote?: Quote; onClose: () => void };

export function OfferDialog({ yardId, quote, onClose }: Props) {
  const t = useQuotesText();
  const toast = useToast();
  const formats = useFormats();
  const { language } = useLanguage();
  const create = useCreateQuote();
  const offer = useOfferQuote(quote?.id);
  const services = useCatalog().data?.services.filter(({ retired }) => !retired) ?? [];
  const options = [
    { value: '', label: t('otherWork') },
    ...services.map((service) => ({ value: service.code, label: nameOf(service)[language] })),
  ];

  async function send(input: Offer) {
    const { totalCents } = await (quote
      ? offer.mutateAsync(input)
      : create.mutateAsync({ ...input, yardId }));
    toast(t('sent', { total: formats.money(totalCents ?? 0) }));
    onClose();
  }

  const { description, priceCents, minutes, serviceCode, taxable } = quote ?? {};
  return (
    <Dialog title={quote ? t('number', { number: quote.number }) : t('new')} onClose={onClose}>
      <Form
        schema={offerSchema}
        initialValues={{
          description: description ?? '',
          priceCents,
          minutes,
          serviceCode,
          taxable: taxable ?? true,
        }}
        // A service of the catalog is taxed as the catalog says.
        toInput={(values) => ({
          ...values,
          serviceCode: values.serviceCode || null,
          ...(values.serviceCode && { taxable: undefined }),
        })}
        onSubmit={send}
      >
        <FormText startsFocused name="description" label={t('description')} hint={t('descriptionHint')} />
        <FormMoney name="priceCents" label={t('priceLabel')} />
        <FormNumber name="minutes" mostDecimals={0} label={t('minutes')} />
        <FormField<string | null> name="serviceCode">
          {(service) => (
            <>
              <Select {...service} value={service.value ?? ''} label={t('service')} options={options} />
              {!service.value && (
                <FormField<boolean> name="taxable">
                  {(field) => <Checkbox {...field} label={t('taxable')} />}
                </FormField>
              )}
            </>
          )}
        </FormField>
        <SubmitButton label={t('sendQuote')} />
      </Form>
    </Dialog>
  );
}

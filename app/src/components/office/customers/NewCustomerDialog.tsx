import { emailSchema, phoneSchema } from '@lawn/domain/types/fields';
import { newCustomerSchema } from '@lawn/domain/types/office';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useAddCustomer } from '../../../providers/queries/useCustomers';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { CustomerFields } from './CustomerFields';
import { SamePhoneNotice } from './SamePhoneNotice';

function InviteField() {
  const t = useCustomersText();
  const hasEmail = Boolean(useFormField<string>('email').value);
  return (
    hasEmail && (
      <FormField name="invite">{(field) => <Checkbox {...field} label={t('inviteNow')} />}</FormField>
    )
  );
}

/** A search that found nobody need not be typed again. An address or part of a number is no use here. */
function fieldsFrom(search: string) {
  if (emailSchema.safeParse(search).success) return { email: search };
  if (phoneSchema.safeParse(search).success) return { phone: search };
  return /^[^\d@]+$/.test(search) ? { name: search } : {};
}

type Props = { failedSearch: string; onOpen: (customer: { id: string }) => void; onClose: () => void };

export function NewCustomerDialog({ failedSearch, onOpen, onClose }: Props) {
  const t = useCustomersText();
  const add = useAddCustomer();
  return (
    <Dialog title={t('new')} onClose={onClose}>
      <Form
        schema={newCustomerSchema}
        initialValues={{ language: 'en', ...fieldsFrom(failedSearch) }}
        onSubmit={(input) => add.mutateAsync(input).then(onOpen)}
      >
        <CustomerFields underPhone={<SamePhoneNotice onOpen={onOpen} />} />
        <InviteField />
        <SubmitButton label={t('addCustomer')} />
      </Form>
    </Dialog>
  );
}

import { formatPhone } from '@lawn/domain/services/formats';
import { customerChangeSchema, type Customer } from '@lawn/domain/types/office';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useChangeCustomer } from '../../../providers/queries/useCustomers';
import { Dialog } from '../../ui/Dialog';
import { Form, type FormValues } from '../../ui/form/Form';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { CustomerFields } from './CustomerFields';

/** An emptied field must reach the server as "none", not as "unchanged". */
const withBlanks = (values: FormValues) => ({
  ...values,
  name: values.name ?? '',
  phone: values.phone ?? null,
  email: values.email ?? null,
});

export function EditCustomerDialog({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const t = useCustomersText();
  const common = useCommonText();
  const change = useChangeCustomer(customer.id);
  const { name, phone, email, language, usesApp } = customer;
  return (
    <Dialog title={t('editTitle')} onClose={onClose}>
      <Form
        schema={customerChangeSchema}
        initialValues={{ name, phone: phone && formatPhone(phone), email, language }}
        toInput={withBlanks}
        onSubmit={(input, form) => change.mutateAsync(onlyEdited(input, form)).then(onClose)}
      >
        <CustomerFields usesApp={usesApp} />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

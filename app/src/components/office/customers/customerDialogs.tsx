import { formatPhone } from '@lawn/domain/services/formats';
import { customerChangeSchema, newCustomerSchema, type Customer } from '@lawn/domain/types/office';
import type { ReactNode } from 'react';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useCustomersText } from '../../../providers/language/translations/useCustomersText';
import { useAddCustomer, useChangeCustomer } from '../../../providers/queries/useCustomers';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Form, type FormValues } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useFormField } from '../../ui/form/useFormField';
import { LanguageField } from '../LanguageField';
import { SamePhoneNotice } from './SamePhoneNotice';

/** An emptied field must reach the server as "none", not as "unchanged". */
const withBlanks = (values: FormValues) => ({
  ...values,
  name: values.name ?? '',
  phone: values.phone ?? null,
  email: values.email ?? null,
});

function CustomerFields({ usesApp, underPhone }: { usesApp?: boolean; underPhone?: ReactNode }) {
  const t = useCustomersText();
  // Autofill would offer the agent's own details.
  return (
    <>
      <FormText startsFocused name="name" kind="name" autoComplete="off" label={t('name')} />
      <FormText name="phone" kind="phone" autoComplete="off" label={t('phone')} />
      {underPhone}
      <FormText
        name="email"
        kind="email"
        autoComplete="off"
        label={t('email')}
        hint={t(usesApp ? 'emailSignsIn' : 'emailHint')}
      />
      <LanguageField label={t('language')} />
    </>
  );
}

function InviteField() {
  const t = useCustomersText();
  const hasEmail = Boolean(useFormField<string>('email').value);
  return (
    hasEmail && (
      <FormField name="invite">{(field) => <Checkbox {...field} label={t('inviteNow')} />}</FormField>
    )
  );
}

export function NewCustomerDialog({
  onOpen,
  onClose,
}: {
  onOpen: (customer: { id: string }) => void;
  onClose: () => void;
}) {
  const t = useCustomersText();
  const add = useAddCustomer();
  return (
    <Dialog title={t('new')} onClose={onClose}>
      <Form
        schema={newCustomerSchema}
        initialValues={{ language: 'en' }}
        onSubmit={(input) => add.mutateAsync(input).then(onOpen)}
      >
        <CustomerFields underPhone={<SamePhoneNotice onOpen={onOpen} />} />
        <InviteField />
        <SubmitButton label={t('addCustomer')} />
      </Form>
    </Dialog>
  );
}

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
        onSubmit={(input) => change.mutateAsync(input).then(onClose)}
      >
        <CustomerFields usesApp={usesApp} />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

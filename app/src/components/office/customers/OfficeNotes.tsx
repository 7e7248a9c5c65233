import { customerChangeSchema, type Customer } from '@lawn/domain/types/office';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useOfficeNotesText } from '../../../providers/language/translations/useOfficeNotesText';
import { useChangeCustomer } from '../../../providers/queries/useCustomers';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';

const notesSchema = customerChangeSchema.pick({ officeNotes: true });

function NotesDialog({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const t = useOfficeNotesText();
  const common = useCommonText();
  const change = useChangeCustomer(customer.id);
  return (
    <Dialog title={t('title')} onClose={onClose}>
      <Form
        schema={notesSchema}
        initialValues={{ officeNotes: customer.officeNotes }}
        toInput={({ officeNotes }) => ({ officeNotes: officeNotes ?? '' })}
        onSubmit={(input) => change.mutateAsync(input).then(onClose)}
      >
        <FormText name="officeNotes" kind="multiline" label={t('label')} hint={t('private')} autoFocus />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

export function OfficeNotes({ customer }: { customer: Customer }) {
  const t = useOfficeNotesText();
  const { officeNotes } = customer;
  const edit = (
    <DialogButton variant="quiet" label={t(officeNotes ? 'edit' : 'add')}>
      {(close) => <NotesDialog customer={customer} onClose={close} />}
    </DialogButton>
  );
  return (
    <Section title={t('title')} action={edit}>
      {officeNotes ? (
        <Card>
          <Text selectable>{officeNotes}</Text>
        </Card>
      ) : null}
    </Section>
  );
}

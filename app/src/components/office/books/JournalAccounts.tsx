import { accountNamesSchema, type AccountNames } from '@lawn/domain/types/books';
import { useBooksText } from '../../../providers/language/translations/useBooksText';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useAccountNames, useRenameAccounts } from '../../../providers/queries/useBooks';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Note } from '../../ui/Note';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { DialogButton } from '../DialogButton';

const accounts = accountNamesSchema.keyof().options;

function RenameDialog({ names, onClose }: { names: AccountNames; onClose: () => void }) {
  const t = useBooksText();
  const common = useCommonText();
  const rename = useRenameAccounts();
  return (
    <Dialog title={t('accounts')} onClose={onClose}>
      <Form
        schema={accountNamesSchema}
        initialValues={names}
        onSubmit={(typed, form) => rename.mutateAsync(onlyEdited(typed, form)).then(onClose)}
      >
        <Note>{t('accountsHint')}</Note>
        {accounts.map((account) => (
          <FormText key={account} name={account} autoComplete="off" label={t(`account.${account}`)} />
        ))}
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

export function JournalAccounts() {
  const t = useBooksText();
  const common = useCommonText();
  const query = useAccountNames();
  const known = query.data;
  const edit = known && (
    <DialogButton writes label={common('edit')} aria-label={t('editAccounts')}>
      {(close) => <RenameDialog names={known} onClose={close} />}
    </DialogButton>
  );
  return (
    <Section title={t('accounts')} action={edit}>
      <QueryView query={query}>
        {(names) => (
          <Card>
            {accounts.map((account) => (
              <ValueRow key={account} label={t(`account.${account}`)} value={names[account]} />
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

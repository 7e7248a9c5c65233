import { refundLimitSchema } from '@lawn/domain/types/agent';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useOwnersText } from '../../../providers/language/translations/useOwnersText';
import { useFormats } from '../../../providers/language/useFormats';
import { useRefundLimit, useSetRefundLimit } from '../../../providers/queries/useAgents';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DialogButton } from '../DialogButton';

export function RefundLimit() {
  const t = useOwnersText();
  const common = useCommonText();
  const formats = useFormats();
  const query = useRefundLimit();
  const save = useSetRefundLimit();
  const edit = useIsOwner() && query.data && (
    <DialogButton writes label={common('edit')} aria-label={t('editLimit')}>
      {(close) => (
        <Dialog title={t('refundLimit')} onClose={close}>
          <Form
            schema={refundLimitSchema}
            initialValues={query.data}
            toInput={({ limitCents }) => ({ limitCents: limitCents ?? null })}
            onSubmit={(limit) => save.mutateAsync(limit).then(close)}
          >
            <FormMoney startsFocused name="limitCents" label={t('limitLabel')} hint={t('limitHint')} />
            <SubmitButton label={common('save')} />
          </Form>
        </Dialog>
      )}
    </DialogButton>
  );
  return (
    <Section title={t('refundLimit')} action={edit}>
      <QueryView query={query}>
        {({ limitCents }) => (
          <Card>
            <Text>
              {limitCents === null ? t('noLimit') : t('limitIs', { amount: formats.money(limitCents) })}
            </Text>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

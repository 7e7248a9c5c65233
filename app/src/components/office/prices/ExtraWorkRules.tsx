import { companyRulesSchema, type CompanyRules } from '@lawn/domain/types/companyRules';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useQuotesText } from '../../../providers/language/translations/useQuotesText';
import { useChangeCompanyRules, useCompanyRules } from '../../../providers/queries/useCompanyRules';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Card } from '../../ui/Card';
import { Checkbox } from '../../ui/Checkbox';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormNumber } from '../../ui/form/FormNumber';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { DialogButton } from '../DialogButton';

function RulesDialog({ rules, onClose }: { rules: CompanyRules; onClose: () => void }) {
  const t = useQuotesText();
  const common = useCommonText();
  const change = useChangeCompanyRules();
  return (
    <Dialog title={t('rules')} onClose={onClose}>
      <Form
        schema={companyRulesSchema}
        initialValues={rules}
        onSubmit={(input, form) => change.mutateAsync(onlyEdited(input, form)).then(onClose)}
      >
        <FormNumber
          name="overgrownPercent"
          mostDecimals={0}
          label={t('overgrownLabel')}
          hint={t('overgrownHint')}
        />
        <FormNumber name="quoteDays" mostDecimals={0} label={t('quoteDays')} />
        <FormField<boolean> name="agentsBookSoon">
          {(field) => <Checkbox {...field} label={t('bookSoon')} />}
        </FormField>
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

export function ExtraWorkRules() {
  const t = useQuotesText();
  const common = useCommonText();
  const query = useCompanyRules();
  const editable = useIsOwner() && query.data;
  return (
    <Section
      title={t('rules')}
      action={
        editable && (
          <DialogButton label={common('edit')} aria-label={t('editRules')}>
            {(close) => <RulesDialog rules={editable} onClose={close} />}
          </DialogButton>
        )
      }
    >
      <QueryView query={query}>
        {(rules) => (
          <Card>
            <ValueRow label={t('overgrown')} value={`${rules.overgrownPercent}%`} />
            <ValueRow label={t('quoteDays')} value={String(rules.quoteDays)} />
            <ValueRow label={t('bookSoon')} value={t(rules.agentsBookSoon ? 'yes' : 'no')} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

import { priceRulesChangeSchema, type PriceRules as Rules } from '@lawn/domain/types/service';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useFormats } from '../../../providers/language/useFormats';
import { useCatalog, useChangePriceRules } from '../../../providers/queries/useCatalog';
import { useIsOwner } from '../../../providers/session/useIsOwner';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { Form, notSent } from '../../ui/form/Form';
import { FormMoney } from '../../ui/form/FormMoney';
import { FormNumber } from '../../ui/form/FormNumber';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { DialogButton } from '../DialogButton';
import { typedPriceSchema } from './typedPriceSchema';
import { useConfirmPausing } from './useConfirmPausing';

const formSchema = priceRulesChangeSchema.extend({ minimumCents: typedPriceSchema });

function PriceRulesDialog({ rules, onClose }: { rules: Rules; onClose: () => void }) {
  const t = useServicesText();
  const common = useCommonText();
  const change = useChangePriceRules();
  const confirmPausing = useConfirmPausing();
  const save = async (edited: Partial<Rules>) => {
    const { largestLawnSqFt } = edited;
    if (largestLawnSqFt && !(await confirmPausing({ largestLawnSqFt }))) return notSent;
    return change.mutateAsync(edited).then(onClose);
  };
  return (
    <Dialog title={t('rules')} onClose={onClose}>
      <Form
        schema={formSchema}
        initialValues={rules}
        onSubmit={(input, form) => save(onlyEdited(input, form))}
      >
        <FormMoney name="minimumCents" label={t('minimum')} hint={t('minimumHint')} />
        <FormNumber
          mostDecimals={0}
          name="largestLawnSqFt"
          label={t('largestField')}
          hint={t('largestHint')}
        />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

export function PriceRules() {
  const t = useServicesText();
  const common = useCommonText();
  const formats = useFormats();
  const isOwner = useIsOwner();
  const catalog = useCatalog().data;
  if (!catalog) return null;
  const { minimumCents, largestLawnSqFt } = catalog;
  return (
    <Section
      title={t('rules')}
      action={
        isOwner && (
          <DialogButton label={common('edit')} aria-label={t('editRules')}>
            {(close) => <PriceRulesDialog rules={{ minimumCents, largestLawnSqFt }} onClose={close} />}
          </DialogButton>
        )
      }
    >
      <Card>
        <ValueRow label={t('minimum')} value={minimumCents ? formats.money(minimumCents) : t('none')} />
        <ValueRow
          label={t('largest')}
          value={largestLawnSqFt ? t('squareFeet', { area: formats.number(largestLawnSqFt) }) : t('noLimit')}
        />
      </Card>
    </Section>
  );
}

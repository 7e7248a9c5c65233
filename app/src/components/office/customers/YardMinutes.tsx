import { setYardMinutesSchema, type YardMinutes as Minutes } from '@lawn/domain/types/roads';
import type { Yard } from '@lawn/domain/types/yard';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useRoadsText } from '../../../providers/language/translations/useRoadsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { useSetYardMinutes, useYardMinutes } from '../../../providers/queries/useRoads';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { dotted } from '../../ui/dotted';
import { Form } from '../../ui/form/Form';
import { FormNumber } from '../../ui/form/FormNumber';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { DialogButton } from '../DialogButton';

function MinutesForm({ known, onDone }: { known: Minutes; onDone: () => void }) {
  const t = useRoadsText();
  const common = useCommonText();
  const formats = useFormats();
  const namesOf = useMenuNames();
  const save = useSetYardMinutes(known.id);
  return (
    <Form
      schema={setYardMinutesSchema}
      initialValues={{ minutes: known.officeMinutes }}
      onSubmit={(input) => save.mutateAsync(input).then(onDone)}
    >
      <Card>
        <ValueRow label={t('fromList')} value={formats.minutes(known.listedMinutes)} />
        {known.learnedMinutes !== null && (
          <ValueRow
            label={t('fromVisits', { count: known.timedVisitCount })}
            value={formats.minutes(known.learnedMinutes)}
          />
        )}
      </Card>
      <FormNumber
        name="minutes"
        mostDecimals={0}
        label={t('minutesToPlan')}
        hint={t('minutesHelp', { services: namesOf(known.services) })}
      />
      <SubmitButton label={common('save')} />
    </Form>
  );
}

export function YardMinutesButton({ yard }: { yard: Yard }) {
  const t = useRoadsText();
  const query = useYardMinutes(yard.id);
  const title = t('minutesAt', { address: yard.line1 });
  return (
    <DialogButton variant="secondary" label={t('minutes')} aria-label={title}>
      {(close) => (
        <Dialog title={title} onClose={close}>
          <QueryView query={query}>{(known) => <MinutesForm known={known} onDone={close} />}</QueryView>
        </Dialog>
      )}
    </DialogButton>
  );
}

/** The minutes that are planned for a yard's usual visit, and where they come from. */
export function YardMinutes({ yard }: { yard: Yard }) {
  const t = useRoadsText();
  const formats = useFormats();
  const namesOf = useMenuNames();
  const known = useYardMinutes(yard.id).data;
  if (!known || known.services.length === 0) return null;
  const { officeMinutes, learnedMinutes, listedMinutes, timedVisitCount: count } = known;
  const time = formats.minutes(officeMinutes ?? learnedMinutes ?? listedMinutes);
  const unlessSet = learnedMinutes === null ? t('fromList') : t('fromVisits', { count });
  return (
    <Text variant="caption">
      {dotted(
        t('takes', { services: namesOf(known.services), time }),
        officeMinutes === null ? unlessSet : t('fromOffice'),
      )}
    </Text>
  );
}

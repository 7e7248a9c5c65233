import { formatPhone } from '@lawn/domain/services/formats';
import { mowerChangeSchema, type Mower } from '@lawn/domain/types/team';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { useChangeMower } from '../../../providers/queries/useTeam';
import { Dialog } from '../../ui/Dialog';
import { Form, type FormValues } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormNumber } from '../../ui/form/FormNumber';
import { FormText } from '../../ui/form/FormText';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { WeekdayPicker } from '../../ui/WeekdayPicker';

// Text that its field refused must not become a number by being multiplied.
const scaled = (value: unknown, factor: number) =>
  typeof value === 'number' ? Math.round(value * factor) : NaN;

/** The fields are named as the server names them, so that its errors land on them, but hold hours and percent. */
const toChange = (values: FormValues) => ({
  name: values.name ?? '',
  email: values.email ?? '',
  phone: values.phone ?? null,
  weekdays: values.weekdays ?? [],
  minutesPerDay: scaled(values.minutesPerDay, 60),
  payShareBasisPoints: scaled(values.payShareBasisPoints, 100),
});

export function EditMowerDialog({ mower, onClose }: { mower: Mower; onClose: () => void }) {
  const t = useTeamText();
  const common = useCommonText();
  const change = useChangeMower(mower.id);
  const values = {
    name: mower.name,
    email: mower.email,
    phone: mower.phone && formatPhone(mower.phone),
    weekdays: mower.weekdays,
    minutesPerDay: Number((mower.minutesPerDay / 60).toFixed(2)),
    payShareBasisPoints: (mower.payShareBasisPoints ?? 0) / 100,
  };
  return (
    <Dialog title={t('editTitle')} onClose={onClose}>
      <Form
        schema={mowerChangeSchema}
        initialValues={values}
        toInput={toChange}
        onSubmit={(input, form) => change.mutateAsync(onlyEdited(input, form)).then(onClose)}
      >
        <FormText name="name" kind="name" autoComplete="off" label={t('name')} />
        <FormText name="email" kind="email" autoComplete="off" label={t('email')} hint={t('newEmailHint')} />
        <FormText name="phone" kind="phone" autoComplete="off" label={t('phone')} />
        <FormField name="weekdays">{(field) => <WeekdayPicker {...field} label={t('weekdays')} />}</FormField>
        <FormNumber name="minutesPerDay" mostDecimals={2} label={t('hours')} hint={t('hoursHint')} />
        <FormNumber name="payShareBasisPoints" mostDecimals={2} label={t('share')} hint={t('shareHint')} />
        <SubmitButton label={common('save')} />
      </Form>
    </Dialog>
  );
}

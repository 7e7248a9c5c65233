import { formatPhone } from '@lawn/domain/services/formats';
import { companyInputSchema, usTimeZones } from '@lawn/domain/types/company';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { usePriceSettingsText } from '../../../providers/language/translations/usePriceSettingsText';
import { useCompany } from '../../../providers/queries/useCompany';
import { useChangeCompany } from '../../../providers/queries/useServiceArea';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormField } from '../../ui/form/FormField';
import { FormText } from '../../ui/form/FormText';
import { onlyEdited } from '../../ui/form/onlyEdited';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { QueryView } from '../../ui/QueryView';
import { Select } from '../../ui/Select';
import { WeekdayPicker } from '../../ui/WeekdayPicker';

type Props = {
  /** The defaults are not offered as if they were the owner's own. */
  isFirstTime?: boolean;
  onClose: () => void;
};

export function CompanyDialog({ isFirstTime, onClose }: Props) {
  const t = usePriceSettingsText();
  const common = useCommonText();
  const change = useChangeCompany();
  const zones = usTimeZones.map((zone) => ({ value: zone, label: t(`zone.${zone}`) }));
  const deviceZone = usTimeZones.find((zone) => zone === Intl.DateTimeFormat().resolvedOptions().timeZone);
  return (
    <Dialog title={t('company')} onClose={onClose}>
      <QueryView query={useCompany()}>
        {({ phone, ...company }) => (
          <Form
            schema={companyInputSchema}
            initialValues={
              isFirstTime
                ? { workingWeekdays: company.workingWeekdays, timeZone: deviceZone }
                : { ...company, phone: phone && formatPhone(phone) }
            }
            toInput={(values) => ({ ...values, phone: values.phone ?? null })}
            onSubmit={(input, form) => {
              // The device's zone was offered, so it is to be saved though nobody touched it.
              const offered = isFirstTime && { timeZone: input.timeZone };
              return change.mutateAsync({ ...offered, ...onlyEdited(input, form) }).then(onClose);
            }}
          >
            <FormText startsFocused name="name" label={t('companyName')} autoComplete="organization" />
            <FormText name="phone" kind="phone" label={t('phone')} hint={t('phoneHint')} />
            <FormField name="timeZone">
              {(field) => <Select {...field} label={t('timeZone')} options={zones} />}
            </FormField>
            <FormField name="workingWeekdays">
              {(field) => <WeekdayPicker {...field} label={t('workingDays')} hint={t('workingDaysHint')} />}
            </FormField>
            <SubmitButton label={common('save')} />
          </Form>
        )}
      </QueryView>
    </Dialog>
  );
}

import { formatMonth } from '@lawn/domain/services/serviceMonths';
import { allMonths } from '@lawn/domain/types/service';
import { useEffect, useState } from 'react';
import { useLayout } from '../../../providers/theme/useLayout';
import { useServicesText } from '../../../providers/language/translations/useServicesText';
import { useLanguage } from '../../../providers/language/useLanguage';
import { useTeam } from '../../../providers/queries/useTeam';
import { capitalized } from '../../ui/capitalized';
import { Checkbox } from '../../ui/Checkbox';
import { Field } from '../../ui/Field';
import { useFormField } from '../../ui/form/useFormField';
import { QueryView } from '../../ui/QueryView';
import { Row } from '../../ui/Row';
import { Segment } from '../../ui/Segment';
import { Switch } from '../../ui/Switch';

const toggled = <T,>(list: T[], item: T) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export function MonthsField() {
  const t = useServicesText();
  const { language } = useLanguage();
  const { fontScale } = useLayout();
  const { value: months, onChange, error } = useFormField<number[]>('months');
  const [isAllYear, setIsAllYear] = useState(months.length === allMonths.length);
  const switchTo = (isOn: boolean) => {
    setIsAllYear(isOn);
    onChange(isOn ? allMonths : []);
  };
  return (
    <>
      <Switch label={t('allYear')} value={isAllYear} onChange={switchTo} />
      {!isAllYear && (
        <Field role="group" label={t('months')} hint={t('monthsHint')} error={error}>
          <Row wrap gap={3}>
            {allMonths.map((month) => (
              <Segment
                key={month}
                role="checkbox"
                label={capitalized(formatMonth(month, language))}
                aria-label={formatMonth(month, language, 'month')}
                checked={months.includes(month)}
                onPress={() => onChange(toggled(months, month))}
                style={{ flexBasis: 68 * fontScale, paddingHorizontal: 0 }}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}

function MowerChoices({ value, onChange }: { value: string[]; onChange: (ids: string[]) => void }) {
  const team = useTeam();
  const { items = [], hasNextPage, fetchNextPage } = team;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, fetchNextPage, items.length]);
  return (
    <QueryView query={team}>
      {() =>
        items
          .filter(({ id, status }) => status !== 'deactivated' || value.includes(id))
          .map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              value={value.includes(id)}
              onChange={() => onChange(toggled(value, id))}
            />
          ))
      }
    </QueryView>
  );
}

export function MowersField() {
  const t = useServicesText();
  const { value, onChange, error } = useFormField<string[] | null>('mowerIds');
  return (
    <>
      <Switch
        label={t('anyMower')}
        value={value === null}
        onChange={(isAny) => onChange(isAny ? null : [])}
      />
      {value && (
        <Field role="group" label={t('whoCan')} error={error}>
          <MowerChoices value={value} onChange={onChange} />
        </Field>
      )}
    </>
  );
}

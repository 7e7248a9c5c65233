import {
  reportPeriods,
  reportRangeSchema,
  type DayRange,
  type PeriodName,
} from '@lawn/domain/services/reportPeriods';
import type { Day } from '@lawn/domain/types/fields';
import { useState } from 'react';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Form } from '../../ui/form/Form';
import { FormText } from '../../ui/form/FormText';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Row } from '../../ui/Row';
import { Select } from '../../ui/Select';
import { Stack } from '../../ui/Stack';

type Props = {
  today: Day;
  range: DayRange;
  /** The periods to offer, if not all. */
  names?: readonly PeriodName[];
  onChange: (range: DayRange) => void;
};

const asTyped = (day: Day) => day.replace(/(\d+)-0?(\d+)-0?(\d+)/, '$2/$3/$1');

export function PeriodPicker({ today, range, names: offered, onChange }: Props) {
  const t = useReportsText();
  const [isTyping, setIsTyping] = useState(false);
  const [chosen, setChosen] = useState<PeriodName>('last30Days');
  const periods = reportPeriods(today);
  const names = offered ?? (Object.keys(periods) as PeriodName[]);
  // In January this month is also this quarter and this year, so the one that was chosen comes first.
  const current = [chosen, ...names].find(
    (name) => names.includes(name) && periods[name].from === range.from && periods[name].to === range.to,
  );

  return (
    <Row stacks gap="sm">
      <Stack grow style={{ minWidth: 180 }}>
        <Select
          hideLabel
          label={t('period')}
          placeholder={t('typedDates')}
          options={names.map((name) => ({ value: name, label: t(`period.${name}`) }))}
          value={current}
          onChange={(name) => {
            setChosen(name);
            onChange(periods[name]);
          }}
        />
      </Stack>
      <Button variant="quiet" label={t('otherDates')} onPress={() => setIsTyping(true)} />
      {isTyping && (
        <Dialog title={t('otherDates')} onClose={() => setIsTyping(false)}>
          <Form
            discardable
            schema={reportRangeSchema}
            initialValues={{ from: asTyped(range.from), to: asTyped(range.to) }}
            onSubmit={(typed) => {
              setIsTyping(false);
              onChange(typed);
            }}
          >
            <FormText name="from" label={t('firstDay')} hint={t('dateHint')} />
            <FormText name="to" label={t('lastDay')} />
            <SubmitButton label={t('showReports')} />
          </Form>
        </Dialog>
      )}
    </Row>
  );
}

import { useFormats } from '../../providers/language/useFormats';
import { touchTarget } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { capitalized } from './capitalized';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';
import { Segment } from './Segment';

type Props = FieldProps & {
  /** 0 is Sunday. */ value: number[] | undefined;
  onChange: (weekdays: number[]) => void;
};

// Any week that starts on a Sunday gives the names.
const week = [0, 1, 2, 3, 4, 5, 6].map((weekday) => `2023-01-0${weekday + 1}`);

export function WeekdayPicker({ value = [], onChange, ...field }: Props) {
  const formats = useFormats();
  const { fontScale } = useLayout();
  const toggle = (weekday: number) =>
    onChange(
      value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday].sort(),
    );
  return (
    <Field role="group" {...field}>
      <Row wrap gap={3}>
        {week.map((day, weekday) => (
          <Segment
            key={day}
            role="checkbox"
            label={capitalized(formats.day(day, 'weekdayShort'))}
            aria-label={formats.day(day, 'weekday')}
            checked={value.includes(weekday)}
            onPress={() => toggle(weekday)}
            style={{
              flexBasis: (touchTarget - 4) * fontScale,
              maxWidth: 84 * fontScale,
              paddingHorizontal: 0,
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

import { Field } from './Field';
import type { OneOfProps } from './RadioCards';
import { Row } from './Row';
import { Segment } from './Segment';

/** One of a few short choices, side by side. */
export function Segmented<T>({ options, value, onChange, ...field }: OneOfProps<T>) {
  return (
    <Field role="radiogroup" {...field}>
      <Row wrap gap="sm" align="stretch">
        {options.map((option) => (
          <Segment
            key={String(option.value)}
            role="radio"
            label={option.label}
            disabled={option.disabled}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

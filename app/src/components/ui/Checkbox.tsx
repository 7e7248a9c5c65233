import { ChoiceRow, type ChoiceProps } from './ChoiceRow';
import { Field } from './Field';

type Props = ChoiceProps & { value: boolean | undefined; onChange: (value: boolean) => void; error?: string };

export function Checkbox({ value, onChange, error, ...props }: Props) {
  return (
    <Field hideLabel label={props.label} error={error}>
      <ChoiceRow role="checkbox" checked={Boolean(value)} onPress={() => onChange(!value)} {...props} />
    </Field>
  );
}

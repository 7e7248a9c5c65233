import type { ReactNode } from 'react';
import { ChoiceRow } from './ChoiceRow';
import { Field, type FieldProps } from './Field';
import { Stack } from './Stack';

type Option<T> = {
  value: T;
  label: string;
  description?: string;
  trailing?: ReactNode;
  disabled?: boolean;
};

export type OneOfProps<T> = FieldProps & {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
};

export function RadioCards<T>({ options, value, onChange, ...field }: OneOfProps<T>) {
  return (
    <Field role="radiogroup" {...field}>
      <Stack gap="sm">
        {options.map(({ value: own, ...option }) => (
          <ChoiceRow
            key={String(own)}
            card
            role="radio"
            checked={own === value}
            onPress={() => onChange(own)}
            {...option}
          />
        ))}
      </Stack>
    </Field>
  );
}

import { checkFields } from '@lawn/domain/services/fieldErrors';
import { useState } from 'react';
import type { z } from 'zod';
import { useLanguage } from '../../../providers/language/useLanguage';
import { FormInput, type FormInputProps } from './FormInput';
import { useFormField } from './useFormField';

type Props = FormInputProps & { schema: z.ZodType<number>; show: (value: number) => string };

/** Shows the text as typed while the form holds its number. Text that is no number is held as it is, and fails the form's schema. */
export function ParsedInput({ schema, show, ...props }: Props) {
  const { language } = useLanguage();
  const field = useFormField<number | string | null | undefined>(props.name);
  const [typed, setTyped] = useState<{ text: string; value: typeof field.value }>();
  const held = typeof field.value === 'number' ? show(field.value) : (field.value ?? '');
  const text = typed && typed.value === field.value ? typed.text : held;

  const onChange = (next: string) => {
    const checked = checkFields(schema, next);
    const value = next.trim() === '' ? null : checked.problems ? next : checked.value;
    setTyped({ text: next, value });
    field.onChange(value);
  };

  const ownProblem = text.trim() ? checkFields(schema, text).problems?.['']?.[language] : undefined;
  return (
    <FormInput
      {...field}
      value={text}
      onChange={onChange}
      error={field.error && (ownProblem ?? field.error)}
      {...props}
    />
  );
}

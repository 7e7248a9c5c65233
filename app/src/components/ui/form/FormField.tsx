import type { ReactNode } from 'react';
import type { FormValues } from './Form';
import { useFormField } from './useFormField';

type Props<T> = {
  name: string;
  children: (field: { value: T; onChange: (value: T) => void; error?: string }) => ReactNode;
};

/** Joins any control to the form. */
export function FormField<T = FormValues[string]>({ name, children }: Props<T>) {
  const { value, onChange, error } = useFormField<T>(name);
  return children({ value, onChange, ...(error && { error }) });
}

import { use, useLayoutEffect } from 'react';
import { useField } from 'react-final-form';
import { InputOrderContext } from './InputOrder';

// final-form would turn an emptied field into a missing one, and a PATCH would then leave the old value.
const unchanged = <T>(value: T) => value;

/** A field's value and the error to show: once it was left with something in it, or the form was sent. */
export function useFormField<T>(name: string) {
  const inputOrder = use(InputOrderContext);
  useLayoutEffect(() => inputOrder.add(name), [inputOrder, name]);
  const { input, meta } = useField<T>(name, { parse: unchanged, format: unchanged, allowNull: true });
  const isDue = meta.submitFailed || (meta.touched && meta.dirty);
  const error = ((isDue && meta.error) || (!meta.dirtySinceLastSubmit && meta.submitError) || undefined) as
    string | undefined;
  return {
    value: input.value,
    onChange: (value: T) => input.onChange(value),
    onBlur: () => input.onBlur(),
    error,
  };
}

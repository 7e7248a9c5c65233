import { useField } from 'react-final-form';
import { firstMessage } from './formErrors';

// final-form would turn an emptied field into a missing one, and a PATCH would then leave the old value.
const unchanged = <T>(value: T) => value;

/** A field's value and the error to show: once it was changed and left, or the form was sent. */
export function useFormField<T>(name: string) {
  const { input, meta } = useField<T>(name, { parse: unchanged, format: unchanged, allowNull: true });
  const isDue = meta.submitFailed || (meta.touched && meta.dirty);
  const ownError = isDue ? firstMessage(meta.error) : undefined;
  const serverError = meta.dirtySinceLastSubmit ? undefined : firstMessage(meta.submitError);
  return {
    value: input.value,
    onChange: (value: T) => input.onChange(value),
    onBlur: () => input.onBlur(),
    error: ownError ?? serverError,
  };
}

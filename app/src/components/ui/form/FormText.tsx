import { FormInput, type FormInputProps } from './FormInput';
import { useFormField } from './useFormField';

export function FormText(props: FormInputProps) {
  return <FormInput {...useFormField<string>(props.name)} {...props} />;
}

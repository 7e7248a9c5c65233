import { stateOfZip } from '@lawn/domain/services/addresses';
import { postalCodeSchema } from '@lawn/domain/types/address';
import { useRef } from 'react';
import { useForm } from 'react-final-form';
import { FormInput, type FormInputProps } from '../ui/form/FormInput';
import { useFormField } from '../ui/form/useFormField';

/** Fills in the state, unless the user has given one. */
export function ZipField(props: Omit<FormInputProps, 'name'>) {
  const form = useForm();
  const field = useFormField<string>('postalCode');
  const filled = useRef<string>(undefined);
  const onChange = (typed: string) => {
    field.onChange(typed);
    const zip = postalCodeSchema.safeParse(typed).data;
    const state = zip && stateOfZip(zip);
    const region: unknown = form.getFieldState('region')?.value;
    if (!state || (region && region !== filled.current)) return;
    filled.current = state;
    form.change('region', state);
  };
  return <FormInput {...field} {...props} name="postalCode" kind="zip" onChange={onChange} />;
}

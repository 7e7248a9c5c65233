import { use, useLayoutEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { useIsOnline } from '../../../providers/connectivity/useIsOnline';
import { TextField, type TextFieldProps } from '../TextField';
import { InputOrderContext } from './InputOrder';
import { useSubmit } from './useSubmit';

export type FormInputProps = Omit<TextFieldProps, 'value' | 'onChange'> & { name: string };

/** A TextField in which Enter moves to the next one, or sends the form from the last. */
export function FormInput({ name, ...props }: TextFieldProps & { name: string }) {
  const inputOrder = use(InputOrderContext);
  const ref = useRef<TextInputInstance>(null);
  const submit = useSubmit();
  const isOnline = useIsOnline();
  useLayoutEffect(() => inputOrder.add(name, ref.current), [inputOrder, name]);

  const onEnter = () => {
    if (!inputOrder.focusAfter(name) && isOnline) void submit();
  };
  const isOneLine = props.kind !== 'multiline' && !props.multiline;
  return (
    <TextField
      ref={ref}
      {...(isOneLine && { onSubmitEditing: onEnter, submitBehavior: 'submit', blurOnSubmit: false })}
      {...props}
    />
  );
}

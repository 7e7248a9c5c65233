import { use, useEffect, useLayoutEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { useIsOnline } from '../../../providers/connectivity/useIsOnline';
import { useLayout } from '../../../providers/theme/useLayout';
import { focus } from '../../../services/focus';
import { TextField, type TextFieldProps } from '../TextField';
import { InputOrderContext } from './InputOrder';
import { useSubmit } from './useSubmit';

type Props = TextFieldProps & {
  name: string;
  /** Takes the focus in a wide window, where a keyboard covers little or nothing. */
  startsFocused?: boolean;
};

export type FormInputProps = Omit<Props, 'value' | 'onChange'>;

/** A TextField in which Enter moves to the next one, or sends the form from the last. */
export function FormInput({ name, startsFocused, ...props }: Props) {
  const inputOrder = use(InputOrderContext);
  const ref = useRef<TextInputInstance>(null);
  const submit = useSubmit();
  const isOnline = useIsOnline();
  useLayoutEffect(
    () => inputOrder.add(name, { isTyped: true, goTo: () => focus.toField(ref.current) }),
    [inputOrder, name],
  );
  const takesFocus = useLayout().isWide && startsFocused;
  useEffect(() => {
    // After its dialog has noted which control to give the focus back to.
    if (takesFocus) queueMicrotask(() => ref.current?.focus());
  }, [takesFocus]);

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

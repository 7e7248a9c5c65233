import { use, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import { gaps } from '../gaps';
import { ScrollContext } from '../Scroll';
import type { FormValues } from './Form';
import { InputOrderContext } from './InputOrder';
import { useFormField } from './useFormField';

type Props<T> = {
  name: string;
  children: (field: { value: T; onChange: (value: T) => void; error?: string }) => ReactNode;
};

/** Joins any control to the form. */
export function FormField<T = FormValues[string]>({ name, children }: Props<T>) {
  const { value, onChange, error } = useFormField<T>(name);
  const inputOrder = use(InputOrderContext);
  const { scrollTo } = use(ScrollContext);
  const ref = useRef<ViewInstance>(null);
  useLayoutEffect(
    () => inputOrder.add(name, { isTyped: false, goTo: () => scrollTo(ref.current) }),
    [inputOrder, name, scrollTo],
  );
  return (
    <View ref={ref} style={gaps.md}>
      {children({ value, onChange, ...(error && { error }) })}
    </View>
  );
}

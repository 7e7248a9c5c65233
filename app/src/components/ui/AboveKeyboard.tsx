import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** Shrinks to the space above the keyboard, as a browser's window does. It must start at the top of the window. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

import { createContext } from 'react';

type Focusable = { focus: () => void };

/** A form's text inputs in the order that they appeared, for moving the focus between them. */
export class InputOrder {
  private readonly inputs = new Map<string, Focusable | null>();

  add(name: string, input: Focusable | null) {
    this.inputs.set(name, input);
    return () => void this.inputs.delete(name);
  }

  /** False if none follows. */
  focusAfter(name: string) {
    const names = [...this.inputs.keys()];
    const next = names[names.indexOf(name) + 1];
    return this.focusFirst((other) => other === next);
  }

  focusFirst(isWanted: (name: string) => boolean) {
    const input = [...this.inputs].find(([name]) => isWanted(name))?.[1];
    input?.focus();
    return Boolean(input);
  }
}

export const InputOrderContext = createContext(new InputOrder());

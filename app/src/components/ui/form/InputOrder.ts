import { createContext } from 'react';

type Focusable = { focus: () => void };

/** A form's fields in the order that they appeared, for moving the focus between those that are typed in. */
export class InputOrder {
  #inputs = new Map<string, Focusable | null>();

  add(name: string, input: Focusable | null = null) {
    this.#inputs.set(name, input ?? this.#inputs.get(name) ?? null);
    return () => void this.#inputs.delete(name);
  }

  fieldNames = () => [...this.#inputs.keys()];

  /** False if none follows. */
  focusAfter(name: string) {
    const names = this.fieldNames();
    const later = names.slice(names.indexOf(name) + 1);
    return this.focusFirst((other) => later.includes(other));
  }

  focusFirst(isWanted: (name: string) => boolean) {
    const input = [...this.#inputs].find(([name, focusable]) => focusable && isWanted(name))?.[1];
    input?.focus();
    return Boolean(input);
  }
}

export const InputOrderContext = createContext(new InputOrder());

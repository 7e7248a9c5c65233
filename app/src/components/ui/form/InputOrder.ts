import { createContext } from 'react';

/** Only a field that is typed in takes the focus. Any other is scrolled to. */
type Input = { isTyped: boolean; goTo: () => void };

/** A form's fields in the order that they appeared, for moving between them. */
export class InputOrder {
  private readonly inputs = new Map<string, Input>();

  add(name: string, input: Input) {
    this.inputs.set(name, input);
    return () => void this.inputs.delete(name);
  }

  /** False if no typed field follows. */
  focusAfter(name: string) {
    const names = [...this.inputs].filter(([, { isTyped }]) => isTyped).map(([other]) => other);
    const next = names[names.indexOf(name) + 1];
    return this.goToFirst((other) => other === next);
  }

  goToFirst(isWanted: (name: string) => boolean) {
    const input = [...this.inputs].find(([name]) => isWanted(name))?.[1];
    input?.goTo();
    return Boolean(input);
  }
}

export const InputOrderContext = createContext(new InputOrder());

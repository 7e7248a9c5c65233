import type { FormApi } from 'final-form';

/** Sending a field that nobody touched would undo a change made by someone else since the form opened. */
export function onlyEdited<Change extends object>(change: Change, form: FormApi) {
  const { dirtyFields = {} } = form.getState();
  return Object.fromEntries(Object.entries(change).filter(([name]) => dirtyFields[name])) as Partial<Change>;
}

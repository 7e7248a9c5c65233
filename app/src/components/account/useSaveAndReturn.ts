import { useToast } from '../../providers/feedback/useToast';
import { useNav } from '../../providers/navigation/useNav';

/** A form's `onSubmit` that saves, says so, and goes back. */
export function useSaveAndReturn<Input>(save: (input: Input) => Promise<unknown>, message: string) {
  const nav = useNav();
  const toast = useToast();
  return async (input: Input) => {
    await save(input);
    toast(message);
    nav.back();
  };
}

import { getIn } from 'final-form';
import { use } from 'react';
import { useForm } from 'react-final-form';
import { InputOrderContext } from './InputOrder';

/** Sends the form, or takes the user to the first thing that is wrong in it. */
export function useSubmit() {
  const form = useForm();
  const inputOrder = use(InputOrderContext);
  return async () => {
    await form.submit();
    const { errors = {}, submitErrors = {} } = form.getState();
    inputOrder.goToFirst((name) => Boolean(getIn(errors, name) ?? getIn(submitErrors, name)));
  };
}

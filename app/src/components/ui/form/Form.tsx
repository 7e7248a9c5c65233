import { checkFields, problemsIn } from '@lawn/domain/services/fieldErrors';
import { FORM_ERROR, type FormApi } from 'final-form';
import { useState, type ReactNode } from 'react';
import { Form as FinalForm } from 'react-final-form';
import type { z } from 'zod';
import { useLanguage } from '../../../providers/language/useLanguage';
import { failureOf } from '../../../services/apiFailures';
import { nestedErrors } from './formErrors';
import { InputOrder, InputOrderContext } from './InputOrder';
import { LeaveGuard } from './LeaveGuard';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a form holds whatever its fields put there
export type FormValues = Record<string, any>;

/** For `onSubmit` to return when the user backs out at a question. The form stays as it is, and unsaved. */
export const notSent = Symbol('not sent');

type Props<Clean> = {
  schema: z.ZodType<Clean>;
  /** Read once: a refresh from the server must not overwrite what is being typed. */
  initialValues?: FormValues;
  /** Gets what the schema made of the values. Whatever it throws is shown on the form. */
  onSubmit: (clean: Clean, form: FormApi<FormValues>) => unknown;
  /** Turns the fields' values into the schema's input, where their shapes differ. */
  toInput?: (values: FormValues) => unknown;
  /** Leaving with changes needs no question. */
  discardable?: boolean;
  children: ReactNode;
};

/** Checks its fields with the schema that the server uses. It draws nothing, so it may wrap a whole Screen. */
export function Form<Clean>({
  schema,
  initialValues,
  onSubmit,
  toInput = (values) => values,
  discardable,
  children,
}: Props<Clean>) {
  const { language } = useLanguage();
  const [firstValues] = useState(initialValues);
  const [inputOrder] = useState(() => new InputOrder());

  const validate = (values: FormValues) => {
    const { problems } = checkFields(schema, toInput(values));
    return problems && nestedErrors(problemsIn(problems, language));
  };

  const submit = async (values: FormValues, form: FormApi<FormValues>) => {
    const checked = checkFields(schema, toInput(values));
    if (checked.problems) return nestedErrors(problemsIn(checked.problems, language));
    try {
      return (await onSubmit(checked.value, form)) === notSent ? { [FORM_ERROR]: '' } : undefined;
    } catch (thrown) {
      const error = failureOf(thrown);
      const fields = error.kind === 'refused' ? error.fields : {};
      return Object.keys(fields).length > 0 ? nestedErrors(fields) : { [FORM_ERROR]: error.message };
    }
  };

  return (
    <FinalForm initialValues={firstValues} validate={validate} onSubmit={submit} subscription={{}}>
      {() => (
        <InputOrderContext value={inputOrder}>
          {!discardable && <LeaveGuard />}
          {children}
        </InputOrderContext>
      )}
    </FinalForm>
  );
}

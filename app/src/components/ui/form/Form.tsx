import { checkFields, problemsIn } from '@lawn/domain/services/fieldErrors';
import { FORM_ERROR, setIn, type FormApi } from 'final-form';
import { useState, type ReactNode } from 'react';
import { Form as FinalForm } from 'react-final-form';
import type { z } from 'zod';
import { useLanguage } from '../../../providers/language/useLanguage';
import { isApiFailure } from '../../../types/apiFailure';
import { InputOrder, InputOrderContext } from './InputOrder';
import { LeaveGuard } from './LeaveGuard';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a form holds whatever its fields put there
export type FormValues = Record<string, any>;

type Props<Clean> = {
  schema: z.ZodType<Clean>;
  /** Read once: a refresh from the server must not overwrite what is being typed. */
  initialValues?: FormValues;
  /** Gets what the schema made of the values. An ApiFailure that it throws is shown on the form. */
  onSubmit: (clean: Clean, form: FormApi<FormValues>) => unknown;
  /** Turns the fields' values into the schema's input, where their shapes differ. */
  toInput?: (values: FormValues) => unknown;
  /** Leaving with changes needs no question. */
  discardable?: boolean;
  children: ReactNode;
};

/** Puts each problem on its field. One that has no field on the screen goes beside the submit button. */
function placed(problems: Record<string, string>, fieldNames: string[]) {
  let errors: object = {};
  for (const [path, message] of Object.entries(problems)) {
    const name = fieldNames.find((field) => `${path}.`.startsWith(`${field.replace(/\[(\d+)]/g, '.$1')}.`));
    errors = setIn(errors, name ?? FORM_ERROR, message) ?? errors;
  }
  return errors;
}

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
    return problems && placed(problemsIn(problems, language), inputOrder.fieldNames());
  };

  const submit = async (values: FormValues, form: FormApi<FormValues>) => {
    const checked = checkFields(schema, toInput(values));
    if (checked.problems) return placed(problemsIn(checked.problems, language), form.getRegisteredFields());
    try {
      await onSubmit(checked.value, form);
      return undefined;
    } catch (error) {
      if (!isApiFailure(error)) throw error;
      const fields = error.kind === 'refused' ? error.fields : {};
      return Object.keys(fields).length > 0
        ? placed(fields, form.getRegisteredFields())
        : { [FORM_ERROR]: error.message };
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

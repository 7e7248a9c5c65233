import { useForm, useFormState } from 'react-final-form';
import { useCommonText } from '../../../providers/language/translations/useCommonText';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { firstMessage } from './formErrors';
import { useSubmit } from './useSubmit';

const subscription = {
  submitting: true,
  submitFailed: true,
  submitErrors: true,
  errors: true,
  hasValidationErrors: true,
};

/** Sends the form, and shows above itself whatever failed that belongs to no field. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const t = useCommonText();
  const submit = useSubmit();
  const state = useFormState({ subscription });
  const hasFailed = state.submitFailed && !state.submitting;
  const fields = useForm().getRegisteredFields();
  const problem =
    hasFailed && (firstMessage(state.errors, fields) ?? firstMessage(state.submitErrors, fields));
  return (
    <>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      {!problem && hasFailed && state.hasValidationErrors && (
        <Text variant="caption" tone="danger" align="center">
          {t('checkFields')}
        </Text>
      )}
      <Button writes busy={state.submitting} onPress={() => void submit()} {...props} />
    </>
  );
}

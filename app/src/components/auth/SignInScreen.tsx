import { signInSchema } from '@lawn/domain/types/user';
import { useForm } from 'react-final-form';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useNav } from '../../providers/navigation/useNav';
import { useSignIn } from '../../providers/queries/useAuth';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';

function OtherWaysIn() {
  const t = useAuthText();
  const nav = useNav();
  const form = useForm<{ email?: string }>();
  const askForCode = (reason?: 'forgot') => {
    const email = form.getState().values.email?.trim();
    nav.to('EmailCode', { ...(email && { email }), ...(reason && { reason }) });
  };
  return (
    <Stack gap="xs">
      <Button variant="secondary" label={t('useCode')} onPress={() => askForCode()} />
      <Button variant="quiet" label={t('forgotPassword')} onPress={() => askForCode('forgot')} />
      <Button variant="quiet" label={t('noAccount')} onPress={() => nav.replace('SignUp')} />
    </Stack>
  );
}

export function SignInScreen() {
  const t = useAuthText();
  const signIn = useSignIn();
  return (
    <Form discardable schema={signInSchema} onSubmit={(credentials) => signIn.mutateAsync(credentials)}>
      <Screen title={t('signInTitle')} width="form">
        <Stack gap="lg">
          <FormText name="email" kind="email" label={t('email')} />
          <FormText name="password" kind="password" label={t('password')} enterKeyHint="go" />
          <SubmitButton label={t('signIn')} />
        </Stack>
        <OtherWaysIn />
      </Screen>
    </Form>
  );
}

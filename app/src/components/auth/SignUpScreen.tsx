import { signUpSchema } from '@lawn/domain/types/user';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useNav } from '../../providers/navigation/useNav';
import { useSignUp } from '../../providers/queries/useAuth';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';

export function SignUpScreen() {
  const t = useAuthText();
  const nav = useNav();
  const signUp = useSignUp();
  return (
    <Form discardable schema={signUpSchema} onSubmit={(account) => signUp.mutateAsync(account)}>
      <Screen title={t('signUpTitle')} width="form">
        <Stack gap="lg">
          <FormText name="name" kind="name" label={t('name')} />
          <FormText name="email" kind="email" label={t('email')} />
          <FormText
            name="password"
            kind="newPassword"
            label={t('password')}
            hint={t('passwordHint')}
            enterKeyHint="go"
          />
          <SubmitButton label={t('signUp')} />
        </Stack>
        <Button variant="quiet" label={t('haveAccount')} onPress={() => nav.replace('SignIn')} />
      </Screen>
    </Form>
  );
}

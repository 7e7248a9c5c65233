import { signUpSchema, type Session } from '@lawn/domain/types/user';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useChoosePassword } from '../../providers/queries/useAuth';
import { useSession } from '../../providers/session/useSession';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';

const choiceSchema = signUpSchema.pick({ password: true });

export function ChoosePasswordStep({ session }: { session: Session }) {
  const t = useAuthText();
  const { signIn } = useSession();
  const choosePassword = useChoosePassword(session);
  return (
    <Form discardable schema={choiceSchema} onSubmit={(choice) => choosePassword.mutateAsync(choice)}>
      <Screen title={t('newPasswordTitle')} subtitle={t('newPasswordIntro')} width="form">
        <Stack gap="lg">
          <FormText
            name="password"
            kind="newPassword"
            label={t('newPassword')}
            hint={t('passwordHint')}
            autoFocus
          />
          <SubmitButton label={t('savePassword')} />
        </Stack>
        <Button variant="quiet" label={t('later')} onPress={() => void signIn(session)} />
      </Screen>
    </Form>
  );
}

import { setPasswordSchema } from '@lawn/domain/types/user';
import { useToast } from '../../providers/feedback/useToast';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useStateThroughReload } from '../../providers/navigation/useStateThroughReload';
import { useAskForOwnCode, useSetPassword } from '../../providers/queries/useAccount';
import { useUser } from '../../providers/session/useUser';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { useSaveAndReturn } from './useSaveAndReturn';

const schemas = {
  none: setPasswordSchema.pick({ password: true }),
  password: setPasswordSchema.omit({ code: true }).required(),
  code: setPasswordSchema.omit({ currentPassword: true }).required(),
};

export function ChangePasswordScreen() {
  const t = useAccountText();
  const authText = useAuthText();
  const toast = useToast();
  const { email, hasPassword } = useUser();
  const [proof, setProof] = useStateThroughReload<keyof typeof schemas>(
    'proof',
    hasPassword ? 'password' : 'none',
  );
  const ask = useAskForOwnCode();
  const save = useSaveAndReturn(useSetPassword().mutateAsync, t('passwordSaved'));
  const onCodeSent = () => (proof === 'code' ? toast(authText('sentAgain')) : setProof('code'));
  return (
    <Form<{ password: string }> key={proof} discardable schema={schemas[proof]} onSubmit={save}>
      <Screen
        title={t(proof === 'none' ? 'choosePassword' : 'changePassword')}
        subtitle={t('passwordIntro')}
        footer={<SubmitButton label={authText('savePassword')} />}
      >
        <Stack gap="sm">
          {proof === 'password' && (
            <FormText name="currentPassword" kind="password" label={t('currentPassword')} />
          )}
          {proof === 'code' && (
            <FormText
              name="code"
              kind="code"
              label={authText('code')}
              hint={t('codeSent', { email })}
              autoFocus
            />
          )}
          {proof !== 'none' && (
            <Button
              writes
              variant="quiet"
              label={proof === 'code' ? authText('sendAgain') : t('forgot')}
              busy={ask.isPending}
              onPress={() => ask.mutate(undefined, { onSuccess: onCodeSent })}
            />
          )}
          <FormText
            name="password"
            kind="newPassword"
            label={authText('newPassword')}
            hint={authText('passwordHint')}
          />
        </Stack>
      </Screen>
    </Form>
  );
}

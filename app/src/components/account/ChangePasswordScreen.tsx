import { setPasswordSchema } from '@lawn/domain/types/user';
import { useState } from 'react';
import { useAccountText } from '../../providers/language/translations/useAccountText';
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
  const { email, hasPassword } = useUser();
  const [proof, setProof] = useState<keyof typeof schemas>(hasPassword ? 'password' : 'none');
  const ask = useAskForOwnCode();
  const save = useSaveAndReturn(useSetPassword().mutateAsync, t('passwordSaved'));
  return (
    <Form<{ password: string }> key={proof} discardable schema={schemas[proof]} onSubmit={save}>
      <Screen
        title={t(proof === 'none' ? 'choosePassword' : 'changePassword')}
        subtitle={t('passwordIntro')}
        footer={<SubmitButton label={t('savePassword')} />}
      >
        <Stack gap="sm">
          {proof === 'password' && (
            <FormText name="currentPassword" kind="password" label={t('currentPassword')} />
          )}
          {proof === 'code' && (
            <FormText name="code" kind="code" label={t('code')} hint={t('codeSent', { email })} autoFocus />
          )}
          {proof !== 'none' && (
            <Button
              writes
              variant="quiet"
              label={t(proof === 'code' ? 'sendAgain' : 'forgot')}
              busy={ask.isPending}
              onPress={() => ask.mutate(undefined, { onSuccess: () => setProof('code') })}
            />
          )}
          <FormText name="password" kind="newPassword" label={t('newPassword')} hint={t('passwordHint')} />
        </Stack>
      </Screen>
    </Form>
  );
}

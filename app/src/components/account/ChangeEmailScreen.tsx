import { changeEmailSchema } from '@lawn/domain/types/user';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useNav } from '../../providers/navigation/useNav';
import { useChangeEmail } from '../../providers/queries/useAccount';
import { useUser } from '../../providers/session/useUser';
import { Banner } from '../ui/Banner';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';

export function ChangeEmailScreen() {
  const t = useAccountText();
  const nav = useNav();
  const { email, hasPassword } = useUser();
  const { mutateAsync } = useChangeEmail();

  const change = async (input: Parameters<typeof mutateAsync>[0]) =>
    (await mutateAsync(input)).emailConfirmed ? nav.back() : nav.replace('ConfirmEmail');

  return (
    <Form discardable schema={changeEmailSchema} onSubmit={change}>
      <Screen
        title={t('changeEmail')}
        subtitle={t('changeEmailIntro', { email })}
        footer={hasPassword && <SubmitButton label={t('changeEmail')} />}
      >
        {hasPassword ? (
          <Stack gap="lg">
            <FormText name="email" kind="email" label={t('newEmail')} />
            <FormText name="currentPassword" kind="password" label={t('currentPassword')} />
          </Stack>
        ) : (
          <Banner
            message={t('needsPassword')}
            action={{ label: t('choosePassword'), onPress: () => nav.to('ChangePassword') }}
          />
        )}
      </Screen>
    </Form>
  );
}

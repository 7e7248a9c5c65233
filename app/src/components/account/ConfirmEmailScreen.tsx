import { confirmEmailSchema } from '@lawn/domain/types/user';
import { useToast } from '../../providers/feedback/useToast';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useNav } from '../../providers/navigation/useNav';
import { useStateThroughReload } from '../../providers/navigation/useStateThroughReload';
import { useAskForOwnCode, useConfirmEmail } from '../../providers/queries/useAccount';
import { useUser } from '../../providers/session/useUser';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { useSaveAndReturn } from './useSaveAndReturn';

const typedCodeSchema = confirmEmailSchema.required();

export function ConfirmEmailScreen() {
  const t = useAccountText();
  const authText = useAuthText();
  const nav = useNav();
  const toast = useToast();
  const { email } = useUser();
  const ask = useAskForOwnCode();
  const confirm = useSaveAndReturn(useConfirmEmail().mutateAsync, t('confirmed'));
  const [sentTo, setSentTo] = useStateThroughReload<string | null | undefined>('sentTo', undefined);
  const isSent = sentTo === email;

  const sendButton = (
    <Button
      writes
      variant={isSent ? 'quiet' : 'primary'}
      label={authText(isSent ? 'sendAgain' : 'sendCode')}
      busy={ask.isPending}
      onPress={() =>
        ask.mutate(undefined, { onSuccess: () => (isSent ? toast(authText('sentAgain')) : setSentTo(email)) })
      }
    />
  );
  return (
    <Form discardable schema={typedCodeSchema} onSubmit={confirm}>
      <Screen title={t('confirmTitle')} subtitle={t(isSent ? 'codeSent' : 'confirmIntro', { email })}>
        {isSent && (
          <>
            <FormText name="code" kind="code" label={authText('code')} autoFocus />
            <SubmitButton label={t('confirm')} />
          </>
        )}
        {sendButton}
        <Button variant="quiet" label={t('wrongAddress')} onPress={() => nav.replace('ChangeEmail')} />
      </Screen>
    </Form>
  );
}

import { oneTimeCodeSchema, type Session } from '@lawn/domain/types/user';
import { useState } from 'react';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useParams } from '../../providers/navigation/useParams';
import { useStateThroughReload } from '../../providers/navigation/useStateThroughReload';
import { useAskForCode } from '../../providers/queries/useAuth';
import { useSession } from '../../providers/session/useSession';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { ChoosePasswordStep } from './ChoosePasswordStep';
import { EnterCodeStep } from './EnterCodeStep';

const askSchema = oneTimeCodeSchema.pick({ email: true });

/** Signing in by code, which is also the way to a forgotten password and an invited person's first way in. */
export function EmailCodeScreen() {
  const t = useAuthText();
  const params = useParams<'EmailCode'>();
  const { signIn } = useSession();
  const askForCode = useAskForCode();
  const [email, setEmail] = useStateThroughReload('email', params.email);
  // A phone's browser may reload the page while its user is fetching the code.
  const [isSent, setIsSent] = useStateThroughReload('isSent', false);
  const [session, setSession] = useState<Session>();
  const isReset = params.reason === 'forgot';

  const ask = async (asked: { email: string }) => {
    await askForCode.mutateAsync(asked);
    setEmail(asked.email);
    setIsSent(true);
  };
  const onRedeemed = async (redeemed: Session) => {
    if (!isReset && redeemed.user.hasPassword) return void (await signIn(redeemed));
    setSession(redeemed);
    setIsSent(false);
  };

  if (session) return <ChoosePasswordStep session={session} />;
  if (isSent && email)
    return <EnterCodeStep email={email} onRedeemed={onRedeemed} onBack={() => setIsSent(false)} />;
  return (
    <Form discardable schema={askSchema} initialValues={{ email }} onSubmit={ask}>
      <Screen
        title={t(isReset ? 'resetTitle' : 'codeTitle')}
        subtitle={t(isReset ? 'resetIntro' : 'codeIntro')}
        width="form"
      >
        <Stack gap="lg">
          <FormText name="email" kind="email" label={t('email')} enterKeyHint="send" />
          <SubmitButton label={t('sendCode')} />
        </Stack>
      </Screen>
    </Form>
  );
}

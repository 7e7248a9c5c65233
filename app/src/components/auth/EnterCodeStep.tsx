import { oneTimeCodeSchema, type Session } from '@lawn/domain/types/user';
import { useState } from 'react';
import { useToast } from '../../providers/feedback/useToast';
import { useAuthText } from '../../providers/language/translations/useAuthText';
import { useAskForCode, useRedeemCode } from '../../providers/queries/useAuth';
import { codeOf } from '../../services/apiFailures';
import { Button } from '../ui/Button';
import { Form } from '../ui/form/Form';
import { FormText } from '../ui/form/FormText';
import { SubmitButton } from '../ui/form/SubmitButton';
import { Screen } from '../ui/Screen';
import { Stack } from '../ui/Stack';

type Props = { email: string; onRedeemed: (session: Session) => unknown; onBack: () => void };

const redeemSchema = oneTimeCodeSchema.required({ code: true });

export function EnterCodeStep({ email, onRedeemed, onBack }: Props) {
  const t = useAuthText();
  const toast = useToast();
  const askForCode = useAskForCode();
  const redeemCode = useRedeemCode();
  const [needsZip, setNeedsZip] = useState(false);

  const redeem = async (input: Parameters<typeof redeemCode.mutateAsync>[0]) => {
    try {
      await onRedeemed(await redeemCode.mutateAsync(input));
    } catch (error) {
      if (codeOf(error) !== 'postal_code_required' || needsZip) throw error;
      setNeedsZip(true);
    }
  };

  return (
    <Form discardable schema={redeemSchema} initialValues={{ email }} onSubmit={redeem}>
      <Screen title={t('enterCodeTitle')} subtitle={t('codeSent', { email })} width="form" onBack={onBack}>
        <Stack gap="lg">
          <FormText name="code" kind="code" label={t('code')} autoFocus />
          {needsZip && (
            <FormText name="postalCode" kind="zip" label={t('zip')} hint={t('zipHint')} autoFocus />
          )}
          <SubmitButton label={t('signIn')} />
        </Stack>
        <Button
          writes
          variant="quiet"
          label={t('sendAgain')}
          busy={askForCode.isPending}
          onPress={() => askForCode.mutate({ email }, { onSuccess: () => toast(t('sentAgain')) })}
        />
      </Screen>
    </Form>
  );
}

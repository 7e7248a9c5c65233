import { useConfirm } from '../../providers/feedback/useConfirm';
import { useToast } from '../../providers/feedback/useToast';
import { useAccountText } from '../../providers/language/translations/useAccountText';
import { useNav } from '../../providers/navigation/useNav';
import { useDeleteAccount } from '../../providers/queries/useAccount';
import { useSession } from '../../providers/session/useSession';
import { useUser } from '../../providers/session/useUser';
import { codeOf } from '../../services/apiFailures';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function DeleteAccountScreen() {
  const t = useAccountText();
  const nav = useNav();
  const toast = useToast();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { role, email } = useUser();
  const { mutate, error, isPending } = useDeleteAccount(async () => {
    toast(t('deleted'));
    await signOut();
  });
  const who = role === 'homeowner' ? 'customer' : 'staff';
  const hasOpenOrders = codeOf(error) === 'open_orders';

  async function askAndDelete() {
    const isSure = await confirm({
      title: t('deleteQuestion'),
      message: email ?? undefined,
      confirmLabel: t('deleteForGood'),
      cancelLabel: t('keepAccount'),
      danger: true,
    });
    if (isSure) mutate();
  }

  return (
    <Screen
      title={t('deleteTitle')}
      subtitle={t('deleteIntro')}
      footer={
        <>
          {error && (
            <Banner
              tone="danger"
              message={error.message}
              action={hasOpenOrders ? { label: t('seeOrders'), onPress: () => nav.to('Orders') } : undefined}
            />
          )}
          <Button
            writes
            variant="danger"
            label={t('deleteMine')}
            busy={isPending}
            onPress={() => void askAndDelete()}
          />
        </>
      }
    >
      <Card gap="xs">
        <Text variant="heading">{t('erasedHeading')}</Text>
        <Text tone="muted">{t(`erased.${who}`)}</Text>
      </Card>
      <Card gap="xs">
        <Text variant="heading">{t('keptHeading')}</Text>
        <Text tone="muted">{t(`kept.${who}`)}</Text>
      </Card>
    </Screen>
  );
}

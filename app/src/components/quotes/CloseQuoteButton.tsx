import { useConfirm } from '../../providers/feedback/useConfirm';
import { useQuotesText } from '../../providers/language/translations/useQuotesText';
import { useCloseQuote } from '../../providers/queries/useQuotes';
import { Button, type ButtonProps } from '../ui/Button';

type Props = Omit<ButtonProps, 'onPress'> & { quoteId: string; how: 'decline' | 'withdraw' };

export function CloseQuoteButton({ quoteId, how, ...button }: Props) {
  const t = useQuotesText();
  const confirm = useConfirm();
  const close = useCloseQuote(quoteId, how);
  async function closeIfMeant() {
    const question = {
      title: t('closeTitle'),
      message: t('closeMessage'),
      confirmLabel: t('close'),
      cancelLabel: t('keep'),
    };
    if (await confirm(question)) close.mutate({});
  }
  return (
    <Button
      writes
      variant="secondary"
      busy={close.isPending}
      {...button}
      onPress={() => void closeIfMeant()}
    />
  );
}

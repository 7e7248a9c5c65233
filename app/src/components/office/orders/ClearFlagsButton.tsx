import type { ClearFlags } from '@lawn/domain/types/office';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useClearFlags } from '../../../providers/queries/useOffice';
import { Button, type ButtonProps } from '../../ui/Button';

const mostAtOnce = 100;

type Props = ClearFlags & Omit<ButtonProps, 'onPress'> & { onCleared?: () => void };

/** It asks first, since nobody can raise a flag again by hand. */
export function ClearFlagsButton({ orders, onCleared, ...button }: Props) {
  const t = useFlagsText();
  const confirm = useConfirm();
  const toast = useToast();
  const clear = useClearFlags();
  const count = orders.flatMap(({ flags }) => flags).length;

  async function clearAll() {
    const question = {
      title: t('clearTitle', { count }),
      message: t('clearMessage'),
      confirmLabel: button.label,
    };
    if (!(await confirm(question))) return;
    for (let first = 0; first < orders.length; first += mostAtOnce)
      await clear.mutateAsync({ orders: orders.slice(first, first + mostAtOnce) });
    toast(t('cleared', { count }));
    onCleared?.();
  }

  return (
    <Button
      writes
      disabled={count === 0}
      busy={clear.isPending}
      onPress={() => void clearAll().catch((error: Error) => toast(error.message, 'danger'))}
      {...button}
    />
  );
}

import type { FlaggedOrder } from '@lawn/domain/types/office';
import type { Flag } from '@lawn/domain/types/order';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useClearFlags } from '../../../providers/queries/useOffice';
import { Button } from '../../ui/Button';

const mostAtOnce = 100;

type Props = {
  orders: FlaggedOrder[];
  /** The list's filter: other flags on these orders stay. */ onlyFlag?: Flag;
  onCleared: () => void;
};

export function ClearSelected({ orders, onlyFlag, onCleared }: Props) {
  const t = useFlagsText();
  const confirm = useConfirm();
  const toast = useToast();
  const clear = useClearFlags();
  const label = t('clearMany', { count: orders.length });

  async function clearAll() {
    if (!(await confirm({ title: t('clearTitle'), message: t('clearMessage'), confirmLabel: label }))) return;
    const seen = orders.map(({ id, flags }) => ({ id, flags: onlyFlag ? [onlyFlag] : flags }));
    for (let first = 0; first < seen.length; first += mostAtOnce)
      await clear.mutateAsync({ orders: seen.slice(first, first + mostAtOnce) });
    toast(t('cleared'));
    onCleared();
  }

  return (
    <Button
      writes
      label={label}
      disabled={orders.length === 0}
      busy={clear.isPending}
      onPress={() => void clearAll().catch((error: Error) => toast(error.message, 'danger'))}
    />
  );
}

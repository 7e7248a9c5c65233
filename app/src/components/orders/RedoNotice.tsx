import type { OrderDetail } from '@lawn/domain/types/order';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRedoText } from '../../providers/language/translations/useRedoText';
import { useNav } from '../../providers/navigation/useNav';
import { useUser } from '../../providers/session/useUser';
import { Banner } from '../ui/Banner';
import { ListItem } from '../ui/ListItem';

/** Leads from a return visit to the first, and from the first to its return visit. */
export function RedoNotice({ order: { redoOfId, redoId, status } }: { order: OrderDetail }) {
  const t = useRedoText();
  const nav = useNav();
  const isComing = useUser().role === 'homeowner' && status !== 'completed' && status !== 'cancelled';
  const open = (id: string) => () => nav.to('OrderDetail', { id });
  return (
    <>
      {redoOfId && (
        <Banner
          icon={RotateCcw}
          title={t('name')}
          message={isComing ? t('forCustomer') : undefined}
          action={{ label: t('seeFirst'), onPress: open(redoOfId) }}
        />
      )}
      {redoId && <ListItem icon={RotateCcw} title={t('seeRedo')} onPress={open(redoId)} />}
    </>
  );
}

import type { OrderDetail } from '@lawn/domain/types/order';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { useWorkDrafts } from '../../../providers/work/useWorkDrafts';
import { isVisitOver } from '../../../services/work/sendWork';
import { hasWork } from '../../../services/work/workDrafts';
import { Banner } from '../../ui/Banner';

type Props = { orderId: string; /** Null once it has passed on. */ order: OrderDetail | null };

/** What became of the work that a Mower had noted before a job changed. */
export function LateWorkNotices({ orderId, order }: Props) {
  const t = useUnsentWorkText();
  const isWaiting = useWorkDrafts().drafts?.some(
    (draft) => draft.orderId === orderId && hasWork(draft) && !draft.refusal && isVisitOver(draft, order),
  );
  return (
    <>
      {isWaiting && <Banner icon={CloudUpload} message={t('notesWaiting')} />}
      {order && isWithOffice(order) && (
        <Banner
          tone="warning"
          title={t('withOffice', { number: order.number })}
          message={t('withOfficeWhy')}
        />
      )}
    </>
  );
}

const isWithOffice = ({ status, workReports }: OrderDetail) =>
  status !== 'completed' && workReports.some(({ outcome }) => outcome === 'with_office');

import { canDo } from '@lawn/domain/services/orderTransitions';
import type { Job } from '@lawn/domain/types/order';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Truck from 'lucide-react-native/icons/truck';
import { useToday } from '../../providers/clock/useToday';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useToast } from '../../providers/feedback/useToast';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useOrderAction } from '../../providers/queries/useOrders';
import { openDirections } from '../../services/directions';
import { useIsOnTheWay } from '../orders/useIsOnTheWay';
import { useCall } from '../support/useCall';
import { ActionTile, ActionTiles } from './ActionTile';

function OnMyWay({ job }: { job: Job }) {
  const t = useJobsText();
  const toast = useToast();
  const formats = useFormats();
  const confirm = useConfirm();
  const today = useToday(job.timeZone);
  const announce = useOrderAction(job.id, 'on-my-way');
  const name = job.customer.firstName;
  const isTold = useIsOnTheWay(job);

  const isMeant = async () =>
    job.plannedDate === null ||
    job.plannedDate === today ||
    confirm({
      title: t('goOffDay'),
      message: t('goOffDayWhy', { day: formats.day(job.plannedDate, 'long'), name }),
      confirmLabel: t('goAnyway', { name }),
      cancelLabel: t('notNow'),
    });

  async function announceIfMeant() {
    if (await isMeant()) announce.mutate({}, { onSuccess: () => toast(t('toldOnMyWay', { name })) });
  }

  return (
    <ActionTile
      writes
      icon={isTold ? Check : Truck}
      label={t(isTold ? 'notified' : 'onMyWay')}
      disabled={isTold}
      busy={announce.isPending}
      onPress={() => void announceIfMeant()}
    />
  );
}

/** What gets a Mower to the yard: directions, a call, and word that they are coming. */
export function ArrivalActions({ job }: { job: Job }) {
  const t = useJobsText();
  const toast = useToast();
  const { phone } = job.customer;
  const drive = () => void openDirections(job.yard).catch(() => toast(t('cannotOpenMaps'), 'danger'));
  const call = useCall();
  return (
    <ActionTiles>
      <ActionTile icon={Navigation} label={t('directions')} onPress={drive} />
      {canDo(job.status, 'on_my_way', 'mower') && !job.payBy && <OnMyWay job={job} />}
      {phone && <ActionTile icon={Phone} label={t('call')} onPress={() => call(phone)} />}
    </ActionTiles>
  );
}

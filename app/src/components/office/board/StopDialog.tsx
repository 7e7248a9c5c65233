import { canDo } from '@lawn/domain/services/orderTransitions';
import type { BoardStop } from '@lawn/domain/types/dispatch';
import PinIcon from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useServiceNames } from '../../../providers/language/useServiceNames';
import { useNav } from '../../../providers/navigation/useNav';
import { useOrder } from '../../../providers/queries/useOrders';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { capitalized } from '../../ui/capitalized';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { StatusChip } from '../../ui/StatusChip';
import { ValueRow } from '../../ui/ValueRow';
import { flagTone } from '../orders/flagTone';
import { useFlagReason } from '../orders/useFlagReason';
import { MoveJobDialog } from './MoveJobDialog';

type Props = { stop: BoardStop; mowerName: string | undefined; onClose: () => void };

export function StopDialog({ stop, mowerName, onClose }: Props) {
  const t = useBoardText();
  const flags = useFlagsText();
  const formats = useFormats();
  const serviceNames = useServiceNames();
  const nav = useNav();
  const reasonFor = useFlagReason(useOrder(stop.orderId).data);
  const [isMoving, setIsMoving] = useState(false);
  if (isMoving) return <MoveJobDialog orderId={stop.orderId} onClose={onClose} />;

  const canMove = canDo(stop.status, 'assign', 'agent');
  const openOrder = () => {
    onClose();
    nav.to('OrderDetail', { id: stop.orderId });
  };
  return (
    <Dialog dismissable title={stop.line1 ?? t('noAddress')} onClose={onClose}>
      <Row wrap gap="sm">
        <StatusChip status={stop.status} />
        <Chip label={t('order', { number: stop.number })} />
        {stop.pinned && canMove && <Chip icon={PinIcon} label={t('pinned')} />}
      </Row>
      {stop.flags.map((flag) => (
        <Banner key={flag} tone={flagTone(flag)} title={flags(`name.${flag}`)} message={reasonFor(flag)} />
      ))}
      <Card>
        {stop.customerName ? <ValueRow label={t('customer')} value={stop.customerName} /> : null}
        {mowerName ? <ValueRow label={t('mower')} value={mowerName} /> : null}
        <ValueRow label={t('work')} value={serviceNames(stop)} />
        <ValueRow label={t('time')} value={formats.minutes(stop.workMinutes)} />
        <ValueRow label={t('serviceBy')} value={capitalized(formats.day(stop.serviceByDate))} />
      </Card>
      <ButtonRow>
        <Button variant="secondary" label={t('openOrder')} onPress={openOrder} />
        {canMove && <Button writes label={t('move')} onPress={() => setIsMoving(true)} />}
      </ButtonRow>
    </Dialog>
  );
}

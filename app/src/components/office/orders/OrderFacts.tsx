import { jobStatuses } from '@lawn/domain/services/orderTransitions';
import type { OrderDetail } from '@lawn/domain/types/order';
import { useToday } from '../../../providers/clock/useToday';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useOrderToolsText } from '../../../providers/language/translations/useOrderToolsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useServiceNames } from '../../../providers/language/useServiceNames';
import { capitalized } from '../../ui/capitalized';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Note } from '../../ui/Note';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { dotted } from '../../ui/dotted';
import { addressLine } from '../phrases';

function Remark({ label, text }: { label: string; text?: string | null }) {
  return (
    <Stack gap={2}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {text ? <Text>{text}</Text> : null}
    </Stack>
  );
}

/** Where, when and by whom. */
export function OrderFacts({ order }: { order: OrderDetail }) {
  const t = useOrderToolsText();
  const names = useDomainText();
  const serviceNames = useServiceNames();
  const formats = useFormats();
  const today = useToday(order.timeZone);
  const { address, yard, rating, completedAt } = order;
  const isJob = jobStatuses.includes(order.status);
  const hasNotes = [yard?.gateNotes, order.completionNote, rating].some(Boolean);
  return (
    <Card>
      <Stack gap={2}>
        {address && <Text variant="strong">{addressLine(address)}</Text>}
        <Note>
          {dotted(
            serviceNames(order),
            names(`size.${order.sizeTier}`),
            order.planId && t('planVisit'),
            yard?.hasDog && t('hasDog'),
          )}
        </Note>
      </Stack>
      <Divider />
      <ValueRow label={t('serviceBy')} value={capitalized(formats.day(order.serviceByDate))} />
      {isJob && (
        <ValueRow
          label={t(order.plannedDate && order.plannedDate < today ? 'leftOver' : 'plannedFor')}
          value={order.plannedDate ? capitalized(formats.day(order.plannedDate)) : t('notYet')}
        />
      )}
      {completedAt && (
        <ValueRow label={t('finished')} value={capitalized(formats.instant(completedAt, order.timeZone))} />
      )}
      {(isJob || completedAt) && <ValueRow label={t('mower')} value={order.mowerFirstName ?? t('notYet')} />}
      {hasNotes && <Divider />}
      {yard?.gateNotes ? <Remark label={t('gateNotes')} text={yard.gateNotes} /> : null}
      {order.completionNote ? <Remark label={t('mowerNote')} text={order.completionNote} /> : null}
      {rating && <Remark label={t('rating', { count: rating.stars })} text={rating.comment} />}
    </Card>
  );
}

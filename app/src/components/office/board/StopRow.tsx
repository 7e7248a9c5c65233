import type { BoardStop } from '@lawn/domain/types/dispatch';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useFormats } from '../../../providers/language/useFormats';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { StatusChip } from '../../ui/StatusChip';
import { flagTone } from '../orders/flagTone';
import { troubleOf } from './stopsInTrouble';

export function StopRow({
  stop,
  number,
  onPress,
}: {
  stop: BoardStop;
  number?: number;
  onPress: () => void;
}) {
  const t = useBoardText();
  const flags = useFlagsText();
  const formats = useFormats();
  const trouble = troubleOf(stop);
  const address = stop.line1 ?? t('noAddress');
  const by = stop.status !== 'completed' && t('by', { day: formats.day(stop.serviceByDate) });
  const status = stop.status === 'scheduled' ? undefined : <StatusChip status={stop.status} />;
  return (
    <ListItem
      title={number ? `${number} · ${address}` : address}
      subtitle={[stop.customerName, by].filter(Boolean).join(' · ')}
      trailing={trouble ? <Chip tone={flagTone(trouble)} label={flags(`name.${trouble}`)} /> : status}
      onPress={onPress}
    />
  );
}

import type { BoardStop } from '@lawn/domain/types/dispatch';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useFlagsText } from '../../../providers/language/translations/useFlagsText';
import { useFormats } from '../../../providers/language/useFormats';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { StatusChip } from '../../ui/StatusChip';
import { flagTone } from '../orders/flagTone';
import { dotted } from '../../ui/dotted';
import { troubleOf } from './stopsInTrouble';

type Props = { stop: BoardStop; number?: number; onPress: () => void };

export function StopRow({ stop, number, onPress }: Props) {
  const t = useBoardText();
  const flags = useFlagsText();
  const formats = useFormats();
  const trouble = troubleOf(stop);
  const address = stop.line1 ?? t('noAddress');
  const by = stop.status !== 'completed' && t('by', { day: formats.day(stop.serviceByDate) });
  const status = stop.status === 'scheduled' ? undefined : <StatusChip status={stop.status} />;
  return (
    <ListItem
      title={dotted(number?.toString(), address)}
      subtitle={dotted(stop.customerName, by)}
      trailing={trouble ? <Chip tone={flagTone(trouble)} label={flags(`name.${trouble}`)} /> : status}
      onPress={onPress}
    />
  );
}

import type { Mower } from '@lawn/domain/types/team';
import { useTeamText } from '../../../providers/language/translations/useTeamText';
import { Chip } from '../../ui/Chip';
import { useOfficeToday } from './useOfficeToday';

const tones = { invited: 'info', active: 'primary', deactivated: 'muted' } as const;

export function MowerChip({ mower: { status, timeOff } }: { mower: Mower }) {
  const t = useTeamText();
  const today = useOfficeToday();
  const isAway = status !== 'deactivated' && timeOff.some(({ firstDay }) => firstDay <= today);
  return isAway ? (
    <Chip tone="warning" label={t('offToday')} />
  ) : (
    <Chip tone={tones[status]} label={t(`status.${status}`)} />
  );
}

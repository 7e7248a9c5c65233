import { addDays } from '@lawn/domain/services/days';
import type { Board } from '@lawn/domain/types/dispatch';
import type { Day } from '@lawn/domain/types/fields';
import type { ExpectedLoad } from '@lawn/domain/types/roads';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useBoardText } from '../../../providers/language/translations/useBoardText';
import { useLayout } from '../../../providers/theme/useLayout';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { DayTile } from './DayTile';
import { useIsBoardWide } from './useIsBoardWide';

const minWidthForWords = 900;

type Props = { board: Board; load: ExpectedLoad | undefined; onChange: (day: Day) => void };

export const WeekStrip = memo(function WeekStrip({ board, load, onChange }: Props) {
  const t = useBoardText();
  const isWide = useIsBoardWide();
  const { width, fontScale } = useLayout();
  const start = board.week[0]?.day ?? board.day;
  const earlier = (
    <IconButton icon={ChevronLeftIcon} label={t('earlier')} onPress={() => onChange(addDays(start, -1))} />
  );
  const later = (
    <IconButton icon={ChevronRightIcon} label={t('later')} onPress={() => onChange(addDays(start, 7))} />
  );
  const today = (
    <Button
      variant="quiet"
      size="small"
      label={t('today')}
      disabled={board.day === board.today}
      onPress={() => onChange(board.today)}
    />
  );
  const days = (
    <Row
      wrap
      role="radiogroup"
      aria-label={t('days')}
      gap={isWide ? 'sm' : 3}
      align="stretch"
      style={isWide && { flex: 1 }}
    >
      {board.week.map((each) => (
        <DayTile
          key={each.day}
          {...each}
          expectedCount={load?.days.find(({ day }) => day === each.day)?.expectedCount}
          isRoomy={width / fontScale >= minWidthForWords}
          isChosen={each.day === board.day}
          onPress={() => onChange(each.day)}
        />
      ))}
    </Row>
  );
  return isWide ? (
    <Row gap="xs">
      {days}
      {earlier}
      {today}
      {later}
    </Row>
  ) : (
    <Stack gap={0}>
      {days}
      <Row justify="between">
        {earlier}
        {today}
        {later}
      </Row>
    </Stack>
  );
});

import { addDays } from '@lawn/domain/services/days';
import type { EarningsWeek } from '@lawn/domain/types/earnings';
import type { Day } from '@lawn/domain/types/fields';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEarningsText } from '../../../providers/language/translations/useEarningsText';
import { useFormats } from '../../../providers/language/useFormats';
import { useColors } from '../../../providers/theme/useColors';
import { Card } from '../../ui/Card';
import { ColumnChart } from '../../ui/chart/ColumnChart';
import { useDollarTick } from '../../ui/chart/useDollarTick';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

type Props = {
  /** Newest first. */ weeks: EarningsWeek[];
  week: EarningsWeek;
  onChoose: (weekStart: Day) => void;
};

const weeksCharted = 8;

export function WeekSummary({ weeks, week, onChoose }: Props) {
  const t = useEarningsText();
  const formats = useFormats();
  const colors = useColors();
  const dollarTick = useDollarTick();
  const index = weeks.indexOf(week);
  const before = weeks[index + 1];
  const firstCharted = index - (index % weeksCharted);
  const span = formats.range(week.weekStart, addDays(week.weekStart, 6));

  const stepTo = (other: EarningsWeek | undefined) => ({
    disabled: !other,
    onPress: () => other && onChoose(other.weekStart),
  });

  return (
    <Card gap="md">
      <Row stacks gap={0} align="start">
        <Stack grow gap={2}>
          <Text variant="strong" tone="muted" live>
            {index === 0 ? t('thisWeek') : span}
          </Text>
          <Text variant="figure" live testID="week-total">
            {formats.money(week.payCents + week.tipCents)}
          </Text>
          {before && (
            <Text tone="muted">
              {t('weekBeforeWas', { amount: formats.money(before.payCents + before.tipCents) })}
            </Text>
          )}
        </Stack>
        <Row gap={0}>
          <IconButton icon={ChevronLeft} label={t('weekBefore')} {...stepTo(before)} />
          <IconButton icon={ChevronRight} label={t('weekAfter')} {...stepTo(weeks[index - 1])} />
        </Row>
      </Row>
      <ColumnChart
        label={t('chart')}
        series={[
          { label: t('pay'), color: colors.primary },
          { label: t('tips'), color: colors.info },
        ]}
        columns={weeks
          .slice(firstCharted, firstCharted + weeksCharted)
          .reverse()
          .map(({ weekStart, payCents, tipCents }) => ({
            key: weekStart,
            label: formats.day(weekStart, 'monthDay'),
            values: [payCents, tipCents],
          }))}
        formatTick={dollarTick}
        selectedKey={week.weekStart}
        onPress={onChoose}
      />
      <Divider />
      <Stack gap="sm">
        <ValueRow strong label={t('jobs')} value={formats.number(week.jobs)} />
        <ValueRow strong label={t('pay')} value={formats.money(week.payCents)} />
        <ValueRow strong label={t('tips')} value={formats.money(week.tipCents)} />
      </Stack>
    </Card>
  );
}

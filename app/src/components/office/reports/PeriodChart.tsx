import type { Report, ReportName } from '@lawn/domain/types/reports';
import { useState } from 'react';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useFormats } from '../../../providers/language/useFormats';
import { Button } from '../../ui/Button';
import { capitalized } from '../../ui/capitalized';
import { ColumnChart } from '../../ui/chart/ColumnChart';
import type { Series } from '../../ui/chart/Legend';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

type Period = Report['periods'][number];

type Props = {
  name: ReportName;
  report: Report;
  series: Series[];
  valuesOf: (period: Period) => number[];
  figureOf: (period: Period) => string;
  formatTick: (value: number) => string;
};

/** A figure over time. Pointing at a column reads it out, and the same figures can be listed in words. */
export function PeriodChart({
  name,
  report: { periods, grain },
  series,
  valuesOf,
  figureOf,
  formatTick,
}: Props) {
  const t = useReportsText();
  const formats = useFormats();
  const [pointedAt, setPointedAt] = useState<string>();
  const [isListed, setIsListed] = useState(false);
  const pointed = periods.find(({ from }) => from === pointedAt);
  const title = t(`chart.${grain}`, { report: t(`name.${name}`) });

  const nameOf = ({ from, to }: Period) =>
    from === to ? capitalized(formats.day(from)) : formats.range(from, to);

  return (
    <Stack gap="xs">
      <ColumnChart
        label={title}
        columns={periods.map((period) => ({
          key: period.from,
          label: formats.day(period.from, grain === 'month' ? 'monthShort' : 'monthDay'),
          values: valuesOf(period),
        }))}
        selectedKey={pointed?.from}
        onPress={setPointedAt}
        onHover={setPointedAt}
        {...{ series, formatTick }}
      />
      <Row stacks justify="between">
        <Text variant={pointed ? 'label' : 'caption'} tone={pointed ? 'text' : 'muted'}>
          {pointed ? `${nameOf(pointed)}: ${figureOf(pointed)}` : title}
        </Text>
        <Button
          size="small"
          variant="quiet"
          label={t(isListed ? 'hideFigures' : 'showFigures')}
          onPress={() => setIsListed(!isListed)}
        />
      </Row>
      {isListed &&
        periods.map((period) => (
          <ValueRow key={period.from} label={nameOf(period)} value={figureOf(period)} />
        ))}
    </Stack>
  );
}

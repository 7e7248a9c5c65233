import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../providers/theme/useLayout';
import { Note } from '../Note';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { axisTicks } from './axisTicks';
import { ColumnLabels } from './ColumnLabels';
import { Columns, plotHeight, stacked, type ColumnsProps } from './Columns';
import { Legend } from './Legend';

type Props = ColumnsProps & {
  /** What a screen reader says of the picture. The figures themselves must be within reach beside it. */
  label: string;
  formatTick: (value: number) => string;
};

const captionHeight = 20;

export function ColumnChart({ label, formatTick, ...plot }: Props) {
  const { fontScale, isLargeText } = useLayout();
  const ticks = axisTicks(
    plot.columns.flatMap(({ values }) => stacked(values).flatMap(({ low, high }) => [low, high])),
  );
  // Large text leaves room for the ends of the scale alone.
  const namedTicks = isLargeText ? [ticks[0] ?? 0, ticks.at(-1) ?? 0] : ticks;
  const overhang = (captionHeight * fontScale) / 2;
  return (
    <Stack gap="xs">
      <Row accessible role="img" aria-label={label} gap="sm" align="start">
        <View style={[styles.scale, { height: plotHeight + 2 * overhang }]}>
          {namedTicks.map((tick) => (
            <Note key={tick} style={styles.tick}>
              {formatTick(tick)}
            </Note>
          ))}
        </View>
        <View style={[styles.plot, { paddingTop: overhang }]}>
          <Columns ticks={ticks} {...plot} />
          <ColumnLabels columns={plot.columns} />
        </View>
      </Row>
      <Legend series={plot.series} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'column-reverse', justifyContent: 'space-between', alignItems: 'flex-end' },
  tick: { flexShrink: 0 },
  plot: { flex: 1, minWidth: 0 },
});

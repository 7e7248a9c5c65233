import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useLayout } from '../../../providers/theme/useLayout';
import { Note } from '../Note';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { axisTicks } from './axisTicks';
import { ColumnLabels } from './ColumnLabels';
import { Columns, type ColumnsProps } from './Columns';
import { plotHeight, stacked } from './columnShapes';
import { Legend } from './Legend';

type Props = ColumnsProps & {
  /** What a screen reader says of the picture. The figures themselves must be within reach beside it. */
  label: string;
  formatTick: (value: number) => string;
};

const captionHeight = 20;

function Plot({ paddingTop, ...plot }: ColumnsProps & { ticks: number[]; paddingTop: number }) {
  const frame = useRef<ViewInstance>(null);
  const [width, setWidth] = useState(0);
  // `onLayout` comes a frame late.
  useLayoutEffect(() => setWidth(frame.current?.offsetWidth ?? 0), []);
  return (
    <View
      ref={frame}
      style={[styles.plot, { paddingTop }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Columns width={width} {...plot} />
      <ColumnLabels width={width} columns={plot.columns} />
    </View>
  );
}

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
        <Plot ticks={ticks} paddingTop={overhang} {...plot} />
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

import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../../providers/theme/tokens';
import { useLayout } from '../../../providers/theme/useLayout';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { axisTicks } from './axisTicks';
import { Columns, stacked, type Column } from './Columns';
import { Legend, type Series } from './Legend';

type Props = {
  /** What a screen reader says of the picture. The figures themselves must be within reach beside it. */
  label: string;
  columns: Column[];
  series: Series[];
  formatTick: (value: number) => string;
  selectedKey?: string;
  onPress?: (key: string) => void;
  onHover?: (key: string | undefined) => void;
};

const plotHeight = 168;
const captionHeight = 20;
const labelWidth = 64;

export function ColumnChart({ label, columns, series, formatTick, selectedKey, onPress, onHover }: Props) {
  const { fontScale, isLargeText } = useLayout();
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(
    columns.flatMap(({ values }) => stacked(values).flatMap(({ low, high }) => [low, high])),
  );
  // Large text leaves room for the ends of the scale alone.
  const namedTicks = isLargeText ? [ticks[0] ?? 0, ticks.at(-1) ?? 0] : ticks;
  const overhang = (captionHeight * fontScale) / 2;

  const slot = width / columns.length;
  const perLabel = Math.max(1, Math.ceil((labelWidth * fontScale) / (slot || 1)));
  const labelled = columns.filter((_, index) => index % perLabel === 0 && index + perLabel <= columns.length);

  return (
    <Stack gap="xs">
      <Row accessible role="img" aria-label={label} gap="sm" align="start">
        <View style={[styles.scale, { height: plotHeight + 2 * overhang }]}>
          {namedTicks.map((tick) => (
            <Text key={tick} variant="caption" tone="muted" style={styles.tick}>
              {formatTick(tick)}
            </Text>
          ))}
        </View>
        <View
          style={[styles.plot, { paddingTop: overhang }]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.canvas}>
            {width > 0 && <Columns {...{ columns, series, ticks, selectedKey, width }} height={plotHeight} />}
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.row]}>
              {columns.map(({ key }) => (
                <Pressable
                  key={key}
                  tabIndex={-1}
                  testID={`column-${key}`}
                  style={styles.plot}
                  onPress={() => onPress?.(key)}
                  onHoverIn={() => onHover?.(key)}
                  onHoverOut={() => onHover?.(undefined)}
                />
              ))}
            </View>
          </View>
          <View style={[styles.row, styles.labels]}>
            {labelled.map((column) => (
              <Text
                key={column.key}
                variant="caption"
                tone="muted"
                align={perLabel === 1 ? 'center' : 'left'}
                style={{
                  width: `${(100 * perLabel) / columns.length}%`,
                  paddingLeft: perLabel === 1 ? 0 : slot * 0.15,
                }}
              >
                {column.label}
              </Text>
            ))}
          </View>
        </View>
      </Row>
      <Legend series={series} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'column-reverse', justifyContent: 'space-between', alignItems: 'flex-end' },
  tick: { flexShrink: 0 },
  plot: { flex: 1, minWidth: 0 },
  canvas: { height: plotHeight, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  labels: { marginTop: space.xs },
});

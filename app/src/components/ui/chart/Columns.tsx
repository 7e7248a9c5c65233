import { Pressable, View } from 'react-native';
import { makeStyles } from '../../../providers/theme/makeStyles';
import { AfterFirstFrame } from '../AfterFirstFrame';
import type { Series } from './Legend';

export type Column = { key: string; label: string; /** One for each series. */ values: number[] };

export type ColumnsProps = {
  columns: Column[];
  series: Series[];
  selectedKey?: string;
  onPress?: (key: string) => void;
  onHover?: (key: string | undefined) => void;
};

export const plotHeight = 168;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Each value's lower and upper end. Gains stack up from zero, and losses down from it. */
export const stacked = (values: number[]) =>
  values.map((value, index) => {
    const start = sum(values.slice(0, index).filter((earlier) => earlier < 0 === value < 0));
    return { low: Math.min(start, start + value), high: Math.max(start, start + value) };
  });

export function Columns({
  columns,
  series,
  ticks,
  selectedKey,
  onPress,
  onHover,
}: ColumnsProps & { ticks: number[] }) {
  const styles = useStyles();
  const [lowest = 0, highest = 1] = [ticks[0], ticks.at(-1)];
  const topOf = (value: number) => ((highest - value) / (highest - lowest)) * (plotHeight - 1);
  return (
    <View aria-hidden style={styles.plot}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.rule, tick === 0 && styles.zero, { top: topOf(tick) }]} />
      ))}
      {columns.map(({ key, values }) => (
        <View
          key={key}
          style={[
            styles.column,
            selectedKey !== undefined && (key === selectedKey ? styles.chosen : styles.faded),
          ]}
        >
          {stacked(values).map(({ low, high }, part) => {
            // A hairline is left between parts, so that they differ by more than colour.
            const height = Math.max(1.5, topOf(low) - topOf(high) - 1);
            const look = { top: topOf(high), height, backgroundColor: series[part]?.color };
            return high !== low && <View key={part} style={[styles.bar, look]} />;
          })}
        </View>
      ))}
      <AfterFirstFrame>
        <View style={styles.targets}>
          {columns.map(({ key }) => (
            <Pressable
              key={key}
              tabIndex={-1}
              testID={`column-${key}`}
              style={styles.column}
              onPress={() => onPress?.(key)}
              onHoverIn={() => onHover?.(key)}
              onHoverOut={() => onHover?.(undefined)}
            />
          ))}
        </View>
      </AfterFirstFrame>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: { flexDirection: 'row', height: plotHeight },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  zero: { backgroundColor: colors.border },
  targets: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  chosen: { borderRadius: 4, backgroundColor: colors.primaryTint },
  faded: { opacity: 0.55 },
  bar: { position: 'absolute', width: '70%', maxWidth: 44, borderRadius: 3 },
}));

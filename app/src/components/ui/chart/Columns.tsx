import { Pressable, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { makeStyles } from '../../../providers/theme/makeStyles';
import { useColors } from '../../../providers/theme/useColors';
import { AfterFirstFrame } from '../AfterFirstFrame';
import { barsOf, plotHeight, topOf } from './columnShapes';
import type { Series } from './Legend';

export type Column = { key: string; label: string; /** One for each series. */ values: number[] };

export type ColumnsProps = {
  columns: Column[];
  series: Series[];
  selectedKey?: string;
  onPress?: (key: string) => void;
  onHover?: (key: string | undefined) => void;
};

/** A small loss hangs below the scale's end. */
const overhang = 12;

type Props = ColumnsProps & { ticks: number[]; width: number };

/** A series is one path, since a view for each bar is slower to show. */
export function Columns({ columns, series, ticks, width, selectedKey, onPress, onHover }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const slotWidth = width / columns.length;
  const bars =
    width > 0 ? columns.map(({ values }, index) => barsOf(values, { index, slotWidth }, ticks)) : [];
  const chosen = columns.findIndex(({ key }) => key === selectedKey);
  const draw = (some: string[][], opacity: number) =>
    series.map(({ label, color }, part) => (
      <Path key={label} d={some.map((paths) => paths[part]).join('')} fill={color} opacity={opacity} />
    ));
  return (
    <View aria-hidden style={styles.plot}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.rule, tick === 0 && styles.zero, { top: topOf(tick, ticks) }]} />
      ))}
      {width > 0 && (
        <Svg width={width} height={plotHeight + overhang} style={styles.bars}>
          {draw(bars, chosen < 0 ? 1 : 0.55)}
          {chosen >= 0 && (
            <>
              <Rect
                x={chosen * slotWidth}
                width={slotWidth}
                height={plotHeight}
                rx={4}
                fill={colors.primaryTint}
              />
              {draw(bars.slice(chosen, chosen + 1), 1)}
            </>
          )}
        </Svg>
      )}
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
  bars: { position: 'absolute' },
  column: { flex: 1 },
}));

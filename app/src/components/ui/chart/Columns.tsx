import Svg, { G, Line, Rect } from 'react-native-svg';
import { useColors } from '../../../providers/theme/useColors';
import type { Series } from './Legend';

export type Column = { key: string; label: string; /** One for each series. */ values: number[] };

type Props = {
  columns: Column[];
  series: Series[];
  ticks: number[];
  selectedKey?: string;
  width: number;
  height: number;
};

const widestBar = 44;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Each value's lower and upper end. Gains stack up from zero, and losses down from it. */
export const stacked = (values: number[]) =>
  values.map((value, index) => {
    const start = sum(values.slice(0, index).filter((earlier) => earlier < 0 === value < 0));
    return { low: Math.min(start, start + value), high: Math.max(start, start + value) };
  });

export function Columns({ columns, series, ticks, selectedKey, width, height }: Props) {
  const colors = useColors();
  const [lowest = 0, highest = 1] = [ticks[0], ticks.at(-1)];
  const yOf = (value: number) => 0.5 + ((highest - value) / (highest - lowest)) * (height - 1);
  const slot = width / columns.length;
  const barWidth = Math.min(slot * 0.7, widestBar);
  return (
    <Svg width={width} height={height} pointerEvents="none">
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={yOf(tick)}
          y2={yOf(tick)}
          stroke={tick ? colors.divider : colors.border}
        />
      ))}
      {columns.map(({ key, values }, index) => (
        <G key={key} opacity={selectedKey === undefined || key === selectedKey ? 1 : 0.55}>
          {key === selectedKey && (
            <Rect x={index * slot} width={slot} height={height} rx={4} fill={colors.primary} opacity={0.1} />
          )}
          {stacked(values).map(({ low, high }, part) =>
            high === low ? null : (
              <Rect
                key={part}
                x={index * slot + (slot - barWidth) / 2}
                y={yOf(high)}
                width={barWidth}
                // A hairline is left between parts, so that they differ by more than colour.
                height={Math.max(1.5, yOf(low) - yOf(high) - 1)}
                rx={Math.min(3, barWidth / 3)}
                fill={series[part]?.color}
              />
            ),
          )}
        </G>
      ))}
    </Svg>
  );
}

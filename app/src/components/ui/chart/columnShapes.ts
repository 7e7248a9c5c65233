export const plotHeight = 168;

const barShare = 0.7;
const widestBar = 44;
const cornerRadius = 3;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Each value's lower and upper end. Gains stack up from zero, and losses down from it. */
export const stacked = (values: number[]) =>
  values.map((value, index) => {
    const start = sum(values.slice(0, index).filter((earlier) => earlier < 0 === value < 0));
    return { low: Math.min(start, start + value), high: Math.max(start, start + value) };
  });

/** How far below the plot's top a value lies. */
export function topOf(value: number, ticks: number[]) {
  const [lowest = 0, highest = 1] = [ticks[0], ticks.at(-1)];
  return Math.round(((highest - value) / (highest - lowest)) * (plotHeight - 1));
}

function roundedBox(left: number, top: number, width: number, height: number) {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return `M${left + radius} ${top}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** An SVG path for each of a column's values, which is empty for a zero. */
export function barsOf(values: number[], place: { index: number; slotWidth: number }, ticks: number[]) {
  const width = Math.min(widestBar, Math.ceil(place.slotWidth * barShare));
  const left = Math.round((place.index + 0.5) * place.slotWidth - width / 2);
  return stacked(values).map(({ low, high }) => {
    // A hairline is left between parts, so that they differ by more than colour.
    const height = Math.max(1.5, topOf(low, ticks) - topOf(high, ticks) - 1);
    return high === low ? '' : roundedBox(left, topOf(high, ticks), width, height);
  });
}

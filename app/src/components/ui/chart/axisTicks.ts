const mostSteps = 4;
// One small refund would otherwise spend a whole step below zero. Its bar just hangs under the line.
const negligibleShare = 0.02;

/** Round values that span the data and zero, lowest first. They are whole numbers, like cents and counts. */
export function axisTicks(values: number[]) {
  const floor = -negligibleShare * Math.max(0, ...values);
  const lowest = Math.min(0, ...values.filter((value) => value < floor));
  const highest = Math.max(lowest < 0 ? 0 : 1, ...values);
  const leastStep = Math.max(1, (highest - lowest) / mostSteps);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= leastStep) ?? 10);
  const first = Math.floor(lowest / step);
  return Array.from({ length: Math.ceil(highest / step) - first + 1 }, (_, index) => (first + index) * step);
}

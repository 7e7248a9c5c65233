import type { Tally } from './types.ts';

export function count(tally: Tally, name: string, amount = 1) {
  tally[name] = (tally[name] ?? 0) + amount;
}

export const describeTally = (tally: Tally) =>
  Object.entries(tally)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, amount]) => `${amount.toLocaleString('en-US').padStart(11)}  ${name}`)
    .join('\n');

export const describeSize = ({ orders, visits = 0 }: Tally) =>
  `${orders ?? visits} ${orders === undefined ? 'visits' : 'orders'} in ${Math.round(process.uptime())} s`;

import { useFormats } from '../../../providers/language/useFormats';

/** Money on an axis, which is short: $250, $1.5k. */
export function useDollarTick() {
  const formats = useFormats();
  return (cents: number) => {
    const dollars = Math.abs(cents) / 100;
    const sign = cents < 0 ? '-' : '';
    if (dollars >= 1000) return `${sign}$${formats.number(dollars / 1000)}k`;
    return Number.isInteger(dollars) ? `${sign}$${dollars}` : formats.money(cents);
  };
}

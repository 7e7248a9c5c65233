import { useFormats } from '../../../providers/language/useFormats';
import type { DoneMark } from '../../../services/work/workDrafts';

export function useMarkTime() {
  const formats = useFormats();
  return ({ atMs, timeZone }: DoneMark) => ({ time: formats.time(new Date(atMs), timeZone) });
}

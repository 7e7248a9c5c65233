import { isTierPast } from '@lawn/domain/services/lawnSizes';
import type { SizeTier } from '@lawn/domain/types/price';
import { useMenuText } from '../../providers/language/translations/useMenuText';
import { useFormats } from '../../providers/language/useFormats';
import { useCatalog } from '../../providers/queries/useCatalog';
import { Checkbox } from '../ui/Checkbox';
import { useFormField } from '../ui/form/useFormField';

const squareFeetInAcre = 43_560;

/** Asked only where the office has set a largest lawn, and the chosen size may lie on either side of it. */
export function LargerLawnField() {
  const t = useMenuText();
  const formats = useFormats();
  const limit = useCatalog().data?.largestLawnSqFt;
  const sizeTier = useFormField<SizeTier | undefined>('sizeTier').value;
  const { value, onChange } = useFormField<number | null | undefined>('largerThanSqFt');
  if (!limit || !sizeTier || isTierPast(sizeTier, limit) !== null) return null;
  return (
    <Checkbox
      label={t('largerThan', { area: formats.number(limit) })}
      description={t('largerThanHint', { acres: formats.number(limit / squareFeetInAcre, 1) })}
      value={(value ?? 0) >= limit}
      onChange={(isLarger) => onChange(isLarger ? limit : null)}
    />
  );
}

import { formatPhone } from '@lawn/domain/services/formats';
import type { ChangeableField, ImportRow } from '@lawn/domain/types/customerImport';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { addressLine } from '../phrases';

/** Each value of a row as people say it, or null where it has none. */
export function useFieldWords() {
  const t = useImportText();
  const names = useDomainText();
  const serviceNames = useMenuNames();
  const formats = useFormats();
  return (row: ImportRow): Record<ChangeableField, string | null> => ({
    name: row.name,
    email: row.email,
    phone: row.phone && formatPhone(row.phone),
    officeNotes: row.officeNotes || null,
    address: row.address && addressLine(row.address),
    sizeTier: row.sizeTier && names(`size.${row.sizeTier}`),
    gateNotes: row.gateNotes || null,
    services: row.services && serviceNames(row.services),
    everyWeeks: row.everyWeeks && t('everyWeeks', { count: row.everyWeeks }),
    nextDate: row.nextDate && formats.day(row.nextDate, 'withYear'),
    priceCents: row.priceCents ? formats.money(row.priceCents) : null,
  });
}

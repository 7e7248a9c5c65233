import { formatPhone } from '@lawn/domain/services/formats';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { useFormats } from '../../../providers/language/useFormats';
import { useMenuNames } from '../../../providers/queries/useMenuNames';
import { ListItem } from '../../ui/ListItem';
import { Note } from '../../ui/Note';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { dotted } from '../../ui/dotted';
import { addressLine } from '../phrases';
import { ShortList } from '../ShortList';

function RowAsRead({ row }: { row: ImportRow }) {
  const t = useImportText();
  const names = useDomainText();
  const serviceNames = useMenuNames();
  const formats = useFormats();
  const work = dotted(
    names(`size.${row.sizeTier}`),
    row.services && serviceNames(row.services),
    row.everyWeeks && t('everyWeeks', { count: row.everyWeeks }),
    row.everyWeeks && row.nextDate && t('next', { day: formats.day(row.nextDate, 'withYear') }),
  );
  return (
    <ListItem
      title={row.name}
      subtitle={dotted(t('row', { row: row.row }), row.phone && formatPhone(row.phone), row.email)}
      trailing={row.priceCents ? formats.money(row.priceCents) : undefined}
    >
      <Text variant="caption">{addressLine(row.address)}</Text>
      <Text variant="caption">{work}</Text>
      <Note>{row.gateNotes}</Note>
    </ListItem>
  );
}

export function ImportRows({ rows }: { rows: ImportRow[] }) {
  const t = useImportText();

  if (rows.length === 0) return null;
  return (
    <Section title={t('rows')}>
      <ShortList items={rows} firstCount={10}>
        {(row) => <RowAsRead key={row.row} row={row} />}
      </ShortList>
    </Section>
  );
}

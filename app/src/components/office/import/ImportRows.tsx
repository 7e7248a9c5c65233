import type { ImportRow } from '@lawn/domain/types/customerImport';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { dotted } from '../../ui/dotted';
import { ListItem } from '../../ui/ListItem';
import { Note } from '../../ui/Note';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ShortList } from '../ShortList';
import { useFieldWords } from './useFieldWords';

function RowAsRead({ row }: { row: ImportRow }) {
  const t = useImportText();
  const words = useFieldWords()(row);
  const work = dotted(
    row.isSizeGuessed ? t('guessed', { size: words.sizeTier }) : words.sizeTier,
    words.services,
    words.everyWeeks,
    words.everyWeeks && words.nextDate && t('next', { day: words.nextDate }),
  );
  return (
    <ListItem
      title={row.name}
      subtitle={dotted(t('row', { row: row.row }), words.phone, row.email)}
      trailing={words.priceCents ?? undefined}
    >
      <Text variant="caption">{words.address ?? t('noYard')}</Text>
      {work ? <Text variant="caption">{work}</Text> : null}
      <Note>{words.gateNotes && t('forMower', { notes: words.gateNotes })}</Note>
      <Note>{words.officeNotes && t('forOffice', { notes: words.officeNotes })}</Note>
    </ListItem>
  );
}

export function ImportRows({ rows }: { rows: ImportRow[] }) {
  const t = useImportText();

  if (rows.length === 0) return null;
  return (
    <Section title={t('rows')}>
      <ShortList items={rows} firstCount={10}>
        {(row, index) => <RowAsRead key={index} row={row} />}
      </ShortList>
    </Section>
  );
}

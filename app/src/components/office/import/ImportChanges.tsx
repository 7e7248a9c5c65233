import type { ImportChange } from '@lawn/domain/types/customerImport';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ShortList } from '../ShortList';
import { useFieldWords } from './useFieldWords';

type Props = {
  changes: ImportChange[];
  taken: number[];
  disabled: boolean;
  onChange: (taken: number[]) => void;
};

/** The rows that now say something else, each with a tick box for taking its changes. */
export function ImportChanges({ changes, taken, disabled, onChange }: Props) {
  const t = useImportText();
  const wordsOf = useFieldWords();
  if (changes.length === 0) return null;

  const byRow = new Map<number, ImportChange[]>();
  for (const change of changes)
    byRow.set(change.inFile.row, [...(byRow.get(change.inFile.row) ?? []), change]);
  const rows = [...byRow.keys()];
  const hasAll = taken.length === rows.length;
  const linesOf = ({ fields, here, inFile }: ImportChange) =>
    fields.map((field) => {
      const values = {
        field: t(`field.${field}`),
        here: wordsOf(here)[field],
        inFile: wordsOf(inFile)[field],
      };
      return t(values.here && field !== 'officeNotes' ? 'changedValue' : 'addedValue', values);
    });

  const all = (
    <Button
      variant="quiet"
      size="small"
      label={t(hasAll ? 'takeNone' : 'takeAll')}
      disabled={disabled}
      onPress={() => onChange(hasAll ? [] : rows)}
    />
  );
  return (
    <Section title={t('changes', { count: rows.length })} action={all}>
      <Text tone="muted">{t('changesHelp')}</Text>
      <ShortList items={[...byRow]} firstCount={5}>
        {([row, own]) => (
          <Stack key={row} style={{ paddingHorizontal: 16 }}>
            <Checkbox
              label={`${own[0]!.here.name} · ${t('row', { row })}`}
              description={own.flatMap(linesOf).join('\n')}
              disabled={disabled}
              value={taken.includes(row)}
              onChange={(isTaken) =>
                onChange(isTaken ? [...taken, row] : taken.filter((other) => other !== row))
              }
            />
          </Stack>
        )}
      </ShortList>
    </Section>
  );
}

import {
  addressParts,
  customerFields,
  type AddressPart,
  type AddressPlace,
  type ChosenMeanings,
  type CustomerField,
  type ImportColumn,
  type Meaning,
} from '@lawn/domain/types/importColumns';
import { sizeTierSchema } from '@lawn/domain/types/price';
import { useState } from 'react';
import { useDomainText } from '../../../providers/language/translations/useDomainText';
import { useImportColumnsText } from '../../../providers/language/translations/useImportColumnsText';
import type { ImportFile } from '../../../providers/queries/useImport';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Select } from '../../ui/Select';
import { FileHeading, type FileProps } from './FileHeading';

const partsAt = (place: AddressPlace) => addressParts.map((part): Meaning => `${part}.${place}`);
const usualMeanings: Meaning[] = [
  'skip',
  ...partsAt('1'),
  ...customerFields,
  ...partsAt('billing'),
  ...partsAt('2'),
];

function ColumnCard({
  column,
  meaning,
  onChange,
}: {
  column: ImportColumn;
  meaning: Meaning;
  onChange: (meaning: Meaning) => void;
}) {
  const t = useImportColumnsText();
  function labelOf(value: Meaning) {
    const [name, place] = value.split('.') as [CustomerField | AddressPart | 'skip', AddressPlace?];
    const part = t(`meaning.${name}`);
    if (!place || place === '1') return part;
    return place === 'billing' ? t('ofBilling', { part }) : t('ofYard', { part, number: place });
  }
  const options = [...new Set([...usualMeanings, column.meaning])].map((value) => ({
    value,
    label: labelOf(value),
  }));
  const samples = column.samples.map((sample) => sample.replace(/\s+/g, ' ')).join(' · ');
  return (
    <Card gap="sm" style={{ flexGrow: 1 }}>
      <Select
        label={column.heading || t('unnamed', { number: column.position + 1 })}
        options={options}
        value={meaning}
        onChange={onChange}
      />
      <Note>{samples || t('empty')}</Note>
    </Card>
  );
}

type Props = FileProps & {
  isBusy: boolean;
  failure?: string;
  /** With nothing, the file is to be read as it has been. */
  onContinue: (choices?: Pick<ImportFile, 'size' | 'columns'>) => void;
};

export function ImportColumns({ isBusy, failure, onContinue, ...props }: Props) {
  const t = useImportColumnsText();
  const names = useDomainText();
  const { file, preview } = props;
  const [chosen, setChosen] = useState<ChosenMeanings>({});
  const [size, setSize] = useState(file.size);
  const [showsEmpty, setShowsEmpty] = useState(false);

  const filled = preview.columns.filter(({ samples }) => samples.length > 0);
  const emptyCount = preview.columns.length - filled.length;
  const hasCorrections = Object.keys(chosen).length > 0;
  const isSizeChosen = Object.values(chosen).some((meaning) =>
    ['size', 'squareFeet', 'acres'].includes(meaning),
  );
  const missing =
    preview.columnProblem && !hasCorrections
      ? t('correctFirst')
      : preview.sizelessYards > 0 && !size && !isSizeChosen && t('pickSize');
  const goOn = () =>
    onContinue(
      hasCorrections || size !== file.size ? { size, columns: { ...file.columns, ...chosen } } : undefined,
    );

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <>
          {failure && <Banner tone="danger" message={failure} />}
          <Button
            writes
            label={t('continue')}
            busy={isBusy}
            disabled={Boolean(missing)}
            hint={missing || undefined}
            onPress={goOn}
          />
        </>
      }
    >
      <FileHeading {...props} isBusy={isBusy} />
      {preview.columnProblem && (
        <Banner tone="warning" title={t('correctFirst')} message={preview.columnProblem} />
      )}
      {preview.sizelessYards > 0 && (
        <Card gap="sm">
          <Segmented
            label={t('sizeFor', { count: preview.sizelessYards })}
            options={sizeTierSchema.options.map((value) => ({ value, label: names(`size.${value}`) }))}
            value={size}
            onChange={setSize}
          />
          <Note>{t('sizeHelp')}</Note>
        </Card>
      )}
      <Grid minWidth={280}>
        {(showsEmpty ? preview.columns : filled).map((column) => (
          <ColumnCard
            key={column.position}
            column={column}
            meaning={chosen[column.position] ?? column.meaning}
            onChange={(meaning) => setChosen({ ...chosen, [column.position]: meaning })}
          />
        ))}
      </Grid>
      {emptyCount > 0 && !showsEmpty && (
        <Button
          variant="quiet"
          size="small"
          label={t('showEmpty', { count: emptyCount })}
          onPress={() => setShowsEmpty(true)}
        />
      )}
    </Screen>
  );
}

import type { ImportRemark } from '@lawn/domain/types/customerImport';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { ListItem } from '../../ui/ListItem';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ShortList } from '../ShortList';

function RemarkList({ remarks, firstCount }: { remarks: ImportRemark[]; firstCount: number }) {
  const t = useImportText();

  return (
    <ShortList items={remarks} firstCount={firstCount}>
      {({ row, kind, message }, index) => (
        <ListItem key={index} title={t('row', { row })} tone={kind === 'error' ? 'danger' : undefined}>
          <Text>{message}</Text>
        </ListItem>
      )}
    </ShortList>
  );
}

export function ImportRemarks({ remarks }: { remarks: ImportRemark[] }) {
  const t = useImportText();
  const errors = remarks.filter(({ kind }) => kind === 'error');
  const setAside = remarks.filter(({ isSetAside }) => isSetAside);
  const notes = remarks.filter(({ kind, isSetAside }) => kind === 'note' && !isSetAside);
  return (
    <>
      {errors.length > 0 && (
        <Section title={t('errors', { count: new Set(errors.map(({ row }) => row)).size })}>
          <Text tone="muted">{t('errorsHelp')}</Text>
          <RemarkList remarks={errors} firstCount={10} />
        </Section>
      )}
      {setAside.length > 0 && (
        <Section title={t('setAside', { count: new Set(setAside.map(({ row }) => row)).size })}>
          <RemarkList remarks={setAside} firstCount={5} />
        </Section>
      )}
      {notes.length > 0 && (
        <Section title={t('notes', { count: notes.length })}>
          <RemarkList remarks={notes} firstCount={3} />
        </Section>
      )}
    </>
  );
}

import type { PastImport } from '@lawn/domain/types/customerImport';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { useFormats } from '../../../providers/language/useFormats';
import { useCompany } from '../../../providers/queries/useCompany';
import { usePastImports, useUndoImport } from '../../../providers/queries/useImport';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ListItem } from '../../ui/ListItem';
import { Note } from '../../ui/Note';
import { Section } from '../../ui/Section';
import { ShortList } from '../ShortList';

function PastImportRow({ past }: { past: PastImport }) {
  const t = useImportText();
  const formats = useFormats();
  const confirm = useConfirm();
  const toast = useToast();
  const timeZone = useCompany().data?.timeZone ?? 'UTC';
  const { undo, undone } = useUndoImport(past.id);
  const file = past.fileName || t('aFile');

  async function askAndUndo() {
    const question = {
      title: t('undoTitle', { file }),
      message: t('undoMessage'),
      confirmLabel: t('undoConfirm'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    undo.mutate(undefined, {
      onSuccess: (kept) => toast(kept > 0 ? t('undoneBut', { count: kept }) : t('undoneAll')),
      onError: ({ message }) => toast(message, 'danger'),
    });
  }

  const { customers, yards, plans } = past;
  return (
    <ListItem
      title={file}
      subtitle={`${formats.dayOf(past.createdAt, timeZone, 'withYear')}\n${t('added', { customers, yards, plans })}`}
      trailing={
        past.undoneAt ? (
          <Chip label={t('undone')} />
        ) : (
          <Button
            writes
            variant="secondary"
            size="small"
            label={t('undo')}
            aria-label={`${t('undo')}: ${file}`}
            busy={undo.isPending}
            onPress={() => void askAndUndo()}
          />
        )
      }
    >
      {undo.isPending && <Note>{t('undoing', { undone })}</Note>}
    </ListItem>
  );
}

export function PastImports() {
  const t = useImportText();
  const imports = usePastImports();
  if (!imports.items?.length) return null;
  return (
    <Section title={t('past')}>
      <ShortList items={imports.items} query={imports} firstCount={3}>
        {(past) => <PastImportRow key={past.id} past={past} />}
      </ShortList>
    </Section>
  );
}

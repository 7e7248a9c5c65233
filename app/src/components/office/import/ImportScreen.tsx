import type { ImportPreview } from '@lawn/domain/types/customerImport';
import UploadIcon from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { usePreviewImport, type ImportFile } from '../../../providers/queries/useImport';
import { pickFile } from '../../../services/pickFile';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { ExportCustomersButton } from './ExportCustomersButton';
import { ImportColumns } from './ImportColumns';
import { ImportReview } from './ImportReview';
import { PastImports } from './PastImports';

type Reading = { file: ImportFile; preview: ImportPreview; step: 'columns' | 'review'; at: number };

export function ImportScreen() {
  const t = useImportText();
  const toast = useToast();
  const previewing = usePreviewImport();
  const [reading, setReading] = useState<Reading>();
  const { error, variables: tried, isPending } = previewing;

  const read = (file: ImportFile, step: Reading['step']) =>
    previewing.mutate(file, {
      onSuccess(preview) {
        const needsChoice = preview.columnProblem !== null || (preview.sizelessYards > 0 && !file.size);
        setReading({ file, preview, step: needsChoice ? 'columns' : step, at: Date.now() });
      },
    });
  const start = (file: ImportFile) => {
    setReading(undefined);
    read(file, 'columns');
  };
  const choose = () =>
    void pickFile().then(
      (picked) => picked && start(picked),
      () => toast(t('notPicked'), 'danger'),
    );

  const readAsWindows = (file: ImportFile, step: Reading['step']) =>
    file.encoding
      ? undefined
      : {
          label: t('readAsWindows'),
          writes: true,
          busy: isPending,
          onPress: () => read({ ...file, encoding: 'windows-1252' }, step),
        };

  if (reading) {
    const { file, preview, step, at } = reading;
    const shared = { file, preview, onChooseAnother: choose, readAsWindows: readAsWindows(file, step) };
    const goTo = (next: Reading['step']) => setReading({ ...reading, step: next });
    return step === 'review' ? (
      <ImportReview key={at} {...shared} onBack={() => goTo('columns')} />
    ) : (
      <ImportColumns
        key={at}
        {...shared}
        isBusy={isPending}
        failure={error?.message}
        onContinue={(choices) => (choices ? read({ ...file, ...choices }, 'review') : goTo('review'))}
      />
    );
  }

  const isUnread = error?.kind === 'refused' && error.code === 'unread_letters';
  return (
    <Screen title={t('title')}>
      {error && tried && (
        <Banner
          tone="danger"
          title={tried.name}
          message={error.message}
          action={isUnread ? readAsWindows(tried, 'columns') : undefined}
        />
      )}
      <EmptyState
        art="people"
        title={t('startTitle')}
        message={t('startMessage')}
        action={{ label: t('choose'), icon: UploadIcon, writes: true, busy: isPending, onPress: choose }}
      />
      <Note align="center">{t('safeTwice')}</Note>
      <PastImports />
      <ExportCustomersButton />
    </Screen>
  );
}

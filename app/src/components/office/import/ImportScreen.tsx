import UploadIcon from 'lucide-react-native/icons/upload';
import { useToast } from '../../../providers/feedback/useToast';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { usePreviewImport } from '../../../providers/queries/useImport';
import { pickFile } from '../../../services/pickFile';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Note } from '../../ui/Note';
import { Screen } from '../../ui/Screen';
import { ImportReview } from './ImportReview';

export function ImportScreen() {
  const t = useImportText();
  const toast = useToast();
  const preview = usePreviewImport();
  const file = preview.variables;

  const choose = () =>
    void pickFile().then(
      (picked) => picked && preview.mutate(picked),
      () => toast(t('notPicked'), 'danger'),
    );

  const readAsWindows =
    file && file.encoding === undefined
      ? {
          label: t('readAsWindows'),
          writes: true,
          onPress: () => preview.mutate({ ...file, encoding: 'windows-1252' }),
        }
      : undefined;

  if (file && preview.data)
    return (
      <ImportReview
        key={preview.submittedAt}
        fileName={file.name}
        preview={preview.data}
        onChooseAnother={choose}
        readAsWindows={readAsWindows}
      />
    );
  return (
    <Screen title={t('title')}>
      {preview.error && (
        <Banner
          tone="danger"
          title={file?.name}
          message={preview.error.message}
          action={
            preview.error.kind === 'refused' && preview.error.code === 'unread_letters'
              ? readAsWindows
              : undefined
          }
        />
      )}
      <EmptyState
        art="people"
        title={t('startTitle')}
        message={t('startMessage')}
        action={{
          label: t('choose'),
          icon: UploadIcon,
          writes: true,
          busy: preview.isPending,
          onPress: choose,
        }}
      />
      <ListGroup>
        <ListItem title={t('columnsNeeded')} subtitle={t('columnsNeededList')} />
        <ListItem title={t('columnsOptional')} subtitle={t('columnsOptionalList')} />
      </ListGroup>
      <Note align="center">{t('safeTwice')}</Note>
    </Screen>
  );
}

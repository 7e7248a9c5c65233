import UploadIcon from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useToast } from '../../../providers/feedback/useToast';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { usePreviewImport } from '../../../providers/queries/useImport';
import { pickFile } from '../../../services/pickFile';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportReview } from './ImportReview';

export function ImportScreen() {
  const t = useImportText();
  const toast = useToast();
  const preview = usePreviewImport();
  const [fileName, setFileName] = useState('');

  const choose = () =>
    void pickFile().then(
      (file) => {
        if (!file) return;
        setFileName(file.name);
        preview.mutate(file.content);
      },
      () => toast(t('notPicked'), 'danger'),
    );

  if (preview.data)
    return (
      <ImportReview
        key={preview.submittedAt}
        fileName={fileName}
        preview={preview.data}
        onChooseAnother={choose}
      />
    );
  return (
    <Screen title={t('title')}>
      {preview.error && <Banner tone="danger" title={fileName} message={preview.error.message} />}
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
      <Text variant="caption" tone="muted" align="center">
        {t('safeTwice')}
      </Text>
    </Screen>
  );
}

import type { ImportPreview } from '@lawn/domain/types/customerImport';
import { useImportText } from '../../../providers/language/translations/useImportText';
import type { ImportFile } from '../../../providers/queries/useImport';
import { Banner } from '../../ui/Banner';
import { Button, type ButtonProps } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export type FileProps = {
  file: ImportFile;
  preview: ImportPreview;
  onChooseAnother: () => void;
  readAsWindows?: ButtonProps;
};

export function FileHeading({
  file,
  preview,
  onChooseAnother,
  readAsWindows,
  isBusy,
}: FileProps & { isBusy: boolean }) {
  const t = useImportText();
  return (
    <>
      <Row wrap justify="between" gap="sm">
        <Text variant="strong">{file.name}</Text>
        <Button
          variant="quiet"
          size="small"
          label={t('chooseAnother')}
          disabled={isBusy}
          onPress={onChooseAnother}
        />
      </Row>
      {preview.hasUnreadLetters && !isBusy && (
        <Banner tone="warning" title={t('unreadTitle')} message={t('unreadMessage')} action={readAsWindows} />
      )}
    </>
  );
}

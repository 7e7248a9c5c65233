import DownloadIcon from 'lucide-react-native/icons/download';
import { useImportText } from '../../../providers/language/translations/useImportText';
import { useExportCustomers } from '../../../providers/queries/useImport';
import { Button } from '../../ui/Button';

export function ExportCustomersButton() {
  const t = useImportText();
  const download = useExportCustomers();
  return (
    <Button
      writes
      variant="quiet"
      icon={DownloadIcon}
      label={t('export')}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

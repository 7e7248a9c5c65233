import type { ReadKey } from '@lawn/domain/types/routes/table';
import Download from 'lucide-react-native/icons/download';
import { useReportsText } from '../../../providers/language/translations/useReportsText';
import { useCsvDownload } from '../../../providers/queries/useBooks';
import { Button } from '../../ui/Button';

export type CsvFile = { title: string; route: ReadKey; fileName: string; query?: object };

/** Without a label it reads "CSV", and a screen reader hears the title. */
export function CsvButton({ title, route, fileName, query, label }: CsvFile & { label?: string }) {
  const t = useReportsText();
  const download = useCsvDownload(route, fileName, query);
  return (
    <Button
      writes
      size="small"
      variant="secondary"
      icon={Download}
      label={label ?? t('csv')}
      aria-label={label ?? t('download', { report: title })}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

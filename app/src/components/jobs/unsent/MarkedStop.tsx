import type { Job } from '@lawn/domain/types/order';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { useNav } from '../../../providers/navigation/useNav';
import type { DoneMark } from '../../../services/work/workDrafts';
import { ListItem } from '../../ui/ListItem';
import { useMarkTime } from './useMarkTime';

export function MarkedStop({ job, done }: { job: Job; done: DoneMark }) {
  const t = useUnsentWorkText();
  const nav = useNav();
  const timeOf = useMarkTime();
  return (
    <ListItem
      icon={CloudUpload}
      title={job.yard.line1}
      subtitle={t('doneNotSent', timeOf(done))}
      onPress={() => nav.to('Job', { id: job.id })}
    />
  );
}

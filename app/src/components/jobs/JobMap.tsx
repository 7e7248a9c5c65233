import type { Job } from '@lawn/domain/types/order';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { Map } from '../ui/Map';

export function JobMap({ yard: { line1, lat, lng } }: Pick<Job, 'yard'>) {
  const t = useJobsText();
  return <Map label={t('mapOf', { address: line1 })} pin={{ lat, lng }} height={160} />;
}

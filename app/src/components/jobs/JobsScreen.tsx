import type { Job } from '@lawn/domain/types/order';
import { useToday } from '../../providers/clock/useToday';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useJobs } from '../../providers/queries/useJobs';
import { useDoneMarks } from '../../providers/work/useWorkDrafts';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListScreen } from '../ui/ListScreen';
import { Text } from '../ui/Text';
import { JobHeading } from './JobHeading';
import { UploadNotices } from './photos/UploadNotices';
import { MarkedStop } from './unsent/MarkedStop';
import { UnsentStops } from './unsent/UnsentStops';

function JobCard({ job }: { job: Job }) {
  const t = useJobsText();
  const nav = useNav();
  const formats = useFormats();
  const today = useToday(job.timeZone);
  const isForToday = today === job.plannedDate;
  const done = useDoneMarks()(job.id);
  if (done) return <MarkedStop job={job} done={done} />;
  const planned = job.plannedDate
    ? t(job.plannedDate < today ? 'leftOver' : 'plannedFor', { day: formats.day(job.plannedDate) })
    : t('notPlanned');
  return (
    <Card selected={job.status === 'in_progress'} onPress={() => nav.to('Job', { id: job.id })}>
      <JobHeading job={job}>
        <Text variant={isForToday ? 'strong' : 'body'} tone={isForToday ? 'primary' : 'muted'}>
          {isForToday ? t('plannedToday') : planned}
        </Text>
      </JobHeading>
    </Card>
  );
}

export function JobsScreen() {
  const t = useJobsText();
  const jobs = useJobs();
  return (
    <ListScreen
      title={t('myJobs')}
      subtitle={jobs.items?.length ? t('myJobsOrder') : undefined}
      query={jobs}
      header={
        <>
          <UnsentStops />
          <UploadNotices />
        </>
      }
      renderItem={(job) => <JobCard job={job} />}
      empty={<EmptyState art="done" title={t('noJobs')} message={t('noJobsHint')} />}
    />
  );
}

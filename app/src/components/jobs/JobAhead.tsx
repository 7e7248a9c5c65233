import type { Job, OrderDetail } from '@lawn/domain/types/order';
import { useToday } from '../../providers/clock/useToday';
import { useDomainText } from '../../providers/language/translations/useDomainText';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useServiceNames } from '../../providers/language/useServiceNames';
import { delayNoteOf } from '../orders/delayNoteOf';
import { Banner } from '../ui/Banner';
import { ButtonRow } from '../ui/ButtonRow';
import { capitalized } from '../ui/capitalized';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { ArrivalActions } from './ArrivalActions';
import { BackToRouteButton } from './BackToRouteButton';
import { DelayButtons } from './DelayButtons';
import { GateNotes } from './GateNotes';
import { JobFrame } from './JobFrame';
import { JobMap } from './JobMap';
import { PriceAnswer } from './notAsBooked/PriceAnswer';
import { YardTiles } from './notAsBooked/YardTiles';
import { JobPhotos } from './photos/JobPhotos';
import { StartButton } from './StartButton';
import { LateWorkNotices } from './unsent/LateWorkNotices';
import { MarkAsDoneButton } from './unsent/MarkAsDoneButton';

type Props = { job: Job; detail: OrderDetail | undefined };

export function JobAhead({ job, detail }: Props) {
  const t = useJobsText();
  const domain = useDomainText();
  const formats = useFormats();
  const namesOf = useServiceNames();
  const today = useToday(job.timeZone);
  const delayCause = job.status === 'rescheduled' && detail?.delayCause;
  // Whoever has just put a job off wants the next stop.
  const isPutOff = job.status === 'rescheduled' && job.plannedDate !== today;
  const footer = (
    <ButtonRow>
      <StartButton job={job} variant={isPutOff ? 'secondary' : 'primary'} />
      <MarkAsDoneButton job={job} />
      {isPutOff && <BackToRouteButton />}
    </ButtonRow>
  );
  return (
    <JobFrame job={job} footer={footer}>
      {delayCause && <Banner title={t(`delayed.${delayCause}`)} message={delayNoteOf(detail)} />}
      {detail && <PriceAnswer job={job} detail={detail} />}
      {detail && <LateWorkNotices orderId={job.id} order={detail} />}
      <JobMap yard={job.yard} />
      <GateNotes yard={job.yard} />
      <ArrivalActions job={job} />
      <Card role="group" aria-label={t('services')}>
        <Text variant="large">{namesOf(job)}</Text>
        <Divider />
        <ValueRow label={t('lawn')} value={domain(`size.${job.sizeTier}`)} />
        <ValueRow label={t('usualTime')} value={formats.minutes(job.workMinutes)} />
        <ValueRow
          label={t(job.plannedDate && job.plannedDate < today ? 'leftOverDay' : 'plannedDay')}
          value={job.plannedDate ? capitalized(formats.day(job.plannedDate)) : t('notPlanned')}
        />
        <ValueRow label={t('serviceBy')} value={capitalized(formats.day(job.serviceByDate))} />
        <ValueRow label={t('customer')} value={job.customer.firstName} />
      </Card>
      <JobPhotos order={job} saved={detail?.photos} />
      <YardTiles job={job} detail={detail} />
      <DelayButtons job={job} />
    </JobFrame>
  );
}

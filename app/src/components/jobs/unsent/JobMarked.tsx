import { starterServices } from '@lawn/domain/services/starterServices';
import type { Photo } from '@lawn/domain/types/photo';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { useFormats } from '../../../providers/language/useFormats';
import { useWorkDraft } from '../../../providers/work/useWorkDrafts';
import type { DoneMark, WorkDraft } from '../../../services/work/workDrafts';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { dotted } from '../../ui/dotted';
import { Screen } from '../../ui/Screen';
import { BackToRouteButton } from '../BackToRouteButton';
import { JobPhotos } from '../photos/JobPhotos';
import { WorkDone } from '../WorkDone';
import { UnsentStops } from './UnsentStops';
import { useMarkTime } from './useMarkTime';

const starterLines = Object.entries(starterServices).map(([serviceCode, name]) => ({ serviceCode, name }));

type Props = { draft: WorkDraft; done: DoneMark; photos: Photo[] | undefined };

/** A stop that was marked done with no signal, until it is sent. */
export function JobMarked({ draft, done, photos }: Props) {
  const t = useUnsentWorkText();
  const jobsText = useJobsText();
  const formats = useFormats();
  const timeOf = useMarkTime();
  const { orderId: id, rescheduleCount } = draft;
  const { change } = useWorkDraft({ id, rescheduleCount });
  const day = formats.dayOf(new Date(done.atMs).toISOString(), done.timeZone);
  return (
    <Screen
      title={t('doneAt', timeOf(done))}
      subtitle={dotted(jobsText('orderNumber', { number: done.number }), day)}
      accessory={<Chip tone="warning" label={t('notSent')} />}
      footer={
        <ButtonRow>
          <Button
            size="big"
            variant="secondary"
            label={t('undo')}
            onPress={() => void change({ done: undefined })}
          />
          <BackToRouteButton />
        </ButtonRow>
      }
    >
      <UnsentStops />
      <WorkDone
        job={{ lines: starterLines, ...done }}
        reasons={draft.reasons}
        gateClosed={draft.gateClosed}
        note={draft.note}
      />
      <JobPhotos order={{ id, status: 'in_progress' }} saved={photos} />
    </Screen>
  );
}

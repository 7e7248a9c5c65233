import type { Job } from '@lawn/domain/types/order';
import { useNow } from '../../../providers/clock/useNow';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { useJobsText } from '../../../providers/language/translations/useJobsText';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { useFormats } from '../../../providers/language/useFormats';
import { useWorkDraft } from '../../../providers/work/useWorkDrafts';
import { serverClock } from '../../../services/serverClock';
import { Button } from '../../ui/Button';
import { hasGate } from '../GateNotes';

type Props = { job: Job; seenTotalCents: number; hint: string | undefined; isReady: () => boolean };

/** Notes the time on the phone. It can be undone until it is sent, so it asks only about an open gate. */
export function DoneAtButton({ job, seenTotalCents, hint, isReady }: Props) {
  const t = useUnsentWorkText();
  const jobsText = useJobsText();
  const confirm = useConfirm();
  const toast = useToast();
  const time = useFormats().time(useNow(), job.timeZone);
  const { draft, change } = useWorkDraft(job);

  const isGateSeenTo = async () =>
    !hasGate(job.yard) ||
    draft.gateClosed ||
    confirm({
      title: t('markTitle'),
      message: jobsText('completeGate'),
      confirmLabel: t('markAsDone'),
      cancelLabel: jobsText('notNow'),
    });

  async function markIfMeant() {
    if (!isReady() || !(await isGateSeenTo())) return;
    const { number, services, lines, timeZone, serviceByDate, plannedDate } = job;
    const when = { atMs: serverClock.nowMs(), isByPhoneClock: !serverClock.isKnown() };
    const done = { number, services, lines, timeZone, serviceByDate, plannedDate, seenTotalCents, ...when };
    if (!(await change({ done }))) toast(t('notKept'), 'danger');
  }

  return <Button size="big" label={t('doneAt', { time })} hint={hint} onPress={() => void markIfMeant()} />;
}

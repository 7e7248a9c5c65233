import type { Job } from '@lawn/domain/types/order';
import { useIsOnline } from '../../../providers/connectivity/useIsOnline';
import { useUnsentWorkText } from '../../../providers/language/translations/useUnsentWorkText';
import { useWorkDraft } from '../../../providers/work/useWorkDrafts';
import { Button } from '../../ui/Button';

/** With no signal, opens the checklist of a job that could not be started. */
export function MarkAsDoneButton({ job, onOpened }: { job: Job; onOpened?: () => void }) {
  const t = useUnsentWorkText();
  const { change } = useWorkDraft(job);
  if (useIsOnline() || job.payBy) return null;
  function open() {
    void change({ isOpenedOffline: true });
    onOpened?.();
  }
  return <Button size="big" label={t('markAsDone')} onPress={open} />;
}

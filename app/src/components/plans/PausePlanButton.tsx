import { addDays, dayAt } from '@lawn/domain/services/days';
import type { Plan } from '@lawn/domain/types/plan';
import { useState } from 'react';
import { useNow } from '../../providers/clock/useNow';
import { useToast } from '../../providers/feedback/useToast';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useSeasonsText } from '../../providers/language/translations/useSeasonsText';
import { useFormats } from '../../providers/language/useFormats';
import { usePlanAction } from '../../providers/queries/usePlans';
import { useYard } from '../../providers/queries/useYards';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { PagedCalendar } from '../ui/PagedCalendar';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

function PauseDialog({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const t = useSeasonsText();
  const planText = usePlansText();
  const formats = useFormats();
  const toast = useToast();
  const pause = usePlanAction(plan.id, 'pause');
  const today = dayAt(useNow(), useYard(plan.yardId)?.timeZone ?? 'UTC');
  const [hasEnd, setHasEnd] = useState(plan.pausedUntil !== null);
  const [until, setUntil] = useState(plan.pausedUntil);
  const [problem, setProblem] = useState<string>();

  const send = () =>
    pause.mutateAsync({ until: hasEnd ? until : null }).then(
      () => {
        toast(planText('done.pause'));
        onClose();
      },
      (error: Error) => setProblem(error.message),
    );
  const datedEffect = until ? t('untilEffect', { day: formats.day(until, 'long') }) : t('pickUntil');
  return (
    <Dialog dismissable title={planText('question.pause')} onClose={onClose}>
      <Segmented
        hideLabel
        label={t('pauseHowLong')}
        options={[
          { value: false, label: t('untilResumed') },
          { value: true, label: t('untilDate') },
        ]}
        value={hasEnd}
        onChange={setHasEnd}
      />
      {hasEnd && (
        <PagedCalendar
          label={t('pickUntil')}
          first={addDays(today, 1)}
          last={addDays(today, 364)}
          value={until}
          onChange={setUntil}
        />
      )}
      <Text tone="muted">{hasEnd ? datedEffect : planText('effect.pause')}</Text>
      {problem && <Banner tone="danger" message={problem} />}
      <ButtonRow>
        <Button variant="secondary" label={planText('keep')} onPress={onClose} />
        <Button
          writes
          label={planText('action.pause')}
          disabled={hasEnd && !until}
          busy={pause.isPending}
          onPress={() => void send()}
        />
      </ButtonRow>
    </Dialog>
  );
}

export function PausePlanButton({ plan }: { plan: Plan }) {
  const t = useSeasonsText();
  const planText = usePlansText();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={plan.status === 'paused' ? t('changePause') : planText('action.pause')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PauseDialog plan={plan} onClose={() => setIsOpen(false)} />}
    </>
  );
}

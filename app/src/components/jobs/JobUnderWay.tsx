import { checkFields, problemsIn } from '@lawn/domain/services/fieldErrors';
import { billFor } from '@lawn/domain/services/pricing';
import type { Job, OrderDetail } from '@lawn/domain/types/order';
import { completeOrderSchema } from '@lawn/domain/types/orderRequests';
import { useState } from 'react';
import { useIsOnline } from '../../providers/connectivity/useIsOnline';
import { useConfirm } from '../../providers/feedback/useConfirm';
import { useJobsText } from '../../providers/language/translations/useJobsText';
import { useFormats } from '../../providers/language/useFormats';
import { useLanguage } from '../../providers/language/useLanguage';
import { useOrderAction } from '../../providers/queries/useOrders';
import { useWorkDraft } from '../../providers/work/useWorkDrafts';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Checkbox } from '../ui/Checkbox';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { ArrivalActions } from './ArrivalActions';
import { ConfirmLawnSize } from './ConfirmLawnSize';
import { DelayButtons } from './DelayButtons';
import { GateNotes, hasGate } from './GateNotes';
import { JobFrame } from './JobFrame';
import { JobMap } from './JobMap';
import { PriceAnswer } from './notAsBooked/PriceAnswer';
import { YardTiles } from './notAsBooked/YardTiles';
import { JobPhotos } from './photos/JobPhotos';
import { StartButton } from './StartButton';
import { DoneAtButton } from './unsent/DoneAtButton';
import { WorkChecklist } from './WorkChecklist';

type Props = { job: Job; detail: OrderDetail | undefined };

/** The checklist of a job that has been started, or that is being done with no signal. */
export function JobUnderWay({ job, detail }: Props) {
  const t = useJobsText();
  const formats = useFormats();
  const confirm = useConfirm();
  const { language } = useLanguage();
  const { draft, change, discard } = useWorkDraft(job);
  const isOnline = useIsOnline();
  const complete = useOrderAction(job.id, 'complete', { onSuccess: discard });
  const [wasTried, setWasTried] = useState(false);

  const undone = job.services.filter((code) => draft.reasons[code] !== undefined);
  const seenTotalCents = (detail ?? job).totalCents;
  const checked = checkFields(completeOrderSchema, {
    seenTotalCents,
    note: draft.note,
    gateClosed: hasGate(job.yard) ? draft.gateClosed : undefined,
    undone: undone.map((serviceCode) => ({ serviceCode, reason: draft.reasons[serviceCode] })),
  });
  const errors = wasTried && checked.problems ? problemsIn(checked.problems, language) : {};

  function consequences() {
    const name = job.customer.firstName;
    const amount = detail && !job.redoOfId && formats.money(billFor(detail, undone).totalCents);
    const charge =
      undone.length === job.services.length
        ? t('completeNothing', { name })
        : amount && t('completeCharge', { name, amount });
    return [hasGate(job.yard) && !draft.gateClosed && t('completeGate'), charge].filter(Boolean).join(' ');
  }

  function isReady() {
    setWasTried(true);
    return !checked.problems;
  }

  async function completeIfMeant() {
    setWasTried(true);
    if (checked.problems) return;
    const question = {
      title: t('completeTitle'),
      message: consequences(),
      confirmLabel: t('completeJob'),
      cancelLabel: t('notNow'),
    };
    if (await confirm(question)) complete.mutate(checked.value);
  }

  const hasBadReason = Object.keys(errors).some((field) => field.startsWith('undone'));
  const hint = hasBadReason ? t('needsReason') : errors.note;
  const footer = (
    <ButtonRow>
      {job.status === 'in_progress' ? (
        <Button
          writes
          size="big"
          label={t('complete')}
          hint={hint}
          busy={complete.isPending}
          onPress={() => void completeIfMeant()}
        />
      ) : (
        <StartButton job={job} />
      )}
      {!isOnline && <DoneAtButton job={job} seenTotalCents={seenTotalCents} hint={hint} isReady={isReady} />}
    </ButtonRow>
  );

  return (
    <JobFrame job={job} footer={footer}>
      {detail && <PriceAnswer job={job} detail={detail} />}
      <GateNotes yard={job.yard} />
      <ConfirmLawnSize job={job} />
      <WorkChecklist
        job={job}
        reasons={draft.reasons}
        errorOf={(code) => errors[`undone.${undone.indexOf(code)}.reason`]}
        onChange={(reasons) => void change({ reasons })}
      />
      {hasGate(job.yard) && (
        <Checkbox
          card
          label={t('gateClosed')}
          description={t('gateClosedHint')}
          value={draft.gateClosed}
          onChange={(gateClosed) => void change({ gateClosed })}
        />
      )}
      <JobPhotos order={{ id: job.id, status: 'in_progress' }} saved={detail?.photos} />
      <TextField
        kind="multiline"
        label={t('note')}
        error={errors.note}
        value={draft.note}
        onChange={(note) => void change({ note })}
      />
      <YardTiles job={job} detail={detail} />
      <DelayButtons job={job} />
      <Section title={t('yardOf', { name: job.customer.firstName })}>
        <JobMap yard={job.yard} />
        <ArrivalActions job={job} />
      </Section>
    </JobFrame>
  );
}

import type { Plan } from '@lawn/domain/types/plan';
import { useToast } from '../../providers/feedback/useToast';
import { usePlansText } from '../../providers/language/translations/usePlansText';
import { useFormats } from '../../providers/language/useFormats';
import { useNav } from '../../providers/navigation/useNav';
import { useChangePlan, usePlanAction } from '../../providers/queries/usePlans';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

/** Whatever gets the plan going again comes first. */
export function PlanFooter({ plan: { id, pauseReason, proposedTotalCents } }: { plan: Plan }) {
  const t = usePlansText();
  const formats = useFormats();
  const nav = useNav();
  const toast = useToast();
  const change = useChangePlan(id);
  const resume = usePlanAction(id, 'resume');
  const openForm = () => nav.to('ChangePlan', { id });

  if (pauseReason && pauseReason !== 'requested')
    return <Button label={t(`mend.${pauseReason}`)} onPress={openForm} />;
  const isWaiting = pauseReason !== null || proposedTotalCents !== null;
  return (
    <ButtonRow>
      <Button variant={isWaiting ? 'secondary' : 'primary'} label={t('change')} onPress={openForm} />
      {pauseReason && (
        <Button
          writes
          label={
            proposedTotalCents === null
              ? t('mend.requested')
              : t('resumeAt', { amount: formats.money(proposedTotalCents) })
          }
          busy={resume.isPending}
          onPress={() =>
            resume.mutate(
              { expectedTotalCents: proposedTotalCents ?? undefined },
              { onSuccess: () => toast(t('resumed')) },
            )
          }
        />
      )}
      {!pauseReason && proposedTotalCents !== null && (
        <Button
          writes
          label={t('agree', { amount: formats.money(proposedTotalCents) })}
          busy={change.isPending}
          onPress={() =>
            change.mutate({ expectedTotalCents: proposedTotalCents }, { onSuccess: () => toast(t('agreed')) })
          }
        />
      )}
    </ButtonRow>
  );
}

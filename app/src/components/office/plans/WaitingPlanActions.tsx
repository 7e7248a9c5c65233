import type { WaitingPlan } from '@lawn/domain/types/waitingPlan';
import { useConfirm } from '../../../providers/feedback/useConfirm';
import { useToast } from '../../../providers/feedback/useToast';
import { usePlansText } from '../../../providers/language/translations/usePlansText';
import { useWaitingPlansText } from '../../../providers/language/translations/useWaitingPlansText';
import { useFormats } from '../../../providers/language/useFormats';
import { useNav } from '../../../providers/navigation/useNav';
import { useEndWaitingPlan, useRecordYes } from '../../../providers/queries/useWaitingPlans';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

/** What gets the plan going again comes first. */
export function WaitingPlanActions({ plan }: { plan: WaitingPlan }) {
  const t = useWaitingPlansText();
  const planText = usePlansText();
  const { money } = useFormats();
  const nav = useNav();
  const confirm = useConfirm();
  const toast = useToast();
  const recordYes = useRecordYes();
  const end = useEndWaitingPlan();
  const { id, reason, owingOrderId } = plan;
  const { name, id: customerId } = plan.customer;
  const named = (action: string) => ({ label: action, 'aria-label': t('forName', { action, name }) });

  async function askForYes() {
    const title = t('yesQuestion', { name, proposed: money(plan.proposedTotalCents ?? plan.totalCents) });
    if (await confirm({ title, message: t('yesEffect'), confirmLabel: t('do.price_rise') }))
      recordYes.mutate(plan, { onSuccess: () => toast(t('yesDone')) });
  }

  async function askToEnd() {
    const isSure = await confirm({
      title: t('endQuestion', { name }),
      message: t('endEffect'),
      confirmLabel: planText('action.end'),
      cancelLabel: planText('keep'),
      danger: true,
    });
    if (isSure) end.mutate(plan, { onSuccess: () => toast(planText('done.end')) });
  }

  function mend() {
    if (reason === 'price_rise') void askForYes();
    else if (reason === 'unavailable') nav.to('Prices');
    else if (owingOrderId) nav.to('OrderDetail', { id: owingOrderId });
    else nav.to('ChangePlan', { id, customerId });
  }

  return (
    <Row wrap stacks gap="sm">
      {reason !== 'requested' && (
        <Button
          writes={reason === 'price_rise'}
          size="small"
          {...named(t(`do.${reason}`))}
          busy={recordYes.isPending && recordYes.variables?.id === id}
          onPress={mend}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        {...named(t('open'))}
        onPress={() => nav.to('PlanDetail', { id, customerId })}
      />
      <Button
        writes
        variant="quiet"
        size="small"
        {...named(planText('action.end'))}
        busy={end.isPending && end.variables?.id === id}
        onPress={() => void askToEnd()}
      />
    </Row>
  );
}

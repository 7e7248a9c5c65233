import type { Plan } from '@lawn/domain/types/plan';
import { Fragment, type ReactNode } from 'react';
import { useParams } from '../../providers/navigation/useParams';
import { usePlan } from '../../providers/queries/usePlans';
import { QueryPlaceholder } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

/** The plan that the screen's URL names, or a screen with that title until it has come. */
export function WithPlan({ title, children }: { title: string; children: (plan: Plan) => ReactNode }) {
  const { id } = useParams<'PlanDetail'>();
  const query = usePlan(id);
  if (query.data) return <Fragment key={id}>{children(query.data)}</Fragment>;
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

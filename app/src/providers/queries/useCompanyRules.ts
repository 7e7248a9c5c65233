import { redoLeadDays, usualLeadDays } from '@lawn/domain/services/serviceWindow';
import { useApiQuery } from '../api/useApiQuery';
import { useWrite } from '../api/useWrite';
import { useUser } from '../session/useUser';

/** They are for staff, so a homeowner's phone never asks. */
export function useCompanyRules() {
  const isStaff = useUser().role !== 'homeowner';
  return useApiQuery('GET /company/rules', {
    ...(!isStaff && { query: null }),
    pollMs: false,
    staleMs: 60_000,
  });
}

export const useChangeCompanyRules = () => useWrite('PATCH /company/rules', {});

/** How many days ahead the earliest service-by date is, for this user and that kind of visit. */
export function useLeadDays({ isPlanVisit, isRedo }: { isPlanVisit: boolean; isRedo?: boolean }) {
  const isAgent = useUser().role === 'agent';
  const booksSoon = useCompanyRules().data?.agentsBookSoon;
  if (isAgent && booksSoon && !isPlanVisit) return 0;
  return isRedo ? redoLeadDays : usualLeadDays;
}

import type { Day } from '@lawn/domain/types/fields';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

export const useEarnings = () => usePagedQuery('GET /earnings');

export const useEarningsDetail = (weekStart: Day) =>
  useApiQuery('GET /earnings/:day', { params: { day: weekStart } });

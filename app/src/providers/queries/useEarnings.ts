import type { EarningsDetail, EarningsWeek } from '@lawn/domain/types/earnings';
import type { Day } from '@lawn/domain/types/fields';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

export const useEarnings = () => usePagedQuery<EarningsWeek>('/earnings');

export const useEarningsDetail = (weekStart: Day) => useApiQuery<EarningsDetail>(`/earnings/${weekStart}`);

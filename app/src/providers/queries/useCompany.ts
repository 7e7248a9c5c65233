import type { Company } from '@lawn/domain/types/company';
import { useApiQuery } from '../api/useApiQuery';

export const useCompany = () => useApiQuery<Company>('/company', { pollMs: false, staleMs: 60_000 });

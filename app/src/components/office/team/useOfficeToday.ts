import { useToday } from '../../../providers/clock/useToday';
import { useCompany } from '../../../providers/queries/useCompany';

export const useOfficeToday = () => useToday(useCompany().data?.timeZone ?? 'America/Chicago');

import { maxReportDays } from '@lawn/domain/types/reports';
import { badField } from '../http/failures.ts';

export const endsBeforeStart = () =>
  badField('bad_input', 'to', {
    en: "The last day can't be before the first",
    es: 'El último día no puede ser anterior al primero',
  });

export const rangeTooLong = () =>
  badField('bad_input', 'to', {
    en: `A report covers ${maxReportDays} days at most`,
    es: `Un informe abarca ${maxReportDays} días como máximo`,
  });

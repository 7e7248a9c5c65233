import { formatDay } from '@lawn/domain/services/formats';
import type { Day } from '@lawn/domain/types/fields';
import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

export const mowerDeactivated = () =>
  new Failure(409, 'mower_deactivated', {
    en: 'That Mower is deactivated. Reactivate them first',
    es: 'Ese jardinero está desactivado. Reactívalo primero',
  });

export const mowerIsAway = (day: Day) =>
  new Failure(409, 'mower_is_away', {
    en: `That Mower has time off on ${formatDay(day, 'en')}`,
    es: `Ese jardinero tiene libre el ${formatDay(day, 'es')}`,
  });

export const dayOutsideSpan = (first: Day, last: Day) =>
  badField('date_outside_window', 'plannedDate', {
    en: `Pick a day from ${formatDay(first, 'en')} to ${formatDay(last, 'en')}, or change the service-by date first`,
    es: `Elige un día entre el ${formatDay(first, 'es')} y el ${formatDay(last, 'es')}, o cambia antes la fecha límite`,
  });

export const dayHasPassed = (field: string) =>
  badField('day_has_passed', field, { en: 'Pick today or a later day', es: 'Elige hoy o un día posterior' });

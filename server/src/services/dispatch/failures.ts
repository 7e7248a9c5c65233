import { formatDay } from '@lawn/domain/services/formats';
import type { Day } from '@lawn/domain/types/fields';
import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

export const mowerDeactivated = () =>
  new Failure(409, 'mower_deactivated', {
    en: 'That Mower is deactivated. Reactivate them first',
    es: 'Ese jardinero está desactivado. Reactívalo primero',
  });

export const mowerCannotDoIt = () =>
  new Failure(409, 'mower_cannot_do_service', {
    en: "That Mower isn't one of those who can do this job's services. Pick another, or add them in Prices and area",
    es: 'Ese jardinero no está entre quienes pueden hacer estos servicios. Elige otro o agrégalo en Precios y zona',
  });

export const mowerIsAway = (day: Day) =>
  new Failure(409, 'mower_is_away', {
    en: `That Mower has time off on ${formatDay(day, 'en')}`,
    es: `Ese jardinero tiene libre el ${formatDay(day, 'es')}`,
  });

export const dayIsRainedOut = (day: Day) =>
  new Failure(409, 'day_rained_out', {
    en: `${formatDay(day, 'en')} is rained out. Open it again on the Board first`,
    es: `El ${formatDay(day, 'es')} está suspendido por lluvia. Ábrelo antes en el tablero`,
  });

export const mowerHasNoDay = (serviceByDate: Day) =>
  new Failure(409, 'mower_has_no_day', {
    en: `That Mower can't come on any day up to ${formatDay(serviceByDate, 'en')}. Pick another Mower, or a day`,
    es: `Ese jardinero no puede ir ningún día hasta el ${formatDay(serviceByDate, 'es')}. Elige a otro, o un día`,
  });

export const dayOutsideSpan = (first: Day, last: Day) =>
  badField('date_outside_window', 'plannedDate', {
    en: `Pick a day from ${formatDay(first, 'en')} to ${formatDay(last, 'en')}, or change the service-by date first`,
    es: `Elige un día entre el ${formatDay(first, 'es')} y el ${formatDay(last, 'es')}, o cambia antes la fecha límite`,
  });

export const dayHasPassed = (field: string) =>
  badField('day_has_passed', field, { en: 'Pick today or a later day', es: 'Elige hoy o un día posterior' });

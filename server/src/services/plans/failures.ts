import { Failure } from '../http/Failure.ts';
import { badField } from '../http/failures.ts';

export const planEnded = () =>
  new Failure(409, 'plan_ended', { en: 'This plan has ended', es: 'Este plan ya terminó' });

export const planPaused = () =>
  new Failure(409, 'plan_paused', {
    en: 'This plan is paused, so it has no visit to skip',
    es: 'Este plan está en pausa, así que no hay visita que omitir',
  });

export const visitChanged = () =>
  new Failure(409, 'visit_changed', {
    en: 'No visit is due by that date any more, so nothing was skipped. Check the coming visits',
    es: 'Ya no hay una visita para esa fecha, así que no se omitió nada. Revisa las próximas visitas',
  });

export const visitStarted = () =>
  new Failure(409, 'visit_started', {
    en: 'That visit has already started, so nothing was skipped',
    es: 'Esa visita ya empezó, así que no se omitió nada',
  });

export const cardNeeded = () =>
  new Failure(409, 'card_needed', {
    en: 'Pick a card for this plan first',
    es: 'Primero elige una tarjeta para este plan',
  });

export const untilOutOfRange = () =>
  badField('bad_input', 'until', {
    en: 'Pick a day from tomorrow to a year ahead',
    es: 'Elige un día entre mañana y dentro de un año',
  });

export const weekdayNotPossible = () =>
  badField('bad_input', 'preferredWeekday', {
    en: "Pick a weekday that we work and that this yard doesn't avoid",
    es: 'Elige un día en que trabajemos y que este jardín no evite',
  });

export const seasonIsOpen = () =>
  new Failure(409, 'season_is_open', {
    en: 'The season is open, so pick a date for your first visit',
    es: 'La temporada ya empezó, así que elige una fecha para tu primera visita',
  });

import { Failure } from '../http/Failure.ts';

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

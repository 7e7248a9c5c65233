import { Failure } from '../http/Failure.ts';

export const planEnded = () =>
  new Failure(409, 'plan_ended', { en: 'This plan has ended', es: 'Este plan ya terminó' });

export const planPaused = () =>
  new Failure(409, 'plan_paused', {
    en: 'This plan is paused, so it has no visit to skip',
    es: 'Este plan está en pausa, así que no hay visita que omitir',
  });

export const cardNeeded = () =>
  new Failure(409, 'card_needed', {
    en: 'Pick a card for this plan first',
    es: 'Primero elige una tarjeta para este plan',
  });

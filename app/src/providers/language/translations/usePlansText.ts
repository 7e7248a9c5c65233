import { defineText } from '../defineText';

export const usePlansText = defineText('plans', {
  title: { en: 'Repeat plans', es: 'Planes' },
  all: { en: 'All repeat plans', es: 'Todos los planes' },
  plan: { en: 'Repeat plan', es: 'Plan' },
  emptyTitle: { en: 'No repeat plans', es: 'No hay planes' },
  emptyMessage: {
    en: 'Choose Weekly or Every two weeks while booking. There is no minimum and no fee.',
    es: 'Elige Cada semana o Cada dos semanas al reservar. Sin mínimo ni cargos.',
  },
  'name.1': { en: 'Weekly plan', es: 'Plan semanal' },
  'name.2': { en: 'Two-week plan', es: 'Plan quincenal' },
  'status.active': { en: 'Active', es: 'Activo' },
  'status.paused': { en: 'Paused', es: 'En pausa' },
  'status.ended': { en: 'Ended', es: 'Terminado' },
  needsYou: { en: 'Needs an answer', es: 'Espera respuesta' },
  next: { en: 'Next visit by {{day}}', es: 'Próxima visita para el {{day}}' },
  perVisit: { en: '{{amount}} a visit', es: '{{amount}} por visita' },
  noCard: { en: 'No card yet', es: 'Aún sin tarjeta' },
  visits: { en: 'Coming visits', es: 'Próximas visitas' },
  whenBooked: {
    en: 'Each visit is booked five days before its date.',
    es: 'Cada visita se reserva cinco días antes de su fecha.',
  },

  riseTitle: { en: 'A visit now costs {{amount}}', es: 'Una visita ahora cuesta {{amount}}' },
  riseMessage: {
    en: 'It was {{amount}}. No more visits are booked until you say yes. Any already booked keep their price.',
    es: 'Antes era {{amount}}. No se reservan más visitas hasta que aceptes. Las ya reservadas mantienen su precio.',
  },
  agree: { en: 'Agree to {{amount}}', es: 'Aceptar {{amount}}' },
  agreed: { en: 'Thank you. The visits carry on.', es: 'Gracias. Las visitas continúan.' },
  'pause.requested': {
    en: 'No visits are booked and nothing is charged until you resume.',
    es: 'No se reservan visitas ni se cobra nada hasta que reanudes.',
  },
  'pause.card_declined': {
    en: "The card couldn't be used, so the next visit isn't booked. Pick another to go ahead.",
    es: 'No se pudo usar la tarjeta y la próxima visita no está reservada. Elige otra para seguir.',
  },
  'pause.imported': {
    en: 'We brought this plan over for you. Nothing is booked or charged until you check it and pick a card.',
    es: 'Trasladamos este plan por ti. No se reserva ni se cobra nada hasta que lo revises y elijas una tarjeta.',
  },
  'pause.unavailable': {
    en: "This yard or one of these services isn't on offer right now, so the plan is paused.",
    es: 'Este jardín o uno de estos servicios no está disponible ahora y el plan está en pausa.',
  },
  'mend.requested': { en: 'Resume', es: 'Reanudar' },
  'mend.card_declined': { en: 'Pick another card', es: 'Elegir otra tarjeta' },
  'mend.imported': { en: 'Check and start', es: 'Revisar y empezar' },
  'mend.unavailable': { en: 'Choose services', es: 'Elegir servicios' },
  resumeAt: { en: 'Resume at {{amount}}', es: 'Reanudar por {{amount}}' },
  resumed: { en: 'Plan resumed', es: 'Plan reanudado' },

  change: { en: 'Change plan', es: 'Cambiar plan' },
  changeNote: {
    en: 'Changes apply from the next visit that is not yet booked.',
    es: 'Los cambios se aplican desde la próxima visita que aún no esté reservada.',
  },
  holdNote: {
    en: 'Each visit puts a hold on the card the evening before, and is charged only when it is done.',
    es: 'Cada visita retiene su importe la tarde anterior y solo se cobra al terminar.',
  },
  changed: { en: 'Plan saved', es: 'Plan guardado' },
  start: { en: 'Start plan', es: 'Iniciar plan' },
  keep: { en: 'Keep it', es: 'Conservar' },
  'action.skip': { en: 'Skip next visit', es: 'Omitir la próxima visita' },
  'action.pause': { en: 'Pause plan', es: 'Pausar plan' },
  'action.end': { en: 'End plan', es: 'Terminar plan' },
  'question.skip': { en: 'Skip the visit due by {{day}}?', es: '¿Omitir la visita del {{day}}?' },
  'question.pause': { en: 'Pause this plan?', es: '¿Pausar este plan?' },
  'question.end': { en: 'End this plan?', es: '¿Terminar este plan?' },
  'effect.skip': {
    en: 'Nothing is charged for it, and later visits stay as they are.',
    es: 'No se cobra, y las siguientes visitas no cambian.',
  },
  'effect.pause': {
    en: "Visits that haven't started are cancelled. Resume whenever you like.",
    es: 'Se cancelan las visitas que no han empezado. Reanuda cuando quieras.',
  },
  'effect.end': {
    en: "Visits that haven't started are cancelled. There is no fee.",
    es: 'Se cancelan las visitas que no han empezado. No hay ningún cargo.',
  },
  'done.skip': { en: 'Visit skipped', es: 'Visita omitida' },
  'done.pause': { en: 'Plan paused', es: 'Plan en pausa' },
  'done.end': { en: 'Plan ended', es: 'Plan terminado' },
});

import { defineText } from '../defineText';

export const usePriceChangeText = defineText('priceChange', {
  'finding.overgrown': { en: 'The grass is overgrown', es: 'El césped está muy crecido' },
  'finding.larger_lawn': {
    en: 'The lawn is larger than booked: {{size}}',
    es: 'El césped es más grande que lo reservado: {{size}}',
  },
  question: {
    en: 'The job would cost {{to}} in place of {{from}}. Unless you say yes, you pay no more than {{from}}.',
    es: 'El trabajo costaría {{to}} en vez de {{from}}. Si no aceptas, no pagas más de {{from}}.',
  },
  officeQuestion: {
    en: 'The job would cost {{to}} in place of {{from}}. What does the customer say?',
    es: 'El trabajo costaría {{to}} en vez de {{from}}. ¿Qué dice el cliente?',
  },
  sizeChanges: {
    en: "A yes also changes this yard's size for later bookings.",
    es: 'Un sí también cambia el tamaño de este jardín para las próximas reservas.',
  },
  yes: { en: 'Yes to {{to}}', es: 'Sí a {{to}}' },
  no: { en: 'Keep it as booked', es: 'Dejarlo como se reservó' },
  needsAnswer: { en: 'Needs your answer', es: 'Espera tu respuesta' },
  'outcome.asked': {
    en: 'No answer came, so it stayed at {{from}}.',
    es: 'No hubo respuesta, así que quedó en {{from}}.',
  },
  'outcome.holding': {
    en: 'The answer is yes. We are checking the hold of {{to}} with the bank.',
    es: 'La respuesta es sí. Estamos verificando la retención de {{to}} con el banco.',
  },
  'outcome.agreed': {
    en: '{{to}} was agreed, in place of {{from}}.',
    es: 'Se acordó {{to}} en vez de {{from}}.',
  },
  'outcome.declined': {
    en: 'The answer to {{to}} was no, so it stays at {{from}}.',
    es: 'La respuesta a {{to}} fue no, así que se queda en {{from}}.',
  },
  'outcome.card_declined': {
    en: 'The card was declined for {{to}}, so it stays at {{from}}.',
    es: 'La tarjeta se rechazó por {{to}}, así que se queda en {{from}}.',
  },
  'outcome.hold_failed': {
    en: '{{to}} could not be held on the card, so it stays at {{from}}.',
    es: 'No se pudo retener {{to}} en la tarjeta, así que se queda en {{from}}.',
  },
  'outcome.withdrawn': {
    en: 'The job went ahead as booked, at {{from}}.',
    es: 'El trabajo siguió como se reservó, por {{from}}.',
  },

  notAsBooked: { en: 'Not as booked?', es: '¿No es como se reservó?' },
  overgrown: { en: 'Overgrown', es: 'Muy crecido' },
  larger_lawn: { en: 'Larger lawn', es: 'Césped más grande' },
  reportWhy: {
    en: "{{name}} is asked at once about the office's price.",
    es: 'Se le pregunta de inmediato a {{name}} por el precio de la oficina.',
  },
  askAbout: { en: 'Ask {{name}}', es: 'Preguntar a {{name}}' },
  itIs: { en: 'It is {{size}}', es: 'Es {{size}}' },
  asked: { en: '{{name}} has been asked', es: 'Ya se le preguntó a {{name}}' },
  waiting: { en: 'Waiting for {{name}}', es: 'Esperando a {{name}}' },
  waitingWhy: {
    en: 'Asked about {{to}}. Until there is a yes, the job is as booked.',
    es: 'Se le propuso {{to}}. Mientras no acepte, el trabajo es el reservado.',
  },
  saidYes: { en: '{{name}} said yes', es: '{{name}} dijo que sí' },
  asBooked: { en: 'The job is as booked', es: 'El trabajo es el reservado' },
  doAsBooked: { en: 'Do it as booked', es: 'Hacerlo como se reservó' },
  leave: { en: 'Leave it for the office', es: 'Dejarlo para la oficina' },
  leaveTitle: { en: 'Leave this job for the office?', es: '¿Dejar este trabajo para la oficina?' },
  leaveMessage: {
    en: 'It moves to another day, and {{name}} is told. Nothing is charged.',
    es: 'Pasa a otro día y se le avisa a {{name}}. No se cobra nada.',
  },
  confirmSize: { en: 'Confirm {{size}}', es: 'Confirmar {{size}}' },
  sizeConfirmed: { en: 'Size confirmed', es: 'Tamaño confirmado' },
});

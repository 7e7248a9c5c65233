import { defineText } from '../defineText';

export const useWaitingPlansText = defineText('waitingPlans', {
  title: { en: 'Waiting plans', es: 'Planes en espera' },
  subtitle: {
    en: 'Plans that are stopped, or wait for a yes',
    es: 'Planes detenidos o a la espera de un sí',
  },
  emptyTitle: { en: 'No plan is waiting', es: 'Ningún plan está en espera' },
  emptyMessage: {
    en: 'A plan shows here while it books no visits, or while its customer has yet to agree to a new price.',
    es: 'Un plan aparece aquí mientras no reserva visitas o su cliente no ha aceptado un nuevo precio.',
  },
  reason: { en: 'Reason', es: 'Motivo' },
  allReasons: { en: 'All reasons', es: 'Todos los motivos' },
  sinceToday: { en: 'Since today', es: 'Desde hoy' },
  age_one: { en: 'For 1 day', es: 'Desde hace 1 día' },
  age_other: { en: 'For {{count}} days', es: 'Desde hace {{count}} días' },
  asked_one: { en: 'Asked once', es: 'Se le preguntó una vez' },
  asked_other: { en: 'Asked {{count}} times', es: 'Se le preguntó {{count}} veces' },

  'name.price_rise': { en: 'New price needs a yes', es: 'Falta aceptar el precio' },
  'name.payment_due': { en: 'Payment due', es: 'Pago pendiente' },
  'name.card_declined': { en: 'Card declined', es: 'Tarjeta rechazada' },
  'name.unavailable': { en: 'Not on offer', es: 'No se ofrece' },
  'name.imported': { en: 'Needs a card and a yes', es: 'Falta tarjeta y un sí' },
  'name.requested': { en: 'Paused on request', es: 'En pausa a petición' },
  'about.price_rise': {
    en: 'Visits go on at {{total}} until they agree to {{proposed}}.',
    es: 'Las visitas siguen a {{total}} hasta que acepte {{proposed}}.',
  },
  'about.payment_due': {
    en: 'No visit is booked until an earlier one is paid or written off.',
    es: 'No se reservan visitas hasta que se pague o se condone una anterior.',
  },
  'about.card_declined': {
    en: 'No visit is booked until they give a card that works.',
    es: 'No se reservan visitas hasta que dé una tarjeta que funcione.',
  },
  'about.unavailable': {
    en: 'Its ZIP is not served, or a price or tax rate is missing. It restarts by itself once that is put right.',
    es: 'No se atiende su código postal, o falta un precio o una tasa de impuesto. Se reanuda solo en cuanto se corrija.',
  },
  'about.imported': { en: 'It was imported, and has not started.', es: 'Se importó y aún no ha empezado.' },
  'about.requested': {
    en: 'No visit is booked until they ask to resume.',
    es: 'No se reservan visitas hasta que pida reanudarlo.',
  },
  'do.price_rise': { en: 'Record a yes', es: 'Anotar su sí' },
  'do.payment_due': { en: 'Open the unpaid order', es: 'Abrir el pedido sin pagar' },
  'do.card_declined': { en: 'Pick another card', es: 'Elegir otra tarjeta' },
  'do.unavailable': { en: 'Check prices and area', es: 'Revisar precios y zona' },
  'do.imported': { en: 'Check and start', es: 'Revisar y empezar' },
  open: { en: 'Open the plan', es: 'Abrir el plan' },
  forName: { en: '{{action}}: {{name}}', es: '{{action}}: {{name}}' },

  yesQuestion: {
    en: 'Did {{name}} agree to {{proposed}} a visit?',
    es: '¿Aceptó {{name}} pagar {{proposed}} por visita?',
  },
  yesEffect: {
    en: 'It applies from the next visit that is not yet booked, and goes in the audit trail under your name.',
    es: 'Se aplica desde la próxima visita sin reservar y queda en la auditoría a tu nombre.',
  },
  yesDone: { en: 'Yes recorded', es: 'Sí anotado' },
  endQuestion: { en: "End {{name}}'s plan?", es: '¿Terminar el plan de {{name}}?' },
  endEffect: {
    en: "Visits that haven't started are cancelled, and the customer is told.",
    es: 'Se cancelan las visitas que no han empezado y se avisa al cliente.',
  },

  pauses_one: { en: 'This pauses 1 repeat plan', es: 'Esto pausa 1 plan' },
  pauses_other: { en: 'This pauses {{count}} repeat plans', es: 'Esto pausa {{count}} planes' },
  pausesEffect: {
    en: 'Each customer is told. Visits that are already booked stand, and undoing the change restarts the plans.',
    es: 'Se avisa a cada cliente. Las visitas ya reservadas se mantienen, y al deshacer el cambio los planes se reanudan.',
  },
  saveAnyway: { en: 'Save and pause', es: 'Guardar y pausar' },
});

import { defineText } from '../defineText';

export const useBookingText = defineText('booking', {
  title: { en: 'Book lawn care', es: 'Reserva tu servicio' },
  whichYard: { en: 'Which yard?', es: '¿Qué jardín?' },
  manageYards: { en: 'Edit yards', es: 'Editar jardines' },
  notServed: { en: "We don't serve this address yet", es: 'Aún no damos servicio en esta dirección' },
  notServedMessage: {
    en: 'The yard stays saved for when we do. Check that its state and ZIP code are right.',
    es: 'El jardín queda guardado para cuando lleguemos. Revisa que el estado y el código postal sean correctos.',
  },
  checkAddress: { en: 'Check the address', es: 'Revisar la dirección' },
  unplaced: { en: 'This yard needs a pin', es: 'A este jardín le falta el marcador' },
  unplacedMessage: {
    en: 'Show us where it is on the map, and it can be booked.',
    es: 'Muéstranos dónde está en el mapa y podrás reservar.',
  },
  placePin: { en: 'Place the pin', es: 'Colocar el marcador' },
  noMenu: { en: 'No services are on offer for this yard yet', es: 'Aún no hay servicios para este jardín' },
  paymentDue: { en: '{{amount}} is due for the last job', es: 'Se deben {{amount}} del último trabajo' },
  paymentDueMessage: {
    en: 'Once it is paid, you can book again.',
    es: 'Cuando se pague, podrás volver a reservar.',
  },
  payNow: { en: 'Pay now', es: 'Pagar ahora' },
  again: { en: 'Book again', es: 'Reservar de nuevo' },
  needs: { en: 'What does it need?', es: '¿Qué necesita?' },
  onlyWhatYouPick: { en: 'You pay only for what you pick.', es: 'Solo pagas lo que eliges.' },
  pickOne: { en: 'Pick at least one service', es: 'Elige al menos un servicio' },
  includesTax: { en: 'includes {{amount}} tax', es: 'incluye {{amount}} de impuesto' },
  perVisit: { en: 'per visit', es: 'por visita' },

  dateTitle: { en: 'Done by when?', es: '¿Para cuándo?' },
  dateLabel: { en: 'Service-by date', es: 'Fecha límite' },
  dateHelp: {
    en: "Pick a date, and we'll come on or before it.",
    es: 'Elige una fecha e iremos ese día o antes.',
  },
  pickDate: { en: 'Pick a date', es: 'Elige una fecha' },
  span: { en: "We'll come {{first}} to {{last}}", es: 'Iremos entre el {{first}} y el {{last}}' },
  spanOfOne: { en: "We'll come on {{day}}", es: 'Iremos el {{day}}' },
  spanNote: {
    en: 'We tell you the day on the evening before. Nobody needs to be home.',
    es: 'Te avisamos la tarde anterior. No hace falta estar en casa.',
  },
  spanRain: {
    en: 'Rain is likely on {{days}}. We plan around it.',
    es: 'Es probable que llueva el {{days}}. Lo tenemos en cuenta.',
  },
  spanOff: { en: "We can't come by {{day}}", es: 'No podemos ir a más tardar el {{day}}' },
  spanOffUntil: {
    en: 'The first day that we can is {{day}}. With this date, that is when we would come.',
    es: 'El primer día que podemos es el {{day}}. Con esta fecha, iríamos ese día.',
  },
  spanOffForNow: {
    en: "We have no later day on this calendar either. If you book, we'll tell you when we can come.",
    es: 'Tampoco tenemos un día posterior en este calendario. Si reservas, te diremos cuándo podemos ir.',
  },
  spanFull_one: {
    en: 'That day is fully booked, so we may run late. A later date is safer.',
    es: 'Ese día está lleno, así que podríamos retrasarnos. Es mejor una fecha posterior.',
  },
  spanFull_other: {
    en: 'Those days are fully booked, so we may run late. A later date is safer.',
    es: 'Esos días están llenos, así que podríamos retrasarnos. Es mejor una fecha posterior.',
  },
  howOften: { en: 'How often?', es: '¿Con qué frecuencia?' },
  'every.0': { en: 'Once', es: 'Una vez' },
  'every.1': { en: 'Weekly', es: 'Cada semana' },
  'every.2': { en: 'Every two weeks', es: 'Cada dos semanas' },
  'every.3': { en: 'Every three weeks', es: 'Cada tres semanas' },
  'every.4': { en: 'Every four weeks', es: 'Cada cuatro semanas' },
  planPromise: {
    en: 'No minimum and no fee. Skip, pause or end at any time.',
    es: 'Sin mínimo ni cargos. Omite, pausa o termina cuando quieras.',
  },
  review: { en: 'Review', es: 'Revisar' },

  reviewTitle: { en: 'Review and confirm', es: 'Revisa y confirma' },
  doneBy: { en: 'Done by {{day}}', es: 'Listo para el {{day}}' },
  firstBy: { en: '{{rhythm}}, first by {{day}}', es: '{{rhythm}}, la primera para el {{day}}' },
  hold: {
    en: 'A hold now, and a charge only when the work is done. Cancel free until it starts.',
    es: 'Ahora retenemos el importe en la tarjeta y solo cobramos al terminar el trabajo. Cancela gratis antes de que empiece.',
  },
  holdForPlan: {
    en: 'A hold now for the first visit, and the evening before each later one. A charge only when the work is done. Skip, pause or end at any time.',
    es: 'Ahora retenemos el importe de la primera visita, y el de las demás la tarde anterior. Solo cobramos al terminar cada visita. Omite, pausa o termina cuando quieras.',
  },
  onCard: { en: 'on {{card}}', es: 'con {{card}}' },
  alreadyBooked: {
    en: 'This yard already has a visit due by {{day}}. This would be another.',
    es: 'Este jardín ya tiene una visita para el {{day}}. Esta sería otra más.',
  },
  alreadyPlanned: {
    en: 'This yard is already on a repeat plan, with a visit due by {{day}}. This would be extra.',
    es: 'Este jardín ya tiene un plan, con una visita para el {{day}}. Esto sería adicional.',
  },
  dateLost: {
    en: 'The date is now {{day}}, since {{lost}} can no longer be chosen.',
    es: 'La fecha ahora es el {{day}}, porque ya no se puede elegir el {{lost}}.',
  },
  confirm: { en: 'Confirm', es: 'Confirmar' },
  booked: { en: 'Booked', es: 'Reservado' },
  dropped: {
    en: 'No longer offered here, and left out: {{services}}.',
    es: 'Ya no se ofrece aquí y no se incluye: {{services}}.',
  },
  staleTitle: { en: "This can't be booked as it was", es: 'Ya no se puede reservar así' },
  staleMessage: { en: 'The yard or its services have changed.', es: 'El jardín o sus servicios cambiaron.' },
  closed: {
    en: 'That booking is closed. Whatever you confirmed is in Orders.',
    es: 'Esa reserva ya se cerró. Lo que confirmaste está en Pedidos.',
  },
  placedEarlier: {
    en: 'An earlier try already made this order, so your changes were not applied.',
    es: 'Un intento anterior ya creó este pedido, así que tus cambios no se aplicaron.',
  },
  startAgain: { en: 'Start again', es: 'Empezar de nuevo' },
  checking: { en: 'Checking payment', es: 'Verificando pago' },
  checkingMessage: {
    en: "The card processor hasn't answered. We keep checking, or you can try again. You won't be charged twice.",
    es: 'El procesador de pagos no ha respondido. Seguimos verificando, o puedes reintentar. No se te cobrará dos veces.',
  },
});

import { defineText } from '../defineText';

export const useOrderMoneyText = defineText('orderMoney', {
  price: { en: 'Price', es: 'Precio' },
  notDone: { en: 'Not charged', es: 'Sin cargo' },
  tax: { en: 'Tax', es: 'Impuesto' },
  total: { en: 'Total', es: 'Total' },
  someCard: { en: 'the card', es: 'la tarjeta' },

  'payment.checking': { en: 'Checking payment on {{card}}', es: 'Verificando el pago con {{card}}' },
  'payment.checkingTip': { en: 'Checking the tip on {{card}}', es: 'Verificando la propina con {{card}}' },
  'payment.held': { en: 'Held on {{card}}', es: 'Retenido en {{card}}' },
  'payment.charging': { en: 'Being charged to {{card}}', es: 'Cobrándose a {{card}}' },
  'payment.releasing': { en: 'Releasing the hold on {{card}}', es: 'Liberando la retención en {{card}}' },
  'payment.charged': { en: 'Charged to {{card}}', es: 'Cobrado a {{card}}' },
  'payment.tipped': { en: 'Tip charged to {{card}}', es: 'Propina cobrada a {{card}}' },
  'payment.released': { en: 'Hold released on {{card}}', es: 'Retención liberada en {{card}}' },
  'payment.hold_lapsed': { en: 'The hold on {{card}} ran out', es: 'La retención en {{card}} venció' },
  'payment.declined': { en: '{{card}} was declined', es: '{{card}} fue rechazada' },
  'payment.unanswered': {
    en: "The payment on {{card}} didn't go through",
    es: 'El pago con {{card}} no se realizó',
  },
  'payment.declinedTip': {
    en: 'The tip on {{card}} was declined',
    es: 'La propina con {{card}} fue rechazada',
  },
  'payment.unansweredTip': {
    en: "The tip on {{card}} didn't go through",
    es: 'La propina con {{card}} no se realizó',
  },
  noTipTaken: { en: 'No tip was taken.', es: 'No se cobró la propina.' },
  heldNote: { en: 'Charged only when the work is done.', es: 'Solo se cobra al terminar el trabajo.' },
  heldUntilNote: {
    en: 'This hold is released by {{day}}. We place another on {{card}} the evening before the visit, and charge only when the work is done.',
    es: 'Esta retención se libera a más tardar el {{day}}. Hacemos otra en {{card}} la tarde anterior a la visita, y solo cobramos al terminar el trabajo.',
  },
  nothingHeld: { en: 'Nothing is held right now', es: 'Ahora no hay nada retenido' },
  holdToCome: {
    en: 'We hold {{amount}} on {{card}} the evening before the visit, and charge only when the work is done.',
    es: 'Retenemos {{amount}} en {{card}} la tarde anterior a la visita, y solo cobramos al terminar el trabajo.',
  },
  chargeToCome: {
    en: '{{card}} is charged when the work is done.',
    es: 'Se cobra a {{card}} al terminar el trabajo.',
  },
  declinedFor: {
    en: 'Card declined for order {{number}}',
    es: 'Tarjeta rechazada para el pedido {{number}}',
  },
  payToKeepDay: {
    en: 'Paying with any card by {{when}} keeps the visit on its day. It is only a hold until the work is done.',
    es: 'Si se paga con cualquier tarjeta antes del {{when}}, la visita conserva su día. Solo es una retención hasta terminar el trabajo.',
  },
  payForNewDay: {
    en: 'The visit has no day until it is paid. Any card can pay it, and it is only a hold until the work is done.',
    es: 'La visita no tiene día hasta que se pague. Sirve cualquier tarjeta, y solo es una retención hasta terminar el trabajo.',
  },
  releasedNote: {
    en: 'Nothing was taken. A bank can take a few days to show it.',
    es: 'No se cobró nada. El banco puede tardar unos días en mostrarlo.',
  },
  lapsedNote: {
    en: 'Nothing was taken by it, and the work is charged once.',
    es: 'No cobró nada, y el trabajo se cobra una sola vez.',
  },
  nothingTaken: { en: 'Nothing was taken.', es: 'No se cobró nada.' },
  'refund.pending': { en: 'Refund on its way', es: 'Reembolso en camino' },
  'refund.succeeded': { en: 'Refunded', es: 'Reembolsado' },
  'refund.failed': { en: "A refund didn't go through", es: 'Un reembolso no se realizó' },
  'refundNote.pending': {
    en: 'It goes out once the charge has cleared, usually overnight.',
    es: 'Sale cuando el cobro se liquida, normalmente por la noche.',
  },
  'refundNote.succeeded': {
    en: 'A bank can take a few days to show it.',
    es: 'El banco puede tardar unos días en mostrarlo.',
  },
  'refundNote.failed': {
    en: 'The team has been told, and will sort it out.',
    es: 'El equipo ya lo sabe y lo resolverá.',
  },
  writtenOff: { en: 'Written off', es: 'Condonado' },
  writtenOffNote: { en: 'This no longer has to be paid.', es: 'Ya no hay que pagarlo.' },
  'dispute.open': { en: 'The bank is reviewing a charge', es: 'El banco está revisando un cobro' },
  'dispute.won': {
    en: "The bank's review is over, and the charge stands",
    es: 'El banco terminó su revisión y el cobro se mantiene',
  },
  'dispute.lost': {
    en: 'The bank returned a charge to the card',
    es: 'El banco devolvió un cobro a la tarjeta',
  },

  declined: { en: 'Card declined, choose another card', es: 'Tarjeta rechazada, elige otra tarjeta' },
  notMade: {
    en: "The payment didn't go through, and nothing was charged. Try paying again",
    es: 'El pago no se realizó y no se cobró nada. Intenta pagar de nuevo',
  },
  due: { en: '{{amount}} is due', es: 'Se deben {{amount}}' },
  dueMessage: {
    en: "The work is done, but the card couldn't be charged. Any card can pay it, and booking opens again once it is paid.",
    es: 'El trabajo está hecho, pero no se pudo cobrar a la tarjeta. Paga con cualquier tarjeta y podrás volver a reservar.',
  },
  payTitle: { en: 'Pay for this order', es: 'Pagar este pedido' },
  payAmount: { en: 'Pay {{amount}}', es: 'Pagar {{amount}}' },
  pay: { en: 'Pay', es: 'Pagar' },
  chooseCard: { en: 'Choose another card', es: 'Elegir otra tarjeta' },
  paid: { en: 'Paid. Thank you!', es: 'Pagado. ¡Gracias!' },
  nothingDue: { en: 'Nothing to pay', es: 'Nada que pagar' },
  seeOrder: { en: 'See the order', es: 'Ver el pedido' },
  datePassed: {
    en: 'Its date is now too close. Pick a new one first.',
    es: 'La fecha ya está muy cerca. Primero elige otra.',
  },
});

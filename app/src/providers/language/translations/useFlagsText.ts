import { defineText } from '../defineText';

export const useFlagsText = defineText('flags', {
  title: { en: 'Needs attention', es: 'Por atender' },
  reason: { en: 'Reason', es: 'Motivo' },
  allReasons: { en: 'All reasons', es: 'Todos los motivos' },
  emptyTitle: { en: 'All clear', es: 'Todo en orden' },
  emptyMessage: {
    en: 'An order shows here when it is late, unpaid, disputed or badly rated.',
    es: 'Un pedido aparece aquí si está atrasado, sin pagar, en disputa o mal calificado.',
  },
  pick: { en: 'Pick an order to see what it needs', es: 'Elige un pedido para ver qué necesita' },
  'lost.hold': { en: 'A booking for {{amount}} was lost', es: 'Se perdió una reserva de {{amount}}' },
  'lost.charge': { en: 'A charge of {{amount}} has no order', es: 'Un cargo de {{amount}} no tiene pedido' },
  'lost.refund': {
    en: 'A refund of {{amount}} has no order',
    es: 'Un reembolso de {{amount}} no tiene pedido',
  },
  'lostHelp.hold': {
    en: 'It was made after the backup that was restored. Its hold is voided automatically. Call the customer, and book it again.',
    es: 'Se hizo después de la copia que se restauró. Su retención se anula sola. Llama al cliente y resérvala de nuevo.',
  },
  'lostHelp.charge': {
    en: 'Its order was made after the backup that was restored. Add it to your books, or refund it in Braintree.',
    es: 'Su pedido se hizo después de la copia que se restauró. Anótalo en tu contabilidad o reembólsalo en Braintree.',
  },
  'lostHelp.refund': {
    en: 'Its order was made after the backup that was restored. Add it to your books.',
    es: 'Su pedido se hizo después de la copia que se restauró. Anótalo en tu contabilidad.',
  },
  lostTransaction: { en: 'Braintree transaction {{id}}', es: 'Transacción de Braintree {{id}}' },
  lostCustomer: { en: 'Open customer', es: 'Abrir cliente' },
  lostDone: { en: 'Mark as dealt with', es: 'Marcar como atendido' },
  lostDoneTitle: { en: 'Take this off the list?', es: '¿Quitarlo de la lista?' },
  lostDoneMessage: {
    en: 'It will not be shown again. No money moves.',
    es: 'No volverá a aparecer. No se mueve dinero.',
  },
  lostMore_one: { en: '{{count}} more follows these', es: 'Hay {{count}} más después de estos' },
  lostMore_other: { en: '{{count}} more follow these', es: 'Hay {{count}} más después de estos' },
  select: { en: 'Select', es: 'Seleccionar' },
  selectAll: { en: 'Select all', es: 'Seleccionar todo' },
  clear: { en: 'Clear the flag', es: 'Quitar el aviso' },
  clearNamed: { en: 'Clear the flag: {{flag}}', es: 'Quitar el aviso: {{flag}}' },
  clearMany_zero: { en: 'Clear flags', es: 'Quitar avisos' },
  clearMany_one: { en: 'Clear {{count}} flag', es: 'Quitar {{count}} aviso' },
  clearMany_other: { en: 'Clear {{count}} flags', es: 'Quitar {{count}} avisos' },
  clearTitle_one: { en: 'Clear this flag?', es: '¿Quitar este aviso?' },
  clearTitle_other: { en: 'Clear these flags?', es: '¿Quitar estos avisos?' },
  clearMessage: {
    en: 'Nothing else changes. Anything due stays due.',
    es: 'No cambia nada más. Lo que se debe se sigue debiendo.',
  },
  cleared_one: { en: 'Flag cleared', es: 'Aviso quitado' },
  cleared_other: { en: 'Flags cleared', es: 'Avisos quitados' },

  'name.rescheduled_often': { en: 'Rescheduled often', es: 'Muy aplazado' },
  'why.rescheduled_often': {
    en: 'This job has been put off three times or more. Agree on a date with the customer.',
    es: 'Este trabajo se aplazó tres veces o más. Acuerda una fecha con el cliente.',
  },
  'name.overdue': { en: 'Overdue', es: 'Atrasado' },
  'why.overdue': {
    en: "Its service-by date has passed and the work isn't done.",
    es: 'Pasó su fecha límite y el trabajo no está hecho.',
  },
  'name.at_risk': { en: 'At risk', es: 'En riesgo' },
  'why.at_risk': {
    en: 'As it is planned now, it may miss its service-by date.',
    es: 'Tal como está planeado, podría no cumplir su fecha límite.',
  },
  'name.no_fit': { en: "Doesn't fit a day", es: 'No cabe en ningún día' },
  'why.no_fit': {
    en: "No Mower has room for it in time, so it overfills someone's day.",
    es: 'Ningún jardinero tiene espacio a tiempo, así que sobrecarga el día de alguien.',
  },
  nobody: { en: 'Nobody can come by {{by}}.', es: 'Nadie puede ir a más tardar el {{by}}.' },
  nobodyBecause: {
    en: 'Nobody can come by {{by}}, because of {{causes}}.',
    es: 'Nadie puede ir a más tardar el {{by}}, por {{causes}}.',
  },
  'cause.time_off': { en: 'time off', es: 'ausencias' },
  'cause.day_off': { en: "Mowers' usual days off", es: 'los días de descanso de los jardineros' },
  'cause.rained_out': { en: 'a rain-out', es: 'una suspensión por lluvia' },
  'cause.avoided': { en: 'weekdays that the customer avoids', es: 'los días que el cliente evita' },
  plannedLate: {
    en: 'It is planned for {{day}}, the first day that someone can.',
    es: 'Está previsto para el {{day}}, el primer día en que alguien puede.',
  },
  noDay: {
    en: 'No Mower works on any weekday that this yard allows, so it has no day.',
    es: 'Ningún jardinero trabaja en los días que permite este jardín, así que no tiene día.',
  },
  'name.no_mower': { en: 'No Mower', es: 'Sin jardinero' },
  'why.no_mower': {
    en: 'No active Mower has this job. Give it to one who can do its services, or invite one.',
    es: 'Ningún jardinero activo tiene este trabajo. Asígnaselo a uno que pueda hacer sus servicios o invita a alguien.',
  },
  'name.card_declined': { en: 'Card declined', es: 'Tarjeta rechazada' },
  'why.card_declined': {
    en: 'The card was declined before the visit, so the job has lost its day. It gets another once it is paid.',
    es: 'Se rechazó la tarjeta antes de la visita, así que el trabajo perdió su día. Tendrá otro cuando se pague.',
  },
  'name.payment_due': { en: 'Payment due', es: 'Pago pendiente' },
  'why.payment_due': {
    en: "The work is done but the card was declined. The customer can't book until it is paid or written off.",
    es: 'El trabajo está hecho, pero se rechazó la tarjeta. El cliente no puede reservar hasta que se pague o se condone.',
  },
  'name.money_unresolved': { en: 'Payment unconfirmed', es: 'Pago sin confirmar' },
  'why.money_unresolved': {
    en: "Braintree hasn't confirmed a payment for over a day. We keep trying; if it stays, ask their support.",
    es: 'Braintree lleva más de un día sin confirmar un pago. Seguimos intentando; si continúa, consulta a su soporte.',
  },
  'name.processor_failing': { en: 'Card could not be tried', es: 'No se pudo probar la tarjeta' },
  'why.processor_failing': {
    en: "The card network is down, or the Braintree account is set up wrongly. It is not the customer's card. Ask Braintree's support; the server's log has the code.",
    es: 'La red de tarjetas está caída o la cuenta de Braintree está mal configurada. No es la tarjeta del cliente. Consulta al soporte de Braintree; el código está en el registro del servidor.',
  },
  'name.money_recovered': { en: 'Payments recovered', es: 'Pagos recuperados' },
  'why.money_recovered': {
    en: 'Braintree had payments or refunds that we lacked, as after a restored backup, and they now show here. Check whether the job was already done or cancelled, and whether a refund that was held back is still owed.',
    es: 'Braintree tenía pagos o reembolsos que nos faltaban, como ocurre al restaurar una copia de seguridad, y ya aparecen aquí. Revisa si el trabajo ya se hizo o se canceló, y si aún se debe algún reembolso que se detuvo.',
  },
  'name.refund_failed': { en: 'Refund failed', es: 'Reembolso fallido' },
  'why.refund_failed': {
    en: "A refund was refused, so the customer hasn't had that money. Try again, or pay them another way.",
    es: 'Se rechazó un reembolso, así que el cliente no recibió ese dinero. Inténtalo de nuevo o págale de otra forma.',
  },
  'name.dispute': { en: 'Disputed', es: 'En disputa' },
  'why.dispute': {
    en: 'The customer challenged a charge with their bank. The details are under Payments.',
    es: 'El cliente impugnó un cargo con su banco. Los detalles están en Pagos.',
  },
  'name.processor_mismatch': { en: 'Records differ', es: 'Registros distintos' },
  'why.processor_mismatch': {
    en: "Our payment records differ from Braintree's. Compare this order's payments with theirs.",
    es: 'Nuestros registros de pago no coinciden con los de Braintree. Compara los pagos de este pedido con los suyos.',
  },
  'name.late_untick': { en: 'Billed for work not done', es: 'Trabajo cobrado sin hacer' },
  'why.late_untick': {
    en: 'The Mower unticked a service after this order had been completed and billed.',
    es: 'El jardinero desmarcó un servicio cuando el pedido ya estaba completado y facturado.',
  },
  'name.work_reported': { en: 'Done after it changed', es: 'Hecho tras un cambio' },
  'why.work_reported': {
    en: 'A Mower with no signal marked this job done, but it had been cancelled or moved. Nothing was charged or paid for that work.',
    es: 'Un jardinero sin señal marcó este trabajo como hecho, pero se había cancelado o movido. No se cobró ni se pagó nada por ese trabajo.',
  },
  'name.price_change': { en: 'New price unanswered', es: 'Precio nuevo sin respuesta' },
  'why.price_change': {
    en: 'The yard is not as booked, and the customer has been asked about a higher total. A call may be quicker.',
    es: 'El jardín no es como se reservó y se le propuso al cliente un total más alto. Una llamada puede ser más rápida.',
  },
  'name.larger_lawn': { en: 'Size to confirm', es: 'Tamaño por confirmar' },
  'why.larger_lawn': {
    en: "The lawn was reported as larger than booked. Once you confirm its size the customer can't lower it, and any plan is asked about its new price.",
    es: 'Se informó que el césped es más grande que lo reservado. Si confirmas el tamaño, el cliente no podrá bajarlo y se le propondrá el precio nuevo en su plan.',
  },
  'name.left_for_office': { en: 'Left for the office', es: 'Dejado para la oficina' },
  'why.left_for_office': {
    en: 'The Mower found more work than was booked, and put the job off. Agree on a price with the customer before its new day, or cancel.',
    es: 'El jardinero encontró más trabajo del reservado y lo aplazó. Acuerda un precio con el cliente antes del nuevo día, o cancela.',
  },
  'name.low_rating': { en: 'Low rating', es: 'Calificación baja' },
  'why.low_rating': {
    en: 'The customer gave two stars or fewer. Get in touch, and put it right.',
    es: 'El cliente dio dos estrellas o menos. Habla con él y soluciónalo.',
  },
});

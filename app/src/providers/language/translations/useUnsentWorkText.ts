import { defineText } from '../defineText';

export const useUnsentWorkText = defineText('unsentWork', {
  markAsDone: { en: 'Mark as done', es: 'Marcar como hecho' },
  doneAt: { en: 'Done at {{time}}', es: 'Hecho: {{time}}' },
  doneNotSent: { en: 'Done at {{time}}, not sent yet', es: 'Hecho: {{time}}, aún sin enviar' },
  notSent: { en: 'Not sent yet', es: 'Aún sin enviar' },
  markTitle: { en: 'Mark it as done?', es: '¿Marcarlo como hecho?' },
  notKept: {
    en: "This phone's storage is full, so the mark lasts only while the app stays open.",
    es: 'El almacenamiento está lleno, así que la marca solo dura mientras la app siga abierta.',
  },
  undo: { en: 'Undo', es: 'Deshacer' },
  marked_one: { en: '{{count}} stop is marked done', es: '{{count}} parada marcada como hecha' },
  marked_other: { en: '{{count}} stops are marked done', es: '{{count}} paradas marcadas como hechas' },
  keptOffline: {
    en: 'Kept on this phone, to send when the signal is back.',
    es: 'Se guarda en este teléfono para enviar cuando vuelva la señal.',
  },
  readyToSend: {
    en: 'Sending charges each customer for what was done, and adds your pay.',
    es: 'Al enviar, se cobra a cada cliente lo que se hizo y se suma tu pago.',
  },
  send_one: { en: 'Send {{count}} stop', es: 'Enviar {{count}} parada' },
  send_other: { en: 'Send {{count}} stops', es: 'Enviar {{count}} paradas' },
  sent_one: { en: '{{count}} stop sent', es: '{{count}} parada enviada' },
  sent_other: { en: '{{count}} stops sent', es: '{{count}} paradas enviadas' },
  withOffice: { en: 'Order {{number}} went to the office', es: 'El pedido {{number}} pasó a la oficina' },
  withOfficeWhy: {
    en: 'It had been cancelled or moved, so the office decides. They have your time, ticks and note.',
    es: 'Se había cancelado o movido, así que decide la oficina. Tienen tu hora, tus marcas y tu nota.',
  },
  ok: { en: 'OK', es: 'Entendido' },
  stopRefused: { en: "Order {{number}} wasn't accepted", es: 'No se aceptó el pedido {{number}}' },
  notesRefused: { en: "Your notes on a job weren't accepted", es: 'No se aceptaron tus notas de un trabajo' },
  tryAgain: { en: 'Try again', es: 'Reintentar' },
  discard: { en: 'Discard', es: 'Descartar' },
  discardTitle: { en: 'Discard this work for good?', es: '¿Descartar este trabajo para siempre?' },
  notesWaiting: {
    en: 'Your ticks and note are kept on this phone, and will be sent by themselves.',
    es: 'Tus marcas y tu nota están guardadas en este teléfono y se enviarán solas.',
  },
});

import { defineText } from '../defineText';

export const useInboxText = defineText('inbox', {
  title: { en: 'Inbox', es: 'Bandeja' },
  show: { en: 'Show', es: 'Mostrar' },
  'filter.open': { en: 'Open', es: 'Abiertas' },
  'filter.answered': { en: 'Answered', es: 'Respondidas' },
  'filter.closed': { en: 'Closed', es: 'Cerradas' },
  'empty.open': { en: 'Nobody is waiting', es: 'Nadie está esperando' },
  'empty.answered': { en: 'No answered tickets', es: 'No hay solicitudes respondidas' },
  'empty.closed': { en: 'Nothing is closed yet', es: 'Aún no hay cerradas' },
  emptyMessage: {
    en: 'New tickets and chats show up here by themselves.',
    es: 'Las solicitudes y los chats nuevos aparecen aquí solos.',
  },
  pickTitle: { en: 'Pick a conversation', es: 'Elige una conversación' },
  pickMessage: {
    en: 'Whoever has waited longest is at the top.',
    es: 'Quien lleva más tiempo esperando está arriba.',
  },
  justNow: { en: 'Just now', es: 'Ahora mismo' },
  waiting: { en: 'Waiting {{time}}', es: 'Espera {{time}}' },
  days_one: { en: '{{count}} day', es: '{{count}} día' },
  days_other: { en: '{{count}} days', es: '{{count}} días' },
  close: { en: 'Close ticket', es: 'Cerrar solicitud' },
  closed: { en: 'Ticket closed', es: 'Solicitud cerrada' },
  customerAndOrder: { en: 'Customer and order', es: 'Cliente y pedido' },
  customer: { en: 'Customer', es: 'Cliente' },
});

import { defineText } from '../defineText';

export const useCardsText = defineText('cards', {
  title: { en: 'Payment methods', es: 'Métodos de pago' },
  emptyTitle: { en: 'No cards yet', es: 'Aún no hay tarjetas' },
  emptyMessage: {
    en: 'Add a debit or credit card. It is charged only when a job is done.',
    es: 'Agrega una tarjeta de débito o crédito. Solo se cobra al terminar un trabajo.',
  },
  add: { en: 'Add a card', es: 'Agregar una tarjeta' },
  addAnother: { en: 'Use a new card', es: 'Usar una tarjeta nueva' },
  added: { en: '{{card}} saved', es: '{{card}} guardada' },
  formLabel: { en: 'Secure card form', es: 'Formulario seguro de tarjeta' },
  formFailed: {
    en: "The card form didn't load. Check your connection and try again.",
    es: 'No se cargó el formulario. Revisa tu conexión e inténtalo de nuevo.',
  },
  expires: { en: 'Expires {{date}}', es: 'Vence {{date}}' },
  expired: { en: 'Expired {{date}}', es: 'Venció {{date}}' },
  wasDeclined: { en: 'Declined last time', es: 'Rechazada la última vez' },
  default: { en: 'Default', es: 'Principal' },
  makeDefault: { en: 'Make default', es: 'Hacer principal' },
  makeDefaultNamed: { en: 'Make default: {{card}}', es: 'Hacer principal: {{card}}' },
  remove: { en: 'Remove', es: 'Quitar' },
  removeNamed: { en: 'Remove {{card}}', es: 'Quitar {{card}}' },
  removeTitle: { en: 'Remove {{card}}?', es: '¿Quitar {{card}}?' },
  removeMessage: {
    en: 'Open orders and plans that use it move to the default card.',
    es: 'Los pedidos abiertos y planes que la usan pasan a la tarjeta principal.',
  },
  removeDefaultMessage: {
    en: 'Your newest other card becomes the default, and open orders and plans that use this one move to it.',
    es: 'Tu otra tarjeta más reciente pasa a ser la principal, y recibe los pedidos abiertos y planes que usan esta.',
  },
  payWith: { en: 'Pay with', es: 'Pagar con' },
  needed: { en: 'Add a card first', es: 'Primero agrega una tarjeta' },
});

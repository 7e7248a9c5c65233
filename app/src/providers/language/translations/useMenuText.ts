import { defineText } from '../defineText';

/** The menu, as a customer reads it. */
export const useMenuText = defineText('menu', {
  more: { en: 'More services ({{count}})', es: 'Más servicios ({{count}})' },
  onlyIn: { en: 'Offered {{months}}', es: 'Se ofrece: {{months}}' },
  notInWindow: { en: 'We have no date yet for these services', es: 'Aún no hay fecha para estos servicios' },
  monthsOf: { en: '{{service}}: {{months}}.', es: '{{service}}: {{months}}.' },
  bookLater: {
    en: 'Book nearer the time, or go back and pick others.',
    es: 'Reserva más cerca de la fecha, o vuelve y elige otros.',
  },
  byQuote: { en: 'By quote', es: 'Con cotización' },
  tooLarge: { en: 'This lawn needs a quote', es: 'Este césped necesita una cotización' },
  tooLargeMessage: {
    en: "It is larger than our list prices cover. Tell us what you need, and we'll give you a price.",
    es: 'Es más grande de lo que cubren nuestros precios de lista. Dinos qué necesitas y te daremos un precio.',
  },
  askForQuote: { en: 'Ask for a quote', es: 'Pedir una cotización' },
  ownSet: { en: 'Your price for {{services}}', es: 'Tu precio por {{services}}' },
  minimumApplies: { en: 'the least that a visit costs', es: 'el mínimo por visita' },
  notTaxed: { en: '{{service}} (not taxed)', es: '{{service}} (sin impuesto)' },
  largerThan: { en: 'It is larger than {{area}} sq ft', es: 'Mide más de {{area}} pies²' },
  largerThanHint: {
    en: 'About {{acres}} ac. We price such a lawn by quote.',
    es: 'Aproximadamente {{acres}} ac. Un césped así se cotiza aparte.',
  },
});

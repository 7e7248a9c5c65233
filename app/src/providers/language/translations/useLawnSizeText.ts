import { defineText } from '../defineText';

export const useLawnSizeText = defineText('lawnSize', {
  question: { en: 'How big is this lawn?', es: '¿De qué tamaño es este césped?' },
  why: {
    en: "The office guessed {{size}}. Small is up to {{small}} sq ft, and Large is over {{medium}}. Your answer is for later visits: today's price stays.",
    es: 'La oficina supuso {{size}}. Pequeño es hasta {{small}} pies², y Grande, más de {{medium}}. Tu respuesta es para las próximas visitas: el precio de hoy no cambia.',
  },
  saved: { en: 'Size saved', es: 'Tamaño guardado' },
});

import { defineText } from '../defineText';

export const useReceiptText = defineText('receipt', {
  title: { en: 'Receipt', es: 'Recibo' },
  billedTo: { en: 'Billed to', es: 'A nombre de' },
  print: { en: 'Print', es: 'Imprimir' },
  share: { en: 'Share', es: 'Compartir' },
  failed: { en: "That didn't work. Try again", es: 'No funcionó. Inténtalo de nuevo' },
});

import { defineText } from '../defineText';

export const useWorkReportsText = defineText('workReports', {
  markedDone: { en: '{{name}} marked it done: {{when}}', es: '{{name}} lo marcó como hecho: {{when}}' },
  sentNotes: { en: "From {{name}}'s checklist", es: 'De la lista de {{name}}' },
  received: { en: 'Received {{when}}', es: 'Recibido el {{when}}' },
  gateClosed: { en: 'Gate closed', es: 'Portón cerrado' },
  notDone: { en: '{{service}} not done', es: '{{service}}: sin hacer' },
  count: { en: 'Count it as done', es: 'Darlo por hecho' },
  countTitle: { en: 'Count this job as done?', es: '¿Dar este trabajo por hecho?' },
  countWhy: {
    en: "The customer's card is charged {{amount}}, and {{name}} earns the pay.",
    es: 'Se cobran {{amount}} a la tarjeta del cliente y el pago es para {{name}}.',
  },
  cannotCount: {
    en: "This order is closed, so this work can't be added to it. Agree on it with the customer and the Mower.",
    es: 'Este pedido está cerrado, así que no se le puede sumar este trabajo. Acuérdalo con el cliente y el jardinero.',
  },
  impliedRefund: {
    en: 'Refund due: {{amount}}, tax included.',
    es: 'Reembolso debido: {{amount}}, con impuesto.',
  },
  impliedOnceCharged: {
    en: "The bill is {{amount}} too high. The card hasn't been charged yet, so refund it once it has.",
    es: 'La factura tiene {{amount}} de más. Aún no se cobró a la tarjeta: reembólsalo cuando se cobre.',
  },
});

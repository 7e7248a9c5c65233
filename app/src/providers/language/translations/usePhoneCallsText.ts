import { defineText } from '../defineText';

export const usePhoneCallsText = defineText('phoneCalls', {
  title: { en: 'To phone', es: 'Por llamar' },
  subtitle: { en: 'News for customers who have no email', es: 'Avisos para clientes sin correo' },
  emptyTitle: { en: 'Nobody to phone', es: 'Nadie a quien llamar' },
  emptyMessage: {
    en: 'When something changes for a customer with no email, it waits here until you have told them.',
    es: 'Cuando algo cambia para un cliente sin correo, espera aquí hasta que se lo digas.',
  },
  earlier: { en: 'Earlier', es: 'Antes' },
  told: { en: 'I told them', es: 'Ya le avisé' },
  toldName: { en: 'I told them: {{name}}', es: 'Ya le avisé: {{name}}' },
  openOrder: { en: 'Open the order', es: 'Abrir el pedido' },
  openCustomer: { en: 'Open the customer', es: 'Abrir el cliente' },
});

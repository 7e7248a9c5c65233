import { defineText } from '../defineText';

/** The domain's codes, as people say them. */
export const useDomainText = defineText('domain', {
  'status.pending_payment': { en: 'Checking payment', es: 'Verificando pago' },
  'status.scheduled': { en: 'Scheduled', es: 'Programado' },
  'status.in_progress': { en: 'In progress', es: 'En curso' },
  'status.rescheduled': { en: 'Rescheduled', es: 'Reprogramado' },
  'status.completed': { en: 'Completed', es: 'Completado' },
  'status.cancelled': { en: 'Cancelled', es: 'Cancelado' },
  'status.payment_failed': { en: 'Payment failed', es: 'Pago rechazado' },
  'size.small': { en: 'Small', es: 'Pequeño' },
  'size.medium': { en: 'Medium', es: 'Mediano' },
  'size.large': { en: 'Large', es: 'Grande' },
  'role.homeowner': { en: 'Homeowner', es: 'Cliente' },
  'role.mower': { en: 'Mower', es: 'Jardinero' },
  'role.agent': { en: 'Agent', es: 'Agente' },
});

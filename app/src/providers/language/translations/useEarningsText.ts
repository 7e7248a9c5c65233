import { defineText } from '../defineText';

export const useEarningsText = defineText('earnings', {
  title: { en: 'Earnings', es: 'Ingresos' },
  thisWeek: { en: 'This week', es: 'Esta semana' },
  weekBefore: { en: 'Week before', es: 'Semana anterior' },
  weekBeforeWas: { en: '{{amount}} the week before', es: '{{amount}} la semana anterior' },
  weekAfter: { en: 'Week after', es: 'Semana siguiente' },
  jobs: { en: 'Jobs', es: 'Trabajos' },
  pay: { en: 'Pay', es: 'Pago' },
  tips: { en: 'Tips', es: 'Propinas' },
  chart: { en: 'Earnings by week', es: 'Ingresos por semana' },
  tip: { en: 'Tip', es: 'Propina' },
  tipRefund: { en: 'Tip refunded', es: 'Propina reembolsada' },
  quietWeek: { en: 'Nothing earned this week.', es: 'Sin ingresos esta semana.' },
  none: { en: 'No earnings yet', es: 'Aún no hay ingresos' },
  noneHint: {
    en: 'Your pay shows here the moment you complete a job.',
    es: 'Tu pago aparece aquí en cuanto completas un trabajo.',
  },
  seeJobs: { en: 'See my jobs', es: 'Ver mis trabajos' },
  payouts: {
    en: 'Every tip is all yours. The office pays you outside this app.',
    es: 'Cada propina es toda tuya. La oficina te paga fuera de esta app.',
  },
});

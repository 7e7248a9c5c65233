import { defineText } from '../defineText';

export const useSetupText = defineText('setup', {
  title: { en: 'Set up your company', es: 'Configura tu empresa' },
  subtitle: { en: 'Four steps, and you can take bookings.', es: 'Cuatro pasos y podrás recibir reservas.' },
  progress: { en: '{{done}} of {{count}} steps done', es: '{{done}} de {{count}} pasos listos' },
  noticeTitle: { en: 'Finish setting up', es: 'Termina la configuración' },
  open: { en: 'Open the checklist', es: 'Abrir la lista' },
  ready: { en: 'You can take bookings', es: 'Ya puedes recibir reservas' },
  readyMessage: {
    en: 'Customers can sign up and book, and you can book for those who phone.',
    es: 'Los clientes pueden registrarse y reservar, y tú puedes reservar por quienes llamen.',
  },
  optional: { en: 'When you are ready', es: 'Cuando quieras' },
  done: { en: 'Done', es: 'Listo' },
  'step.company': { en: 'Name your company', es: 'Ponle nombre a tu empresa' },
  'about.company': {
    en: 'Its name, phone, time zone and working days',
    es: 'Nombre, teléfono, zona horaria y días de trabajo',
  },
  'step.prices': { en: 'Set your prices', es: 'Pon tus precios' },
  'about.prices': {
    en: 'At least one service for each size of lawn',
    es: 'Al menos un servicio para cada tamaño de césped',
  },
  'step.taxRates': { en: 'Add a tax rate', es: 'Agrega un impuesto' },
  'about.taxRates': {
    en: 'For each state that you work in, even if it is 0%',
    es: 'Para cada estado donde trabajas, aunque sea 0%',
  },
  'step.mower': { en: 'Invite your first Mower', es: 'Invita a tu primer jardinero' },
  'about.mower': { en: 'Jobs go to them as they are booked', es: 'Los trabajos le llegan al reservarse' },
  'step.servedZips': { en: 'List the ZIPs that you serve', es: 'Indica qué códigos postales atiendes' },
  'about.servedZips': {
    en: 'With no list, anyone in those states can book',
    es: 'Sin lista, cualquiera de esos estados puede reservar',
  },
  'step.customers': { en: 'Bring your customers over', es: 'Trae a tus clientes' },
  'about.customers': {
    en: 'From a spreadsheet, with their yards, prices and plans',
    es: 'Desde una hoja de cálculo, con sus jardines, precios y planes',
  },
});

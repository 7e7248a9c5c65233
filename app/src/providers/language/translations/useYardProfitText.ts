import { defineText } from '../defineText';

export const useYardProfitText = defineText('yardProfit', {
  title: { en: 'Profit by yard', es: 'Ganancia por jardín' },
  meaning: {
    en: 'Takings for each hour of work and added driving, before tax and tips. Worst first.',
    es: 'Ingresos por hora de trabajo y de manejo añadido, sin impuestos ni propinas. Los peores primero.',
  },
  perHour: { en: '{{amount}} an hour', es: '{{amount}} por hora' },
  average_one: {
    en: 'Your {{count}} yard takes {{amount}} an hour',
    es: 'Tu único jardín deja {{amount}} por hora',
  },
  average_other: {
    en: 'Your {{count}} yards average {{amount}} an hour',
    es: 'Tus {{count}} jardines dejan en promedio {{amount}} por hora',
  },
  target: { en: 'Target: {{amount}} an hour', es: 'Meta: {{amount}} por hora' },
  changeTarget: { en: 'Change target', es: 'Cambiar la meta' },
  targetField: { en: 'Target for an hour', es: 'Meta por hora' },
  apply: { en: 'Show prices', es: 'Ver precios' },
  visit: {
    en: '{{amount}} for {{work}} of work and {{driving}} of driving',
    es: '{{amount}} por {{work}} de trabajo y {{driving}} al volante',
  },
  nowPriced: { en: 'Now priced at {{amount}}', es: 'Su precio ya es {{amount}}' },
  needs: { en: '{{amount}} would reach the target', es: 'Con {{amount}} llegaría a la meta' },
  propose: { en: 'Propose {{amount}}', es: 'Proponer {{amount}}' },
  proposeAt: { en: 'Propose {{amount}} for {{address}}', es: 'Proponer {{amount}} para {{address}}' },
  proposeToPlan: {
    en: "It becomes this yard's own price for {{services}}, before tax. We ask {{name}} to agree, and plan visits stay at the old price until then.",
    es: 'Será el precio propio de este jardín para {{services}}, sin impuestos. Pediremos a {{name}} que lo acepte, y hasta entonces las visitas del plan seguirán al precio anterior.',
  },
  proposeToBooker: {
    en: "It becomes this yard's own price for {{services}}, before tax. {{name}} sees it at the next booking, and booked visits keep their price.",
    es: 'Será el precio propio de este jardín para {{services}}, sin impuestos. {{name}} lo verá al reservar de nuevo, y las visitas ya reservadas conservan su precio.',
  },
  proposed: {
    en: '{{address}} is now priced at {{amount}}',
    es: 'El precio de {{address}} ya es {{amount}}',
  },
  openCustomer: { en: 'Open customer', es: 'Abrir cliente' },
  openNamed: { en: 'Open customer {{name}}', es: 'Abrir cliente {{name}}' },
  none: { en: 'No finished visits yet', es: 'Aún no hay visitas terminadas' },
  noneHint: {
    en: 'A yard shows here once a whole visit has been done there.',
    es: 'Un jardín aparece aquí cuando se le ha hecho una visita completa.',
  },
});

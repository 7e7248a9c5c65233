import { defineText } from '../defineText';

export const usePriceSettingsText = defineText('priceSettings', {
  title: { en: 'Prices and area', es: 'Precios y zona' },
  checklist: { en: 'Set-up checklist', es: 'Lista de inicio' },
  saved: { en: 'Saved', es: 'Guardado' },
  company: { en: 'Company', es: 'Empresa' },
  editCompany: { en: 'Edit the company', es: 'Editar la empresa' },
  companyName: { en: 'Company name', es: 'Nombre de la empresa' },
  phone: { en: 'Phone', es: 'Teléfono' },
  phoneHint: { en: 'Customers see it in their emails.', es: 'Los clientes lo ven en sus correos.' },
  notSet: { en: 'Not set', es: 'Sin indicar' },
  timeZone: { en: 'Time zone', es: 'Zona horaria' },
  workingDays: { en: 'Working days', es: 'Días de trabajo' },
  workingDaysHint: {
    en: 'A new Mower starts with these. A day that you remove is taken off your Mowers too.',
    es: 'Un jardinero nuevo empieza con estos. Si quitas un día, también se les quita a tus jardineros.',
  },
  'zone.America/New_York': { en: 'Eastern', es: 'Este' },
  'zone.America/Chicago': { en: 'Central', es: 'Centro' },
  'zone.America/Denver': { en: 'Mountain', es: 'Montaña' },
  'zone.America/Phoenix': { en: 'Arizona', es: 'Arizona' },
  'zone.America/Los_Angeles': { en: 'Pacific', es: 'Pacífico' },
  'zone.America/Anchorage': { en: 'Alaska', es: 'Alaska' },
  'zone.America/Adak': { en: 'Aleutian', es: 'Aleutianas' },
  'zone.Pacific/Honolulu': { en: 'Hawaii', es: 'Hawái' },

  prices: { en: 'Prices and durations', es: 'Precios y duraciones' },
  editPrices: { en: 'Edit prices', es: 'Editar precios' },
  pricesHelp: {
    en: "Prices are before tax. Leave one empty where you don't offer it. Routes are planned from the minutes; empty ones get a typical figure.",
    es: 'Los precios son antes de impuestos. Deja vacío lo que no ofrezcas. Las rutas se planean con los minutos; si los dejas vacíos, se usa un valor típico.',
  },
  pricesEffect: {
    en: 'Booked orders keep their price. A repeat plan goes on at its agreed total until its customer says yes to a higher one.',
    es: 'Los pedidos reservados conservan su precio. Un plan sigue a su total acordado hasta que su cliente acepte uno mayor.',
  },
  minutes: { en: 'Minutes', es: 'Minutos' },
  priceOf: { en: '{{service}}, {{size}}: price', es: '{{service}}, {{size}}: precio' },
  minutesOf: { en: '{{service}}, {{size}}: minutes', es: '{{service}}, {{size}}: minutos' },
  notOffered: { en: 'Not offered', es: 'No se ofrece' },
  savePrices: { en: 'Save prices', es: 'Guardar precios' },

  taxRates: { en: 'Tax rates', es: 'Impuestos' },
  findRate: { en: 'State or ZIP', es: 'Estado o código postal' },
  replacesRate: {
    en: 'This replaces the {{percent}} set for {{place}}.',
    es: 'Esto sustituye el {{percent}} de {{place}}.',
  },
  rateSaved: {
    en: 'Tax in {{place}} is now {{percent}}',
    es: 'El impuesto en {{place}} ahora es {{percent}}',
  },
  addTaxRate: { en: 'Add a tax rate', es: 'Agregar un impuesto' },
  editTaxRate: { en: 'Tax in {{place}}', es: 'Impuesto en {{place}}' },
  removeTaxRate: { en: 'Remove the rate for {{place}}', es: 'Quitar el impuesto de {{place}}' },
  removeTaxRateTitle: { en: 'Remove the rate for {{place}}?', es: '¿Quitar el impuesto de {{place}}?' },
  removeStateRate: {
    en: 'Yards there can no longer be booked, unless their ZIP has its own rate.',
    es: 'Ya no se podrá reservar ahí, salvo donde el código postal tenga su propia tasa.',
  },
  removeZipRate: {
    en: "Yards there go back to the state's rate.",
    es: 'Los jardines de ahí vuelven a la tasa del estado.',
  },
  remove: { en: 'Remove', es: 'Quitar' },
  noTaxRates: {
    en: 'A yard can be booked only where you have set a rate, even if that is 0%.',
    es: 'Solo se puede reservar donde hayas puesto una tasa, aunque sea 0%.',
  },
  state: { en: 'State', es: 'Estado' },
  zip: { en: 'ZIP code (optional)', es: 'Código postal (opcional)' },
  zipHint: {
    en: "Leave it empty for the whole state. A ZIP's rate overrides its state's.",
    es: 'Déjalo vacío para todo el estado. La tasa de un código postal sustituye a la del estado.',
  },
  rate: { en: 'Rate', es: 'Tasa' },
  rateHint: {
    en: 'Like 8.25. Enter 0 where lawn care is not taxed.',
    es: 'Como 8.25. Escribe 0 donde el servicio no paga impuesto.',
  },

  servedZips: { en: 'Served ZIPs', es: 'Códigos postales atendidos' },
  editZips: { en: 'Edit the served ZIPs', es: 'Editar los códigos postales' },
  everyZip: {
    en: 'No list is set, so you serve every ZIP that has a tax rate.',
    es: 'No hay lista, así que atiendes todo código postal que tenga impuesto.',
  },
  zipCount_one: { en: 'You serve this ZIP only:', es: 'Solo atiendes este código postal:' },
  zipCount_other: {
    en: 'You serve these {{count}} ZIPs only:',
    es: 'Solo atiendes estos {{count}} códigos postales:',
  },
  zips: { en: 'ZIP codes', es: 'Códigos postales' },
  zipsHint: {
    en: 'Type or paste them, with spaces, commas or new lines between. Leave it empty to serve wherever you have a tax rate.',
    es: 'Escríbelos o pégalos, separados por espacios, comas o líneas. Déjalo vacío para atender donde tengas impuesto.',
  },
});

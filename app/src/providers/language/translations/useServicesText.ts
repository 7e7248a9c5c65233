import { defineText } from '../defineText';

/** The office's side of the menu. */
export const useServicesText = defineText('services', {
  add: { en: 'Add a service', es: 'Agregar un servicio' },
  edit: { en: 'Edit {{service}}', es: 'Editar {{service}}' },
  name: { en: 'Name in English', es: 'Nombre en inglés' },
  nameEs: { en: 'Name in Spanish', es: 'Nombre en español' },
  nameEsHint: {
    en: 'Without one, everyone sees the English name.',
    es: 'Si lo dejas vacío, todos verán el nombre en inglés.',
  },
  description: { en: 'Description in English (optional)', es: 'Descripción en inglés (opcional)' },
  descriptionEs: { en: 'Description in Spanish (optional)', es: 'Descripción en español (opcional)' },
  byQuoteHint: {
    en: 'It has no list price. You quote each job.',
    es: 'No tiene precio de lista. Cotizas cada trabajo.',
  },
  priceHint: {
    en: 'Before tax. A size with no price is not offered.',
    es: 'Antes de impuestos. Un tamaño sin precio no se ofrece.',
  },
  taxable: { en: 'Taxed', es: 'Lleva impuesto' },
  untaxed: { en: 'Not taxed', es: 'Sin impuesto' },
  isUsual: { en: 'Show it first on Book', es: 'Mostrarlo primero al reservar' },
  isUsualHint: { en: 'The others are under More services.', es: 'Los demás quedan en Más servicios.' },
  allYear: { en: 'Offered all year', es: 'Se ofrece todo el año' },
  months: { en: 'Months offered', es: 'Meses en que se ofrece' },
  monthsHint: {
    en: "In other months, a plan's visits leave it out.",
    es: 'En los demás meses, las visitas de un plan no lo incluyen.',
  },
  anyMower: { en: 'Any Mower can do it', es: 'Cualquier jardinero puede hacerlo' },
  whoCan: { en: 'Who can do it', es: 'Quién puede hacerlo' },
  mowerCount_one: { en: '{{count}} Mower', es: '{{count}} jardinero' },
  mowerCount_other: { en: '{{count}} Mowers', es: '{{count}} jardineros' },
  retired: { en: 'Retired', es: 'Retirado' },
  retiredHint: {
    en: 'Nobody can book it, and plans that have it pause. You can bring it back.',
    es: 'Nadie puede reservarlo y los planes que lo incluyen se pausan. Puedes recuperarlo.',
  },
  effect: {
    en: 'Orders that are already booked keep their names, prices and tax.',
    es: 'Los pedidos ya reservados conservan sus nombres, precios e impuestos.',
  },
  reorder: { en: 'Change the order', es: 'Cambiar el orden' },
  moveUp: { en: 'Move {{service}} up', es: 'Subir {{service}}' },
  moveDown: { en: 'Move {{service}} down', es: 'Bajar {{service}}' },
  rules: { en: 'Minimum and largest lawn', es: 'Mínimo y césped más grande' },
  editRules: { en: 'Edit the minimum and the largest lawn', es: 'Editar el mínimo y el césped más grande' },
  minimum: { en: 'Minimum for a visit', es: 'Mínimo por visita' },
  minimumHint: {
    en: "Before tax. A cheaper visit gets a line for the difference, unless it is at a yard's own prices.",
    es: 'Antes de impuestos. Una visita más barata lleva una línea por la diferencia, salvo con precios propios.',
  },
  largest: { en: 'Largest lawn for list prices', es: 'Césped más grande con precio de lista' },
  largestField: {
    en: 'Largest lawn for list prices (sq ft)',
    es: 'Césped más grande con precio de lista (pies²)',
  },
  largestHint: {
    en: 'An acre is 43,560. A larger lawn needs a quote or its own prices, and its plan pauses until it has them.',
    es: 'Un acre son 43,560. Un césped más grande necesita cotización o precios propios, y su plan se pausa hasta tenerlos.',
  },
  squareFeet: { en: '{{area}} sq ft', es: '{{area}} pies²' },
  none: { en: 'None', es: 'Ninguno' },
  noLimit: { en: 'No limit', es: 'Sin límite' },
  needsQuote: { en: 'Needs a quote', es: 'Necesita cotización' },
  sets: { en: 'One price for a set', es: 'Un precio por conjunto' },
  setsHelp: {
    en: 'For exactly these services in one visit. Any other set costs the prices above.',
    es: 'Para exactamente estos servicios en una visita. Cualquier otro conjunto cuesta los precios de arriba.',
  },
  addSet: { en: 'Add a set', es: 'Agregar un conjunto' },
  setServices: { en: 'Services in the set', es: 'Servicios del conjunto' },
  setPrice: { en: 'Price for the set', es: 'Precio del conjunto' },
  setPriceHint: {
    en: 'Leave it empty to take this price away.',
    es: 'Déjalo vacío para quitar este precio.',
  },
});

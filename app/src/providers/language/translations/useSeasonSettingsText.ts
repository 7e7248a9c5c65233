import { defineText } from '../defineText';

export const useSeasonSettingsText = defineText('seasonSettings', {
  season: { en: 'Season', es: 'Temporada' },
  editSeason: { en: 'Edit the season', es: 'Editar la temporada' },
  noSeason: {
    en: 'Plans run all year. With a season, they rest in winter and wake in spring by themselves.',
    es: 'Los planes siguen todo el año. Con una temporada, descansan en invierno y vuelven solos en primavera.',
  },
  opens: { en: 'First day', es: 'Primer día' },
  closes: { en: 'Last day', es: 'Último día' },
  'opensOn.month': { en: 'Opens in', es: 'Empieza en' },
  'opensOn.day': { en: 'Opening day', es: 'Día de inicio' },
  'closesOn.month': { en: 'Closes in', es: 'Termina en' },
  'closesOn.day': { en: 'Closing day', es: 'Día de cierre' },
  wakeWeeks: { en: 'First visits are spread over', es: 'Las primeras visitas se reparten en' },
  weeks_one: { en: '1 week', es: '1 semana' },
  weeks_other: { en: '{{count}} weeks', es: '{{count}} semanas' },
  resting: { en: 'Plans resting', es: 'Planes en descanso' },
  someOf: { en: '{{some}} of {{all}}', es: '{{some}} de {{all}}' },
  optedOut: { en: 'Plans that run all year', es: 'Planes de todo el año' },
  seasonEffect: {
    en: 'The dates hold every year. Visits that are already booked stand, and single visits can still be booked in winter. Each customer hears of their first date two weeks before.',
    es: 'Las fechas valen cada año. Las visitas ya reservadas se mantienen y en invierno se pueden reservar visitas sueltas. Cada cliente recibe su primera fecha dos semanas antes.',
  },
  restsNow_one: { en: 'Rest 1 plan now?', es: '¿Poner 1 plan en descanso ahora?' },
  restsNow_other: { en: 'Rest {{count}} plans now?', es: '¿Poner {{count}} planes en descanso ahora?' },
  restsNowEffect: {
    en: 'Today is outside these dates, so plans book no more visits until {{day}}.',
    es: 'Hoy queda fuera de estas fechas, así que los planes no reservan más visitas hasta el {{day}}.',
  },
  removeSeason: { en: 'Work all year', es: 'Trabajar todo el año' },
  removeQuestion: { en: 'Work all year?', es: '¿Trabajar todo el año?' },
  removeEffect_one: {
    en: '1 resting plan goes on at once, and its customer is told.',
    es: '1 plan en descanso continúa de inmediato, y se avisa a su cliente.',
  },
  removeEffect_other: {
    en: '{{count}} resting plans go on at once, and their customers are told.',
    es: '{{count}} planes en descanso continúan de inmediato, y se avisa a sus clientes.',
  },

  rise: { en: 'Price rise', es: 'Aumento de precios' },
  raise: { en: 'Raise prices', es: 'Subir precios' },
  noRise: {
    en: "Raise every price by a percentage, customers' own prices included.",
    es: 'Sube todos los precios un porcentaje, incluidos los precios propios de los clientes.',
  },
  riseComing: {
    en: 'Prices rise by {{percent}} on {{day}}.',
    es: 'Los precios suben un {{percent}} el {{day}}.',
  },
  riseMade: {
    en: 'Prices rose by {{percent}} on {{day}}.',
    es: 'Los precios subieron un {{percent}} el {{day}}.',
  },
  replaces: { en: 'A new rise takes its place.', es: 'Un nuevo aumento lo reemplaza.' },
  callOff: { en: 'Call it off', es: 'Cancelarlo' },
  calledOff: { en: 'The rise is called off', es: 'Aumento cancelado' },
  percent: { en: 'Raise by (%)', es: 'Subir un (%)' },
  round: { en: 'Round to the nearest dollar', es: 'Redondear al dólar más cercano' },
  startsOn: { en: 'From which day?', es: '¿Desde qué día?' },
  asksFirst: {
    en: 'Booked visits and open quotes keep their prices. On that day each plan asks its customer, and keeps its price until they say yes.',
    es: 'Las visitas reservadas y las cotizaciones abiertas mantienen su precio. Ese día cada plan pregunta a su cliente, y mantiene su precio hasta que acepte.',
  },
  typeToPreview: {
    en: 'Enter a percentage to see who is affected, and by how much.',
    es: 'Escribe un porcentaje para ver a quién afecta y cuánto.',
  },
  plansAsked: { en: 'Plans affected', es: 'Planes afectados' },
  ownPriceYards: { en: 'Yards with their own prices', es: 'Jardines con precios propios' },
  moreMoney: { en: 'More every four weeks', es: 'Más cada cuatro semanas' },
  ifAllAgree: { en: 'Before tax, if all agree', es: 'Sin impuestos, si todos aceptan' },
  listPrices: { en: 'List prices', es: 'Precios de lista' },
  plans: { en: 'A visit of each plan, with tax', es: 'Una visita de cada plan, con impuestos' },
  ownPrice: { en: 'Own price', es: 'Precio propio' },
  question: {
    en: 'Raise prices by {{percent}} from {{day}}?',
    es: '¿Subir los precios un {{percent}} desde el {{day}}?',
  },
  atOnce: {
    en: "Every price changes now, and plans ask their customers at once. This can't be called off.",
    es: 'Todos los precios cambian ahora y los planes preguntan a sus clientes de inmediato. No se puede cancelar.',
  },
  untilThen: { en: 'You can call it off until that day.', es: 'Puedes cancelarlo hasta ese día.' },
});

import { defineText } from '../defineText';

export const useBoardText = defineText('board', {
  title: { en: 'Board', es: 'Tablero' },
  days: { en: 'Day', es: 'Día' },
  today: { en: 'Today', es: 'Hoy' },
  earlier: { en: 'Earlier week', es: 'Semana anterior' },
  later: { en: 'Later week', es: 'Semana siguiente' },
  jobs_one: { en: '{{count}} job', es: '{{count}} trabajo' },
  jobs_other: { en: '{{count}} jobs', es: '{{count}} trabajos' },
  rain: { en: 'Rain {{chance}}%', es: 'Lluvia {{chance}}%' },
  rainTomorrow: { en: 'Rain {{chance}}% tomorrow', es: 'Lluvia {{chance}}% mañana' },
  atRisk: { en: '{{count}} at risk', es: '{{count}} en riesgo' },
  map: { en: 'Routes for {{day}}', es: 'Rutas del {{day}}' },
  noTeam: { en: 'No Mowers yet', es: 'Aún no hay jardineros' },
  noTeamMessage: {
    en: 'Invite one, and their routes will show here.',
    es: 'Invita a uno y sus rutas aparecerán aquí.',
  },
  openTeam: { en: 'Go to Team', es: 'Ir a Equipo' },
  needsALook: { en: 'Needs a look', es: 'Por revisar' },
  estimate: {
    en: 'Driving is estimated from distance, not from roads.',
    es: 'El tiempo al volante se estima por distancia, no por calles.',
  },

  progress: { en: '{{done}} of {{count}} done', es: '{{done}} de {{count}} hechos' },
  stops_one: { en: '{{count}} stop', es: '{{count}} parada' },
  stops_other: { en: '{{count}} stops', es: '{{count}} paradas' },
  driving: { en: '{{time}} driving', es: '{{time}} al volante' },
  load: { en: '{{time}} of {{available}} booked', es: '{{time}} de {{available}} ocupadas' },
  loadOf: { en: "How full {{name}}'s day is", es: 'Ocupación del día de {{name}}' },
  progressOf: { en: "{{name}}'s progress", es: 'Avance de {{name}}' },
  over: { en: '{{time}} over', es: '{{time}} de más' },
  dayOff: { en: 'Day off', es: 'Día libre' },
  nothingPlanned: { en: 'Nothing planned', es: 'Nada planeado' },

  order: { en: 'Order {{number}}', es: 'Pedido {{number}}' },
  by: { en: 'By {{day}}', es: 'Para el {{day}}' },
  noAddress: { en: 'Address erased', es: 'Dirección borrada' },
  customer: { en: 'Customer', es: 'Cliente' },
  work: { en: 'Work', es: 'Trabajo' },
  time: { en: 'Usual time', es: 'Duración habitual' },
  serviceBy: { en: 'Service by', es: 'Fecha límite' },
  pinned: { en: 'Stays with this Mower', es: 'Se queda con este jardinero' },
  openOrder: { en: 'Open order', es: 'Abrir pedido' },

  move: { en: 'Move job', es: 'Mover trabajo' },
  mower: { en: 'Mower', es: 'Jardinero' },
  anyDay: { en: 'Let planning choose', es: 'Cualquier día' },
  free: { en: '{{time}} free', es: '{{time}} libres' },
  noRoom: { en: 'No room', es: 'Sin espacio' },
  hasItNow: { en: 'Has it now', es: 'Lo tiene ahora' },
  avoided: {
    en: 'The customer asked us not to come on this weekday.',
    es: 'El cliente pidió que no vayamos este día de la semana.',
  },
  timeOff: { en: "Has time off, so can't take it", es: 'Está ausente, así que no puede tomarlo' },
  afterDate: {
    en: "This is after the service-by date. If it's a new day, we'll tell the customer.",
    es: 'Es después de la fecha límite. Si el día cambia, avisaremos al cliente.',
  },
  calledOff: {
    en: 'This day is rained out. Open it again on the Board to plan work on it.',
    es: 'Este día está suspendido por lluvia. Ábrelo de nuevo en el tablero para planear trabajo.',
  },
  wet: { en: 'Rain is likely on this day.', es: 'Es probable que llueva este día.' },
  staysWithMower: {
    en: 'Replanning will leave the job with this Mower.',
    es: 'Al replanear, el trabajo seguirá con este jardinero.',
  },
  staysPut: {
    en: 'Replanning will leave the job with this Mower on this day.',
    es: 'Al replanear, el trabajo seguirá con este jardinero y en este día.',
  },
  moved: { en: 'Moved to {{name}} on {{day}}', es: 'Ahora lo hace {{name}} el {{day}}' },

  replan: { en: 'Replan', es: 'Replanear' },
  replanBusy: { en: 'Replanning…', es: 'Replaneando…' },
  replanning: { en: 'Looking for shorter routes…', es: 'Buscando rutas más cortas…' },
  saved: { en: 'Replanned: {{time}} less driving', es: 'Replaneado: {{time}} menos al volante' },
  savedNothing: {
    en: 'Replanned: the routes were already as short as we could find',
    es: 'Replaneado: las rutas ya eran las más cortas que encontramos',
  },
  addedDriving: {
    en: 'Replanned: {{time}} more driving, to suit rain, delays and usual Mowers',
    es: 'Replaneado: {{time}} más al volante, por lluvia, retrasos y jardineros habituales',
  },
  movedJobs: {
    en: "{{moved}} of {{total}} jobs changed day or Mower. Today's stops and days already promised stayed as they were.",
    es: '{{moved}} de {{total}} trabajos cambiaron de día o de jardinero. Las paradas de hoy y los días ya avisados no se tocaron.',
  },
  lastReplan: { en: 'Last replanned {{when}}', es: 'Último replaneo: {{when}}' },

  rainOut: { en: 'Rain out this day', es: 'Suspender por lluvia' },
  rainOutTitle: { en: 'Rain out {{day}}?', es: '¿Suspender el {{day}} por lluvia?' },
  rainOutJobs_one: {
    en: '{{count}} job gets a later service-by date, and is planned again as soon as possible.',
    es: '{{count}} trabajo recibe una fecha límite posterior y se planea de nuevo cuanto antes.',
  },
  rainOutJobs_other: {
    en: '{{count}} jobs get a later service-by date, and are planned again as soon as possible.',
    es: '{{count}} trabajos reciben una fecha límite posterior y se planean de nuevo cuanto antes.',
  },
  rainOutCustomers_one: {
    en: '{{count}} customer gets one notice.',
    es: '{{count}} cliente recibe un aviso.',
  },
  rainOutCustomers_other: {
    en: '{{count}} customers get one notice each.',
    es: '{{count}} clientes reciben un aviso cada uno.',
  },
  rainOutNothing: {
    en: 'No job is waiting on this day. Raining it out keeps new ones off it.',
    es: 'No hay trabajos pendientes este día. Al suspenderlo, no se planearán nuevos.',
  },
  newDate: { en: 'Service by {{to}}, was {{from}}', es: 'Para el {{to}}; era para el {{from}}' },
  note: { en: 'Note for customers (optional)', es: 'Nota para los clientes (opcional)' },
  confirmRainOut: { en: 'Rain out and tell customers', es: 'Suspender y avisar' },
  rainedOutJobs_one: { en: '{{count}} job rescheduled', es: '{{count}} trabajo reprogramado' },
  rainedOutJobs_other: { en: '{{count}} jobs rescheduled', es: '{{count}} trabajos reprogramados' },
  rainedOut: { en: 'Rained out', es: 'Suspendido por lluvia' },
  rainedOutShort: { en: 'Rained out', es: 'Suspendido' },
  leftOnRainedOut_one: {
    en: '{{count}} job is still on this day. Rain it out again to put that off too.',
    es: 'Aún queda {{count}} trabajo este día. Suspéndelo de nuevo para aplazarlo también.',
  },
  leftOnRainedOut_other: {
    en: '{{count}} jobs are still on this day. Rain it out again to put those off too.',
    es: 'Aún quedan {{count}} trabajos este día. Suspéndelo de nuevo para aplazarlos también.',
  },
  rainedOutMessage: {
    en: 'Nothing more is planned on this day.',
    es: 'No se planea nada más para este día.',
  },
  reopen: { en: 'Open it again', es: 'Abrirlo de nuevo' },
});

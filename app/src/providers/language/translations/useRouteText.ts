import { defineText } from '../defineText';

export const useRouteText = defineText('route', {
  today: { en: "Today's route", es: 'Ruta de hoy' },
  dayBefore: { en: 'Day before', es: 'Día anterior' },
  dayAfter: { en: 'Day after', es: 'Día siguiente' },
  stops_one: { en: '{{count}} stop', es: '{{count}} parada' },
  stops_other: { en: '{{count}} stops', es: '{{count}} paradas' },
  driving: { en: '{{time}} driving', es: '{{time}} al volante' },
  working: { en: '{{time}} of work', es: '{{time}} de trabajo' },
  workLeft: { en: '{{time}} of work left', es: 'quedan {{time}} de trabajo' },
  rain: { en: '{{chance}}% chance of rain', es: '{{chance}}% de probabilidad de lluvia' },
  progress: { en: '{{done}} of {{total}} done', es: '{{done}} de {{total}} hechas' },
  map: { en: 'Map of the route', es: 'Mapa de la ruta' },
  nextStop: { en: 'Next stop', es: 'Próxima parada' },
  finishUp: { en: 'Finish up', es: 'Terminar' },
  finished: { en: 'Finished', es: 'Terminadas' },
  allDone: { en: 'All done for today', es: 'Todo listo por hoy' },
  noStops: { en: 'No stops this day', es: 'No hay paradas este día' },
  nothingPlanned: { en: 'Nothing is planned after it yet.', es: 'Aún no hay nada previsto para después.' },
  seeDay: { en: 'See {{day}}', es: 'Ver el {{day}}' },
  mayChange: { en: 'This plan can still change.', es: 'Este plan aún puede cambiar.' },
});

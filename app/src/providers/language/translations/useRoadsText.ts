import { defineText } from '../defineText';

export const useRoadsText = defineText('roads', {
  onRoads: {
    en: 'Driving is timed on the roads, without traffic.',
    es: 'El tiempo al volante se calcula por calles, sin tráfico.',
  },
  offRoad_one: {
    en: "The road map doesn't reach {{count}} place",
    es: 'El mapa de calles no llega a {{count}} lugar',
  },
  offRoad_other: {
    en: "The road map doesn't reach {{count}} places",
    es: 'El mapa de calles no llega a {{count}} lugares',
  },
  offRoadHelp: {
    en: 'Driving there is estimated from distance. Load a map that covers it, or correct its pin, which can move while the yard has no open order.',
    es: 'El tiempo hasta allí se estima por distancia. Carga un mapa que lo cubra, o corrige su marcador, que se puede mover mientras el jardín no tenga un pedido abierto.',
  },
  seeThem: { en: 'See which', es: 'Ver cuáles' },
  off_map: { en: 'Far from any road', es: 'Lejos de toda calle' },
  cut_off: { en: 'No way through', es: 'Sin paso' },
  base: { en: "Mower's base", es: 'Base del jardinero' },

  expected_one: { en: '{{count}} expected', es: '{{count}} previsto' },
  expected_other: { en: '{{count}} expected', es: '{{count}} previstos' },
  dueByDay_one: {
    en: '{{count}} plan visit is due by this day. It is booked, and gets its day and Mower, five days before.',
    es: '{{count}} visita de un plan vence este día. Se reserva, y recibe día y jardinero, cinco días antes.',
  },
  dueByDay_other: {
    en: '{{count}} plan visits are due by this day. They are booked, and get their day and Mower, five days before.',
    es: '{{count}} visitas de planes vencen este día. Se reservan, y reciben día y jardinero, cinco días antes.',
  },
  weeksAhead: { en: 'The next four weeks', es: 'Las próximas cuatro semanas' },
  booked_one: { en: '{{count}} booked', es: '{{count}} reservado' },
  booked_other: { en: '{{count}} booked', es: '{{count}} reservados' },
  hours: { en: 'About {{hours}} of {{available}} hours', es: 'Unas {{hours}} de {{available}} horas' },
  overfull: { en: 'More than the team has', es: 'Más de lo que da el equipo' },
  loadOf: { en: 'How full {{week}} is', es: 'Ocupación de {{week}}' },

  reorder: { en: 'Reorder stops', es: 'Reordenar paradas' },
  inYourOrder: { en: 'Order set by the office', es: 'Orden fijado por la oficina' },
  reorderTitle: { en: 'Order of stops for {{name}}', es: 'Orden de las paradas de {{name}}' },
  reorderHelp: {
    en: 'Replanning keeps these stops in this order, with this Mower on this day. It may put new jobs between them.',
    es: 'Al replanear, estas paradas siguen en este orden, con este jardinero y en este día. Pueden intercalarse trabajos nuevos.',
  },
  othersFirst: {
    en: 'Work under way, or left from an earlier day, stays first.',
    es: 'Lo que está en curso, o quedó de un día anterior, sigue primero.',
  },
  earlier: { en: 'Move {{address}} earlier', es: 'Adelantar {{address}}' },
  later: { en: 'Move {{address}} later', es: 'Atrasar {{address}}' },
  saveOrder: { en: 'Save order', es: 'Guardar orden' },
  release: { en: 'Let planning choose', es: 'Dejarlo a la planeación' },
  reordered: { en: 'Stops reordered', es: 'Paradas reordenadas' },

  youAreNext: { en: 'Your yard is next', es: 'Tu jardín es el siguiente' },
  stopsAhead_one: { en: '{{count}} stop comes before yours', es: 'Hay {{count}} parada antes de la tuya' },
  stopsAhead_other: { en: '{{count}} stops come before yours', es: 'Hay {{count}} paradas antes de la tuya' },
  minutesAway: { en: 'About {{time}} away', es: 'A unos {{time}}' },

  takes: { en: '{{services}}: {{time}}', es: '{{services}}: {{time}}' },
  fromList: { en: 'From the price list', es: 'Según la lista de precios' },
  fromVisits_one: { en: 'Learned from {{count}} visit', es: 'Aprendido de {{count}} visita' },
  fromVisits_other: { en: 'Learned from {{count}} visits', es: 'Aprendido de {{count}} visitas' },
  fromOffice: { en: 'Set by the office', es: 'Fijado por la oficina' },
  minutes: { en: 'Minutes', es: 'Minutos' },
  minutesAt: { en: 'Minutes at {{address}}', es: 'Minutos en {{address}}' },
  minutesToPlan: { en: 'Minutes to plan', es: 'Minutos que se planean' },
  minutesHelp: {
    en: 'Usual visit: {{services}}. Other visits scale to match. Leave it empty to keep learning from Start and Complete.',
    es: 'Visita habitual: {{services}}. Las demás visitas se ajustan en proporción. Déjalo vacío para seguir aprendiendo de cada visita.',
  },
});

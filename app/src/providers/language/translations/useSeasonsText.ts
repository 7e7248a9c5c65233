import { defineText } from '../defineText';

export const useSeasonsText = defineText('seasons', {
  moreChoices: { en: 'Less often, or on a set weekday', es: 'Con menos frecuencia o en un día fijo' },
  weekday: { en: 'Preferred weekday', es: 'Día preferido' },
  anyDay: { en: 'Any day', es: 'Cualquier día' },
  weekdayHint: {
    en: 'Later visits are due on that day. We may come up to two days sooner if it is wet or full.',
    es: 'Las siguientes visitas serán ese día. Podemos ir hasta dos días antes si llueve o está lleno.',
  },
  prefers: { en: 'Preferably on {{weekday}}', es: 'De preferencia el {{weekday}}' },

  pauseHowLong: { en: 'For how long?', es: '¿Por cuánto tiempo?' },
  untilResumed: { en: 'Until I resume', es: 'Hasta que lo reanude' },
  untilDate: { en: 'Until a date', es: 'Hasta una fecha' },
  pickUntil: {
    en: 'Pick the first day for a visit again',
    es: 'Elige el primer día para volver a tener visitas',
  },
  untilEffect: {
    en: 'Visits due before {{day}} are cancelled. Your plan then goes on by itself.',
    es: 'Se cancelan las visitas anteriores al {{day}}. Después, tu plan continúa solo.',
  },
  pausedUntil: {
    en: 'No visit is due before {{day}}. The plan then goes on by itself.',
    es: 'No hay visitas antes del {{day}}. Después, el plan continúa solo.',
  },
  changePause: { en: 'Change how long', es: 'Cambiar la duración' },

  resting: { en: 'Resting', es: 'En descanso' },
  restingTitle: { en: 'Resting until the new season', es: 'En descanso hasta la nueva temporada' },
  willRestTitle: { en: 'The season is ending', es: 'La temporada está terminando' },
  wakes: {
    en: 'The first visit of the new season is due by {{day}}. We remind you two weeks before.',
    es: 'La primera visita de la nueva temporada será a más tardar el {{day}}. Te avisamos dos semanas antes.',
  },
  restsBetween: {
    en: 'Plans rest after {{closes}} and wake from {{opens}}.',
    es: 'Los planes descansan después del {{closes}} y vuelven a partir del {{opens}}.',
  },
  allYear: { en: 'Keep coming all year', es: 'Seguir viniendo todo el año' },
  comesAllYear: { en: 'Visits go on all year.', es: 'Las visitas siguen todo el año.' },

  whenToStart: { en: 'When to start', es: 'Cuándo empezar' },
  startInSeason: { en: 'From {{day}}', es: 'Desde el {{day}}' },
  startNow: { en: 'One visit sooner', es: 'Una visita antes' },
  springTitle: { en: 'The season opens on {{day}}', es: 'La temporada empieza el {{day}}' },
  springMessage: {
    en: 'Sign up now and you get a first date in its opening weeks. We remind you two weeks before, and you can change or stop for free.',
    es: 'Apúntate ahora y tendrás tu primera fecha en las primeras semanas. Te avisamos dos semanas antes, y puedes cambiar o terminar sin cargo.',
  },
  fromOpening: { en: '{{rhythm}}, from {{day}}', es: '{{rhythm}}, desde el {{day}}' },
  springHold: {
    en: 'Nothing is held or charged now. Each visit puts a hold on the card the evening before, and is charged only when it is done.',
    es: 'Ahora no se retiene ni se cobra nada. Cada visita retiene su importe la tarde anterior y solo se cobra al terminar.',
  },
  hasPlan: {
    en: 'This yard already has a plan. Signing up adds a second.',
    es: 'Este jardín ya tiene un plan. Al apuntarte tendrás dos.',
  },
  signUp: { en: 'Sign up', es: 'Apuntarme' },
  signedUp: { en: "You're signed up", es: 'Ya tienes tu plan' },
});

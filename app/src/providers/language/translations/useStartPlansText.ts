import { defineText } from '../defineText';

export const useStartPlansText = defineText('startPlans', {
  title_one: { en: 'Confirm your plan', es: 'Confirma tu plan' },
  title_other: { en: 'Confirm your plans', es: 'Confirma tus planes' },
  nothingBooked: { en: 'Nothing is booked until you do.', es: 'No se reserva nada hasta que lo hagas.' },
  open_one: { en: 'Check and start it', es: 'Revisarlo y empezar' },
  open_other: { en: 'Check and start them', es: 'Revisarlos y empezar' },
  firstBy: { en: 'Next visit by {{day}}', es: 'Próxima visita para el {{day}}' },
  perVisit: { en: '{{amount}} a visit, with any tax', es: '{{amount}} por visita, con impuestos' },
  change: { en: 'Change', es: 'Cambiar' },
  notReady: {
    en: "We can't book this one yet. Open it to see why.",
    es: 'Aún no podemos reservar este. Ábrelo para ver por qué.',
  },
  yourCard: { en: 'Your card', es: 'Tu tarjeta' },
  start_one: { en: 'Start my plan', es: 'Empezar mi plan' },
  start_other: { en: 'Start {{count}} plans', es: 'Empezar {{count}} planes' },
  pickOne: { en: 'Tick a plan to start', es: 'Marca un plan para empezar' },
  started_one: { en: 'Your plan has started', es: 'Tu plan ya empezó' },
  started_other: { en: 'Your plans have started', es: 'Tus planes ya empezaron' },
  noneWaits: { en: 'Nothing is waiting for you', es: 'No tienes nada pendiente' },
  seePlans: { en: 'See my plans', es: 'Ver mis planes' },
});

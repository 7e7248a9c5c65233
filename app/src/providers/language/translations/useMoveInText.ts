import { defineText } from '../defineText';

export const useMoveInText = defineText('moveIn', {
  open: { en: 'See who has started', es: 'Ver quién ya empezó' },
  title: { en: 'Moving in', es: 'Traslado de clientes' },
  subtitle: {
    en: 'An imported plan books nothing until its customer gives a card and a yes.',
    es: 'Un plan importado no reserva nada hasta que su cliente da una tarjeta y su sí.',
  },
  customers: { en: 'With a plan', es: 'Con plan' },
  invited: { en: 'Invited', es: 'Invitados' },
  signedIn: { en: 'Signed in', es: 'Ya entraron' },
  started: { en: 'Started', es: 'Ya empezaron' },
  toInvite_one: { en: '{{count}} has not been invited', es: 'Falta invitar a {{count}}' },
  toInvite_other: { en: '{{count}} have not been invited', es: 'Falta invitar a {{count}}' },
  toInviteHelp: {
    en: 'Each gets an email with their plan, its price and a link to start it. Two reminders follow, three days apart.',
    es: 'Cada uno recibe un correo con su plan, su precio y un enlace para empezarlo. Siguen dos recordatorios, cada tres días.',
  },
  invite: { en: 'Send the invitations', es: 'Enviar las invitaciones' },
  sent_one: { en: '{{count}} invitation is on its way', es: '{{count}} invitación va en camino' },
  sent_other: { en: '{{count}} invitations are on their way', es: '{{count}} invitaciones van en camino' },
  toPhone_one: { en: '{{count}} to phone', es: '{{count}} por llamar' },
  toPhone_other: { en: '{{count}} to phone', es: '{{count}} por llamar' },
  noPhone: { en: 'No phone', es: 'Sin teléfono' },
  'reason.noEmail': { en: 'Has no email', es: 'No tiene correo' },
  'reason.noAnswer': { en: 'No answer to our emails', es: 'No respondió a los correos' },
  'reason.notStarted': { en: 'Signed in, but did not start', es: 'Entró, pero no empezó' },
  due: { en: 'due {{day}}', es: 'para el {{day}}' },
  nobody: { en: 'Nobody to phone', es: 'Nadie a quien llamar' },
  nobodyHelp: {
    en: 'Those with no email show here, and those whom two reminders did not bring.',
    es: 'Aquí aparecen quienes no tienen correo y quienes no respondieron a dos recordatorios.',
  },
});

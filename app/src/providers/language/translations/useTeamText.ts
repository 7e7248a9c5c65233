import { defineText } from '../defineText';

export const useTeamText = defineText('team', {
  title: { en: 'Team', es: 'Equipo' },
  invite: { en: 'Invite a Mower', es: 'Invitar a un jardinero' },
  empty: { en: 'No Mowers yet', es: 'Aún no hay jardineros' },
  emptyMessage: {
    en: 'Invite your first Mower, and jobs will be planned for them at once.',
    es: 'Invita a tu primer jardinero y se le planearán trabajos de inmediato.',
  },
  pick: {
    en: 'Pick a Mower to see their days, base and time off',
    es: 'Elige un jardinero para ver sus días, su base y su tiempo libre',
  },
  aMower: { en: 'Mower', es: 'Jardinero' },
  'status.invited': { en: 'Invited', es: 'Invitado' },
  'status.active': { en: 'Active', es: 'Activo' },
  'status.deactivated': { en: 'Deactivated', es: 'Desactivado' },
  offToday: { en: 'Off today', es: 'Libre hoy' },
  jobs_one: { en: '{{count}} job to do', es: '{{count}} trabajo pendiente' },
  jobs_other: { en: '{{count}} jobs to do', es: '{{count}} trabajos pendientes' },
  everyDay: { en: 'Every day', es: 'Todos los días' },

  name: { en: 'Name', es: 'Nombre' },
  email: { en: 'Email', es: 'Correo' },
  emailHint: {
    en: 'They sign in with a code sent to this address.',
    es: 'Inicia sesión con un código enviado a este correo.',
  },
  newEmailHint: {
    en: 'Changing it signs them out, and sends an invitation to the new address.',
    es: 'Si lo cambias, se cierra su sesión y se envía una invitación al nuevo correo.',
  },
  phone: { en: 'Phone (optional)', es: 'Teléfono (opcional)' },
  language: { en: 'Language', es: 'Idioma' },
  sendInvitation: { en: 'Send invitation', es: 'Enviar invitación' },
  sendAgain: { en: 'Send invitation again', es: 'Reenviar invitación' },
  invited: { en: 'Invitation sent to {{email}}', es: 'Invitación enviada a {{email}}' },
  onBoard: { en: 'See on the board', es: 'Ver en el tablero' },

  work: { en: 'Work and pay', es: 'Trabajo y pago' },
  editTitle: { en: 'Edit Mower', es: 'Editar jardinero' },
  weekdays: { en: 'Working days', es: 'Días de trabajo' },
  hours: { en: 'Hours a day', es: 'Horas al día' },
  hoursHint: { en: 'Driving included.', es: 'Incluye el tiempo al volante.' },
  share: { en: 'Pay share (%)', es: 'Parte del pago (%)' },
  shareHint: {
    en: "Of each job's price before tax. Tips are all theirs.",
    es: 'Del precio de cada trabajo antes de impuestos. Las propinas son suyas por completo.',
  },
  pay: { en: 'Pay', es: 'Pago' },
  payOf: { en: '{{percent}} of each job', es: '{{percent}} de cada trabajo' },

  base: { en: 'Base', es: 'Base' },
  baseOf: { en: "{{name}}'s base", es: 'Base de {{name}}' },
  setBase: { en: 'Set the base', es: 'Fijar la base' },
  changeBase: { en: 'Change the base', es: 'Cambiar la base' },
  noBase: { en: 'No base yet', es: 'Aún sin base' },
  noBaseMessage: {
    en: 'Routes are shorter when we know where the day starts and ends.',
    es: 'Las rutas son más cortas si sabemos dónde empieza y termina el día.',
  },
  baseHint: {
    en: 'Where the day starts and ends. Tap the map, or drag the pin.',
    es: 'Donde empieza y termina el día. Toca el mapa o arrastra el marcador.',
  },
  byAddress: { en: 'Find it by address', es: 'Buscar por dirección' },
  street: { en: 'Street address', es: 'Calle y número' },
  city: { en: 'City', es: 'Ciudad' },
  state: { en: 'State', es: 'Estado' },
  zip: { en: 'ZIP code', es: 'Código postal' },
  find: { en: 'Find on the map', es: 'Buscar en el mapa' },
  notFound: {
    en: "We couldn't find that address. Tap the map instead.",
    es: 'No encontramos esa dirección. Toca el mapa.',
  },

  timeOff: { en: 'Time off', es: 'Tiempo libre' },
  noTimeOff: { en: 'None coming up.', es: 'Nada por ahora.' },
  addTimeOff: { en: 'Add time off', es: 'Agregar tiempo libre' },
  removeTimeOff: { en: 'Remove time off: {{days}}', es: 'Quitar tiempo libre: {{days}}' },
  timeOffFor: { en: 'Time off for {{name}}', es: 'Tiempo libre de {{name}}' },
  pickDays: {
    en: 'Pick a day, or a first and a last day.',
    es: 'Elige un día, o el primero y el último.',
  },
  noDaysYet: { en: 'No days picked yet', es: 'Aún no eliges días' },
  timeOffEffect: {
    en: 'Their unstarted jobs on those days go to other Mowers or days. A customer whose promised day changes is told.',
    es: 'Sus trabajos sin empezar de esos días pasan a otros jardineros o días. Se avisa al cliente si cambia el día prometido.',
  },
  timeOffSaved: {
    en: 'Time off saved. Jobs are being replanned',
    es: 'Tiempo libre guardado. Se están replaneando los trabajos',
  },

  deactivate: { en: 'Deactivate', es: 'Desactivar' },
  deactivateTitle: { en: 'Deactivate {{name}}?', es: '¿Desactivar a {{name}}?' },
  deactivateMessage: {
    en: 'They are signed out at once, and their unstarted jobs go to the rest of the team. You can reactivate them later.',
    es: 'Su sesión se cierra de inmediato y sus trabajos sin empezar pasan al resto del equipo. Puedes reactivar su cuenta después.',
  },
  deactivatedMessage: {
    en: "They can't sign in, and get no jobs.",
    es: 'No puede iniciar sesión ni recibe trabajos.',
  },
  reactivate: { en: 'Reactivate', es: 'Reactivar' },
});

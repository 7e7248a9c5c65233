import { defineText } from '../defineText';

export const useAccountText = defineText('account', {
  title: { en: 'Account', es: 'Cuenta' },
  yards: { en: 'Yards', es: 'Jardines' },
  cards: { en: 'Payment methods', es: 'Métodos de pago' },
  plans: { en: 'Repeat plans', es: 'Planes' },
  notifications: { en: 'Notifications', es: 'Notificaciones' },
  notificationsHint: {
    en: 'Email and push. Codes, payment problems and visits we can’t make always reach you.',
    es: 'Por correo y en el teléfono. Siempre llegan los códigos, los problemas de pago y las visitas que no podemos hacer.',
  },
  pushChannel: { en: 'Orders and replies', es: 'Pedidos y respuestas' },
  language: { en: 'Language', es: 'Idioma' },
  'language.system': { en: 'Automatic', es: 'Automático' },
  'language.en': { en: 'English', es: 'English' },
  'language.es': { en: 'Español', es: 'Español' },
  signOut: { en: 'Sign out', es: 'Cerrar sesión' },
  unsentPhotos_one: { en: "{{count}} photo hasn't been sent", es: 'Falta enviar {{count}} foto' },
  unsentPhotos_other: { en: "{{count}} photos haven't been sent", es: 'Falta enviar {{count}} fotos' },
  unsentJobs_one: {
    en: "Your work on {{count}} job hasn't been sent",
    es: 'Falta enviar lo de {{count}} trabajo',
  },
  unsentJobs_other: {
    en: "Your work on {{count}} jobs hasn't been sent",
    es: 'Falta enviar lo de {{count}} trabajos',
  },
  unsentWorkWhy: {
    en: 'Signing out deletes unsent stops, notes and photos from this device.',
    es: 'Al cerrar sesión, las paradas, notas y fotos sin enviar se borran de este dispositivo.',
  },

  profileTitle: { en: 'Your details', es: 'Tus datos' },
  phone: { en: 'Phone (optional)', es: 'Teléfono (opcional)' },
  phoneHint: {
    en: 'Your Mower sees it only until the job is done.',
    es: 'Tu jardinero solo lo ve hasta terminar el trabajo.',
  },
  saved: { en: 'Saved', es: 'Guardado' },

  confirmTitle: { en: 'Confirm your email', es: 'Confirma tu correo' },
  confirmWhy: {
    en: 'It keeps your account yours if you forget your password.',
    es: 'Así tu cuenta sigue siendo tuya si olvidas la contraseña.',
  },
  confirmIntro: { en: "We'll email six digits to {{email}}.", es: 'Enviaremos seis dígitos a {{email}}.' },
  codeSent: {
    en: 'We sent a code to {{email}}. It works for ten minutes.',
    es: 'Enviamos un código a {{email}}. Sirve por diez minutos.',
  },
  confirm: { en: 'Confirm email', es: 'Confirmar correo' },
  confirmed: { en: 'Your email is confirmed', es: 'Tu correo está confirmado' },
  wrongAddress: { en: "That isn't my address", es: 'Ese no es mi correo' },

  changeEmail: { en: 'Change email', es: 'Cambiar correo' },
  changeEmailIntro: {
    en: 'You now sign in as {{email}}. A change signs your other devices out.',
    es: 'Ahora entras como {{email}}. Al cambiarlo se cierra la sesión en tus otros dispositivos.',
  },
  newEmail: { en: 'New email', es: 'Nuevo correo' },
  needsPassword: {
    en: 'Choose a password first. Changing your email asks for it.',
    es: 'Primero elige una contraseña. Se pide para cambiar el correo.',
  },

  changePassword: { en: 'Change password', es: 'Cambiar contraseña' },
  choosePassword: { en: 'Choose a password', es: 'Elegir una contraseña' },
  passwordIntro: {
    en: 'Your other devices will be signed out.',
    es: 'Se cerrará la sesión en tus otros dispositivos.',
  },
  currentPassword: { en: 'Current password', es: 'Contraseña actual' },
  forgot: { en: 'Forgot it? Email me a code', es: '¿La olvidaste? Recibe un código' },
  passwordSaved: { en: 'Your password is saved', es: 'Tu contraseña quedó guardada' },

  deleteTitle: { en: 'Delete account', es: 'Eliminar cuenta' },
  deleteIntro: {
    en: 'This happens at once and cannot be undone.',
    es: 'Es inmediato y no se puede deshacer.',
  },
  erasedHeading: { en: 'What is erased', es: 'Qué se borra' },
  'erased.customer': {
    en: 'Your name, email, phone, addresses, gate notes, messages, photos, plans, saved cards and devices.',
    es: 'Tu nombre, correo, teléfono, direcciones, notas de acceso, mensajes, fotos, planes, tarjetas y dispositivos.',
  },
  'erased.staff': { en: 'Your name, email, phone and sign-in.', es: 'Tu nombre, correo, teléfono y acceso.' },
  keptHeading: { en: 'What is kept', es: 'Qué se conserva' },
  'kept.customer': {
    en: "Each order's dates, amounts, tax and state, for our accounts. None of it names you.",
    es: 'Las fechas, los importes, el impuesto y el estado de EE. UU. de cada pedido, para nuestra contabilidad. Nada de eso te identifica.',
  },
  'kept.staff': {
    en: "The company's records of the work you did, without your name.",
    es: 'Los registros de la empresa sobre tu trabajo, sin tu nombre.',
  },
  deleteMine: { en: 'Delete my account', es: 'Eliminar mi cuenta' },
  deleteQuestion: { en: 'Delete your account for good?', es: '¿Eliminar tu cuenta para siempre?' },
  deleteForGood: { en: 'Delete for good', es: 'Eliminar para siempre' },
  keepAccount: { en: 'Keep my account', es: 'Conservar mi cuenta' },
  seeOrders: { en: 'See your orders', es: 'Ver tus pedidos' },
  deleted: { en: 'Your account is deleted', es: 'Tu cuenta fue eliminada' },
});

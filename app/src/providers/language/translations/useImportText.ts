import { defineText } from '../defineText';

export const useImportText = defineText('import', {
  title: { en: 'Import customers', es: 'Importar clientes' },
  startTitle: { en: 'Bring your spreadsheet over', es: 'Trae tu hoja de cálculo' },
  startMessage: {
    en: 'Save it as CSV, one yard to a row. You will see how each row was read before anything is saved.',
    es: 'Guárdala como CSV, con un jardín por fila. Verás cómo se leyó cada fila antes de guardar nada.',
  },
  choose: { en: 'Choose a CSV file', es: 'Elegir un archivo CSV' },
  chooseAnother: { en: 'Choose another file', es: 'Elegir otro archivo' },
  notPicked: {
    en: "That file couldn't be opened. Choose it again.",
    es: 'No se pudo abrir ese archivo. Elígelo de nuevo.',
  },
  columnsNeeded: { en: 'Columns it needs', es: 'Columnas necesarias' },
  columnsNeededList: {
    en: 'name, address, city, state, zip, size',
    es: 'nombre, dirección, ciudad, estado, código postal, tamaño',
  },
  columnsOptional: { en: 'Columns it may have', es: 'Columnas opcionales' },
  columnsOptionalList: {
    en: 'email, phone, notes, services, frequency, next date, price',
    es: 'correo, teléfono, notas, servicios, frecuencia, próxima fecha, precio',
  },
  safeTwice: {
    en: 'Importing a file twice is safe: what is already here is left as it is.',
    es: 'Puedes importar un archivo dos veces: lo que ya existe se queda igual.',
  },
  unreadTitle: { en: "Some letters couldn't be read", es: 'No se pudieron leer algunas letras' },
  unreadMessage: {
    en: 'Excel on Windows saves accents in its own way. Read the file that way, then check the names.',
    es: 'Excel en Windows guarda los acentos a su manera. Lee el archivo así y revisa los nombres.',
  },
  readAsWindows: { en: 'Read as Windows text', es: 'Leer como texto de Windows' },
  'count.customers': { en: 'Customers', es: 'Clientes' },
  'count.yards': { en: 'Yards', es: 'Jardines' },
  'count.plans': { en: 'Repeat plans', es: 'Planes' },
  'count.alreadyHere': { en: 'Already here', es: 'Ya existen' },
  errors_one: { en: '{{count}} row is left out', es: 'Se omite {{count}} fila' },
  errors_other: { en: '{{count}} rows are left out', es: 'Se omiten {{count}} filas' },
  errorsHelp: {
    en: 'Mend the file and import it again, now or later. No row is added twice.',
    es: 'Corrige el archivo e impórtalo de nuevo, ahora o después. Ninguna fila se agrega dos veces.',
  },
  notes_one: { en: '{{count}} note', es: '{{count}} nota' },
  notes_other: { en: '{{count}} notes', es: '{{count}} notas' },
  row: { en: 'Row {{row}}', es: 'Fila {{row}}' },
  rows: { en: 'How the rows were read', es: 'Cómo se leyeron las filas' },
  everyWeeks_one: { en: 'Weekly', es: 'Cada semana' },
  everyWeeks_other: { en: 'Every {{count}} weeks', es: 'Cada {{count}} semanas' },
  next: { en: 'next {{day}}', es: 'próxima: {{day}}' },
  invite_one: {
    en: 'Email an invitation to {{count}} customer',
    es: 'Enviar una invitación a {{count}} cliente',
  },
  invite_other: {
    en: 'Email invitations to {{count}} customers',
    es: 'Enviar invitaciones a {{count}} clientes',
  },
  inviteHelp: { en: 'Without this, nobody is sent anything.', es: 'Sin esto, no se le envía nada a nadie.' },
  run_one: { en: 'Import {{count}} row', es: 'Importar {{count}} fila' },
  run_other: { en: 'Import {{count}} rows', es: 'Importar {{count}} filas' },
  sendInvitations: { en: 'Send the invitations', es: 'Enviar las invitaciones' },
  nothingNew: { en: 'This file has nothing new to add', es: 'Este archivo no trae nada nuevo' },
  progress: {
    en: 'Saved {{saved}} of {{count}} rows. Keep this page open.',
    es: 'Guardadas {{saved}} de {{count}} filas. No cierres esta página.',
  },
  stopped: {
    en: 'Stopped after {{saved}} of {{count}} rows',
    es: 'Se detuvo tras {{saved}} de {{count}} filas',
  },
  doneTitle: { en: 'Your customers are in', es: 'Tus clientes ya están aquí' },
  donePins: {
    en: "Pins are being found for their yards. Any that can't be found will be listed under Customers for you to place.",
    es: 'Estamos ubicando sus jardines. Los que no encontremos aparecerán en Clientes para que los ubiques.',
  },
  donePlans: {
    en: "Each plan waits for a card and the customer's yes.",
    es: 'Cada plan espera una tarjeta y el sí del cliente.',
  },
  doneInvited_one: { en: '{{count}} invitation is on its way.', es: '{{count}} invitación va en camino.' },
  doneInvited_other: {
    en: '{{count}} invitations are on their way.',
    es: '{{count}} invitaciones van en camino.',
  },
  seeCustomers: { en: 'See customers', es: 'Ver clientes' },
});

import { defineText } from '../defineText';

export const useBooksText = defineText('books', {
  title: { en: 'Books and exports', es: 'Contabilidad y exportaciones' },
  subtitle: {
    en: 'Files for your bookkeeper, and all your data',
    es: 'Archivos para tu contador, y todos tus datos',
  },
  transactions: { en: 'Transactions', es: 'Transacciones' },
  transactionsMeaning: {
    en: 'A row for every charge, tip, refund, write-off and dispute, with its tax, ZIP and processor ID.',
    es: 'Una fila por cobro, propina, reembolso, condonación y disputa, con su impuesto, código postal e ID del procesador.',
  },
  journal: { en: 'Daily journal', es: 'Diario contable' },
  journalMeaning: {
    en: "A balanced entry for each day, in QuickBooks' layout. It has not been tried with a QuickBooks account, so import one day first.",
    es: 'Un asiento cuadrado por día, en el formato de QuickBooks. No se ha probado con una cuenta de QuickBooks, así que importa primero un solo día.',
  },
  everything: { en: 'Everything', es: 'Todo' },
  orders: { en: 'All orders', es: 'Todos los pedidos' },
  ordersMeaning: {
    en: 'Every order since the first, with its yard, services and money.',
    es: 'Cada pedido desde el primero, con su jardín, servicios e importes.',
  },
  customers: { en: 'Customers, yards and plans', es: 'Clientes, jardines y planes' },
  customersMeaning: {
    en: 'A file that Import reads back.',
    es: 'Un archivo que Importar puede volver a leer.',
  },

  accounts: { en: "The journal's accounts", es: 'Cuentas del diario' },
  editAccounts: { en: 'Edit the account names', es: 'Editar los nombres de las cuentas' },
  accountsHint: {
    en: 'Type each name as your chart of accounts has it. A subaccount is Parent:Subaccount.',
    es: 'Escribe cada nombre como en tu catálogo de cuentas. Una subcuenta es Principal:Subcuenta.',
  },
  'account.processor': { en: 'Card payments', es: 'Pagos con tarjeta' },
  'account.sales': { en: 'Sales', es: 'Ventas' },
  'account.tax': { en: 'Sales tax owed', es: 'Impuesto por pagar' },
  'account.tips': { en: 'Tips owed', es: 'Propinas por pagar' },
  'account.refunds': { en: 'Refunds', es: 'Reembolsos' },
  'account.disputes': { en: 'Lost disputes', es: 'Disputas perdidas' },

  payTitle: { en: 'Pay periods', es: 'Periodos de pago' },
  earlier: { en: 'Earlier period', es: 'Periodo anterior' },
  later: { en: 'Later period', es: 'Periodo siguiente' },
  toPay: { en: 'Still to pay', es: 'Por pagar' },
  statements_one: { en: '{{count}} statement', es: '{{count}} estado de pago' },
  statements_other: { en: '{{count}} statements', es: '{{count}} estados de pago' },
  markedPaid: { en: 'Marked as paid', es: 'Marcado como pagado' },
  allStatements: { en: 'Download all as CSV', es: 'Descargar todo en CSV' },
  statementOf: { en: "{{name}}'s statement", es: 'el estado de pago de {{name}}' },
  noPay: { en: 'Nobody worked in these dates', es: 'Nadie trabajó en estas fechas' },
  noPayHint: {
    en: 'A statement shows once a Mower completes a job.',
    es: 'Un estado de pago aparece cuando un jardinero completa un trabajo.',
  },
  notOver: {
    en: "This period isn't over, so its statements can still change.",
    es: 'Este periodo no ha terminado, así que sus estados de pago aún pueden cambiar.',
  },
  jobs: { en: 'Jobs', es: 'Trabajos' },
  hours: { en: 'Hours worked', es: 'Horas trabajadas' },
  hoursNote: {
    en: 'Hours run from Start to Complete, with the drive between jobs. They are not a time clock.',
    es: 'Las horas van de Empezar a Completar, con el traslado entre trabajos. No son un reloj checador.',
  },
  carriedOver: { en: 'From earlier periods', es: 'De periodos anteriores' },
  total: { en: 'Total', es: 'Total' },
  paidOn: { en: 'Paid {{day}}', es: 'Pagado el {{day}}' },
  markPaid: { en: 'Mark as paid', es: 'Marcar como pagado' },
  markPaidFor: { en: 'Mark as paid: {{name}}', es: 'Marcar como pagado: {{name}}' },
  markPaidTitle: { en: 'Have you paid {{name}} {{amount}}?', es: '¿Ya pagaste {{amount}} a {{name}}?' },
  markPaidMessage: {
    en: 'This sends no money. The statement is then closed for good, and any later change goes on the next.',
    es: 'Esto no envía dinero. El estado de pago queda cerrado, y cualquier cambio posterior va en el siguiente.',
  },
});

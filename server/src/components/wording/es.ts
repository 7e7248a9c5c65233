import { esPlans } from './esPlans.ts';
import type { en } from './en.ts';

export const es: typeof en = {
  mail: {
    greeting: 'Hola, {{name}}:',
    greetingUnnamed: 'Hola:',
    callUs: '¿Preguntas? Llama al {{phone}}.',
    yard: 'Jardín: {{street}}',
    order: 'Pedido {{number}}: {{services}}',
    yourMower: 'Tu jardinero',
  },
  open: {
    order: 'Ver tu pedido',
    orders: 'Ver tus pedidos',
    pay: 'Elegir una tarjeta',
    plan: 'Ver tu plan',
    ticket: 'Leer y responder',
    receipt: 'Abrir tu recibo',
    signIn: 'Iniciar sesión',
    answer: 'Responder sí o no',
    job: 'Abrir el trabajo',
    quote: 'Ver tu cotización',
    changeOrCancel: 'Cambiar la fecha o cancelar',
  },
  code: {
    subject: 'Tu código es {{code}}',
    intro: 'Escribe este código para continuar. Sirve una sola vez, durante diez minutos.',
    ignore: 'No lo compartas: nunca te lo pediremos. Si no pediste un código, ignora este correo.',
  },
  orderScheduled: {
    subject: 'Programado: listo a más tardar el {{serviceBy}}',
    body: 'El pedido {{number}} está reservado. Retuvimos {{total}} en tu tarjeta y solo cobraremos al terminar el trabajo. Si la retención fuera a vencer antes, la liberamos y hacemos otra la tarde anterior a la visita.',
    undatedSubject: 'El pedido {{number}} está reservado, pero para después de tu fecha',
    undated:
      'El pedido {{number}} está reservado, pero nadie puede ir para tu fecha. {{when}} Retuvimos {{total}} en tu tarjeta y solo cobraremos al terminar el trabajo.',
  },
  paymentFailed: {
    subject: 'Tarjeta rechazada, elige otra tarjeta',
    subject_phone: 'Tu tarjeta fue rechazada: ¿tienes otra que podamos usar?',
    unansweredSubject: 'Tu pago no se realizó, inténtalo de nuevo',
    unansweredSubject_phone: 'Tu pago no se realizó: ¿lo intentamos de nuevo?',
    body: 'No pudimos retener {{total}} para el pedido {{number}}, así que aún no está reservado. No se cobró nada.',
  },
  holdDeclined: {
    subject: 'Tarjeta rechazada: paga antes del {{payBy}} para conservar tu visita',
    body: 'No pudimos retener {{total}} en tu {{card}} para el pedido {{number}}. Paga con cualquier tarjeta antes del {{payBy}} para conservar tu lugar. No se cobra nada hasta terminar el trabajo.',
    body_phone:
      'No pudimos retener {{total}} en tu {{card}} para el pedido {{number}}. ¿Tienes otra tarjeta? La necesitamos antes del {{payBy}} para conservar tu lugar.',
    tooLateSubject: 'Tarjeta rechazada: no podemos ir hasta que se pague',
    tooLate:
      'No pudimos retener {{total}} en tu {{card}}, así que el pedido {{number}} no tiene día. Paga con cualquier tarjeta y le buscaremos uno. No se cobra nada hasta terminar el trabajo.',
    tooLate_phone:
      'No pudimos retener {{total}} en tu {{card}}, así que el pedido {{number}} no tiene día. ¿Tienes otra tarjeta? Con ella le buscaremos uno.',
    card: '{{brand}} terminada en {{last4}}',
    planWaits: 'Tu plan queda en pausa hasta entonces.',
  },
  orderDateChanged: {
    subject: 'Nueva fecha: listo a más tardar el {{serviceBy}}',
    body: 'El pedido {{number}} ahora estará listo a más tardar el {{serviceBy}}.',
    undatedSubject: 'El pedido {{number}} tiene nueva fecha, que quizá no cumplamos',
    undated: 'Cambiamos la fecha del pedido {{number}}, pero no podemos prometerla. {{when}}',
  },
  dayAnnounced: {
    subject: 'Vamos el {{day}}',
    body: 'Deja el portón sin llave, mantén a las mascotas adentro y recoge lo que haya en el césped.',
  },
  visitLate: {
    subject: 'No podemos ir a más tardar el {{serviceBy}}',
    body: 'Lo sentimos: nadie puede hacer el pedido {{number}} a más tardar el {{serviceBy}}. {{when}} Puedes cambiar la fecha o cancelar sin cargo.',
    body_phone:
      'Lo sentimos: nadie puede hacer el pedido {{number}} a más tardar el {{serviceBy}}. {{when}} ¿Prefieres esperar, cambiar la fecha o cancelar sin cargo?',
  },
  undated: {
    day: 'El primer día que podemos ir es el {{day}}.',
    noDay: 'Aún no tenemos día y te avisaremos en cuanto lo haya.',
    seeOrder:
      'Tienes las notificaciones desactivadas: consulta en tu pedido el nuevo día, que puede volver a cambiar.',
    awaitsCard: 'Le daremos día en cuanto se acepte una tarjeta.',
  },
  dayMissed: {
    subject: 'No llegamos el {{day}}',
    body: 'Sentimos no haber llegado al pedido {{number}}. Iremos cuanto antes. También puedes cambiar la fecha o cancelar sin cargo.',
    body_phone:
      'Sentimos no haber llegado al pedido {{number}}. Iremos cuanto antes. ¿Prefieres cambiar la fecha o cancelar sin cargo?',
  },
  onMyWay: {
    subject: '{{mower}} va en camino',
    minutes: '{{mower}} está a unos {{minutes}} minutos.',
    body: 'Abre el portón y mete a las mascotas, por favor.',
  },
  orderStarted: {
    subject: '{{mower}} empezó en tu jardín',
    body: 'El pedido {{number}} está en curso. Te avisaremos cuando esté listo.',
  },
  weatherDelay: {
    subject: 'Reprogramado por el clima: listo a más tardar el {{serviceBy}}',
    body: 'El clima nos impidió hacer el pedido {{number}}. Iremos cuanto antes, a más tardar el {{serviceBy}}. No se cobró nada.',
    undatedSubject: 'Reprogramado por el clima',
    undated: 'El clima nos impidió hacer el pedido {{number}}. {{when}} No se cobró nada.',
  },
  noAccess: {
    subject: 'Reprogramado: no pudimos entrar a tu jardín',
    locked_gate: 'El portón tenía llave. Déjalo abierto o agrega el código a tus notas de acceso.',
    locked_gate_phone: 'El portón tenía llave. ¿Puedes dejarlo abierto o darnos el código?',
    loose_dog: 'Había un perro suelto. Mantenlo adentro en nuestra próxima visita.',
    other: 'Abre tu pedido para ver qué nos lo impidió.',
    other_phone: 'Algo le impidió entrar a nuestro jardinero.',
    body: '{{cause}} Volveremos a más tardar el {{serviceBy}}. No se cobró nada.',
    undatedSubject: 'Reprogramado: no pudimos entrar a tu jardín',
    undated: '{{cause}} {{when}} No se cobró nada.',
  },
  priceAsked: {
    subject: '¿Aceptas {{proposed}} por tu jardín?',
    overgrown: 'Tu césped está muy crecido',
    larger_lawn: 'Tu césped es más grande que el tamaño reservado',
    body: '{{finding}}, así que el pedido {{number}} costaría {{proposed}} en vez de {{total}}. Si no aceptas, no pagas más de {{total}}.',
  },
  priceAgreed: {
    subject: 'El pedido {{number}} ahora cuesta {{total}}',
    body: 'Gracias por aceptar. Retuvimos {{total}} en tu tarjeta y liberamos cualquier retención anterior. Solo cobramos cuando el trabajo está hecho.',
  },
  priceNotHeld: {
    subject: 'El pedido {{number}} se queda en {{total}}',
    body: 'No pudimos retener {{proposed}} en tu tarjeta, así que el trabajo queda como lo reservaste.',
  },
  priceAnswered: {
    yesSubject: 'Pedido {{number}}: el cliente dijo que sí',
    yes: 'Adelante con el trabajo extra. El total ahora es {{total}}.',
    noSubject: 'El pedido {{number}} queda como se reservó',
    no: 'El precio se queda en {{total}}. Haz el trabajo como se reservó o déjalo para la oficina.',
  },
  leftForOffice: {
    subject: 'Reprogramado: tu jardín necesita más trabajo del reservado',
    body: 'Nuestra oficina te contactará por el pedido {{number}}. Volveremos a más tardar el {{serviceBy}}. No se cobró nada.',
    undatedSubject: 'Reprogramado: tu jardín necesita más trabajo del reservado',
    undated: 'Nuestra oficina te contactará por el pedido {{number}}. {{when}} No se cobró nada.',
  },
  redoBooked: {
    subject: 'Programado: una visita de repaso gratis, a más tardar el {{serviceBy}}',
    body: 'Volveremos para dejarlo bien. El pedido {{number}} no te cuesta nada y no se usa tu tarjeta.',
    undatedSubject: 'El pedido {{number}} está reservado: una visita de repaso gratis',
    undated: 'Volveremos para dejarlo bien, sin costo. {{when}}',
    cancelled: 'Era una visita de repaso gratis, así que nunca se usó tu tarjeta.',
  },
  quoteOffered: {
    subject: 'Tu cotización: {{price}}',
    plusTax: '{{amount}} más impuestos',
    body: 'Podemos hacer esto por {{price}}: “{{description}}”. Abre tu cotización para elegir una fecha o rechazarla. Es válida hasta el {{goodThrough}}.',
    body_phone:
      'Podemos hacer esto por {{price}}: “{{description}}”. ¿Lo reservamos? La cotización {{number}} es válida hasta el {{goodThrough}}.',
  },
  quoteReminder: {
    subject: 'Tu cotización vence pronto',
    body: 'Nuestra cotización de {{price}} por “{{description}}” es válida hasta el {{goodThrough}}. Ábrela para elegir una fecha o rechazarla.',
    body_phone:
      'Nuestra cotización de {{price}} por “{{description}}” es válida hasta el {{goodThrough}}. ¿Lo reservamos?',
  },
  quoteWithdrawn: {
    subject: 'No podemos ofrecer el trabajo de la cotización {{number}}',
    body: 'Lo sentimos. No se reservó ni se cobró nada.',
  },
  orderCancelled: {
    subject: 'El pedido {{number}} está cancelado',
    body: 'No se te cobrará. La retención en tu tarjeta puede tardar unos días en desaparecer.',
  },
  visitTooNear: {
    subject: 'El pedido {{number}} está cancelado',
    body: 'Otra visita de tu plan queda ahora a tres días o menos de esta, así que no necesitas las dos. No se te cobrará por ella, y tu plan continúa.',
  },
  orderCompleted: {
    subject: 'Tu jardín está listo',
    body: '{{mower}} completó el pedido {{number}}. Échale un vistazo y cuéntanos qué te pareció.',
    body_phone: '{{mower}} completó el pedido {{number}}. ¿Qué te pareció?',
    partlyDone:
      '{{mower}} completó el pedido {{number}}, pero no pudo hacer: {{undone}}. Solo pagas lo que se hizo.',
    nothingDoneSubject: 'No pudimos hacer tu jardín',
    nothingDone: '{{mower}} no pudo hacer nada del pedido {{number}}, así que no se te cobrará.',
  },
  paymentDue: {
    subject: 'Pago pendiente: {{amount}}',
    body: 'El pedido {{number}} está listo, pero tu tarjeta fue rechazada. Paga con cualquier tarjeta antes de volver a reservar.',
    body_phone:
      'El pedido {{number}} está listo, pero tu tarjeta fue rechazada. ¿Tienes otra con la que podamos cobrar?',
  },
  refundIssued: {
    subject: 'Te reembolsamos {{amount}}',
    body: 'El reembolso del pedido {{number}} vuelve a tu tarjeta. Puede tardar unos días en aparecer.',
  },
  dailySummary: {
    subject: 'El resumen de hoy de tus jardines',
    body: 'Esto es lo que se hizo y lo que viene. Los recibos están con tus pedidos. Lo que necesita tu respuesta llega de inmediato en su propio correo.',
    yard: '{{street}}, pedido {{number}}',
    order: 'Pedido {{number}}',
  },
  rainOut: {
    subject: 'Reprogramado por el clima: el {{day}} se suspende por lluvia',
    body: 'Iremos cuanto antes. No se cobró nada.',
    order: 'El pedido {{number}} estará listo a más tardar el {{serviceBy}}.',
    undated: 'El pedido {{number}} tiene que esperar. {{when}}',
    note: 'De nuestra oficina: “{{note}}”',
  },
  ...esPlans,
  ticketReply: {
    subject: 'Respondimos a tu mensaje',
    about: 'Asunto: {{subject}}',
    body: '{{agent}}, de nuestro equipo, te respondió.',
  },
  emailChanged: {
    subject: 'Se cambió el correo de tu cuenta',
    body: 'Tu cuenta de {{company}} ahora tiene otro correo, y ya no escribiremos a este. Si no lo pediste, comunícate con nosotros de inmediato.',
  },
  cardsNotSaving: {
    subject: 'No se están guardando las tarjetas de los clientes',
    body: 'Braintree no pudo probar las últimas tres tarjetas. La red de tarjetas está caída o la cuenta de Braintree está mal configurada. Consulta al soporte de Braintree; el código está en el registro del servidor.',
  },
  invitation: {
    subject: 'Te invitamos a {{company}}',
    homeowner:
      'Tu cuenta está lista. Reserva el cuidado de tu jardín, sigue cada visita y paga desde tu teléfono.',
    mower: 'Tu cuenta de jardinero está lista, con tus trabajos y la ruta de cada día.',
    agent: 'Tu cuenta de oficina está lista.',
    how: 'Inicia sesión con este correo. Te enviaremos un código y luego elegirás una contraseña.',
  },
  receipt: {
    subject: 'Tu recibo del pedido {{number}}',
    body: 'Pagaste {{paid}}. Gracias.',
    title: 'Recibo',
    heading: 'Pedido {{number}}, completado el {{day}}',
    notDone: 'No se hizo, sin cargo',
    notTaxed: 'sin impuesto',
    subtotal: 'Subtotal',
    tax: 'Impuesto ({{rate}}%)',
    total: 'Total',
    charged: 'Cobrado a {{brand}} terminada en {{last4}}',
    tip: 'Propina, con {{brand}} terminada en {{last4}}',
    refund: 'Reembolsado el {{day}}',
    refundPending: 'Reembolso en camino',
    chargePending: 'Cobro en proceso',
    writtenOff: 'Condonado',
    due: 'Pago pendiente',
    paid: 'Pagaste',
  },
  deletionPage: {
    title: 'Elimina tu cuenta',
    intro: 'Puedes eliminar tu cuenta de {{company}} aquí, sin la app, o en la app desde Cuenta.',
    erasedHeading: 'Qué se borra',
    erased:
      'Tu nombre, correo, teléfono, direcciones, notas de acceso, mensajes, fotos, planes, tarjetas guardadas y dispositivos. Es inmediato y no se puede deshacer.',
    keptHeading: 'Qué se conserva',
    kept: 'Las fechas, los importes, el impuesto y el estado de EE. UU. de cada pedido, para nuestra contabilidad. Nada de eso te identifica.',
    blocked:
      'Una cuenta con un pedido abierto no se puede eliminar hasta que ese pedido termine o se cancele.',
    signIn: 'Primero te pediremos iniciar sesión, con tu contraseña o con un código por correo.',
    action: 'Continuar para eliminarla',
    otherLanguage: 'English',
  },
};

/** What a customer is told of her repeat plans. */
export const esPlans = {
  planPriceRise: {
    subject: 'Tu plan necesita que aceptes un nuevo precio',
    body: 'Cada visita pasaría de {{total}} a {{proposed}}. Hasta que respondas, tus visitas siguen a {{total}}. Abre tu plan para aceptar, cambiarlo o terminarlo.',
    body_phone:
      'Cada visita pasaría de {{total}} a {{proposed}}. Hasta que respondas, tus visitas siguen a {{total}}. ¿Aceptas {{proposed}}?',
  },
  planPriceReminder: {
    subject: 'Recordatorio: responde sobre el nuevo precio de tu plan',
    body: 'Aún falta que aceptes {{proposed}} por visita. Por ahora tus visitas siguen a {{total}}. Abre tu plan para aceptar, cambiarlo o terminarlo.',
    body_phone:
      'Aún falta que aceptes {{proposed}} por visita. Por ahora tus visitas siguen a {{total}}. ¿Aceptas {{proposed}}?',
  },
  planPriceAgreed: {
    subject: 'Tu plan ya tiene su nuevo precio',
    body: 'Anotamos que aceptas {{total}} por visita. Las visitas ya reservadas mantienen su precio. Si no es lo que dijiste, avísanos.',
  },
  planPaymentDue: {
    subject: 'Tu plan espera un pago',
    body: 'No podemos reservar tu próxima visita mientras haya otra sin pagar. Págala y el plan continuará.',
    body_phone:
      'No podemos reservar tu próxima visita mientras haya otra sin pagar. ¿Puedes pagarla ahora para que el plan continúe?',
  },
  planPaused: {
    subject: 'Pusimos tu plan en pausa',
    body: 'No se reservan visitas ni se cobra nada hasta que lo reanudes.',
    until: 'No hay visitas antes del {{day}}. Después, tu plan continúa solo.',
  },
  planSignedUp: {
    subject: 'Ya tienes tu plan para la nueva temporada',
    body: 'Tu primera visita será a más tardar el {{day}}, a {{total}} por visita. No se retiene ni se cobra nada hasta entonces, y te lo recordaremos dos semanas antes.',
  },
  planWaking: {
    subject: 'Se acerca tu primera visita de la temporada',
    body: 'Tu primera visita será a más tardar el {{day}}, a {{total}} por visita.',
    rise: 'Te pedimos que aceptes {{proposed}}. Mientras no respondas, pagas {{total}}.',
    card: 'Tu tarjeta habrá vencido para entonces, así que elige otra.',
    card_phone: 'Tu tarjeta habrá vencido para entonces. ¿Tienes otra?',
    change: 'Para cambiar o terminar tu plan, ábrelo. No hay ningún cargo.',
    change_phone: '¿Quieres cambiar o terminar tu plan? No hay ningún cargo.',
  },
  planEnded: {
    subject: 'Tu plan terminó',
    body: 'Se cancelaron las visitas que no habían empezado, sin ningún cargo. Puedes volver a reservar cuando quieras.',
  },
  planRestarted: {
    subject: 'Tu plan se reanudó',
    body: 'Ya podemos ofrecer tu plan de nuevo, así que las visitas siguen a {{total}} cada una. Abre tu plan para ver las fechas, pausarlo o terminarlo.',
    body_phone:
      'Ya podemos ofrecer tu plan de nuevo, así que las visitas siguen a {{total}} cada una. ¿Sigues queriéndolo?',
  },
  planCardDeclined: {
    subject: 'Tu plan está en pausa: tarjeta rechazada',
    body: 'No pudimos hacer la retención de tu próxima visita. Elige otra tarjeta y el plan continuará.',
    body_phone:
      'No pudimos hacer la retención de tu próxima visita. ¿Tienes otra tarjeta para que el plan continúe?',
  },
  planUnavailable: {
    subject: 'Tu plan está en pausa',
    body: 'Por ahora no podemos ofrecer uno de sus servicios en esa dirección. Se reanudará cuando podamos. Abre tu plan para cambiarlo.',
    body_phone: 'Por ahora no podemos ofrecer uno de sus servicios en esa dirección. ¿Quieres cambiarlo?',
  },
  confirmPlan: {
    subject: 'Confirma tu {{plan}}',
    subjectSeveral: 'Confirma tus {{plans}} planes de jardinería',
    reminder: 'Recordatorio: {{subject}}',
    weekly: 'plan semanal de {{services}}',
    everyFewWeeks: 'plan de {{services}} cada {{weeks}} semanas',
    next: 'próxima visita para el {{day}}',
    body: '{{company}} ahora reserva las visitas y cobra en línea. No se reserva nada hasta que confirmes.',
    line: 'Tu {{plan}}.',
    how: 'El precio es por visita, con impuestos, y se cobra después del trabajo. Entra con el código que te enviaremos, agrega una tarjeta y listo.',
    open: 'Confirmar mi plan',
    openSeveral: 'Confirmar mis planes',
  },
};

import { defineText } from '../defineText';

export const useOwnersText = defineText('owners', {
  ownersOnly: { en: 'For owners only', es: 'Solo para dueños' },
  ownersOnlyMessage: {
    en: 'Ask an owner to do this, or to make you an owner under Team.',
    es: 'Pide a un dueño que lo haga, o que te haga dueño en Equipo.',
  },
  readOnly: { en: 'Only an owner can change these.', es: 'Solo un dueño puede cambiar esto.' },

  title: { en: 'Office staff', es: 'Personal de oficina' },
  whatOwnersDo: {
    en: 'Only owners change prices, tax, pay and the team, see pay and profit, and export.',
    es: 'Solo los dueños cambian precios, impuestos, pagos y equipo, ven pagos y ganancias, y exportan.',
  },
  owner: { en: 'Owner', es: 'Dueño' },
  you: { en: '{{name}} (you)', es: '{{name}} (tú)' },
  invite: { en: 'Invite an agent', es: 'Invitar a un agente' },
  deactivateMessage: {
    en: "They are signed out everywhere, and can't sign in until you reactivate them.",
    es: 'Se cierra su sesión en todas partes, y no podrá entrar hasta que lo reactives.',
  },
  stepDownTitle: { en: 'Stop being an owner?', es: '¿Dejar de ser dueño?' },
  stepDownMessage: {
    en: 'Only another owner can make you one again.',
    es: 'Solo otro dueño podrá volver a hacerte dueño.',
  },
  stepDown: { en: 'Stop being an owner', es: 'Dejar de ser dueño' },
  onlyOwner: {
    en: 'The company needs an owner. Make another agent one first.',
    es: 'La empresa necesita un dueño. Primero haz dueño a otro agente.',
  },

  refundLimit: { en: 'Refund limit', es: 'Límite de reembolso' },
  editLimit: { en: 'Edit the refund limit', es: 'Editar el límite de reembolso' },
  noLimit: {
    en: 'Any agent can refund any amount.',
    es: 'Cualquier agente puede reembolsar cualquier importe.',
  },
  limitIs: {
    en: 'Only an owner can refund more than {{amount}} of one order.',
    es: 'Solo un dueño puede reembolsar más de {{amount}} de un pedido.',
  },
  limitLabel: { en: 'Most that an agent may refund', es: 'Máximo que un agente puede reembolsar' },
  limitHint: {
    en: "One order's refunds count together. Leave it empty for no limit.",
    es: 'Los reembolsos de un pedido se suman. Déjalo vacío si no hay límite.',
  },
  leftUnderLimit: {
    en: 'You can refund {{amount}} of this one.',
    es: 'De este puedes reembolsar {{amount}}.',
  },

  logo: { en: 'Logo', es: 'Logotipo' },
  logoHint: {
    en: 'A PNG, JPEG or WebP picture. It shows in the app, in mail and on receipts.',
    es: 'Una imagen PNG, JPEG o WebP. Aparece en la app, los correos y los recibos.',
  },
  addLogo: { en: 'Add a logo', es: 'Agregar logotipo' },
  changeLogo: { en: 'Change the logo', es: 'Cambiar el logotipo' },
  removeLogo: { en: 'Remove the logo', es: 'Quitar el logotipo' },
  findYard: { en: 'Find one of {{count}} yards', es: 'Busca entre {{count}} jardines' },
});

import { defineText } from '../defineText';

export const useNavigationText = defineText('navigation', {
  'tab.Welcome': { en: 'Welcome', es: 'Inicio' },
  'tab.Book': { en: 'Book', es: 'Reservar' },
  'tab.Orders': { en: 'Orders', es: 'Pedidos' },
  'tab.Support': { en: 'Support', es: 'Ayuda' },
  'tab.Account': { en: 'Account', es: 'Cuenta' },
  'tab.Jobs': { en: 'My jobs', es: 'Trabajos' },
  'tab.Route': { en: 'Route', es: 'Ruta' },
  'tab.Earnings': { en: 'Earnings', es: 'Ingresos' },
  'tab.Inbox': { en: 'Inbox', es: 'Bandeja' },
  'tab.Attention': { en: 'Needs attention', es: 'Por atender' },
  'tab.Board': { en: 'Board', es: 'Tablero' },
  'tab.Customers': { en: 'Customers', es: 'Clientes' },
  'tab.Team': { en: 'Team', es: 'Equipo' },
  'tab.Prices': { en: 'Prices and area', es: 'Precios y zona' },
  'tab.Reports': { en: 'Reports', es: 'Informes' },
  'tab.ToPhone': { en: 'To phone', es: 'Por llamar' },
  'tab.Audit': { en: 'Audit trail', es: 'Auditoría' },
  attentionShort: { en: 'Attention', es: 'Atender' },
  sections: { en: 'Sections', es: 'Secciones' },
  menu: { en: 'Menu', es: 'Menú' },
});

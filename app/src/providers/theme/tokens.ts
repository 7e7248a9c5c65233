const light = {
  background: '#F7F8F3',
  surface: '#FFFFFF',
  /** Behind maps, tracks and placeholders. */
  sunken: '#E9EEE3',
  text: '#16211A',
  muted: '#55635A',
  divider: '#DDE3D8',
  border: '#77857B',
  primary: '#1F6B3A',
  primaryTint: '#E6F2E7',
  onPrimary: '#FFFFFF',
  info: '#1D4F91',
  infoTint: '#E3EEFB',
  warning: '#7A4B00',
  warningTint: '#FDF1D3',
  danger: '#A32A1E',
  dangerTint: '#FCE6E3',
  mutedTint: '#E9EEE3',
  /** The sidebar, the demo bar and toasts. */
  forest: '#13301E',
  onForest: '#EEF3EE',
  forestSelected: '#1F6B3A',
  scrim: 'rgba(15, 21, 17, 0.55)',
  grass: '#74B86B',
  grassDark: '#5FA55A',
  sun: '#F2C96B',
  /** For routes and charts. Text in `onPrimary` is legible on each. */
  series: ['#1F6B3A', '#1D4F91', '#7A4B00', '#7B3294', '#A32A1E', '#0B6670'],
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0F1511',
  surface: '#18211B',
  sunken: '#222D25',
  text: '#EEF3EE',
  muted: '#A5B3A8',
  divider: '#2A362E',
  border: '#77857B',
  primary: '#7FD192',
  primaryTint: '#1C3524',
  onPrimary: '#0F1511',
  info: '#9CC3F5',
  infoTint: '#16283F',
  warning: '#F2C96B',
  warningTint: '#3A2E10',
  danger: '#F5A59B',
  dangerTint: '#3F1B17',
  mutedTint: '#222D25',
  forest: '#14281B',
  onForest: '#EEF3EE',
  forestSelected: '#1F6B3A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  grass: '#3F7D45',
  grassDark: '#346B3B',
  sun: '#F2C96B',
  series: ['#7FD192', '#9CC3F5', '#F2C96B', '#D5A8E8', '#F5A59B', '#7AD3DB'],
};

export const palettes = { light, dark };

/** A status colour. Each has a tint to use as its background. */
export type Tone = 'muted' | 'primary' | 'info' | 'warning' | 'danger';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { small: 8, card: 14, pill: 999 };
export const touchTarget = 48;
export const sidebarWidth = 244;

export const contentWidths = { form: 480, column: 640, wide: 1200, full: undefined };

import { cardsArea } from './services/cards/area.ts';
import { dispatchArea } from './services/dispatch/area.ts';
import { forecastArea } from './services/dispatch/forecast/area.ts';
import { httpArea } from './services/http/area.ts';
import { ordersArea } from './services/orders/area.ts';
import { processorArea } from './services/orders/processorArea.ts';
import { plansArea } from './services/plans/area.ts';
import { pricingArea } from './services/pricing/area.ts';
import { yardsArea } from './services/yards/area.ts';
import { photosArea } from './services/orders/photos/area.ts';
import { reportsArea } from './services/reports/area.ts';
import { accountArea } from './services/account/area.ts';
import { authArea } from './services/auth/area.ts';
import { officeArea } from './services/office/area.ts';
import { supportArea } from './services/support/area.ts';
import { notificationsArea } from './services/notifications/area.ts';
import type { Area } from './types/area.ts';

/** Everything that the server offers, but for the demo's own calls. */
export const areas: Area[] = [
  httpArea,
  notificationsArea,
  supportArea,
  authArea,
  accountArea,
  pricingArea,
  yardsArea,
  cardsArea,
  ordersArea,
  forecastArea,
  dispatchArea,
  processorArea,
  plansArea,
  photosArea,
  officeArea,
  reportsArea,
];

import { accountArea } from './services/account/area.ts';
import { authArea } from './services/auth/area.ts';
import { cardsArea } from './services/cards/area.ts';
import { catalogArea } from './services/catalog/area.ts';
import { companyArea } from './services/company/area.ts';
import { dispatchArea } from './services/dispatch/area.ts';
import { forecastArea } from './services/dispatch/forecast/area.ts';
import { roadsArea } from './services/dispatch/roads/area.ts';
import { timesArea } from './services/dispatch/times/area.ts';
import { httpArea } from './services/http/area.ts';
import { importsArea } from './services/imports/area.ts';
import { notificationsArea } from './services/notifications/area.ts';
import { officeArea } from './services/office/area.ts';
import { ordersArea } from './services/orders/area.ts';
import { photosArea } from './services/photos/area.ts';
import { plansArea } from './services/plans/area.ts';
import { quotesArea } from './services/quotes/area.ts';
import { rateLimitsArea } from './services/rateLimits/area.ts';
import { receiptsArea } from './services/receipts/area.ts';
import { reconciliationArea } from './services/reconciliation/area.ts';
import { reportsArea } from './services/reports/area.ts';
import { supportArea } from './services/support/area.ts';
import { webhooksArea } from './services/webhooks/area.ts';
import { yardsArea } from './services/yards/area.ts';
import type { Area } from './types/area.ts';

/** Everything that the server offers, but for the demo's own calls. */
export const areas: Area[] = [
  httpArea,
  rateLimitsArea,
  notificationsArea,
  receiptsArea,
  supportArea,
  authArea,
  accountArea,
  companyArea,
  catalogArea,
  yardsArea,
  cardsArea,
  ordersArea,
  forecastArea,
  timesArea,
  dispatchArea,
  roadsArea,
  reconciliationArea,
  webhooksArea,
  plansArea,
  quotesArea,
  photosArea,
  officeArea,
  importsArea,
  reportsArea,
];

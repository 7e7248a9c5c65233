import type { z } from 'zod';
import { accountRoutes } from './account.ts';
import { agentsRoutes } from './agents.ts';
import { authRoutes } from './auth.ts';
import { booksRoutes } from './books.ts';
import { brandRoutes } from './brand.ts';
import { cardsRoutes } from './cards.ts';
import { demoRoutes } from './demo.ts';
import { dispatchRoutes } from './dispatch.ts';
import { importsRoutes } from './imports.ts';
import { notificationsRoutes } from './notifications.ts';
import { officeRoutes } from './office.ts';
import { orderActionsRoutes } from './orderActions.ts';
import { ordersRoutes } from './orders.ts';
import { plansRoutes } from './plans.ts';
import { priceChangesRoutes } from './priceChanges.ts';
import { pricingRoutes } from './pricing.ts';
import { quotesRoutes } from './quotes.ts';
import { reportsRoutes } from './reports.ts';
import { roadsRoutes } from './roads.ts';
import { seasonsRoutes } from './seasons.ts';
import { servicesRoutes } from './services.ts';
import { supportRoutes } from './support.ts';
import { systemRoutes } from './system.ts';
import { teamRoutes } from './team.ts';
import { yardsRoutes } from './yards.ts';

/** Every route under `/api`. The app imports only the types below, which keeps these schemas out of its bundle. */
export const routes = {
  ...accountRoutes,
  ...agentsRoutes,
  ...authRoutes,
  ...booksRoutes,
  ...brandRoutes,
  ...cardsRoutes,
  ...demoRoutes,
  ...dispatchRoutes,
  ...importsRoutes,
  ...notificationsRoutes,
  ...officeRoutes,
  ...orderActionsRoutes,
  ...ordersRoutes,
  ...plansRoutes,
  ...pricingRoutes,
  ...priceChangesRoutes,
  ...quotesRoutes,
  ...reportsRoutes,
  ...seasonsRoutes,
  ...servicesRoutes,
  ...roadsRoutes,
  ...supportRoutes,
  ...systemRoutes,
  ...teamRoutes,
  ...yardsRoutes,
};

type Table = typeof routes;
export type RouteKey = keyof Table;
export type ReadKey = Extract<RouteKey, `GET ${string}`>;
export type WriteKey = Exclude<RouteKey, ReadKey>;

type Part = 'params' | 'query' | 'body';

/** A part of a request as a client writes it. */
export type Sent<Key extends RouteKey, Name extends Part> = {
  [K in RouteKey]: Table[K] extends Record<Name, infer Schema> ? z.input<Schema> : undefined;
}[Key];

/** A part of a request as its handler gets it. */
export type Parsed<Key extends RouteKey, Name extends Part> =
  Table[Key] extends Record<Name, infer Schema> ? z.output<Schema> : unknown;

export type FileRouteKey = { [K in RouteKey]: Table[K] extends { takesFile: true } ? K : never }[RouteKey];

type Replies<Key extends RouteKey> = Table[Key]['replies'];

/** Whatever a route may answer with success. */
export type AnyReply<Key extends RouteKey> = [keyof Replies<Key>] extends [never]
  ? unknown
  : z.output<Replies<Key>[keyof Replies<Key>]>;

/** A route's usual reply: the 200 where it has several. */
export type Reply<Key extends RouteKey> = {
  [K in RouteKey]: Replies<K> extends { 200: infer Schema } ? z.output<Schema> : AnyReply<K>;
}[Key];

import { addDays, dayAt, instantOf } from '@lawn/domain/services/days';
import { isCardExpired } from '@lawn/domain/services/paymentRules';
import {
  menuFor,
  quote,
  totalsOf,
  withinAgreed,
  type AgreedPrice,
  type Quote,
} from '@lawn/domain/services/pricing';
import { isOfferedOn } from '@lawn/domain/services/serviceMonths';
import { nameOf } from '@lawn/domain/services/serviceNames';
import { earliestDay, isInWindow, serviceWindow } from '@lawn/domain/services/serviceWindow';
import type { Day } from '@lawn/domain/types/fields';
import { minimumCode, type ServiceCode } from '@lawn/domain/types/price';
import type { Catalog } from '@lawn/domain/types/service';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { paymentMethods, type PaymentMethodRow } from '../../types/tables/cards.ts';
import { orders, type OrderRow } from '../../types/tables/orders.ts';
import { servicePrices } from '../../types/tables/pricing.ts';
import { yards, type YardRow } from '../../types/tables/yards.ts';
import { catalogWith, checkKnown } from '../catalog/readCatalog.ts';
import { yardRate } from '../catalog/yardRate.ts';
import { found } from '../http/failures.ts';
import { prepared } from '../sql/prepared.ts';
import { columnsOf, jsonListOf, jsonOf } from '../sql/sqlJson.ts';
import { declinedAtYard, type Declined } from './declinedAtYard.ts';
import {
  cardExpired,
  needsQuote,
  notServed,
  outOfSeason,
  outsideWindow,
  paymentIsDue,
  priceMismatch,
  serviceUnavailable,
  yardNotPlaced,
} from './failures.ts';

type Card = Pick<PaymentMethodRow, 'id' | 'processorToken' | 'expMonth' | 'expYear' | 'isDefault'>;
type UnpaidOrder = Pick<
  OrderRow,
  'id' | 'status' | 'yardId' | 'serviceByDate' | 'services' | 'paymentDueCents'
>;

/** All that decides whether a yard can be booked, and at what price. */
export type BookingFacts = {
  yard: Pick<
    YardRow,
    | 'id'
    | 'ownerId'
    | 'line1'
    | 'line2'
    | 'city'
    | 'region'
    | 'postalCode'
    | 'timeZone'
    | 'sizeTier'
    | 'ownPrices'
    | 'setPrices'
    | 'largerThanSqFt'
  >;
  rateBasisPoints: number | null;
  /** With the prices of this yard's size alone. */
  catalog: Catalog;
  card: Card | null;
  /** The customer's orders that wait for a hold or have payment due. */
  unpaid: UnpaidOrder[];
  declined: Declined;
};

const selectBookingFacts = prepared('select_booking_facts', (db) =>
  db
    .select({
      yard: columnsOf(
        yards,
        'id',
        'ownerId',
        'line1',
        'line2',
        'city',
        'region',
        'postalCode',
        'timeZone',
        'sizeTier',
        'ownPrices',
        'setPrices',
        'largerThanSqFt',
      ),
      rateBasisPoints: yardRate,
      card: columnsOf(paymentMethods, 'id', 'processorToken', 'expMonth', 'expYear', 'isDefault'),
      catalog: catalogWith(eq(servicePrices.sizeTier, yards.sizeTier)),
      declined: declinedAtYard,
      unpaid: jsonListOf(
        jsonOf<UnpaidOrder>(
          columnsOf(orders, 'id', 'status', 'yardId', 'serviceByDate', 'services', 'paymentDueCents'),
        ),
        {
          from: orders,
          where: sql`${orders.customerId} = ${yards.ownerId} and (${orders.status} = 'pending_payment' or ${orders.paymentDueCents} > 0)`,
          orderBy: orders.createdAt,
        },
      ),
    })
    .from(yards)
    .leftJoin(
      paymentMethods,
      and(
        eq(paymentMethods.id, sql.placeholder('cardId')),
        eq(paymentMethods.userId, yards.ownerId),
        isNull(paymentMethods.removedAt),
      ),
    )
    .where(
      and(
        eq(yards.id, sql.placeholder('yardId')),
        eq(yards.ownerId, sql.placeholder('customerId')),
        isNull(yards.deletedAt),
      ),
    ),
);

export const readBookingFacts = async (
  db: Queryable,
  of: { customerId: string; yardId: string; cardId: string | null },
): Promise<BookingFacts> => found((await selectBookingFacts(db, of))[0]);

function quoteIfOffered({ yard, rateBasisPoints, catalog }: BookingFacts, services: ServiceCode[]) {
  const priced = rateBasisPoints === null ? null : quote(menuFor(yard, catalog), services, rateBasisPoints);
  return priced?.services.length === services.length ? priced : null;
}

export const totalIfOffered = (facts: BookingFacts, services: ServiceCode[]) =>
  quoteIfOffered(facts, services)?.totalCents ?? null;

function whyNotOffered({ yard, catalog }: BookingFacts, services: ServiceCode[]) {
  const { items, byQuote } = menuFor(yard, catalog);
  const onMenu = [...items.map(({ service }) => service), ...byQuote].map(({ code }) => code);
  return services.every((code) => onMenu.includes(code)) ? needsQuote() : serviceUnavailable();
}

function siteOf({ yard, rateBasisPoints }: BookingFacts) {
  if (rateBasisPoints === null) throw notServed();
  const { line1, line2, city, region, postalCode, sizeTier } = yard;
  return { rateBasisPoints, sizeTier, region, address: { line1, line2, city, region, postalCode } };
}

/**
 * What an order keeps from the day that it is booked, or the reason why these services cannot be.
 * A plan's visit costs no more than was agreed.
 */
export function termsFor(facts: BookingFacts, services: ServiceCode[], agreed?: AgreedPrice) {
  checkKnown(facts.catalog, services, 'services');
  const site = siteOf(facts);
  const priced = quoteIfOffered(facts, services);
  if (!priced) throw whyNotOffered(facts, services);
  return { ...site, ...(agreed ? withinAgreed(priced, agreed, site.rateBasisPoints) : priced) };
}

/** Work with lines of its own, which the menu has no say in. */
export type Work = Pick<Quote, 'lines' | 'workMinutes'>;

export function termsOfWork(facts: BookingFacts, { lines, workMinutes }: Work) {
  const site = siteOf(facts);
  const services = lines.map(({ serviceCode }) => serviceCode).filter((code) => code !== minimumCode);
  return { ...site, services, lines, workMinutes, ...totalsOf(lines, site.rateBasisPoints) };
}

/** Those of the services that are not offered in the month of that service-by date. */
export const outOfSeasonOn = ({ catalog }: BookingFacts, services: ServiceCode[], serviceByDate: Day) =>
  catalog.services.filter(
    (service) => services.includes(service.code) && !isOfferedOn(service, serviceByDate),
  );

export function checkInSeason(facts: BookingFacts, services: ServiceCode[], serviceByDate: Day) {
  const [service] = outOfSeasonOn(facts, services, serviceByDate);
  if (service) throw outOfSeason(nameOf(service));
}

export function timeZoneOf({ yard }: BookingFacts) {
  if (!yard.timeZone) throw yardNotPlaced();
  return yard.timeZone;
}

export function usableCard(card: Card | null | undefined, timeZone: string, now: Date) {
  const chosen = found(card ?? undefined);
  if (isCardExpired(chosen, dayAt(now, timeZone))) throw cardExpired();
  return chosen;
}

export async function findUsableCard(db: Queryable, order: OrderRow, cardId: string, now: Date) {
  const [card] = await db
    .select()
    .from(paymentMethods)
    .where(
      and(
        eq(paymentMethods.id, cardId),
        eq(paymentMethods.userId, order.customerId),
        isNull(paymentMethods.removedAt),
      ),
    );
  return usableCard(card, order.timeZone, now);
}

export const orderWithPaymentDue = ({ unpaid }: BookingFacts) =>
  unpaid.find((order) => order.paymentDueCents > 0);

export function checkNothingIsDue(facts: BookingFacts) {
  const owing = orderWithPaymentDue(facts);
  if (owing) throw paymentIsDue(owing.id);
}

export function checkTotal(expectedTotalCents: number, totalCents: number) {
  if (expectedTotalCents !== totalCents) throw priceMismatch(totalCents);
}

export const endOfDay = (day: Day, timeZone: string) => instantOf(addDays(day, 1), timeZone);

/** An order's dates for a service-by date that someone chose, which must lie in the window. */
export function datesFor(
  serviceByDate: Day,
  order: Pick<OrderRow, 'timeZone' | 'planId'>,
  now: Date,
  leadDays?: number,
) {
  const window = serviceWindow(now, order.timeZone, order.planId ? undefined : leadDays);
  if (!isInWindow(serviceByDate, window)) throw outsideWindow(window);
  return {
    serviceByDate,
    earliestDate: earliestDay(serviceByDate, window.today, order.planId !== null),
    overdueAt: endOfDay(serviceByDate, order.timeZone),
  };
}

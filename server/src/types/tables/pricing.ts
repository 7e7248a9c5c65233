import { sizeTierSchema } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { cents, oneOf } from './columns.ts';

export const basisPoints = () => numeric({ precision: 7, scale: 2, mode: 'number' });

/** One row at most, and none until the office saves its details. */
export const company = pgTable(
  'company',
  {
    only: boolean().primaryKey().default(true),
    name: text().notNull(),
    phone: text(),
    timeZone: text().notNull(),
    workingWeekdays: integer().array().notNull(),
  },
  (t) => [check('company_is_one_row', sql`${t.only}`)],
);

export const servicePrices = pgTable(
  'service_prices',
  {
    serviceCode: text().notNull(),
    sizeTier: text(oneOf(sizeTierSchema)).notNull(),
    priceCents: cents().notNull(),
    active: boolean().notNull(),
    minutes: integer().notNull(),
  },
  (t) => [primaryKey({ columns: [t.serviceCode, t.sizeTier] })],
);

export const taxRates = pgTable(
  'tax_rates',
  {
    region: text().notNull(),
    /** Empty for the whole state. */
    postalCode: text().notNull().default(''),
    rateBasisPoints: basisPoints().notNull(),
  },
  (t) => [primaryKey({ columns: [t.region, t.postalCode] })],
);

/** With no rows, every ZIP that has a tax rate is served. */
export const servedZips = pgTable('served_zips', { postalCode: text().primaryKey() });

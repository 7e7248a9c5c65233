import { sizeTierSchema } from '@lawn/domain/types/price';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './auth.ts';
import { cents, instant, oneOf } from './columns.ts';
import { yards } from './yards.ts';

/** The yards and bases whose road times are kept. They go by coordinates, so a moved pin has no stale times. */
export const roadPlaces = pgTable(
  'road_places',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The customer or Mower with whose account it is erased. */
    ownerId: userRef().notNull(),
    isBase: boolean().notNull(),
    problem: text().$type<'off_map' | 'cut_off'>(),
    /** When it last had a job, a plan or a Mower, to within a day. */
    wantedAt: instant().notNull(),
    dueAt: instant().notNull(),
  },
  (t) => [
    unique('road_places_by_point').on(t.lat, t.lng),
    index().on(t.ownerId),
    index().on(t.dueAt),
    index('road_places_with_problem')
      .on(t.id)
      .where(sql`${t.problem} is not null`),
  ],
);

const placeRef = () =>
  integer()
    .notNull()
    .references(() => roadPlaces.id, { onDelete: 'cascade' });

/** One way between two places: near neighbours, a yard and a base, or two stops that follow each other on a route. */
export const roadLegs = pgTable(
  'road_legs',
  {
    fromId: placeRef(),
    toId: placeRef(),
    /** Null until fetched, and where there is no way through. */
    seconds: integer(),
    /** An encoded polyline, fetched only for the legs of a route. Empty where there is no way through. */
    line: text(),
    lineDueAt: instant(),
    fetchedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.fromId, t.toId] }),
    index().on(t.toId),
    index()
      .on(t.lineDueAt)
      .where(sql`${t.lineDueAt} is not null`),
  ],
);

/** One row at most: when the routes are next looked through for places and legs to fetch. */
export const roadReview = pgTable(
  'road_review',
  { only: boolean().primaryKey().default(true), dueAt: instant().notNull() },
  (t) => [check('road_review_is_one_row', sql`${t.only}`)],
);

/** How long each yard takes, and what its usual visit brings in. A factor is a multiple of the price list's minutes. */
export const yardTimes = pgTable(
  'yard_times',
  {
    yardId: uuid()
      .primaryKey()
      .references(() => yards.id),
    /** The size whose listed minutes the factors multiply. They say nothing of an order of another size. */
    sizeTier: text(oneOf(sizeTierSchema)).notNull(),
    learnedFactor: doublePrecision(),
    timedVisitCount: integer().notNull().default(0),
    officeFactor: doublePrecision(),

    // The usual visit. All are null until one has been done.
    services: text().array(),
    listedMinutes: integer(),
    takingsCents: cents(),
    addedDriveMinutes: doublePrecision(),
    visitedAt: instant(),

    /** When all this is next worked out from the yard's visits. */
    dueAt: instant(),
  },
  (t) => [
    index()
      .on(t.dueAt)
      .where(sql`${t.dueAt} is not null`),
  ],
);

import { z } from 'zod';
import { addressInputSchema, addressSchema, pointSchema, regionSchema } from './address.ts';
import { blankable, idSchema, instantSchema, listOf, text, weekdaysSchema } from './fields.ts';
import {
  mostServices,
  priceCentsSchema,
  priceLineSchema,
  serviceCodeSchema,
  setPriceSchema,
  sizeTierSchema,
} from './price.ts';
import { lawnSqFtSchema } from './service.ts';
import { problem } from './wording.ts';

export const yardSchema = addressSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** Whether the state is the ZIP's, or an agent has vouched for it. Null until an older yard has been checked. */
  zipCheck: z.enum(['agrees', 'differs', 'overruled']).nullable(),
  /** The pin and its time zone are null only for an imported yard that is not yet placed. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string().nullable(),
  sizeTier: sizeTierSchema,
  /** The size that the office has confirmed, below which the customer cannot go. */
  confirmedSizeTier: sizeTierSchema.nullable(),
  gateNotes: z.string(),
  hasDog: z.boolean(),
  avoidWeekdays: z.array(z.int()),
  /** Null where the address is not served. */
  rateBasisPoints: z.number().nullable(),
  /** Prices that the office set for this yard alone. */
  ownPrices: z.array(priceLineSchema),
  setPrices: z.array(z.object({ services: z.array(serviceCodeSchema), priceCents: priceCentsSchema })),
  /** The lawn was said to be larger than this, which its tier alone does not tell. */
  largerThanSqFt: z.int().nullable(),
  deletedAt: instantSchema.nullable(),
});
export type Yard = z.infer<typeof yardSchema>;

export const yardInputSchema = addressInputSchema.extend({
  /** Left out, it is the ZIP's state. */
  region: regionSchema.optional(),
  /** An agent's word that the state is right though the ZIP is another's, since a few ZIPs cross a line. */
  overruleState: z.boolean().optional(),
  ...pointSchema.shape,
  sizeTier: sizeTierSchema,
  gateNotes: blankable(text(300))
    .transform((notes) => notes ?? '')
    .optional(),
  largerThanSqFt: lawnSqFtSchema.nullable().optional(),
  hasDog: z.boolean().optional(),
  avoidWeekdays: weekdaysSchema
    .refine(
      (weekdays) => weekdays.length < 7,
      problem({ en: 'Leave at least one day for us to come', es: 'Deja al menos un día para que vayamos' }),
    )
    .optional(),
});
export type YardInput = z.infer<typeof yardInputSchema>;

export const yardChangeSchema = yardInputSchema.partial();
export type YardChange = z.infer<typeof yardChangeSchema>;

/** While an order is open, a yard cannot move or be deleted. */
export const yardUseSchema = z.object({ hasOpenOrder: z.boolean() });

export const ownPricesSchema = z.object({
  ownPrices: listOf(mostServices, z.array(priceLineSchema)).refine(
    (lines) => new Set(lines.map((line) => line.serviceCode)).size === lines.length,
    problem({ en: 'Give each service one price', es: 'Pon un solo precio a cada servicio' }),
  ),
});

/** Cents by service. Null goes back to the list price. */
export const ownPricesChangeSchema = z.partialRecord(serviceCodeSchema, priceCentsSchema.nullable());
export type OwnPricesChange = z.infer<typeof ownPricesChangeSchema>;

/** Null takes the set's own price away. */
export const setPriceChangeSchema = z.union([
  z.object({ services: setPriceSchema.shape.services, priceCents: z.null() }),
  setPriceSchema,
]);
export type SetPriceChange = z.infer<typeof setPriceChangeSchema>;

/** The pin is null for an address that was not found. */
export const geocodedSchema = z.object({ pin: pointSchema.nullable() });
export type Geocoded = z.infer<typeof geocodedSchema>;

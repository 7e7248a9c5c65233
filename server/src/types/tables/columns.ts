import { customType, date, integer, timestamp } from 'drizzle-orm/pg-core';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const day = () => date({ mode: 'string' });
export const cents = () => integer();
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A zod enum's options in the shape that a text column takes. */
export const oneOf = <T extends string>(schema: { options: T[] }) => ({
  enum: schema.options as [T, ...T[]],
});

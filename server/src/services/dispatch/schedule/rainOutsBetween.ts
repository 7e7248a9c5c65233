import type { Day } from '@lawn/domain/types/fields';
import { between } from 'drizzle-orm';
import type { Queryable } from '../../../types/database.ts';
import { rainedOutDays } from '../../../types/tables/dispatch.ts';

export async function rainOutsBetween(db: Queryable, first: Day, last: Day) {
  const rows = await db
    .select()
    .from(rainedOutDays)
    .where(between(rainedOutDays.day, first, last));
  return new Set(rows.map(({ day }) => day));
}

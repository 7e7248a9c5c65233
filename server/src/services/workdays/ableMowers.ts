import type { ServiceCode } from '@lawn/domain/types/price';
import { sql, type SQLWrapper } from 'drizzle-orm';

/** A condition on `mowers`: this one can do every one of these services. */
export const canDoAll = (codes: SQLWrapper | ServiceCode[]) => sql`not exists (
  select from services
  where services.code = any(${Array.isArray(codes) ? sql.param(codes) : codes}::text[])
    and mowers.user_id <> all(services.mower_ids)
)`;

/** To select beside `orders`: the Mowers who can do all of its services. Null where anyone can, as is usual. */
export const ableMowerIds = sql<string[] | null>`case
  when orders.services && array(select code from services where mower_ids is not null)
  then to_json(array(select mowers.user_id from mowers where ${canDoAll(sql`orders.services`)}))
end`;

export const isAble = (mowerId: string, job: { ableMowerIds: string[] | null }) =>
  job.ableMowerIds?.includes(mowerId) ?? true;

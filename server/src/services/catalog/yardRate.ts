import { sql } from 'drizzle-orm';

/** A yard's tax rate, to select beside `yards`: its ZIP's, or else its state's. Null where it is not served. */
export const yardRate = sql<number | null>`(
  select rate.rate_basis_points::float8 from tax_rates rate
  where rate.region = yards.region and rate.postal_code in (yards.postal_code, '')
    and (not exists (select from served_zips)
      or exists (select from served_zips zip where zip.postal_code = yards.postal_code))
  order by rate.postal_code desc limit 1
)`;

import type { ImportRow } from '@lawn/domain/types/customerImport';
import { sql } from 'drizzle-orm';
import type { Remark } from '../../types/customerImport.ts';
import type { Queryable } from '../../types/database.ts';
import { yardRate } from '../catalog/yardRate.ts';

/** A note for each ZIP where yards can be saved but not booked, on the first row that is there. */
export async function unservedRemarks(db: Queryable, rows: ImportRow[]): Promise<Remark[]> {
  const places = rows.flatMap(({ row, address }) =>
    !address
      ? []
      : {
          at: row,
          region: address.region,
          postal_code: address.postalCode,
        },
  );
  const unserved = await db.execute<{ row: number; place: string }>(sql`
    select first_row as "row", region || ' ' || postal_code as place
    from (
      select min(at) as first_row, region, postal_code
      from json_to_recordset(${JSON.stringify(places)}::text::json) as places (at int, region text, postal_code text)
      group by region, postal_code
    ) as yards
    where ${yardRate} is null`);
  return unserved.rows.map(({ row, place }) => ({
    row,
    kind: 'note',
    wording: {
      en: `Yards in ${place} can't be booked yet: it has no tax rate, or is not among your served ZIPs`,
      es: `Aún no se puede reservar en ${place}: no tiene impuesto o no está entre tus códigos postales`,
    },
  }));
}

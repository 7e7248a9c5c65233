import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../../types/database.ts';

/**
 * A backup is gzipped JSON, one value a line: this header, then for each table a `{"table"}` line followed by
 * arrays of its rows, and last a `{"jobs"}` line. It names no server version, so either database can read it.
 */
export const headerSchema = z.object({
  lawnBackup: z.literal(1),
  kind: z.enum(['demo', 'production']),
  /** The hash of each migration that had been applied, in order. */
  migrations: z.array(z.string()),
});
export type Header = z.infer<typeof headerSchema>;

export type Progress = (table: string, rows: number) => void;

type Table = { name: string; columns: string[]; holdsFiles: boolean };

/** Every table as the database has it now, with the columns that can be written. */
export async function readTables(db: Queryable): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select relname as name, json_agg(attname order by attnum) as columns, bool_or(atttypid = 'bytea'::regtype) as "holdsFiles"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

export const columnList = ({ columns }: Table) =>
  sql.join(
    columns.map((name) => sql.identifier(name)),
    sql`, `,
  );

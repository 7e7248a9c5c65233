import { sql } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';
import { databaseLife } from '../../types/tables/databaseLife.ts';
import { prepared } from '../sql/prepared.ts';

const selectLife = prepared('select_database_life', (db) =>
  db.select({ life: databaseLife }).from(sql`(select) as one_row`),
);

/** Asked afresh each time, since a database can be restored under a running server. */
export const readDatabaseLife = async (db: Queryable) => (await selectLife(db))[0]!.life;

import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../types/database.ts';

type Statement<Result> = { execute(values: Record<string, unknown>): Promise<Result> };

/**
 * A query with placeholders that is built once for each connection, and planned once by the database.
 * Building a query costs more than running it, so the busiest paths use this.
 */
export function prepared<Result>(
  name: string,
  build: (db: Queryable) => { prepare(name: string): Statement<Result> },
) {
  const statements = new WeakMap<Queryable, Statement<Result>>();
  return (db: Queryable, values: Record<string, unknown> = {}) => {
    let statement = statements.get(db);
    if (!statement) statements.set(db, (statement = build(db).prepare(name)));
    return statement.execute(values);
  };
}

/** A placeholder for each column, under the column's own name. Unlike drizzle's own, these take a null. */
export function placeholdersFor<Key extends string>(columns: Record<Key, Column>) {
  const placeholders = Object.entries<Column>(columns).map(([key, column]) => {
    const mapToDriverValue = (value: unknown) => (value === null ? null : column.mapToDriverValue(value));
    return [key, sql`${sql.param(sql.placeholder(key), { mapToDriverValue })}`];
  });
  return Object.fromEntries(placeholders) as Record<Key, SQL>;
}

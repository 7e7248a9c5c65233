import { getTableColumns, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../types/database.ts';
import { placeholdersFor, prepared } from './prepared.ts';

type Build<Table extends PgTable> = (
  db: Queryable,
  written: Record<keyof Table['$inferInsert'], SQL>,
) => ReturnType<Parameters<typeof prepared>[1]>;

/** An insert or update of just the columns that it is given, prepared once for each set of them. */
export function preparedWrite<Table extends PgTable>(name: string, table: Table, build: Build<Table>) {
  const columns = getTableColumns(table);
  const statements = new Map<string, ReturnType<typeof prepared>>();
  function statementFor(keys: string[]) {
    const written = placeholdersFor(Object.fromEntries(keys.map((key) => [key, columns[key]!])));
    return prepared(`${name}_${statements.size}`, (db) => build(db, written as Parameters<Build<Table>>[1]));
  }
  return (db: Queryable, written: Partial<Table['$inferInsert']>, otherValues?: Record<string, unknown>) => {
    const keys = Object.keys(written);
    const shape = keys.join();
    if (!statements.has(shape)) statements.set(shape, statementFor(keys));
    return statements.get(shape)!(db, { ...written, ...otherValues });
  };
}

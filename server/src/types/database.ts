import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

type Drizzle = PgDatabase<PgQueryResultHKT>;

export const queryBuilders = [
  'select',
  'selectDistinct',
  'selectDistinctOn',
  'insert',
  'update',
  'delete',
  'with',
  '$with',
  '$count',
] as const;

/** The database or a transaction, for work that is right in either. */
export type Queryable = Pick<Drizzle, (typeof queryBuilders)[number]> & {
  execute<Row = Record<string, unknown>>(query: Parameters<Drizzle['execute']>[0]): Promise<{ rows: Row[] }>;
};

/** For libraries that bring their own SQL. */
type ExecuteSql = (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>;

export type Tx = Queryable & {
  /** Each different text stays prepared on the connection, so it is for statements that are sent often. */
  executeSql: ExecuteSql;
  /** The callback is dropped if the transaction rolls back. */
  afterCommit(callback: () => void): void;
};

/** Never use this handle inside its own transaction: the embedded database has one connection and would hang. */
export type Db = Queryable & { transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> };

/** An open database of either kind, as the wiring holds it. */
export type Database = {
  db: Db;
  embedded: boolean;
  /** Without values, the text may hold several statements. */
  executeSql: ExecuteSql;
  migrate(): Promise<void>;
  close(): Promise<void>;
};

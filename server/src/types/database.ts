import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database or a transaction, for work that is right in either. */
export type Queryable = Omit<PgDatabase<PgQueryResultHKT>, 'transaction' | 'execute'> & {
  execute<Row = Record<string, unknown>>(
    query: Parameters<PgDatabase<PgQueryResultHKT>['execute']>[0],
  ): Promise<{ rows: Row[] }>;
};

export type Tx = Queryable & { readonly inTransaction: true };

/** Never use this handle inside its own transaction: the embedded database has one connection and would hang. */
export type Db = Queryable & { transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T> };

/** An open database of either kind, as the wiring holds it. */
export type Database = {
  db: Db;
  embedded: boolean;
  /** For libraries that bring their own SQL. Without values, the text may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  migrate(): Promise<void>;
  close(): Promise<void>;
};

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

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { queryBuilders, type Queryable, type Tx } from '../../types/database.ts';

type Drizzle = PgDatabase<PgQueryResultHKT>;

/** The part of a Drizzle instance that services use, which is the same on both databases. */
export function queriesOf(orm: Drizzle): Queryable {
  const methods = [...queryBuilders, 'execute'] as const;
  return Object.fromEntries(methods.map((name) => [name, orm[name].bind(orm)])) as unknown as Queryable;
}

/** What a transaction's work is given, and the callbacks that it leaves for after the commit. */
export function transactionHandle(orm: Drizzle, executeSql: Tx['executeSql']) {
  const callbacks: (() => void)[] = [];
  const tx: Tx = { ...queriesOf(orm), executeSql, afterCommit: (callback) => void callbacks.push(callback) };
  return { tx, takeCallbacks: () => callbacks.splice(0) };
}

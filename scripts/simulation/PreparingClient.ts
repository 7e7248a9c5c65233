import { hash } from 'node:crypto';
import pg from 'pg';

type Query = (statement: string | pg.QueryConfig, ...rest: unknown[]) => never;

/** A migration's statements are in capitals, and may be several in one. */
const isPreparable = /^\s*(select|with|insert|update|delete)\b/;

/**
 * Has PostgreSQL plan every statement once only. A simulated company's tables are so small that planning costs more
 * than running, and no plan is a bad one.
 */
export class PreparingClient extends pg.Client {
  override query = ((statement, ...rest) => {
    const isUnnamed = typeof statement === 'object' && !statement.name && isPreparable.test(statement.text);
    const named = isUnnamed ? { ...statement, name: hash('sha1', statement.text) } : statement;
    return (pg.Client.prototype.query as Query).call(this, named, ...rest);
  }) as Query as pg.Client['query'];
}

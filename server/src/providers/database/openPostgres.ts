import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { BaseLogger } from 'pino';
import { CommandError } from '../../types/commandError.ts';
import type { Database, Db, Tx } from '../../types/database.ts';
import { migrationsFolder } from './migrationsFolder.ts';

// As on the embedded database, `count` and `sum` come back as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

type Options = { url: string; poolSize: number; log: Pick<BaseLogger, 'warn'> };

export async function openPostgres({ url, poolSize, log }: Options): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 8_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline: true,
    application_name: 'lawn',
    // Compiling a query costs more than any of ours takes to run.
    options: '-c timezone=UTC -c jit=off',
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', ({ message }) => log.warn({ reason: message }, 'Lost an idle database connection'));
  pool.on('connect', (client) => {
    client.on('error', () => {});
    shareWrites(client);
  });

  try {
    (await pool.connect()).release();
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(`Cannot connect to the PostgreSQL of DATABASE_URL: ${message || code}`);
  }

  return {
    db: Object.assign(drizzle({ client: pool, casing: 'snake_case' }), {
      transaction: transactionsOn(pool),
    }) as unknown as Db,
    embedded: false,
    executeSql: (text, values) => pool.query(text, values),
    migrate: async () => migrateUnderLock(await pool.connect()),
    close: () => pool.end(),
  };
}

/** Statements issued in one turn of the event loop leave in one write, and wake the database once. */
function shareWrites(client: pg.PoolClient) {
  const { stream } = (client as pg.Client).connection;
  const query = client.query.bind(client) as (...args: unknown[]) => never;
  client.query = (...args: unknown[]) => {
    if (!stream.writableCorked) {
      stream.cork();
      setImmediate(() => stream.uncork());
    }
    return query(...args);
  };
}

/** Processes that start together take turns. Ending the connection gives up the lock. */
async function migrateUnderLock(client: pg.PoolClient): Promise<void> {
  try {
    await client.query("select pg_advisory_lock(hashtext('lawn migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    client.release(true);
  }
}

/** Each connection keeps one handle for life, because prepared statements are cached by handle. */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const handles = new WeakMap<pg.PoolClient, Tx>();
  const handleOf = (client: pg.PoolClient) => {
    if (!handles.has(client)) {
      const handle = Object.assign(drizzle({ client, casing: 'snake_case' }), { inTransaction: true });
      handles.set(client, handle as unknown as Tx);
    }
    return handles.get(client)!;
  };

  return async (work) => {
    const client = await pool.connect();
    let broken = false;
    try {
      // `begin` travels with the work's first statements. Should it fail, the connection is cut under the work.
      const begun = client.query('begin').catch(() => (client as pg.Client).connection.stream.destroy());
      const result = await work(handleOf(client));
      await begun;
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('A statement failed, so the transaction was rolled back');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

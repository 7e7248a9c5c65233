import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { hash } from 'node:crypto';
import pg from 'pg';
import type { BaseLogger } from 'pino';
import { CommandError } from '../../types/commandError.ts';
import type { Database, Db, Tx } from '../../types/database.ts';
import { queriesOf, transactionHandle } from './handles.ts';
import { migrationsFolder } from './migrationsFolder.ts';
import { watchForFreeze } from './watchForFreeze.ts';

// As on the embedded database, `count` and `sum` come back as numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

type Options = { url: string; poolSize: number; log: Pick<BaseLogger, 'warn'>; Client?: typeof pg.Client };

export async function openPostgres({ url, poolSize, log, Client }: Options): Promise<Database> {
  const freeze = watchForFreeze(url, () =>
    log.warn('The database does not answer, so its connections were cut'),
  );
  const pool = new pg.Pool({
    Client,
    connectionString: url,
    stream: freeze.newSocket,
    max: poolSize,
    connectionTimeoutMillis: 8_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    pipeline: true,
    application_name: 'lawn',
    // Compiling a query costs more than any of ours takes to run.
    options: '-c timezone=UTC -c jit=off',
  });
  // A lost connection fails its own query and is replaced. With no listener, its error event would end the process.
  pool.on('error', ({ message }) => log.warn({ reason: message }, 'Lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  freeze.watch(pool);

  try {
    (await pool.connect()).release();
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new CommandError(`Cannot connect to the PostgreSQL of DATABASE_URL: ${message || code}`);
  }

  return {
    db: { ...queriesOf(drizzle({ client: pool, casing: 'snake_case' })), transaction: transactionsOn(pool) },
    embedded: false,
    executeSql: (text, values) => pool.query(text, values),
    migrate: async () => migrateUnderLock(await pool.connect()),
    close: () => pool.end(),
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

/** After a failed statement `commit` rolls back without an error. Only its reply says so, which Drizzle does not read. */
const withCheckedCommit = (client: pg.PoolClient) =>
  ({
    async query(statement: pg.QueryConfig, values?: unknown[]) {
      const result = await client.query(statement, values);
      if (statement.text === 'commit' && result.command !== 'COMMIT')
        throw new Error('The transaction was rolled back, since a statement in it failed');
      return result;
    },
  }) as pg.PoolClient;

function handleOn(client: pg.PoolClient) {
  const orm = drizzle({ client: withCheckedCommit(client), casing: 'snake_case' });
  const executeSql: Tx['executeSql'] = (text, values) =>
    client.query({ name: hash('sha1', text), text, values });
  return { orm, ...transactionHandle(orm, executeSql) };
}

/**
 * Runs Drizzle's transaction on one of the pool's connections. A prepared statement belongs to the Drizzle instance that built
 * it, so each connection keeps one instance for life, and the work is given that one.
 */
function transactionsOn(pool: pg.Pool): Db['transaction'] {
  const handles = new WeakMap<pg.PoolClient, ReturnType<typeof handleOn>>();

  return async (work) => {
    const client = await pool.connect();
    if (!handles.has(client)) handles.set(client, handleOn(client));
    const { orm, tx, takeCallbacks } = handles.get(client)!;
    try {
      const result = await orm.transaction(() => work(tx));
      for (const callback of takeCallbacks()) callback();
      return result;
    } finally {
      takeCallbacks();
      client.release(client.getTransactionStatus() !== 'I');
    }
  };
}

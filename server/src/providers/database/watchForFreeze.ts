import { Socket } from 'node:net';
import pg from 'pg';

const askAfterMs = 2000;
const answerWithinMs = 5000;

/**
 * A frozen server, or a network that drops packets, fails no query: each just waits. A time-out on queries would also
 * end honest long ones, such as a migration. So while a connection is held for long, a new one is tried, and if that
 * gets no answer either, every connection is cut, which fails the queries on it.
 */
export function watchForFreeze(url: string, onFreeze: () => void) {
  const sockets = new Set<Socket>();
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  let isAsking = false;

  async function cutIfFrozen() {
    if (isAsking) return;
    isAsking = true;
    const trial = new pg.Client({ connectionString: url, connectionTimeoutMillis: answerWithinMs });
    trial.on('error', () => {});
    // A refusal, such as "too many connections", is an answer too.
    const isAlive = await trial.connect().then(
      () => true,
      (error: unknown) => error instanceof pg.DatabaseError,
    );
    void trial.end();
    isAsking = false;
    if (isAlive) return;
    onFreeze();
    for (const socket of sockets) socket.destroy();
  }

  return {
    /** The pool's `stream` option. */
    newSocket() {
      const socket = new Socket();
      sockets.add(socket.once('close', () => sockets.delete(socket)));
      return socket;
    },
    watch(pool: pg.Pool) {
      pool.on('acquire', (client) => timers.set(client, setInterval(cutIfFrozen, askAfterMs).unref()));
      pool.on('release', (_error, client) => clearInterval(timers.get(client)));
    },
  };
}

import { and, eq, lte } from 'drizzle-orm';
import type { Deps } from '../../types/deps.ts';
import { orders } from '../../types/tables/orders.ts';
import { firstTurn, nextTurn, type Lease, type Pass } from './moneyTurn.ts';

/** The app gives up after ten seconds, and a reply that says how things stand is better than none. */
const requestPatienceMs = 8500;
const sweepBatch = 50;
const afterFaultMs = 60_000;

/** Commit the intent, call the processor outside any transaction, commit the result: for each step in turn. */
async function runPass(deps: Deps, orderId: string, runBy: Pass['runBy'], firstLease?: Lease) {
  const pass: Pass = { runBy, tried: new Map() };
  let next = firstLease ?? (await deps.db.transaction((tx) => firstTurn(tx, deps, orderId, pass)));
  while (next) {
    const lease = next;
    const result = await lease.call.make(deps);
    next = await deps.db.transaction((tx) => nextTurn(tx, deps, lease, result, pass));
  }
}

/** The passes that a server's requests are running, by order, so that a second tap waits for the first one's answer. */
const runningByServer = new WeakMap<Deps, Map<string, Promise<void>>>();

/** Does at once what the order owes the processor. Whatever is still owed afterwards is left to the sweep. */
export async function settleMoney(
  deps: Deps,
  orderId: string,
  runBy: 'request' | 'payingCustomer' = 'request',
  lease?: Lease,
) {
  const running = runningByServer.get(deps) ?? new Map<string, Promise<void>>();
  runningByServer.set(deps, running);
  const earlier = lease ? undefined : running.get(orderId);
  const run = () => runPass(deps, orderId, runBy, lease);
  const pass = (earlier ? earlier.then(run, run) : run()).finally(() => {
    if (running.get(orderId) === pass) running.delete(orderId);
  });
  running.set(orderId, pass);

  const patience = Promise.withResolvers<void>();
  const timer = setTimeout(patience.resolve, requestPatienceMs);
  await Promise.race([pass, patience.promise]).finally(() => clearTimeout(timer));
}

export async function sweepMoney(deps: Deps) {
  const now = deps.clock.now();
  const isDue = lte(orders.moneyDueAt, now);
  const due = await deps.db
    .select({ id: orders.id })
    .from(orders)
    .where(isDue)
    .orderBy(orders.moneyDueAt, orders.number)
    .limit(sweepBatch);
  for (const { id } of due) {
    try {
      await runPass(deps, id, 'sweep');
    } catch (err) {
      deps.log.error({ err, orderId: id }, "An order's money could not be settled");
      const moneyDueAt = new Date(now.getTime() + afterFaultMs);
      await deps.db
        .update(orders)
        .set({ moneyDueAt })
        .where(and(eq(orders.id, id), isDue));
    }
  }
  return due.length;
}

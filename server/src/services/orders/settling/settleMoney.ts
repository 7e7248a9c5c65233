import type { Deps } from '../../../types/deps.ts';
import { orders } from '../../../types/tables/orders.ts';
import { tryEachDue } from '../../background/dueRows.ts';
import { waitAtMost } from '../../background/waitAtMost.ts';
import { firstTurn, nextTurn, type Lease, type Pass } from './moneyTurn.ts';
import { recoverOrder } from './recoverOrder.ts';

/** The app gives up after ten seconds, and a reply that says how things stand is better than none. */
const requestPatienceMs = 8500;
/** How long a sweep waits for the processor's answer about one order before it starts on the next as well. */
export const headStartMs = 500;

/**
 * For each step in turn: commit what is about to be sent, call the processor outside any transaction, commit the
 * result.
 */
async function runPass(deps: Deps, orderId: string, runBy: Pass['runBy'], firstLease?: Lease) {
  const pass: Pass = { runBy, tried: new Map() };
  const begin = () => deps.db.transaction((tx) => firstTurn(tx, deps, orderId, pass));
  let next = firstLease ?? (await begin());
  if (next === 'unsearched' && (await recoverOrder(deps, orderId))) next = await begin();
  while (next && next !== 'unsearched') {
    const lease: Lease = next;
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
  // Of two simultaneous requests the later may get here first, and find the order leased by the other.
  const leaseHolder = () => Promise.allSettled([running.get(orderId)]);
  await waitAtMost(requestPatienceMs, pass.then(leaseHolder));
}

export const sweepMoney = (deps: Deps) =>
  tryEachDue(
    deps,
    {
      table: orders,
      key: orders.id,
      deadline: 'moneyDueAt',
      thenBy: orders.number,
      batchSize: 50,
      headStartMs,
    },
    (id) => runPass(deps, id, 'sweep'),
  );

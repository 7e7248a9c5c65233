import { setTimeout as sleep } from 'node:timers/promises';
import type { Dice } from './Dice.ts';
import type { Cluster } from './openCluster.ts';
import { count } from './tally.ts';
import type { SeenOrder, Tap } from './types.ts';

const dayMs = 86_400_000;

/** Sends rival requests about one order to two processes at once. In each race exactly one may win. */
export async function runRaces({ servers, town, tally, tap, advance }: Cluster, dice: Dice, rounds: number) {
  const violations: string[] = [];
  const agentToken = town.agentTokens[0];

  async function must(sent: Tap) {
    const reply = await tap(dice.pick(servers), sent);
    if (!reply || reply.status >= 300) throw new Error(`${sent.path} answered ${JSON.stringify(reply)}`);
    return reply.body as SeenOrder;
  }

  async function race(name: string, rivals: Tap[]) {
    const offset = dice.between(0, 1);
    const replies = await Promise.all(
      rivals.map(async (rival, index) => {
        await sleep(dice.between(0, 2));
        return tap(servers[(index + offset) % servers.length]!, rival);
      }),
    );
    const statuses = replies.map((reply) => reply?.status);
    const winners = rivals.filter((_, index) => statuses[index] === 200);
    if (winners.length === 1 && statuses.every((status) => status === 200 || status === 409)) {
      count(tally, `${name}: ${winners[0]!.kind} won`);
    } else {
      violations.push(`${name} on order ${rivals[0]!.orderId} was answered ${statuses.join(', ')}`);
    }
  }

  const start = (order: SeenOrder) => must(town.onOrder('start', order));
  const complete = (order: SeenOrder) => ({ ...town.onOrder('complete', order), body: { undone: [] } });
  const cancel = (order: SeenOrder, by: 'homeowner' | 'agent') => {
    const sent = town.onOrder('cancel', order);
    return { ...sent, token: by === 'agent' ? agentToken : sent.home.token };
  };
  /** Each is for more than half, so no two fit. */
  const refunds = (order: SeenOrder) =>
    [1, 0.6, 0.6, 1].map((share) => {
      const sent = town.onOrder('refund', order);
      return { ...sent, body: { reason: sent.key, amountCents: Math.round(order.totalCents * share) } };
    });

  const sets = [];
  for (let round = 0; round < rounds; round++) {
    const book = () => must(town.atHome('confirm'));
    sets.push([await book(), await book(), await book(), await book()] as const);
  }
  // Moving the clock waits for the jobs that give each order its Mower.
  await advance(60_000);

  for (const [unstarted, started, unsettled, settled] of sets) {
    await race('Cancel against Start', [cancel(unstarted, 'homeowner'), town.onOrder('start', unstarted)]);
    for (const order of [started, unsettled, settled]) await start(order);
    await race('Complete against Cancel', [complete(started), cancel(started, 'agent')]);
    for (const order of [unsettled, settled]) await must(complete(order));
    await race('Refunds before settlement', refunds(unsettled));
  }
  await advance(dayMs);
  for (const [, , , settled] of sets) await race('Refunds after settlement', refunds(settled));
  return violations;
}

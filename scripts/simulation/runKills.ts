import { setTimeout as sleep } from 'node:timers/promises';
import type { Dice } from './Dice.ts';
import type { Cluster } from './openCluster.ts';
import { count } from './tally.ts';

const clients = 8;
const roundsPerJump = 10;
/** All the jumps together stay under a week, so that a forgotten hold is still there to be found. */
const allJumpsMs = 4 * 86_400_000;

/** Kills a server with SIGKILL while it is busy, starts it again, and does so once for each round. */
export async function runKills(
  { servers, town, tally, tap, setMode, advance }: Cluster,
  dice: Dice,
  rounds: number,
) {
  let hasFinishedJob = false;
  for (let round = 1; round <= rounds; round++) {
    const mode = dice.weighted({ approve: 6, 'lose-reply': 2, decline: 1, unreachable: 1 });
    await setMode(mode);
    const victim = dice.pick(servers);
    let answered = 0;
    const keepTapping = async () => {
      while (victim.url) {
        const replies = await Promise.all(town.nextTaps().map((sent) => tap(dice.pick(servers), sent)));
        hasFinishedJob ||= replies.some((reply) => reply?.body.status === 'completed');
        answered++;
      }
    };
    const load = Promise.all(Array.from({ length: clients }, keepTapping));
    // Counted in replies, so that a slow machine gets as far as a fast one.
    const enough = dice.between(20, 150);
    // A job can be started only once a worker has given it a Mower, so the first charge may take longer than that.
    const awaitsFirstCharge = () => mode === 'approve' && !hasFinishedJob && answered < 1000;
    while (answered < enough || awaitsFirstCharge()) await sleep(dice.between(1, 20));
    await victim.stop('SIGKILL');
    count(tally, 'kills');
    await load;
    await victim.start();

    if (round % roundsPerJump > 0) continue;
    console.error(`${round} of ${rounds} rounds`);
    await advance(allJumpsMs / Math.floor(rounds / roundsPerJump));
  }
  return [];
}

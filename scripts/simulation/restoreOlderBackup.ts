import { sweepReconciliation } from '../../server/src/services/reconciliation/sweepReconciliation.ts';
import type { StandInRequest } from '../../server/src/types/standIn.ts';
import { takeSnapshot } from '../../server/test/rewindDatabase.ts';
import type { Dice } from './Dice.ts';
import { describeViolation } from './findViolations.ts';
import type { World } from './openWorld.ts';
import { readBooks } from './readBooks.ts';
import { findRestoreViolations, unsearchedOrderAlarm } from './restoreInvariants.ts';
import { count } from './tally.ts';
import type { Town } from './Town.ts';
import type { Tally, Tap } from './types.ts';

/** The moves that a round can make. */
type Round = {
  dice: Dice;
  town: Town;
  tally: Tally;
  /** Leaves work under way. */
  rage(moves: number): Promise<void>;
  send(taps: Tap[]): Promise<void>;
  finishWork(): Promise<void>;
  lull(): Promise<void>;
  /** Kills every process, forgets what the wire has carried, and gives it another listener. */
  startAfresh(listener: (request: StandInRequest) => void): Promise<void>;
};

/**
 * A round's last fault: a backup is taken in mid-storm, and restored after more has happened. People then do again
 * much of what they find undone. Resolves with the violations.
 */
export async function restoreOlderBackup({ db, standIn, jobs, errors, servers }: World, round: Round) {
  const { dice, town, tally } = round;
  const readAll = async () => readBooks(db, await standIn.ledger());
  const reconcile = () => sweepReconciliation(servers[0]!.deps);
  await reconcile();

  await round.rage(dice.between(20, 60));
  const [restore, savedJobs, tapsBefore] = [await takeSnapshot(db), [...jobs], town.journal.entries.size];
  await round.rage(dice.between(20, 100));
  // Days that are lost, in which charges settle, waiting refunds go out and plans book their visits.
  if (dice.chance(0.5)) {
    await round.finishWork();
    await round.lull();
    town.catchUp((await readAll()).accounts.map(({ order }) => order));
    await round.rage(dice.between(20, 60));
  }
  const lostTaps = [...town.journal.entries.values()].slice(tapsBefore).map(({ tap }) => tap);

  const lost = await readAll();
  let alarm: ReturnType<typeof unsearchedOrderAlarm> | undefined = undefined;
  await round.startAfresh((request) => alarm?.(request));
  await restore();
  jobs.splice(0, jobs.length, ...savedJobs);
  const restored = await readAll();
  alarm = unsearchedOrderAlarm(restored, (problem) => errors.push(problem));

  // The comparison that a restore brings on may come before people do, or long after.
  if (dice.chance(0.3)) await reconcile();
  for (const tap of lostTaps.filter(({ orderId }) => orderId !== undefined && dice.chance(0.7))) {
    await round.send([dice.chance(0.5) ? tap : { ...tap, key: `${tap.key}-again` }]);
  }
  await round.rage(dice.between(10, 40));
  await round.finishWork();
  // The second lull sees to whatever the comparison takes up.
  for (let lulls = 0; lulls < 2; lulls++) {
    await round.lull();
    await reconcile();
  }

  const books = await readAll();
  count(tally, 'restores');
  count(tally, 'orders lost to a restore', lost.accounts.length - restored.accounts.length);
  count(
    tally,
    'orders with payments recovered',
    books.accounts.filter(({ flags }) => flags.includes('money_recovered')).length,
  );
  return [...new Set(errors), ...findRestoreViolations(books, lost, town.journal).map(describeViolation)];
}

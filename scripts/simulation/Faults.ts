import type { StandInFault, StandInRequest } from '../../server/src/types/standIn.ts';
import type { Dice } from './Dice.ts';
import { count } from './tally.ts';
import type { Tally } from './types.ts';

const minuteMs = 60_000;

/** The processor's bad behaviour: now and then, and in outages that take every call. */
export class Faults {
  #outageCalls = 0;
  readonly #late: { atMs: number; arrive(): Promise<void> }[] = [];
  readonly #dice: Dice;
  readonly #time: { ms: number };
  readonly #tally: Tally;
  readonly #faultRate: number;
  readonly #declineRate: number;
  /** Fails half of the time, so that the rarer calls meet several faults in a row. */
  readonly #weakSpot: StandInRequest['operation'] | null;

  constructor(dice: Dice, time: { ms: number }, tally: Tally) {
    this.#dice = dice;
    this.#time = time;
    this.#tally = tally;
    this.#faultRate = dice.pick([0.03, 0.1, 0.1, 0.3]);
    this.#declineRate = dice.pick([0.03, 0.1, 0.25]);
    this.#weakSpot = dice.pick([null, 'sale', 'capture', 'void', 'refund', 'refund', 'find', 'search']);
  }

  choose({ operation }: StandInRequest): StandInFault | null {
    const name = this.#nameOne(operation);
    if (!name) return null;
    count(this.#tally, `processor: ${name}`);
    if (name !== 'late') return name;
    // The search for a late request ends after a day.
    const mostMinutes = this.#dice.pick([1, 60, 20 * 60]);
    const atMs = this.#time.ms + this.#dice.between(1, mostMinutes * minuteMs);
    return { late: (arrive) => this.#late.push({ atMs, arrive }) };
  }

  /** A restore takes longer than any request can be on its way. */
  dropLateRequests() {
    this.#late.length = 0;
  }

  /** Moves the clock on, letting each late request arrive at its own time. */
  async advance(ms: number) {
    const untilMs = this.#time.ms + ms;
    this.#late.sort((a, b) => a.atMs - b.atMs);
    while (this.#late[0] && this.#late[0].atMs <= untilMs) {
      const { atMs, arrive } = this.#late.shift()!;
      this.#time.ms = atMs;
      await arrive();
    }
    this.#time.ms = untilMs;
  }

  #nameOne(operation: StandInRequest['operation']) {
    const dice = this.#dice;
    if (dice.chance(0.002)) this.#outageCalls = dice.between(3, 30);
    if (this.#outageCalls > 0 && this.#outageCalls--) return 'unreachable';
    if (dice.chance(operation === this.#weakSpot ? 0.5 : this.#faultRate)) {
      const late = ['sale', 'capture', 'void', 'refund'].includes(operation) ? 3 : 0;
      return dice.weighted({ unreachable: 2, unavailable: 1, 'lose-reply': 3, 'unavailable-after': 1, late });
    }
    if (!dice.chance(this.#declineRate)) return null;
    if (operation === 'sale') return dice.weighted({ decline: 4, reject: 1, 'network-down': 1 });
    return operation === 'refund' ? dice.weighted({ decline: 2, 'network-down': 1 }) : null;
  }
}

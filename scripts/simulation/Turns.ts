import { setImmediate as nextTick } from 'node:timers/promises';

/** Thrown at every step of a process that has been killed, so that it can do nothing more. */
class Killed extends Error {}

export type Life = { isDead: boolean; startedAt: Date; label: string };

type Waiting = { life: Life; step: string; go(): void };

/**
 * Lets one piece of work run at a time, from one step to its next: a transaction, or a call to the processor.
 * Whoever holds the dice chooses which goes on and which dies, so any interleaving can happen, and happen again.
 */
export class Turns {
  readonly waiting: Waiting[] = [];
  #handBack = () => {};

  /** Called by work before a step. Resolves when it is that work's turn. */
  async wait(life: Life, step: string) {
    if (!life.isDead) {
      await new Promise<void>((go) => {
        this.waiting.push({ life, step, go });
        this.#handBack();
      });
    }
    assertAlive(life);
  }

  /** Called by work after a step. One strand of a `Promise.all` may end there without a word, while the others wait. */
  stepped(life: Life) {
    if (this.waiting.some((waiting) => waiting.life === life)) this.#handBack();
  }

  /** Runs new work as far as its first step. */
  start(work: () => Promise<void>) {
    return this.#turn(() => void work().finally(() => this.#handBack()));
  }

  resume(chosen: Waiting) {
    this.waiting.splice(this.waiting.indexOf(chosen), 1);
    return this.#turn(chosen.go);
  }

  kill(life: Life) {
    life.isDead = true;
    const strands = this.waiting.filter((waiting) => waiting.life === life);
    for (const strand of strands) this.waiting.splice(this.waiting.indexOf(strand), 1);
    return this.#turn(() => strands.forEach(({ go }) => go()));
  }

  async #turn(begin: () => void) {
    await new Promise<void>((resolve) => {
      this.#handBack = resolve;
      begin();
    });
    await nextTick();
  }
}

export function assertAlive(life: Life) {
  if (life.isDead) throw new Killed('The process was killed');
}

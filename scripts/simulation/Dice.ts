import { hash } from 'node:crypto';
import { seededRandom, type Random } from '../../server/src/services/dispatch/planner/seededRandom.ts';

/** Every choice in a run comes from here, so a name decides the whole run. */
export class Dice {
  readonly #random: Random;

  constructor(name: string) {
    this.#random = seededRandom(hash('sha256', name, 'buffer').readInt32BE());
  }

  chance = (probability: number) => this.#random() < probability;

  /** Both ends included. */
  between = (least: number, most: number) => least + Math.floor(this.#random() * (most - least + 1));

  pick = <T>(options: readonly T[]) => options[this.between(0, options.length - 1)]!;

  /** Picks an item and removes it from its list. */
  take = <T>(options: T[]) => options.splice(this.between(0, options.length - 1), 1)[0]!;

  weighted<Name extends string>(weights: Partial<Record<Name, number>>): Name {
    const entries = Object.entries(weights) as [Name, number][];
    let left = this.#random() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (left -= weight) < 0)![0];
  }
}

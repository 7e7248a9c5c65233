import { formatInstant } from '@lawn/domain/services/formats';
import type { Clock } from '../../../server/src/types/deps.ts';
import { timeZone } from './openWorld.ts';
import type { Home } from './types.ts';

type Line = { at: Date; home: Home | null; text: string };

const linesOfHerOwn = 25;

const print = ({ at, home, text }: Line) =>
  `${formatInstant(at, 'en', timeZone)}  ${home?.name ?? 'Office'}: ${text}`;

/** All that was done and said in a round, to explain a broken promise. */
export class Story {
  readonly #lines: Line[] = [];
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /** With no home, it concerns the whole company. */
  add(home: Home | null, text: string) {
    this.#lines.push({ at: this.#clock.now(), home, text });
  }

  whole = () => this.#lines.map(print);

  /** Her latest lines, among the company's of the same time. */
  of(home: Home | null) {
    const first = this.#lines.filter((line) => line.home === home).at(-linesOfHerOwn);
    const since = this.#lines.slice(first ? this.#lines.indexOf(first) : 0);
    return since.filter((line) => line.home === home || line.home === null).map(print);
  }
}

import type { ChosenMeanings, Meaning } from '@lawn/domain/types/importColumns';
import { groupAddresses } from './groupAddresses.ts';
import { guessHeading } from './guessHeading.ts';

/** Each of these may be in several columns. A second "Amount" would not do for an empty "Price". */
const severalColumns = /^(name|email|phone|notes|officeNotes|archived|status|address\..*)$/;

export type Header = {
  /** By position. */
  meanings: Meaning[];
  /** The columns of each meaning, best first. */
  positions: Map<Meaning, number[]>;
  /** Headings that stand twice, so that nobody can tell which is meant. */
  doubled: string[];
};

function guessMeanings(cells: string[]) {
  const guesses = cells.map(guessHeading);
  const addresses = groupAddresses(
    guesses.flatMap((guess, position) => (guess && 'part' in guess ? { ...guess, position } : [])),
  );
  // Where the Mower's notes have a column of their own, plain "Notes" are about the customer.
  const hasMowerNotes = guesses.some(
    (guess) =>
      guess &&
      ('part' in guess ? guess.part === 'addressNotes' : guess.field === 'notes' && !guess.isPlainNotes),
  );
  const firstNotesAt = guesses.findIndex((guess) => guess && 'field' in guess && guess.isPlainNotes);
  return guesses.map((guess, position): { meaning: Meaning; rank: number } => {
    if (!guess) return { meaning: 'skip', rank: 0 };
    if ('part' in guess) return { meaning: addresses.get(position) ?? 'skip', rank: guess.rank };
    const isForOffice = guess.isPlainNotes && (hasMowerNotes || position !== firstNotesAt);
    return { meaning: isForOffice ? 'officeNotes' : guess.field, rank: guess.rank };
  });
}

export function readHeader(cells: string[], chosen: ChosenMeanings = {}): Header {
  const columns = guessMeanings(cells).map((guess, position) => {
    const meaning = chosen[position];
    return meaning ? { position, meaning, rank: -1 } : { position, ...guess };
  });
  const header: Header = { meanings: cells.map(() => 'skip'), positions: new Map(), doubled: [] };
  const byMeaning = Map.groupBy(
    columns.toSorted((a, b) => a.rank - b.rank),
    ({ meaning }) => meaning,
  );
  byMeaning.delete('skip');
  for (const [meaning, all] of byMeaning) {
    const read = severalColumns.test(meaning) ? all : all.slice(0, 1);
    const twin = all.slice(read.length).find(({ position }) => cells[position] === cells[all[0]!.position]);
    if (twin && all[0]!.rank >= 0) header.doubled.push(cells[twin.position]!);
    header.positions.set(
      meaning,
      read.map(({ position }) => position),
    );
    for (const { position } of read) header.meanings[position] = meaning;
  }
  return header;
}

import type { Meaning } from '@lawn/domain/types/importColumns';
import type { Wording } from '@lawn/domain/types/wording';
import type { Reading, Remark } from '../../../types/customerImport.ts';
import { fixForLetters } from './garbledLetters.ts';
import type { Table, TableRow } from './readTable.ts';

const nothing = /^(|[-–—?]+|#?n\/?a|none|null|nan|nil|unknown|tbd|no (email|phone))$/i;
const fullWidth = /[！-～]/g;
const longestQuote = 60;

export type Cell = { heading: string; text: string };

export const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/** The wording, after the cell that it is about. */
export function about({ heading, text }: Cell, { en, es }: Wording): Wording {
  const value = text.length > longestQuote ? `${text.slice(0, longestQuote).toWellFormed()}…` : text;
  const quote = `${heading} "${oneLine(value)}"`;
  return { en: `${quote}: ${en}`, es: `${quote}: ${es}` };
}

export const keptInNotes = ({ en, es }: Wording): Wording => ({
  en: `${en}. It is kept in the office's notes`,
  es: `${es}. Queda en las notas de la oficina`,
});

/** Reads one row's cells, and gathers every remark about them: one pass shows all that needs mending. */
export class RowReader {
  readonly remarks: Remark[] = [];
  readonly officeNotes: string[] = [];
  readonly #row: TableRow;
  readonly #header: Table['header'];

  constructor(row: TableRow, header: Table['header']) {
    this.#row = row;
    this.#header = header;
  }

  /** The filled cells of that meaning, best first. */
  cells(meaning: Meaning): Cell[] {
    return (this.#header.positions.get(meaning) ?? [])
      .map((at) => ({ heading: this.#header.cells[at] ?? '', text: this.#row.cells[at] ?? '' }))
      .filter(({ text }) => !nothing.test(text));
  }

  text(meaning: Meaning) {
    return this.cells(meaning)[0]?.text ?? '';
  }

  remark(kind: Remark['kind'], wording: Wording) {
    this.remarks.push({ row: this.#row.row, kind, wording });
  }

  keep({ heading, text }: Cell) {
    this.officeNotes.push(`${heading}: ${oneLine(text)}`);
  }

  /** What can't be saved in its place goes to the office's notes, with a note that says so. */
  setAside(cell: Cell, why: Wording) {
    this.keep(cell);
    this.remarks.push({
      row: this.#row.row,
      kind: 'note',
      isSetAside: true,
      wording: about(cell, keptInNotes(why)),
    });
  }

  /** Undefined for an empty cell, and null for an odd one, which is set aside. */
  read<T>(meaning: Meaning, read: (text: string) => Reading<T>): T | null | undefined {
    const [cell] = this.cells(meaning);
    if (!cell) return undefined;
    const reading = read(oneLine(cell.text).replace(fullWidth, (sign) => sign.normalize('NFKC')));
    if (reading.fix) this.setAside(cell, reading.fix);
    else if (reading.note) this.remark('note', about(cell, reading.note));
    return reading.fix ? null : reading.value;
  }

  /** Letters that were misread would be saved wrong in any column, so they are an error. */
  checkLetters() {
    for (const [at, text] of this.#row.cells.entries()) {
      const fix = text && this.#header.meanings[at] !== 'skip' && fixForLetters(text);
      if (fix) this.remark('error', about({ heading: this.#header.cells[at] ?? '', text }, fix));
    }
  }
}

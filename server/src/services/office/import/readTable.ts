import { withoutInvisibleMarks } from '@lawn/domain/services/pastedText';
import { mostImportRows } from '@lawn/domain/types/customerImport';
import Papa from 'papaparse';
import { missingColumns, readHeader, type Header } from './columns.ts';
import {
  columnDoubled,
  columnsMissing,
  headingUnread,
  noHeader,
  noRows,
  notText,
  quoteNotClosed,
  tooManyRows,
} from './failures.ts';
import { hasUnreadLetter } from './garbledLetters.ts';

export type TableRow = { row: number; cells: string[] };
export type Table = { header: Header & TableRow; rows: TableRow[] };

const delimiters = [',', ';', '\t', '|'];
const mostRowsAboveHeader = 50;
const fewestKnownHeadings = 3;

/** Takes off what spreadsheets put round a value to keep it as text: `="02125"` and `'02125`. */
const cleanCell = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[^\S\n]+|[^\P{Cc}\n]/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[\d=+\-@])/, '');

/** Guessing a delimiter from counts goes wrong under a title, so each is tried for the row that names most columns. */
function findHeader(text: string) {
  const candidates = delimiters.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, 100_000), {
      delimiter,
      newline: '\n',
      preview: mostRowsAboveHeader,
    }).data.map((raw, index) => {
      const cells = raw.map(cleanCell);
      return { ...readHeader(cells), cells, row: index + 1, delimiter };
    }),
  );
  const knownIn = (header: Header) => Object.keys(header.positions).length;
  const header = candidates.reduce<(typeof candidates)[number] | undefined>(
    (best, next) => (knownIn(next) > (best ? knownIn(best) : fewestKnownHeadings - 1) ? next : best),
    undefined,
  );
  if (!header) throw text.includes('\0') ? notText() : noHeader();
  // Going on would drop a column such as "Teléfono" from every row.
  const garbled = header.unread.find(hasUnreadLetter);
  if (garbled) throw headingUnread(header.row, garbled.slice(0, 40));
  const missing = missingColumns(header);
  if (missing.length > 0) throw columnsMissing(header.row, missing);
  if (header.doubled[0]) throw columnDoubled(header.row, header.doubled[0]);
  return header;
}

/** The heading row and every row under it that has a letter or a digit. */
export function readTable(fileText: string): Table {
  const unixText = withoutInvisibleMarks(fileText).replace(/\r\n?/g, '\n');
  const header = findHeader(unixText);
  const { delimiter } = header;
  // People who type a file leave a space after each comma, which would hide a quoted cell from the parser.
  const text = unixText.replace(new RegExp(`([${delimiter}]) +"(?=[^"${delimiter}\\n])`, 'g'), '$1"');

  const rows: TableRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      row += 1;
      if (errors.length > 0) throw quoteNotClosed(row);
      if (row <= header.row || !data.some((cell) => /[\p{L}\p{N}]/u.test(cell))) return;
      if (rows.push({ row, cells: data.map(cleanCell) }) > mostImportRows) throw tooManyRows();
    },
  });
  if (rows.length === 0) throw noRows();
  return { header, rows };
}

import { mostImportRows } from '@lawn/domain/types/customerImport';
import Papa from 'papaparse';
import { missingColumns, readHeader, type Header } from './columns.ts';
import {
  cellTooLong,
  columnDoubled,
  columnsMissing,
  headingUnread,
  mostCellCharacters,
  mostColumns,
  mostRowCharacters,
  noHeader,
  noRows,
  notText,
  tooManyColumns,
  tooManyRows,
} from './failures.ts';
import { hasUnreadLetter } from './garbledLetters.ts';
import { asUnixText, splitRows } from './splitRows.ts';

export type TableRow = { row: number; cells: string[] };
export type Table = { header: Header & TableRow; rows: TableRow[] };

const delimiters = [',', ';', '\t', '|'];
const mostRowsAboveHeader = 50;
/** Room for empty rows among the customers. */
const mostLines = 10 * mostImportRows;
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
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: mostRowsAboveHeader,
    }).data.map((raw, index) => {
      const cells = raw.slice(0, mostColumns).map(cleanCell);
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

const hasContent = (text: string) => /[\p{L}\p{N}]/u.test(text);

/** A spreadsheet may save a million empty rows below its last customer. */
function withoutEmptyEnd(text: string) {
  const step = mostRowCharacters;
  const isEmptyRows = (piece: string) => /[\r\n]/.test(piece) && !/[^\s,;|]/.test(piece);
  let end = text.length;
  while (end > step && isEmptyRows(text.slice(end - step, end))) end -= step;
  return text.slice(0, end);
}

function cleanRow(row: number, raw: string[]) {
  const cells = raw.slice(0, raw.findLastIndex(Boolean) + 1);
  if (cells.length > mostColumns) throw tooManyColumns(row);
  if (cells.some((cell) => cell.length > mostCellCharacters)) throw cellTooLong(row);
  return cells.map((cell) => cell && cleanCell(cell));
}

/** The heading row and every row under it that has a letter or a digit. */
export async function readTable(text: string): Promise<Table> {
  const header = findHeader(asUnixText(text.slice(0, mostRowCharacters)));
  const rows: TableRow[] = [];
  await splitRows(withoutEmptyEnd(text), header.delimiter, (row, raw) => {
    if (row > mostLines) throw tooManyRows();
    if (row <= header.row || !raw.some(hasContent)) return;
    if (rows.push({ row, cells: cleanRow(row, raw) }) > mostImportRows) throw tooManyRows();
  });
  if (rows.length === 0) throw noRows();
  return { header, rows };
}

import { mostImportRows } from '@lawn/domain/types/customerImport';
import type { ChosenMeanings } from '@lawn/domain/types/importColumns';
import Papa from 'papaparse';
import { readHeader, type Header } from './columns.ts';
import {
  cellTooLong,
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
const fewestHeadings = 2;

/** Takes off what spreadsheets put round a value to keep it as text: `="02125"` and `'02125`. */
const cleanCell = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[^\S\n]+|[^\P{Cc}\n]/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[\d=+\-@])/, '');

/** Guessing a delimiter from counts goes wrong under a title, so each is tried for the row that names most columns. */
function findHeadings(text: string) {
  const start = asUnixText(text.slice(0, mostRowCharacters));
  const candidates = delimiters.flatMap((delimiter) =>
    Papa.parse<string[]>(start, { delimiter, newline: '\n', preview: mostRowsAboveHeader }).data.map(
      (raw, index) => {
        const cells = raw.slice(0, mostColumns).map(cleanCell);
        const isWide = cells.filter(Boolean).length >= fewestHeadings;
        return { cells, row: index + 1, delimiter, known: isWide ? readHeader(cells).positions.size : -1 };
      },
    ),
  );
  // Where no heading is known, the first wide row is offered for the office to explain.
  const best = candidates.toSorted((a, b) => b.known - a.known || a.row - b.row)[0];
  return best && best.known >= 0 ? best : undefined;
}

/** Of a workbook's sheets, the one whose headings say most about customers. */
export const bestSheet = (sheets: string[]) =>
  sheets
    .map((text) => ({ text, known: findHeadings(text)?.known ?? -1 }))
    .sort((a, b) => b.known - a.known)[0]?.text ?? '';

function findHeader(text: string, chosen?: ChosenMeanings) {
  const headings = findHeadings(text);
  if (!headings?.known && text.includes('\0')) throw notText();
  if (!headings) throw noHeader();
  // Going on would drop a column such as "Teléfono" from every row.
  const garbled = headings.cells.find(hasUnreadLetter);
  if (garbled) throw headingUnread(headings.row, garbled.slice(0, 40));
  return { ...headings, ...readHeader(headings.cells, chosen) };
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
export async function readTable(text: string, chosen?: ChosenMeanings): Promise<Table> {
  const header = findHeader(text, chosen);
  const rows: TableRow[] = [];
  await splitRows(withoutEmptyEnd(text), header.delimiter, (row, raw) => {
    if (row > mostLines) throw tooManyRows();
    if (row <= header.row || !raw.some(hasContent)) return;
    if (rows.push({ row, cells: cleanRow(row, raw) }) > mostImportRows) throw tooManyRows();
  });
  if (rows.length === 0) throw header.known > 0 ? noRows() : noHeader();
  return { header, rows };
}

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { plainText } from '@lawn/domain/services/plainText';
import { mostImportBytes, type ImportOptions, type ImportRow } from '@lawn/domain/types/customerImport';
import type { Day } from '@lawn/domain/types/fields';
import { addressPlaces, type ImportColumn, type Meaning } from '@lawn/domain/types/importColumns';
import { setImmediate } from 'node:timers/promises';
import type { NamedService, Remark } from '../../../types/customerImport.ts';
import type { Failure } from '../../http/Failure.ts';
import { addressKey } from '../addressKey.ts';
import { columnDoubled, columnsMissing, fileTooLarge, noHeader, sizeColumnMissing } from './failures.ts';
import { hasUnreadLetter } from './garbledLetters.ts';
import { dateOrderOf } from './readDate.ts';
import { readRow } from './readRow.ts';
import { bestSheet, readTable, type Table, type TableRow } from './readTable.ts';
import { splitWholeAddress } from './wholeAddress.ts';
import { isWorkbook, workbookSheets } from './workbookSheets.ts';

type CustomerFile = {
  columns: ImportColumn[];
  /** With one, no row is read. */
  columnProblem?: Failure;
  /** It has no column for the size, and no default was given. */
  sizeProblem?: Failure;
  rows: ImportRow[];
  remarks: Remark[];
  sizelessYards: number;
  hasUnreadLetters: boolean;
};

const closingRemark =
  /^(#|(grand |sub)?totals?\b|exported|generated|printed|source\b|notes?:|page \d|\d+ (rows|records|customers)|(mon|tues|wednes|thurs|fri|satur|sun)day,? .*\d{4})/i;

/** A repeated heading row, or the totals and small print that reports end with. */
function isNotACustomer({ cells }: TableRow, header: Table['header']) {
  if (cells.every((cell, position) => cell === (header.cells[position] ?? ''))) return true;
  if (!closingRemark.test(cells.find(Boolean) ?? '')) return false;
  const isOfACustomer = (cell: string, at: number) =>
    /^(city|state|address|email)/.test(header.meanings[at] ?? '') &&
    /\p{L}/u.test(cell) &&
    !closingRemark.test(cell);
  return !cells.some(isOfACustomer);
}

const skipped = (row: number): Remark => ({
  row,
  kind: 'note',
  wording: { en: 'Skipped: it is not a customer', es: 'Se omitió: no es un cliente' },
});

function repeated(row: ImportRow, earlier: ImportRow): Remark {
  const isCopy = JSON.stringify({ ...row, row: 0 }) === JSON.stringify({ ...earlier, row: 0 });
  const wording = isCopy
    ? {
        en: `Skipped: it is the same as row ${earlier.row}`,
        es: `Se omitió: es igual que la fila ${earlier.row}`,
      }
    : {
        en: `Row ${earlier.row} has the same customer and address, with other details. Keep one of the two`,
        es: `La fila ${earlier.row} tiene el mismo cliente y dirección, con otros datos. Deja solo una`,
      };
  return { row: row.row, kind: isCopy ? 'note' : 'error', wording };
}

function headerRemarks({ row, cells, meanings }: Table['header']): Remark[] {
  const unread = cells.filter((cell, position) => cell && meanings[position] === 'skip');
  if (unread.length === 0) return [];
  const list = unread.map((heading) => `"${heading.slice(0, 60)}"`).join(', ');
  const wording = { en: `These columns are not read: ${list}`, es: `No se leen estas columnas: ${list}` };
  return [{ row, kind: 'note', wording }];
}

const mostSamples = 3;

function columnsOf({ header, rows }: Table) {
  return header.cells.flatMap((heading, position): ImportColumn | [] => {
    const samples = new Set<string>();
    for (const { cells } of rows) {
      if (cells[position]) samples.add(cells[position].slice(0, 60).toWellFormed());
      if (samples.size === mostSamples) break;
    }
    const column = { position, heading: heading.slice(0, 60), meaning: header.meanings[position]! };
    return heading || samples.size > 0 ? { ...column, samples: [...samples] } : [];
  });
}

function findColumnProblem({ header, rows }: Table) {
  const { positions, row, doubled } = header;
  if (positions.size === 0) return noHeader();
  const has = (start: string) => [...positions.keys()].some((meaning) => meaning.startsWith(start));
  const streets = header.meanings.flatMap((meaning, at) => (meaning.startsWith('address.') ? at : []));
  const hasWholeAddresses = () =>
    rows.some(({ cells }) => streets.some((at) => splitWholeAddress(cells[at] ?? '')));
  const missing = [
    ['name', 'firstName', 'lastName', 'company'].some(has) ? [] : 'name',
    has('address.') ? [] : 'address',
    ['city', 'zip'].filter((part) => !has(part) && !hasWholeAddresses()),
  ].flat();
  if (missing.length > 0) return columnsMissing(row, missing);
  return doubled[0] ? columnDoubled(row, doubled[0]) : undefined;
}

/** Two plans for one yard pass here, so that the import can say why it makes only one. */
const identityOf = ({ name, address, email, phone, everyWeeks, services, planNumber }: ImportRow) =>
  [plainText(name), address ? addressKey(address) : [email, phone], everyWeeks && services, planNumber].join(
    '\n',
  );

/** The rows that can be imported, and what to say about the others. It needs no database. */
export async function readCustomerFile(
  bytes: Buffer,
  { encoding, size, columns }: ImportOptions,
  company: { today: Day; services: NamedService[] },
): Promise<CustomerFile> {
  if (bytes.length > mostImportBytes) throw fileTooLarge();
  const text = isWorkbook(bytes) ? bestSheet(await workbookSheets(bytes)) : legacyHookDecode(bytes, encoding);
  const table = await readTable(text, columns);
  const { header, rows } = table;
  const file: CustomerFile = {
    columns: columnsOf(table),
    columnProblem: findColumnProblem(table),
    rows: [],
    remarks: headerRemarks(header),
    sizelessYards: 0,
    hasUnreadLetters: false,
  };
  if (file.columnProblem) return file;

  const has = (meaning: Meaning) => header.positions.has(meaning);
  const dateAt = header.meanings.indexOf('nextDate');
  const facts = {
    ...company,
    header,
    defaultSize: size,
    places: addressPlaces.filter((place) => has(`address.${place}`)),
    dateOrder: dateOrderOf(rows.map(({ cells }) => cells[dateAt] ?? '')),
  };
  const seen = new Map<string, ImportRow>();
  for (const [index, tableRow] of rows.entries()) {
    // A long file must not hold up the server's other requests.
    if (index % 500 === 499) await setImmediate();
    if (isNotACustomer(tableRow, header)) {
      file.remarks.push(skipped(tableRow.row));
      continue;
    }
    const { values, remarks, lacksSize } = readRow(tableRow, facts);
    if (lacksSize) file.sizelessYards += 1;
    if (values.length === 0 && tableRow.cells.some(hasUnreadLetter)) file.hasUnreadLetters = true;
    const [first] = values;
    const earlier = first && seen.get(identityOf(first));
    file.remarks.push(...(first && earlier ? [repeated(first, earlier)] : remarks));
    if (!first || earlier) continue;
    file.rows.push(...values);
    seen.set(identityOf(first), first);
  }
  if (!size && file.sizelessYards > 0 && !has('size') && !has('squareFeet') && !has('acres'))
    file.sizeProblem = sizeColumnMissing(header.row);
  return file;
}

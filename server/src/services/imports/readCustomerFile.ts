import { plainText } from '@lawn/domain/services/plainText';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { mostImportBytes, type ImportEncoding, type ImportRow } from '@lawn/domain/types/customerImport';
import type { Day } from '@lawn/domain/types/fields';
import { setImmediate } from 'node:timers/promises';
import type { CustomerFile, Remark } from '../../types/customerImport.ts';
import { addressKey } from './addressKey.ts';
import { fileTooLarge } from './failures.ts';
import { hasUnreadLetter } from './garbledLetters.ts';
import { dateOrderOf } from './readDate.ts';
import { readRow } from './readRow.ts';
import { readTable, type Table, type TableRow } from './readTable.ts';

const closingRemark =
  /^(#|(grand |sub)?totals?\b|exported|generated|printed|source\b|notes?:|page \d|\d+ (rows|records|customers))/i;

/** A repeated heading row, or the totals and small print that reports end with. */
function isNotACustomer({ cells }: TableRow, header: Table['header']) {
  if (cells.every((cell, position) => cell === (header.cells[position] ?? ''))) return true;
  const hasPlace = cells[header.positions.city ?? -1] || cells[header.positions.state ?? -1];
  return !hasPlace && closingRemark.test(cells.find(Boolean) ?? '');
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

function headerRemarks({ row, unread }: Table['header']): Remark[] {
  if (unread.length === 0) return [];
  const list = unread
    .slice(0, 20)
    .map((heading) => `"${heading.slice(0, 40)}"`)
    .join(', ');
  return [
    {
      row,
      kind: 'note',
      wording: { en: `These columns are not read: ${list}`, es: `No se leen estas columnas: ${list}` },
    },
  ];
}

/** The rows that can be imported, and what to say about the others. It needs no database. */
export async function readCustomerFile(
  bytes: Buffer,
  today: Day,
  encoding: ImportEncoding,
): Promise<CustomerFile> {
  if (bytes.length > mostImportBytes) throw fileTooLarge();
  const { header, rows } = await readTable(legacyHookDecode(bytes, encoding));
  const dateOrder = dateOrderOf(rows.map(({ cells }) => cells[header.positions.nextDate ?? -1] ?? ''));

  const file: CustomerFile = { rows: [], remarks: headerRemarks(header), hasUnreadLetters: false };
  const byCustomerAndAddress = new Map<string, ImportRow>();
  for (const [index, tableRow] of rows.entries()) {
    // A long file must not hold up the server's other requests.
    if (index % 500 === 499) await setImmediate();
    if (isNotACustomer(tableRow, header)) {
      file.remarks.push(skipped(tableRow.row));
      continue;
    }
    const { value, remarks } = readRow(tableRow, { header, today, dateOrder });
    if (!value && tableRow.cells.some(hasUnreadLetter)) file.hasUnreadLetters = true;
    const keys = value
      ? [plainText(value.name), value.email]
          .filter(Boolean)
          .map((who) => `${who}\n${addressKey(value.address)}`)
      : [];
    const earlier = keys.map((key) => byCustomerAndAddress.get(key)).find(Boolean);
    file.remarks.push(...(value && earlier ? [repeated(value, earlier)] : remarks));
    if (!value || earlier) continue;
    file.rows.push(value);
    for (const key of keys) byCustomerAndAddress.set(key, value);
  }
  return file;
}

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { Failure } from '../../http/Failure.ts';
import { notText, workbookTooLarge } from './failures.ts';

const mostUnpackedBytes = 100_000_000;
const mostCells = 20_000_000;

export const isWorkbook = (bytes: Buffer) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** A small file can unpack to gigabytes, or name one far cell, up to which the reader would fill in the rest. */
function checkSize(bytes: Buffer) {
  let unpacked = 0;
  const sheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked > mostUnpackedBytes) throw workbookTooLarge();
      return name.includes('worksheets/');
    },
  });
  let cells = 0;
  for (const sheet of Object.values(sheets)) {
    let [columns, rows] = [0, 0];
    for (const [, letters, row] of strFromU8(sheet).matchAll(/\br=["']([A-Z]*)(\d+)/g)) {
      columns = Math.max(columns, columnNumber(letters!));
      rows = Math.max(rows, Number(row));
    }
    cells += Math.max(columns, 1) * rows;
  }
  if (cells > mostCells) throw workbookTooLarge();
}

function asText(cell: unknown) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // A formula's 42.5 may be stored as 42.499999999999993.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : String(cell ?? '');
}

/** Each sheet of an .xlsx file as CSV text, so that both kinds of file are then read alike. */
export async function workbookSheets(bytes: Buffer) {
  try {
    checkSize(bytes);
    const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
    return sheets.map(({ data }) => Papa.unparse(data.map((cells) => cells.map(asText))));
  } catch (error) {
    throw error instanceof Failure ? error : notText();
  }
}

import { strFromU8, unzipSync } from 'fflate';
import { workerData } from 'node:worker_threads';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import type { WorkbookAnswer, WorkbookInput } from './workbookSheets.ts';

const mostUnpackedBytes = 100_000_000;
const mostCells = 20_000_000;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** A small file can unpack to gigabytes, or name one far cell, up to which the reader would fill in the rest. */
function isTooLarge(bytes: Uint8Array) {
  let unpacked = 0;
  const sheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      return unpacked <= mostUnpackedBytes && name.includes('worksheets/');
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
  return unpacked > mostUnpackedBytes || cells > mostCells;
}

function asText(cell: unknown) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  // A formula's 42.5 may be stored as 42.499999999999993.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : String(cell ?? '');
}

async function readSheets(bytes: Uint8Array): Promise<WorkbookAnswer> {
  if (isTooLarge(bytes)) return 'tooLarge';
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
  return sheets.map(({ data }) => Papa.unparse(data.map((cells) => cells.map(asText))));
}

const { bytes, answerPort } = workerData as WorkbookInput;
answerPort.postMessage(await readSheets(bytes).catch(() => 'unreadable'));

import { withoutInvisibleMarks } from '@lawn/domain/services/pastedText';
import Papa from 'papaparse';
import { setImmediate } from 'node:timers/promises';
import { mostRowCharacters, quoteNotClosed, rowTooLong } from './failures.ts';

export const asUnixText = (text: string) => withoutInvisibleMarks(text).replace(/\r\n?/g, '\n');

/** The whole lines from `start` that fit the length of one row. Empty if the first does not. */
function linesFrom(text: string, start: number) {
  const piece = text.slice(start, start + mostRowCharacters);
  if (start + piece.length === text.length) return piece;
  // A carriage return at the very end may be half of a line break.
  return piece.slice(0, Math.max(piece.lastIndexOf('\n'), piece.lastIndexOf('\r', piece.length - 2)) + 1);
}

/**
 * Calls `take` with each row's number and cells. The parser is given a little at a time, so that no row can grow
 * past its limit, and the server's other requests go on in between.
 */
export async function splitRows(
  text: string,
  delimiter: string,
  take: (row: number, cells: string[]) => void,
) {
  // People who type a file leave a space after each comma, which would hide a quoted cell from the parser.
  const spaceBeforeQuote = new RegExp(`([${delimiter}]) +"(?=[^"${delimiter}\\n])`, 'g');
  let row = 0;
  let unfinished = '';
  for (let start = 0; start < text.length; await setImmediate()) {
    const lines = linesFrom(text, start);
    if (!lines) throw rowTooLong(row + 1);
    start += lines.length;
    const piece = unfinished + asUnixText(lines).replace(spaceBeforeQuote, '$1"');
    let readTo = 0;
    Papa.parse<string[]>(piece, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }) {
        // A quoted cell may go on in the next piece, and the piece's last line break starts no row.
        if (errors[0]?.code === 'MissingQuotes' || readTo === piece.length) return;
        row += 1;
        if (errors.length > 0) throw quoteNotClosed(row);
        readTo = meta.cursor;
        take(row, data);
      },
    });
    unfinished = piece.slice(readTo);
    if (unfinished.length > mostRowCharacters) break;
  }
  if (unfinished) throw quoteNotClosed(row + 1);
}

import { expect, test } from 'vitest';
import { readTable } from './readTable.ts';

const header = 'name,email,address,city,state,zip,size,notes\n';
const line = 'Pat Lee,,418 Alder Lane,Austin,TX,78704,small,Side gate\n';
const fill = (pattern) => pattern.repeat(14_000_000 / pattern.length);

test.each([
  ['a row of commas', () => fill(','), 'Row 3 has more than 50,000 characters'],
  ['one cell', () => fill('x'), 'Row 3 has more than 50,000 characters'],
  ['a row of quotation marks', () => fill('"'), 'Row 3 has more than 50,000 characters'],
  [
    'one quoted cell of many lines',
    () => `"${fill('x\n')}"`,
    'Row 3 has a quotation mark that is not closed',
  ],
  ['stray quotation marks', () => fill('"x"x\n'), 'Row 3 has a quotation mark that is not closed'],
  ['blank lines before a customer', () => fill('\n') + line, '20,000 rows at most'],
  ['carriage returns before a customer', () => fill('\r') + line, '20,000 rows at most'],
  ['wide rows', () => fill(`${'x,'.repeat(20_000)}\n`), 'Row 3 has more than 500 columns'],
  ['long cells', () => fill(`${'x'.repeat(40_000)}\n`), 'Row 3 has more than 10,000 characters in one cell'],
])('14 MB of %s is refused by its cause', async (_kind, rest, cause) => {
  await expect(readTable(header + line + rest())).rejects.toThrow(cause);
});

test('the million empty rows that a spreadsheet saves below its last customer are passed over', async () => {
  const { rows } = await readTable(header + line + ',,,,,,,\r\n'.repeat(1_048_574));
  expect(rows.map(({ row }) => row)).toEqual([2]);
});

test.each(['\n', '\r\n', '\r'])(
  'a long file with %j keeps every row whole, and lets other work run',
  async (end) => {
    const notes = Array.from(
      { length: 6000 },
      (_, index) => `Gate "${index}",\nleft\nside${'!'.repeat(index % 7)}`,
    );
    const lines = notes.map((note) => line.replace('Side gate', `"${note.replaceAll('"', '""')}"`));
    let turns = 0;
    let waiting = setImmediate(function turn() {
      turns += 1;
      waiting = setImmediate(turn);
    });
    const { rows } = await readTable((header + lines.join('')).replaceAll('\n', end));
    clearImmediate(waiting);

    expect(rows.map(({ row, cells }) => [row, cells[7]])).toEqual(
      notes.map((note, index) => [index + 2, note]),
    );
    expect(turns).toBeGreaterThan(5);
  },
);

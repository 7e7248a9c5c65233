import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test, vi } from 'vitest';
import { readFile, said } from '../../../../test/readImportFile.ts';
import { readHeader } from './columns.ts';
import { splitWholeAddress } from './wholeAddress.ts';
import { workbookSheets } from './workbookSheets.ts';

const read = (rows, options = {}) => readFile(Papa.unparse(rows), { size: 'medium', ...options });
const home = { line1: '61 Larch Way', line2: null, city: 'Austin', region: 'TX', postalCode: '78748' };
const flat = { line1: '8 Tansy Rd', line2: 'Apt 4', city: 'Buda', region: 'TX', postalCode: '78610' };
const group = (label, cells) =>
  Object.fromEntries(
    ['Street 1', 'Street 2', 'City', 'State', 'Zip code'].map((part, at) => [
      `${label} ${part}`,
      cells[at] ?? '',
    ]),
  );
const homeCells = ['61 Larch Way', '', 'Austin', 'TX', '78748'];
const flatCells = ['8 Tansy Rd', 'Apt 4', 'Buda', 'TX', '78610'];

test.each([
  ['CUSTOMER_EMAIL_ADDRESS', 'email'],
  ['E-mail 2 - Value', 'email'],
  ['contactFirstName', 'firstName'],
  ['3. Cell Phone #', 'phone'],
  ['Work Phone #s', 'phone'],
  ['CF[Lot size (acres)]', 'acres'],
  ['Do Not Service', 'archived'],
  ['Internal notes', 'officeNotes'],
  ['Fax Phone #s', 'skip'],
  ['Phone 1 - Label', 'skip'],
  ['Last service date', 'skip'],
  ['Service Property Name', 'skip'],
  ['Customer ID', 'skip'],
  ['Customer Type', 'skip'],
])('the heading %s means %s', (heading, meaning) => {
  expect(readHeader([heading]).meanings).toEqual([meaning]);
});

describe('an address is taken whole', () => {
  test('from the service columns, or where they are empty from the billing ones', async () => {
    const file = await read([
      { Name: 'Una Reyes', ...group('Billing', flatCells), ...group('Service', homeCells) },
      { Name: 'Vic Amari', ...group('Billing', flatCells), ...group('Service', []) },
    ]);
    expect(file.rows).toMatchObject([
      { address: home, officeNotes: expect.stringContaining('8 Tansy Rd') },
      { address: flat },
    ]);
    expect(said(file)).toContainEqual(expect.stringMatching(/^3 note .*billing address is the yard/));
  });

  test("and a service street never borrows another address's ZIP", async () => {
    const row = { Name: 'Una Reyes', Address: '8 Tansy Rd', City: 'Buda', State: 'TX', Zip: '78610' };
    const { rows } = await read([
      { ...row, 'Service Address': '61 Larch Way' },
      { ...row, Name: 'Vic Amari', 'Service Address': '8 Tansy Road' },
    ]);
    expect(rows).toMatchObject([{ address: null }, { address: { postalCode: '78610' } }]);
  });

  test.each([
    '8 Tansy Rd, Apt 4, Buda, TX 78610',
    'Vic Amari\n8 Tansy Rd\nApt 4\nBuda, TX 78610-1234\nUnited States',
    '8 Tansy Rd Apt 4 Buda TX 78610 USA',
  ])('from the cell %j', (cell) => {
    expect(splitWholeAddress(cell)).toEqual({
      address: '8 Tansy Rd',
      line2: 'Apt 4',
      city: 'Buda',
      state: 'TX',
      zip: '78610',
    });
  });

  test("and a second one is a second yard, with its own notes and none of the first's plan", async () => {
    const { rows } = await read([
      {
        ...{ Name: 'Una Reyes', Notes: 'Pays late', Size: 'large', Frequency: 'weekly' },
        ...{ ...group('Address_1', homeCells), 'Address_1 Notes': 'Code 52' },
        ...{ ...group('Address_2', flatCells), 'Address_2 Notes': 'Dog' },
      },
    ]);
    expect(rows).toMatchObject([
      {
        address: home,
        gateNotes: 'Code 52',
        officeNotes: 'Pays late',
        sizeTier: 'large',
        isSizeGuessed: false,
        everyWeeks: 1,
      },
      { address: flat, gateNotes: 'Dog', sizeTier: 'medium', isSizeGuessed: true, everyWeeks: null },
    ]);
  });
});

const una = { Name: 'Una Reyes', Location: '61 Larch Way, Austin, TX 78748' };

test.each([
  ['Archived', 'TRUE', 'false'],
  ['Active', 'No', 'Yes'],
  ['Status', 'Cancelled', 'Current'],
  ['Inactive starting on', '2027-04-01', '2027-11-01'],
  ['Tags', 'VIP, do not service', 'VIP'],
])('%s "%s" leaves a customer out, with a note', async (heading, former, current) => {
  const file = await read([
    { ...una, [heading]: former },
    { ...una, Name: 'Vic Amari', [heading]: current },
  ]);
  expect(file.rows).toMatchObject([{ name: 'Vic Amari' }]);
  expect(said(file)[0]).toMatch(/^2 note .*Left out/);
});

test("a second column of notes is the office's, and full-width digits are digits", async () => {
  const { rows } = await read([{ ...una, Notes: 'Side gate', Remarks: 'Slow to pay', Price: '４２．５０' }]);
  expect(rows).toMatchObject([{ gateNotes: 'Side gate', officeNotes: 'Slow to pay', priceCents: 4250 }]);
});

test('a file with no sizes needs a default, and every unread column is named', async () => {
  const extras = Object.fromEntries(Array.from({ length: 30 }, (_, n) => [`Spare ${n}`, '']));
  await expect(read([una], { size: undefined })).rejects.toThrow('--size');
  expect(said(await read([{ ...una, ...extras }]))[0]).toContain('"Spare 29"');
});

test("the office's corrections replace the guesses, even where no heading was known", async () => {
  const rows = [{ Who: 'Una Reyes', Where: una.Location, Ring: '512 555 0140' }];
  await expect(read(rows)).rejects.toThrow('No row names the columns');
  const file = await read(rows, { columns: { 0: 'name', 1: 'address.1', 2: 'phone' } });
  expect(file.rows).toMatchObject([{ name: 'Una Reyes', address: home, phone: '+15125550140' }]);
  expect(file.columns[2]).toEqual({
    position: 2,
    heading: 'Ring',
    samples: ['512 555 0140'],
    meaning: 'phone',
  });
});

describe('a workbook', () => {
  const cell = (value, at) =>
    typeof value === 'string'
      ? `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`
      : `<c r="${at}" ${value.date ? 's="1"' : ''}><v>${value.date ?? value}</v></c>`;
  const sheet = (rows) =>
    rows
      .map(
        (cells, row) =>
          `<row r="${row + 1}">${cells.map((value, at) => cell(value, 'ABCDEFGHIJ'[at] + (row + 1))).join('')}</row>`,
      )
      .join('');
  function workbook(...sheets) {
    const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
    const each = (write) => sheets.map((_, n) => write(n)).join('');
    const parts = {
      'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${each((n) => `<sheet name="S${n}" sheetId="${n + 1}" r:id="r${n}"/>`)}</sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${relations}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="s" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
      'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
      ...Object.fromEntries(
        sheets.map((rows, n) => [
          `xl/worksheets/sheet${n}.xml`,
          `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
        ]),
      ),
    };
    return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
  }

  test("is read from its customers' sheet, numbers and dates included", async () => {
    const customers = sheet([
      ['Name', 'Phone', 'Address', 'City', 'State', 'Zip', 'Size', 'Frequency', 'Next date', 'Price'],
      [
        'Zoë Marsh',
        6175550104,
        '5 Elm St',
        'Boston',
        'MA',
        2125,
        7500,
        'weekly',
        { date: 46514 },
        42.49999999999999,
      ],
    ]);
    const { rows } = await readFile(workbook(sheet([['Totals', 'May']]), customers));
    expect(rows).toMatchObject([
      {
        name: 'Zoë Marsh',
        phone: '+16175550104',
        address: { postalCode: '02125' },
        sizeTier: 'medium',
        nextDate: '2027-05-07',
        priceCents: 4250,
      },
    ]);
  });

  test("is parsed off the server's own thread", async () => {
    using unparse = vi.spyOn(Papa, 'unparse');
    expect(await workbookSheets(Buffer.from(workbook(sheet([['Name', 'Zip']]))))).toEqual(['Name,Zip']);
    expect(unparse).not.toHaveBeenCalled();
  });

  test('with one cell at its far corner is refused before it is filled in', async () => {
    const far = `<row r="1048576">${cell('x', 'XFD1048576')}</row>`;
    await expect(readFile(workbook(far))).rejects.toThrow('too large');
  });
});

import { describe, expect, test } from 'vitest';
import { menu, readFile, said } from '../../../../test/readImportFile.ts';
import { headingLine, writeRows } from '../writeRows.ts';

const pat = {
  name: 'José O’Neil-Peña',
  email: 'jose@example.com',
  phone: '512-555-0101',
  address: '418 Alder Lane',
  city: 'Austin',
  state: 'TX',
  zip: '78704',
  size: 'small',
  notes: 'Side gate',
  services: 'mow + edge',
  frequency: 'weekly',
  'next date': '2027-05-07',
  price: '42.50',
};
const understood = {
  name: 'José O’Neil-Peña',
  email: 'jose@example.com',
  phone: '+15125550101',
  address: { line1: '418 Alder Lane', line2: null, city: 'Austin', region: 'TX', postalCode: '78704' },
  sizeTier: 'small',
  gateNotes: 'Side gate',
  services: ['mow', 'edge'],
  everyWeeks: 1,
  nextDate: '2027-05-07',
  priceCents: 4250,
};
const header = Object.keys(pat).join();
const line = Object.values(pat).join();
const clean = `${header}\n${line}\n`;

const read = (file, encoding = 'utf-8') => readFile(file, { encoding });
const readRows = (...changes) =>
  read(
    [
      header,
      ...changes.map((change) =>
        Object.values({ ...pat, ...change })
          .map((cell) => `"${cell}"`)
          .join(),
      ),
    ].join('\n'),
  );

describe('a file as a spreadsheet saves it', () => {
  test.each(
    Object.entries({
      clean,
      'with a byte-order mark and CRLF': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
      'as Unicode text with tabs': Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le'),
      'with semicolons and decimal commas': `sep=;\n${clean.replaceAll(',', ';').replace('42.50', '42,50')}`,
      'pasted from a web page': clean.replace(/[,\d]/g, '\u200e$&\u00ad'),
      'under a title': `Customers, by name; May\n\n${clean}`,
      'with empty rows and totals': `${header}\n,,,,\n\n${line}\n \nTotal,,,,,,,,,,,,42.50\n`,
      'with its headings repeated': `${clean}${header}\n`,
      'with spaces after commas': clean.replaceAll(',', ', ').replace('Side gate', '"Side gate"'),
      'with other headings': `CUSTOMER NAME,E-mail,Cell,Street Address,Town,ST,Zip Code,Lawn_Size,Comments,Service,How often?,Next Visit,Rate (USD)\n${line}`,
      'with the name in two columns': `${header.replace('name', 'First,Last')}\n${line.replace(' ', ',')}`,
      'with a number for each customer': `Client #,${header.replace('name', 'First,Last')}\n17,${line.replace(' ', ',')}`,
      'with a contact beside the name': `First,Last,${header}\nAna,Ruiz,${line}`,
      'with a better phone and email left empty': `Cell,Email,${header.replace('phone', 'Home phone').replace('email', 'Mail')}\nn/a,,${line}`,
      'with a second phone': `Home phone,${header}\n512-555-0000,${line}`,
      'with a billing address too': `Address,${header.replace('address', 'Service address')}\nPO Box 1,${line}`,
    }),
  )('%s', async (_name, file) => {
    const { rows, remarks } = await read(file);
    expect(rows).toMatchObject([understood]);
    expect(remarks.filter(({ kind }) => kind === 'error')).toEqual([]);
  });

  test("joins a house number to its street, and takes no month's price for a visit's", async () => {
    const numbered = await read(
      'Name,Street #,Street name,City,State,Zip,Size\nPat,12,Oak St,Austin,TX,78704,s',
    );
    expect(numbered.rows).toMatchObject([{ address: { line1: '12 Oak St' } }]);
    const monthly = await read(clean.replace('price', 'Price (monthly)'));
    expect(monthly.rows).toMatchObject([{ priceCents: null }]);
    expect(said(monthly)[0]).toMatch(/not read: "Price \(monthly\)"/);
  });

  describe("in Windows' own encoding", () => {
    const windowsText = (text) => Buffer.from(text.replaceAll('’', '\x92'), 'latin1');
    const fix = /Read as Windows text.*--encoding windows-1252/;

    test('reads like a clean one when that is chosen', async () => {
      expect(await read(windowsText(clean), 'windows-1252')).toEqual(await read(clean));
    });

    test('otherwise gives its plain rows, and names the fix for the rest', async () => {
      const file = await read(
        windowsText(
          'first,last,address,city,state,zip,size\nPat,Lee,1 Oak St,Austin,TX,78704,s\nAna,Ibáñez,2 Oak St,Austin,TX,78704,s',
        ),
      );
      expect(file).toMatchObject({ rows: [{ name: 'Pat Lee' }], hasUnreadLetters: true });
      expect(said(file).at(-1)).toMatch(/^3 error last /);
      expect(said(file).at(-1)).toMatch(fix);
    });

    test('never loses a column to an accent in its heading', async () => {
      const file = windowsText(clean.replace('phone', 'Teléfono'));
      await expect(read(file)).rejects.toThrow(fix);
      expect((await read(file, 'windows-1252')).rows).toMatchObject([understood]);
    });

    test('chosen by mistake garbles no name', async () => {
      expect(said(await read(clean, 'windows-1252'))).toEqual([expect.stringMatching(/^2 error .*garbled/)]);
      expect((await read(`\ufeff${clean}`, 'windows-1252')).rows).toMatchObject([understood]);
      for (const name of ['Ana Díaz', 'Ana Martí']) {
        const file = `name,address,city,state,zip,size\n${name},1 Oak St,Austin,TX,78704,s`;
        expect(said(await read(file, 'windows-1252'))).toEqual([expect.stringMatching(/^2 error .*garbled/)]);
      }
    });
  });

  test.each([
    ['First,Last', 'Leeann,Lee', 'Leeann Lee'],
    ['Nombre,Apellido', 'Martina,Martin', 'Martina Martin'],
    ['Name,Last name', 'Ann Lee,Lee', 'Ann Lee'],
    ['First,Last', 'Ann,n/a', 'Ann'],
    ['First,Last', ',Lee', 'Lee'],
  ])('under %s, %s is %s', async (headings, cells, name) => {
    const { rows } = await read(clean.replace('name', headings).replace(pat.name, cells));
    expect(rows).toMatchObject([{ name }]);
  });

  test.each(
    [
      ['', 'No row names the columns'],
      [`${header}\n`, 'no customers'],
      ['name,email,address,city\nPat,,1 Oak St,Austin', 'Row 1 has no column for zip'],
      [`${header},price\n${line}`, 'two columns called "price"'],
      [`${clean}"Pat,${line}\n${line}`, 'Row 3 has a quotation mark that is not closed'],
      ['PK\x03\x04\x14\0\x06\0[Content_Types].xml', 'not a CSV or .xlsx file'],
      [header + '\nx'.repeat(20_001), '20,000 rows at most'],
      ['x'.repeat(15_000_001), '15 MB'],
    ].map(([file, cause]) => [cause, file]),
  )('is refused whole: %s', async (cause, file) => {
    await expect(read(file)).rejects.toThrow(cause);
  });
});

describe('a cell as people write it', () => {
  test.each([
    [{ email: 'José <Jose@Example.com>' }, { email: 'jose@example.com' }],
    [{ email: 'n/a' }, { email: null }],
    [{ phone: '1 (512) 555.0101' }, { phone: '+15125550101' }],
    [{ phone: '5125550101.0' }, { phone: '+15125550101' }],
    [{ state: ' texas ', zip: '78704-2104' }, { address: { region: 'TX', postalCode: '78704' } }],
    [{ state: '', zip: '97301' }, { address: { region: 'OR' } }],
    [{ state: 'MA', zip: '2125' }, { address: { postalCode: '02125' } }],
    [{ state: 'MA', zip: '21251234' }, { address: { postalCode: '02125' } }],
    [{ state: 'MA', zip: '=""02125""' }, { address: { postalCode: '02125' } }],
    [{ size: 'Med.' }, { sizeTier: 'medium' }],
    [{ size: 'L' }, { sizeTier: 'large' }],
    [{ size: '4,500 sq. ft.' }, { sizeTier: 'small' }],
    [{ size: '7.500E+03' }, { sizeTier: 'medium' }],
    [{ size: '7500' }, { sizeTier: 'medium' }],
    [{ size: '½ acre' }, { sizeTier: 'large' }],
    [{ services: 'Mowing, Weed-eating & blowing' }, { services: ['mow', 'weed_eat', 'blow'] }],
    [{ services: 'edge/trim' }, { services: ['weed_eat', 'edge'] }],
    [{ services: 'Full service' }, { services: ['mow', 'weed_eat', 'edge', 'blow'] }],
    [{ services: '' }, { services: ['mow'] }],
    [{ frequency: 'Bi-Weekly' }, { everyWeeks: 2 }],
    [{ frequency: 'every other week' }, { everyWeeks: 2 }],
    [{ frequency: 'Every 3 weeks' }, { everyWeeks: 3 }],
    [{ frequency: 'Monthly' }, { everyWeeks: 4 }],
    [{ phone: '512-555-0171, ext. 12' }, { phone: '+15125550171;ext=12', officeNotes: '' }],
    [{ phone: 'Phone: (512) 555-0101' }, { phone: '+15125550101', officeNotes: '' }],
    [{ services: 'Hedge trimming & lawn mowing' }, { services: ['mow', 'hedges'] }],
    [{ frequency: 'One-time' }, { everyWeeks: null }],
    [{ price: '$1,200.00' }, { priceCents: 120_000 }],
    ...['1.250,00', '1 250,00', '$1,250', '1.25000E+03', '1250.0000'].map((price) => [
      { price },
      { priceCents: 125_000 },
    ]),
    [{ phone: '5.125550101E+09' }, { phone: '+15125550101' }],
    [{ price: '$45/visit' }, { priceCents: 4500 }],
    [{ notes: 'Dog\nin back' }, { gateNotes: 'Dog\nin back' }],
    ...[
      '5/7/2027',
      '05/07/27',
      '5-7-2027',
      '5/7',
      'May 7, 2027',
      'Fri, May 7th',
      '7-May-27',
      '7-May',
      '2027/5/7',
      '20270507',
      '46514',
      '5/7/2027 12:00:00 AM',
      '2027-05-07T00:00:00Z',
    ].map((date) => [{ 'next date': date }, { nextDate: '2027-05-07' }]),
  ])('%j', async (change, expected) => {
    expect((await readRows(change)).rows).toMatchObject([expected]);
  });

  const noPlan = { everyWeeks: null };
  const noYard = { address: null, everyWeeks: null, officeNotes: expect.stringContaining('Side gate') };

  test.each([
    [{ email: 'a@example.com; b@example.com' }, 'We will use a@example.com', { email: 'a@example.com' }],
    [{ email: 'jose at example' }, 'Enter an email like', { email: null }],
    [{ phone: '512-555-0169;512-555-0170' }, 'We will use (512) 555-0169', { phone: '+15125550169' }],
    [{ phone: 'Phone: (512) 555-0169 Mobile: (512) 555-0170' }, 'We will use', { phone: '+15125550169' }],
    [{ phone: '5.12556E+09' }, 'phone "5.12556E+09": The spreadsheet rounded', { phone: null }],
    [{ zip: '7870' }, 'Enter a five-digit ZIP', noYard],
    [{ state: '', zip: '56800' }, 'We know of no state with this ZIP', noYard],
    [{ address: 'P.O. Box 9' }, 'post office box', noYard],
    [{ services: 'mow, no edging' }, 'no service called "no"', { ...noPlan, priceCents: null }],
    [{ services: 'mow + aeration' }, 'no service called "aeration"', { ...noPlan, priceCents: null }],
    [
      { frequency: 'every 10 days' },
      'A plan repeats every one to four weeks',
      { ...noPlan, priceCents: 4250 },
    ],
    [{ frequency: '2/week' }, 'frequency "2/week"', noPlan],
    [{ 'next date': '2/30/2027' }, 'Write a date like', { everyWeeks: 1, nextDate: null }],
    [{ 'next date': '05.07.2027' }, 'Write 2027-05-07 or 2027-07-05', { nextDate: null }],
    [{ price: '1,200' }, 'price "1,200"', { ...noPlan, priceCents: null }],
    [{ price: '1.250' }, 'at most two decimals', noPlan],
    [{ price: '4.25E+01' }, 'The spreadsheet rounded', noPlan],
    [{ price: '0' }, 'price "0": Write a price from $0.01', noPlan],
    [{ notes: 'x'.repeat(301) }, 'first 300 characters', { gateNotes: 'x'.repeat(300) }],
  ])("%j keeps the customer, and the cell goes to the office's notes", async (change, cause, saved) => {
    const { rows, remarks } = await readRows(change);
    expect(rows).toMatchObject([{ name: pat.name, ...saved }]);
    for (const cell of Object.values(change)) expect(rows[0].officeNotes).toContain(cell);
    expect(remarks[0]).toMatchObject({
      kind: 'note',
      isSetAside: true,
      wording: { en: expect.stringContaining(cause) },
    });
  });

  test.each([
    [{ name: '' }, 'name is empty'],
    [{ name: 'JosÃ© Lee' }, 'name "JosÃ© Lee": A letter is garbled'],
    [{ state: 'TN' }, 'ZIP 78704 is in Texas, not Tennessee'],
    [{ size: '0.25' }, 'size "0.25": It gives no size that can be read'],
    [{ size: '5.000' }, '--size'],
  ])('%j leaves its row out, and the error names the cause', async (change, cause) => {
    const file = await readRows(change, { name: 'Dana Whitfield', email: 'dana@example.com' });
    expect(file.rows.map((row) => row.row)).toEqual([3]);
    expect(file.remarks).toMatchObject([
      { row: 2, kind: 'error', wording: { en: expect.stringContaining(cause) } },
    ]);
  });
});

test("a date that reads both ways follows the file's others, and is left unread if they disagree", async () => {
  const readDates = (...dates) =>
    readRows(...dates.map((date, n) => ({ address: `${n} Oak St`, 'next date': date })));
  const dayFirst = await readDates('07.05.2027', '25.05.2027');
  expect(dayFirst.rows).toMatchObject([{ nextDate: '2027-05-07' }, { nextDate: '2027-05-25' }]);
  expect(said(dayFirst)[0]).toMatch(/^2 note .*Read as May 7, 2027/);
  expect((await readDates('05.07.2027', '05.25.2027')).rows[0].nextDate).toBe('2027-05-07');

  expect(said(await readDates('07/05/2027'))).toEqual([expect.stringMatching(/^2 note .*Read as Jul\w* 5/)]);

  const mixed = await readDates('07/05/2027', '25/05/2027', '05/26/2027');
  expect(mixed.rows).toMatchObject([
    { nextDate: null },
    { nextDate: '2027-05-25' },
    { nextDate: '2027-05-26' },
  ]);
  expect(said(mixed)[0]).toMatch(/^2 note .*2027-07-05 or 2027-05-07/);
});

test('a comma that shifts the cells is an error', async () => {
  expect(said(await read(clean.replace('Side gate', 'Side gate, left')))).toEqual([
    expect.stringMatching(/^2 error It has more cells/),
  ]);
});

test('a repeated row is skipped, and one that disagrees is an error', async () => {
  const file = await readRows({}, {}, { address: '418 ALDER LN.', price: '50' });
  expect(file.rows).toHaveLength(1);
  expect(said(file)).toEqual([
    expect.stringMatching(/^3 note .*same as row 2/),
    expect.stringMatching(/^4 error Row 2 has the same customer/),
  ]);
});

test('what is printed keeps text as text, and reads back the same', async () => {
  const { rows } = await readRows({ name: '=1+1', notes: '-5° ""latch"", then\nleft' });
  expect(writeRows(rows, menu)).toContain(`"'=1+1"`);
  expect((await read(headingLine + writeRows(rows, menu))).rows).toEqual(rows);
});

import { lookUpBySpelling } from './lookUpBySpelling.ts';

/** Where a file has two headings for one column, the earlier in its list is read first. */
const headings = {
  name: 'name, full name, customer name, client name, customer, client, contact name, display name, homeowner, owner, nombre, cliente',
  firstName: 'first name, first, given name',
  lastName: 'last name, last, surname, family name, apellido, apellidos',
  email:
    'email, email address, customer email, client email, primary email, main email, mail, correo, correo electronico',
  phone:
    'phone, phone number, phone no, phone 1, main phone, primary phone, customer phone, mobile, mobile phone, mobile number, cell, cell phone, cell number, telephone, tel, home phone, work phone, phone 2, telefono, celular',
  address:
    'service address, property address, service street, address, street address, street, address 1, address line 1, street 1, line 1, addr, direccion',
  line2: 'address 2, address line 2, street 2, line 2, apt, apartment, unit, suite',
  city: 'service city, property city, city, town, city town, ciudad',
  state: 'service state, property state, state, st, state code, state province, region, province, estado',
  zip: 'service zip, service zip code, property zip, zip, zip code, postal code, zip postal code, post code, postal, codigo postal',
  size: 'size, lawn size, yard size, size tier, lot size, property size, tier, tamano',
  squareFeet: 'sq ft, square feet, square footage, lawn sq ft, size sq ft, lawn size sq ft, lot size sq ft',
  acres: 'acres, acreage, size acres, lot size acres',
  notes:
    'gate notes, notes, note, access notes, instructions, special instructions, comments, comment, notas',
  services: 'services, service, service type, work, servicios',
  frequency:
    'frequency, service frequency, freq, how often, schedule, repeat, repeats, recurrence, interval, frecuencia',
  nextDate:
    'next date, next service date, next service, next visit, next visit date, next cut, next mow, next, due date, start date, proxima fecha, proxima visita',
  price:
    'price, price per visit, visit price, price per cut, per visit, rate, cost, amount, charge, fee, precio',
};

export type Column = keyof typeof headings;

const findHeading = lookUpBySpelling(
  Object.entries(headings).flatMap(([column, list]) =>
    list
      .split(',')
      .map((spelling, rank): [{ column: Column; rank: number }, string] => [
        { column: column as Column, rank },
        spelling,
      ]),
  ),
);

/** "Customer #" is not the name, nor "Price (monthly)" a visit's price. */
const lookAlikes: Partial<Record<Column, RegExp>> = {
  name: /#|\b(id|no|number)\b/i,
  price: /\b(month|mo\b|year|yr\b|annual|season|hour|hr\b|mes\b|mensual|anual|hora)/i,
};

/** "Price (USD)" and "Email (optional)" are the plain headings, but "Size (acres)" is one of its own. */
function headingOf(cell: string) {
  if (cell.length > 60) return undefined;
  const heading = findHeading(cell) ?? findHeading(cell.replace(/[([].*[)\]]/, ''));
  return heading && lookAlikes[heading.column]?.test(cell) ? undefined : heading;
}

/** Any of a customer's phones or emails will do. A billing address would not do for a yard's. */
const columnsWithSpares: Column[] = ['phone', 'email'];

export type Header = {
  positions: Partial<Record<Column, number>>;
  /** Read in turn where a row leaves its column empty, as "Home phone" is after "Cell". */
  spares: { column: Column; position: number }[];
  /** Headings that name nothing that is kept, or a column that another heading names better. */
  unread: string[];
  /** Headings that stand twice, so that nobody can tell which is meant. */
  doubled: string[];
};

export function readHeader(cells: string[]): Header {
  const known = cells.flatMap((cell, position) => {
    const heading = headingOf(cell);
    return heading ? { ...heading, cell, position } : [];
  });
  const chosen = new Map<Column, (typeof known)[number]>();
  const doubled: string[] = [];
  const spares: Header['spares'] = [];
  for (const heading of known.toSorted((a, b) => a.rank - b.rank)) {
    const better = chosen.get(heading.column);
    if (!better) chosen.set(heading.column, heading);
    else if (better.rank === heading.rank) doubled.push(heading.cell);
    else if (columnsWithSpares.includes(heading.column)) spares.push(heading);
  }
  const positions = Object.fromEntries([...chosen].map(([column, { position }]) => [column, position]));
  const read = new Set([...chosen.values(), ...spares].map(({ position }) => position));
  const unread = cells.filter((cell, position) => cell && !read.has(position));
  return { positions, spares, unread, doubled };
}

const requiredColumns: [Column, ...Column[]][] = [
  ['name', 'firstName', 'lastName'],
  ['address'],
  ['city'],
  ['zip'],
  ['size', 'squareFeet', 'acres'],
];

export const missingColumns = ({ positions }: Header) =>
  requiredColumns.filter((choices) => !choices.some((column) => column in positions)).map(([first]) => first);

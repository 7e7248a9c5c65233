import { formatPhone } from '@lawn/domain/services/formats';
import { starterServices } from '@lawn/domain/services/starterServices';
import type { ChangeableField, ImportRow } from '@lawn/domain/types/customerImport';
import Papa from 'papaparse';
import type { NamedService } from '../../types/customerImport.ts';
import { weekdayNames } from './reading/readLawnCells.ts';

const dollars = (cents: number) => (cents / 100).toFixed(2);

const servicesCell = (codes: string[], menu: NamedService[]) =>
  codes
    .map((code) => (code in starterServices ? code : (menu.find((each) => each.code === code)?.name ?? code)))
    .join(' + ');

const cellsOf = ({ address, ...row }: ImportRow, menu: NamedService[]) => ({
  name: row.name,
  email: row.email,
  phone: row.phone && formatPhone(row.phone),
  address: address?.line1,
  'address 2': address?.line2,
  city: address?.city,
  state: address?.region,
  zip: address?.postalCode,
  size: row.sizeTier,
  notes: row.gateNotes,
  services: row.services && servicesCell(row.services, menu),
  frequency: row.everyWeeks && (row.everyWeeks === 1 ? 'weekly' : `every ${row.everyWeeks} weeks`),
  'next date': row.nextDate,
  price: row.priceCents && dollars(row.priceCents),
  'office notes': row.officeNotes,
  'size guessed': row.isSizeGuessed ? 'yes' : '',
  dog: row.hasDog ? 'yes' : '',
  'avoid days': row.avoidWeekdays.map((weekday) => weekdayNames[weekday]).join(' + '),
  language: row.language === 'es' ? 'Spanish' : '',
  'other prices': row.otherPrices
    .map((price) => `${servicesCell(price.services, menu)} ${dollars(price.priceCents)}`)
    .join('; '),
  'state overruled': row.isStateOverruled ? 'yes' : '',
  'size confirmed': row.confirmedSizeTier,
  'larger than': row.largerThanSqFt,
  'plan of yard': row.planNumber,
  'preferred day': row.preferredWeekday === undefined ? '' : weekdayNames[row.preferredWeekday],
  'all year': row.isAllYear ? 'yes' : '',
  'plan paused': row.isPaused ? 'yes' : '',
});

type Heading = keyof ReturnType<typeof cellsOf>;

// prettier-ignore
const headings: Heading[] = [
  'name', 'email', 'phone', 'address', 'address 2', 'city', 'state', 'zip', 'size', 'notes', 'services', 'frequency',
  'next date', 'price', 'office notes', 'size guessed', 'dog', 'avoid days', 'language', 'other prices',
  'state overruled', 'size confirmed', 'larger than', 'plan of yard', 'preferred day', 'all year', 'plan paused',
];

export const headingLine = `${headings.join()}\n`;

/** The rows as lines of a clean file, which can itself be imported. */
export function writeRows(rows: ImportRow[], menu: NamedService[]) {
  const lines = rows
    .map((row) => cellsOf(row, menu))
    .map((cells) => headings.map((heading) => cells[heading]));
  return rows.length > 0 ? `${Papa.unparse(lines, { newline: '\n', escapeFormulae: /^[=+\-@]/ })}\n` : '';
}

function describe(row: ImportRow, menu: NamedService[], which: Heading[]) {
  const cells = cellsOf(row, menu);
  return which.flatMap((heading) => cells[heading] || []).join(', ');
}

export const describeWork = (row: ImportRow, menu: NamedService[]) =>
  describe(row, menu, ['services', 'frequency', 'next date', 'price']);

const headingsOf: Record<ChangeableField, [Heading, ...Heading[]]> = {
  name: ['name'],
  email: ['email'],
  phone: ['phone'],
  officeNotes: ['office notes'],
  address: ['address', 'address 2', 'city', 'state', 'zip'],
  sizeTier: ['size'],
  gateNotes: ['notes'],
  services: ['services'],
  everyWeeks: ['frequency'],
  nextDate: ['next date'],
  priceCents: ['price'],
};

export const describeField = (row: ImportRow, menu: NamedService[], field: ChangeableField) => ({
  heading: headingsOf[field][0],
  text: describe(row, menu, headingsOf[field]).replaceAll('\n', ' '),
});

import { formatPhone } from '@lawn/domain/services/formats';
import type { ImportRow } from '@lawn/domain/types/customerImport';
import Papa from 'papaparse';

// prettier-ignore
const headings = [
  'name', 'email', 'phone', 'address', 'address 2', 'city', 'state', 'zip', 'size', 'notes', 'services', 'frequency',
  'next date', 'price',
];

const cellsOf = ({ address, ...row }: ImportRow) => [
  row.name,
  row.email,
  row.phone && formatPhone(row.phone),
  address.line1,
  address.line2,
  address.city,
  address.region,
  address.postalCode,
  row.sizeTier,
  row.gateNotes,
  row.services?.join(' + '),
  row.everyWeeks && (row.everyWeeks === 1 ? 'weekly' : 'every 2 weeks'),
  row.nextDate,
  row.priceCents && (row.priceCents / 100).toFixed(2),
];

/** The rows as they were understood, as a clean file that can itself be imported. */
export const writeRows = (rows: ImportRow[]) =>
  Papa.unparse([headings, ...rows.map(cellsOf)], { newline: '\n', escapeFormulae: /^[=+\-@]/ });

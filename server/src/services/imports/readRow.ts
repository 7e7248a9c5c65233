import { stateOfZip, zipMismatch } from '@lawn/domain/services/addresses';
import { plainText } from '@lawn/domain/services/plainText';
import { addressInputSchema, regionSchema } from '@lawn/domain/types/address';
import { importRowSchema, type ImportRow } from '@lawn/domain/types/customerImport';
import type { Day } from '@lawn/domain/types/fields';
import { nameSchema } from '@lawn/domain/types/user';
import type { Wording } from '@lawn/domain/types/wording';
import type { Reading, Remark } from '../../types/customerImport.ts';
import type { Column } from './columns.ts';
import { fixForLetters } from './garbledLetters.ts';
import { readDate, type DateOrder } from './readDate.ts';
import { readFrequency, readServices, readSize } from './readLawnCells.ts';
import type { Table, TableRow } from './readTable.ts';
import { readBy, readEmail, readPhone, readPrice, readZip } from './readTypedCells.ts';

type FileFacts = { header: Table['header']; today: Day; dateOrder: DateOrder };

const nothing = /^(|[-–—?]+|#?n\/?a|none|null|nan|nil|unknown|tbd|no (email|phone))$/i;
const longestQuote = 60;

const wordings = {
  empty: (heading: string) => ({ en: `${heading} is empty. Fill it in`, es: `Falta ${heading}. Escríbelo` }),
  tooManyCells: {
    en: 'It has more cells than there are headings. Put quotation marks round a value that holds a comma',
    es: 'Tiene más celdas que encabezados. Pon entre comillas los valores que lleven una coma',
  },
  noStreet: {
    en: 'Write the street with its number, in one column',
    es: 'Escribe la calle con su número, en una sola columna',
  },
  noState: {
    en: 'We know of no state with this ZIP. Check it, or write the state',
    es: 'No conocemos un estado con este código postal. Revísalo o escribe el estado',
  },
  otherState: ({ en, es }: Wording) => ({
    en: `${en}. Correct one of them. If the ZIP crosses the state line, add this yard on the customer’s page`,
    es: `${es}. Corrige uno de los dos. Si el código cruza el límite estatal, agrega el jardín en la página del cliente`,
  }),
  unreachable: { en: 'It has no email and no phone', es: 'No tiene correo ni teléfono' },
  mowingAssumed: {
    en: 'It names no services, so it is for mowing',
    es: 'No indica servicios, así que es para corte',
  },
  dateUnused: {
    en: 'It has a next date but does not repeat, so nothing is booked. Book that visit on the customer’s page',
    es: 'Tiene próxima fecha, pero no se repite, así que no se reserva nada. Reserva esa visita en la página del cliente',
  },
};

/** Reads one row's cells, and gathers every remark about them: one pass shows all that needs mending. */
function cellReader({ row, cells }: TableRow, { header }: FileFacts) {
  const remarks: Remark[] = [];
  const remark = (kind: Remark['kind'], wording: Wording) => remarks.push({ row, kind, wording });
  const positions = { ...header.positions };
  const cellIn = (column: Column, from = cells) => from[positions[column] ?? -1] ?? '';
  const has = (column: Column) => !nothing.test(cellIn(column));
  for (const { column, position } of header.spares) if (!has(column)) positions[column] = position;

  function optional<T>(column: Column, read: (cell: string) => Reading<T>): T | null {
    if (!has(column)) return null;
    const cell = column === 'notes' ? cellIn(column) : cellIn(column).replace(/\s+/g, ' ');
    const fix = fixForLetters(cell);
    const reading: Reading<T> = fix ? { fix } : read(cell);
    const said = reading.fix ?? reading.note;
    if (said) {
      const value = cell.length > longestQuote ? `${cell.slice(0, longestQuote).toWellFormed()}…` : cell;
      const quote = `${cellIn(column, header.cells)} "${value.replaceAll('\n', ' ')}"`;
      remark(reading.fix ? 'error' : 'note', { en: `${quote}: ${said.en}`, es: `${quote}: ${said.es}` });
    }
    return reading.fix ? null : reading.value;
  }

  /** The first of these columns that has a value. With none, the row has an error. */
  function oneOf(...columns: Column[]) {
    const filled = columns.find(has);
    const present = columns.find((column) => column in header.positions);
    if (!filled && present) remark('error', wordings.empty(cellIn(present, header.cells)));
    return filled;
  }

  const required = <T>(column: Column, read: (cell: string) => Reading<T>) =>
    oneOf(column) ? optional(column, read) : null;

  return { remarks, remark, has, optional, required, oneOf };
}

type CellReader = ReturnType<typeof cellReader>;

function readName({ oneOf, optional, has }: CellReader) {
  const column = oneOf('name', 'firstName', 'lastName');
  if (!column) return null;
  const lastName = (column !== 'lastName' && optional('lastName', (cell) => ({ value: cell }))) || '';
  return optional(column, (cell) => {
    // "Nombre" beside "Apellido" is a first name, but "Name" beside "Last name" may be the whole of it.
    const holdsLastName = ` ${plainText(cell)} `.includes(` ${plainText(lastName)} `);
    const isWhole = column === 'name' && (holdsLastName || has('firstName'));
    return readBy(nameSchema, isWhole ? cell : `${cell} ${lastName}`);
  });
}

/** A state that is left out is the ZIP's. */
function readStateAndZip({ optional, required, has }: CellReader) {
  const typed = optional('state', (cell) => readBy(regionSchema, cell));
  return required('zip', (cell): Reading<{ region: string; postalCode: string } | null> => {
    const zip = readZip(cell, typed);
    if (zip.fix) return zip;
    const postalCode = zip.value;
    const region = has('state') ? typed : stateOfZip(postalCode);
    // A state that could not be read has its own error.
    if (!region) return has('state') ? { value: null } : { fix: wordings.noState };
    const mismatch = zipMismatch({ region, postalCode });
    return mismatch ? { fix: wordings.otherState(mismatch) } : { ...zip, value: { region, postalCode } };
  });
}

function readAddress(reader: CellReader) {
  const { optional, required } = reader;
  const { shape } = addressInputSchema;
  const line1 = required('address', (cell) =>
    /\p{L}/u.test(cell) ? readBy(shape.line1, cell) : { fix: wordings.noStreet },
  );
  const line2 = optional('line2', (cell) => readBy(shape.line2, cell));
  const city = required('city', (cell) => readBy(shape.city, cell));
  const stateAndZip = readStateAndZip(reader);
  return line1 && city && stateAndZip ? { line1, line2, city, ...stateAndZip } : null;
}

function readWork({ optional, has, remark }: CellReader, file: FileFacts) {
  const services = optional('services', readServices);
  const everyWeeks = optional('frequency', readFrequency);
  const nextDate = optional('nextDate', (cell) => readDate(cell, file));
  const priceCents = optional('price', readPrice);
  const assumesMowing = !has('services') && Boolean(everyWeeks ?? priceCents);
  if (assumesMowing) remark('note', wordings.mowingAssumed);
  if (nextDate && !everyWeeks) remark('note', wordings.dateUnused);
  return { services: assumesMowing ? ['mow' as const] : services, everyWeeks, nextDate, priceCents };
}

/** A row that has errors has no value, and its notes are left out. */
export function readRow(tableRow: TableRow, file: FileFacts): { value?: ImportRow; remarks: Remark[] } {
  const { row, cells } = tableRow;
  if (cells.slice(file.header.cells.length).some(Boolean)) {
    return { remarks: [{ row, kind: 'error', wording: wordings.tooManyCells }] };
  }

  const reader = cellReader(tableRow, file);
  const { optional, oneOf, remark, remarks } = reader;
  const name = readName(reader);
  const email = optional('email', readEmail);
  const phone = optional('phone', readPhone);
  const address = readAddress(reader);
  const sizeColumn = oneOf('size', 'squareFeet', 'acres');
  const sizeTier =
    sizeColumn && optional(sizeColumn, (cell) => readSize(cell, sizeColumn === 'acres' ? 'acres' : 'sq ft'));
  const gateNotes = optional('notes', (cell) => readBy(importRowSchema.shape.gateNotes, cell)) ?? '';
  const work = readWork(reader, file);
  if (!email && !phone) remark('note', wordings.unreachable);

  const errors = remarks.filter(({ kind }) => kind === 'error');
  if (errors.length > 0 || !name || !address || !sizeTier) return { remarks: errors };
  return { value: { row, name, email, phone, address, sizeTier, gateNotes, ...work }, remarks };
}

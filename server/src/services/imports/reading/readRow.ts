import { mostSquareFeet } from '@lawn/domain/services/lawnSizes';
import { mostGateNoteCharacters, type ImportRow } from '@lawn/domain/types/customerImport';
import type { AddressPlace } from '@lawn/domain/types/importColumns';
import type { SizeTier } from '@lawn/domain/types/price';
import { lawnSqFtSchema } from '@lawn/domain/types/service';
import type { Remark } from '../../../types/customerImport.ts';
import { joinNotes } from '../joinNotes.ts';
import { readAddresses } from './readAddresses.ts';
import { readContact } from './readContact.ts';
import { readDate } from './readDate.ts';
import { readSize, readWeekdays, squareFeetOf } from './readLawnCells.ts';
import type { Table, TableRow } from './readTable.ts';
import { isNo, isYes, readBy } from './readTypedCells.ts';
import { keepWork, noWork, readWork, type WorkFacts } from './readWork.ts';
import { about, RowReader, type Cell } from './RowReader.ts';

export type FileFacts = WorkFacts & {
  header: Table['header'];
  places: AddressPlace[];
  defaultSize?: SizeTier;
};
type ReadRow = { values: ImportRow[]; remarks: Remark[]; lacksSize?: boolean };

const formerStatus =
  /^(archived|inactive|inactivo|deleted|cancell?ed|former( customer)?|lost|closed|do ?not ?service|dns)$/i;
const doNotService = /(^|[,;] *)do ?not ?service *($|[,;])/i;

const wordings = {
  tooManyCells: {
    en: 'It has more cells than there are headings. Put quotation marks round a value that holds a comma',
    es: 'Tiene más celdas que encabezados. Pon entre comillas los valores que lleven una coma',
  },
  former: {
    en: 'Left out, as a customer who is archived or not to be served',
    es: 'Se omite, por ser un cliente archivado o al que no se da servicio',
  },
  noSize: {
    en: 'It gives no size that can be read. Write one, or pick a size for such rows: --size small, medium or large',
    es: 'No da un tamaño legible. Escribe uno, o elige un tamaño para estas filas: --size small, medium o large',
  },
  longNotes: {
    en: `The Mower sees the first ${mostGateNoteCharacters} characters`,
    es: `El jardinero ve los primeros ${mostGateNoteCharacters} caracteres`,
  },
};

const isTags = ({ heading }: Cell) => /tags?$/i.test(heading);

/** The cell that says that this is no longer a customer. */
function formerSign(reader: RowReader, file: FileFacts) {
  const hasCome = (text: string) => {
    const day = readDate(text, file);
    return !day.fix && day.value <= file.today;
  };
  return (
    reader.cells('archived').find(({ text }) => isYes(text) || formerStatus.test(text) || hasCome(text)) ??
    reader.cells('status').find(({ text }) => isNo(text) || formerStatus.test(text)) ??
    reader.cells('officeNotes').find((cell) => isTags(cell) && doNotService.test(cell.text))
  );
}

function sizeColumn(reader: RowReader) {
  const field = (['size', 'squareFeet', 'acres'] as const).find((each) => reader.text(each)) ?? 'size';
  return { field, unit: field === 'acres' ? 'acres' : 'sq ft' } as const;
}

function readOwnSize(reader: RowReader) {
  const { field, unit } = sizeColumn(reader);
  return reader.read(field, (cell) => readSize(cell, unit));
}

/** Large has no upper end, so the area is kept: it tells whether the lawn is past the largest for list prices. */
function readLargerThan(reader: RowReader) {
  const given = reader.read('largerThan', (cell) => readBy(lawnSqFtSchema, squareFeetOf(cell, 'sq ft')));
  const { field, unit } = sizeColumn(reader);
  const area = squareFeetOf(reader.text(field), unit);
  return (
    given ?? (area > mostSquareFeet.medium ? lawnSqFtSchema.safeParse(Math.ceil(area) - 1).data : undefined)
  );
}

function gateNotesOf(reader: RowReader, notes: string[]) {
  const text = notes.filter(Boolean).join('\n');
  if (text.length > mostGateNoteCharacters) reader.setAside({ heading: 'notes', text }, wordings.longNotes);
  return text.slice(0, mostGateNoteCharacters).toWellFormed().trim();
}

const noYard = {
  address: null,
  sizeTier: null,
  isSizeGuessed: false,
  gateNotes: '',
  hasDog: false,
  avoidWeekdays: [],
};

/** The row's size, notes and work are its first address's. With no yard there, they go to the office's notes. */
function readYards(reader: RowReader, file: FileFacts) {
  const places = readAddresses(reader, file.places);
  const hasFirst = places.some(({ isFirst }) => isFirst);
  const notes = reader.cells('notes');
  if (!hasFirst) {
    for (const cell of notes) reader.keep(cell);
    keepWork(reader);
  }
  const size = hasFirst ? readOwnSize(reader) : undefined;
  const yards = places.map(({ address, notes: own, isFirst }) => {
    const sizeTier = (isFirst ? size : undefined) ?? file.defaultSize ?? size ?? null;
    const isStateOverruled = isYes(reader.text('stateOverruled')) || undefined;
    const yard = { ...noYard, ...noWork, address, isStateOverruled, sizeTier, isSizeGuessed: true };
    if (!isFirst) return { ...yard, gateNotes: gateNotesOf(reader, [own]) };
    return {
      ...yard,
      isSizeGuessed: !size || isYes(reader.text('sizeGuessed')),
      confirmedSizeTier: reader.read('sizeConfirmed', readSize) ?? undefined,
      largerThanSqFt: readLargerThan(reader),
      gateNotes: gateNotesOf(reader, [own, ...notes.map(({ text }) => text)]),
      hasDog: isYes(reader.text('dog')),
      avoidWeekdays: reader.read('avoidDays', readWeekdays) ?? [],
      ...readWork(reader, file),
    };
  });
  if (yards.some(({ sizeTier }) => !sizeTier)) {
    const odd = reader.cells('size')[0];
    reader.remark('error', odd ? about(odd, wordings.noSize) : wordings.noSize);
  }
  return {
    yards: yards.length > 0 ? yards : [{ ...noYard, ...noWork }],
    lacksSize: yards.length > 0 && !size,
  };
}

/** One value for each of the row's yards. A row that has errors has none, and its notes are left out. */
export function readRow(tableRow: TableRow, file: FileFacts): ReadRow {
  const { row, cells } = tableRow;
  if (cells.slice(file.header.cells.length).some(Boolean)) {
    return { values: [], remarks: [{ row, kind: 'error', wording: wordings.tooManyCells }] };
  }
  const reader = new RowReader(tableRow, file.header);
  const former = formerSign(reader, file);
  if (former)
    return { values: [], remarks: [{ row, kind: 'note', wording: about(former, wordings.former) }] };

  reader.checkLetters();
  for (const cell of reader.cells('officeNotes')) {
    if (isTags(cell)) reader.keep(cell);
    else reader.officeNotes.push(cell.text);
  }
  const { name, ...contact } = readContact(reader);
  const { yards, lacksSize } = readYards(reader, file);
  const errors = reader.remarks.filter(({ kind }) => kind === 'error');
  if (errors.length > 0 || !name) return { values: [], remarks: errors, lacksSize };
  const officeNotes = joinNotes(...reader.officeNotes);
  const values = yards.map((yard) => ({ row, name, ...contact, officeNotes, ...yard }));
  return { values, remarks: reader.remarks, lacksSize };
}

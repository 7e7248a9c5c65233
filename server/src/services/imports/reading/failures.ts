import { mostImportBytes, mostImportRows } from '@lawn/domain/types/customerImport';
import type { Wording } from '@lawn/domain/types/wording';
import { Failure } from '../../http/Failure.ts';
import { unreadLetterFix } from './garbledLetters.ts';

const unreadable = (wording: Wording) => new Failure(400, 'unreadable_file', wording);

export const notText = () =>
  unreadable({
    en: 'This is not a CSV or .xlsx file. In your spreadsheet, choose Save As or Download, then CSV',
    es: 'Este archivo no es CSV ni .xlsx. En tu hoja de cálculo, elige Guardar como o Descargar y luego CSV',
  });

export const noHeader = () =>
  unreadable({
    en: 'No row names the columns. Start the file with: name, email, phone, address, city, state, zip, size',
    es: 'Ninguna fila nombra las columnas. Empieza el archivo con: name, email, phone, address, city, state, zip, size',
  });

export const headingUnread = (row: number, heading: string) =>
  new Failure(400, 'unread_letters', {
    en: `Row ${row}, heading "${heading}": ${unreadLetterFix.en}`,
    es: `Fila ${row}, encabezado "${heading}": ${unreadLetterFix.es}`,
  });

export const columnsMissing = (row: number, columns: string[]) =>
  unreadable({
    en: `Row ${row} has no column for ${columns.join(', ')}. Add what is missing, or rename a heading`,
    es: `La fila ${row} no tiene columna para ${columns.join(', ')}. Agrega lo que falta o cambia un encabezado`,
  });

export const sizeColumnMissing = (row: number) =>
  unreadable({
    en: `Row ${row} has no column for size. Add one, or give a size for all with --size small, medium or large`,
    es: `La fila ${row} no tiene columna para el tamaño. Agrega una, o da uno para todos con --size small, medium o large`,
  });

export const columnDoubled = (row: number, heading: string) =>
  unreadable({
    en: `Row ${row} has two columns called "${heading}". Remove or rename one`,
    es: `La fila ${row} tiene dos columnas llamadas "${heading}". Quita una o cámbiale el nombre`,
  });

export const quoteNotClosed = (row: number) =>
  unreadable({
    en: `Row ${row} has a quotation mark that is not closed, so the rows after it can't be told apart. Close it or remove it`,
    es: `La fila ${row} tiene unas comillas sin cerrar, y no se distinguen las filas que siguen. Ciérralas o quítalas`,
  });

export const noRows = () =>
  unreadable({
    en: 'The file has headings but no customers',
    es: 'El archivo tiene encabezados, pero ningún cliente',
  });

export const mostRowCharacters = 50_000;
export const mostCellCharacters = 10_000;
export const mostColumns = 500;

const rowTooLarge = (row: number, most: number, what: Wording) =>
  new Failure(413, 'row_too_large', {
    en: `Row ${row} has more than ${most.toLocaleString('en-US')} ${what.en}. Shorten it or remove it`,
    es: `La fila ${row} tiene más de ${most.toLocaleString('en-US')} ${what.es}. Acórtala o quítala`,
  });

export const rowTooLong = (row: number) =>
  rowTooLarge(row, mostRowCharacters, { en: 'characters', es: 'caracteres' });

export const cellTooLong = (row: number) =>
  rowTooLarge(row, mostCellCharacters, { en: 'characters in one cell', es: 'caracteres en una celda' });

export const tooManyColumns = (row: number) =>
  rowTooLarge(row, mostColumns, { en: 'columns', es: 'columnas' });

const rowLimit = mostImportRows.toLocaleString('en-US');

export const tooManyRows = () =>
  new Failure(413, 'too_many_rows', {
    en: `An import can have ${rowLimit} rows at most. Split the file`,
    es: `Una importación puede tener ${rowLimit} filas como máximo. Divide el archivo`,
  });

export const fileTooLarge = () =>
  new Failure(413, 'too_large', {
    en: `An import can be ${mostImportBytes / 1e6} MB and ${rowLimit} rows at most. Split the file`,
    es: `Una importación puede tener ${mostImportBytes / 1e6} MB y ${rowLimit} filas como máximo. Divide el archivo`,
  });

export const workbookTooLarge = () =>
  new Failure(413, 'too_large', {
    en: "This workbook is too large to read. Save its customers' sheet as CSV",
    es: 'Este libro es demasiado grande. Guarda su hoja de clientes como CSV',
  });

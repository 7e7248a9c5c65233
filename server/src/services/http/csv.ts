import type { Language } from '@lawn/domain/types/wording';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import { Readable } from 'node:stream';

type Cell = string | number | null;
export type CsvColumn<Row> = [en: string, es: string, value: (row: Row) => Cell];
type Pages<Row> = Iterable<Row[]> | AsyncIterable<Row[]>;

/** Without this mark Excel reads the file as Windows text, and garbles accents. */
const byteOrderMark = '\uFEFF';

/** Papa's own pattern misses a cell of several lines, and would turn a loss into text. */
const startsAFormula = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

const linesOf = (rows: Cell[][]) => `${Papa.unparse(rows, { escapeFormulae: startsAFormula })}\r\n`;

export const dollars = (cents: number | null) => (cents === null ? null : (cents / 100).toFixed(2));

/** A CSV file in pieces. A page of rows is asked for only when the last has been taken. */
export async function* csvOf<Row>(columns: CsvColumn<Row>[], pages: Pages<Row>, language: Language) {
  yield byteOrderMark + linesOf([columns.map(([en, es]) => ({ en, es })[language])]);
  for await (const rows of pages)
    if (rows.length > 0) yield linesOf(rows.map((row) => columns.map(([, , value]) => value(row))));
}

export const sendCsv = (reply: FastifyReply, name: string, file: AsyncIterable<string>) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(Readable.from(file, { objectMode: false }));

import Papa from 'papaparse';
import { ok } from './useTestServer.ts';

/** The rows of a file that the API sends, by heading. */
export const readCsv = async (reply) =>
  Papa.parse<Record<string, string>>(await ok(reply), { header: true, skipEmptyLines: true }).data;

export const centsIn = (rows: Record<string, string>[], column: string) =>
  rows.reduce((sum, row) => sum + Math.round(Number(row[column]) * 100), 0);

import { starterServices } from '@lawn/domain/services/starterServices';
import { readCustomerFile } from '../src/services/imports/reading/readCustomerFile.ts';

export const menu = [
  ...Object.entries(starterServices).map(([code, { en, es }]) => ({ code, name: en, nameEs: es })),
  { code: 'hedges', name: 'Hedge trimming' },
];

/** Reads a customer file on May 1, 2027, and refuses it as the command does. */
export async function readFile(file, options = {}) {
  const company = { today: '2027-05-01', services: menu };
  const read = await readCustomerFile(Buffer.from(file), { encoding: 'utf-8', ...options }, company);
  if (read.columnProblem ?? read.sizeProblem) throw read.columnProblem ?? read.sizeProblem;
  return read;
}

export const said = ({ remarks }) => remarks.map(({ row, kind, wording }) => `${row} ${kind} ${wording.en}`);

import { InvalidArgumentError } from 'commander';

/** Reads a command-line option. */
export const wholeNumber = (least: number) => (text: string) => {
  const value = /^\d[\d,_]*$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
  if (Number.isSafeInteger(value) && value >= least) return value;
  throw new InvalidArgumentError(`Give a whole number, ${least} or more.`);
};

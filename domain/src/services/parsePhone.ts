import { parsePhoneNumberFromString, type MetadataJson } from 'libphonenumber-js/core';

/**
 * The library's US entry without its formats and area codes: calling code, prefix for abroad, pattern, lengths, formats and
 * national prefix. The world's table would add 80 kB to the app, and a list of area codes would refuse a new one.
 */
const usNumbers = {
  version: 4,
  country_calling_codes: { 1: ['US'] },
  countries: { US: ['1', '011', '[2-9]\\d{9}', [10], [], '1'] },
  nonGeographic: {},
} as unknown as MetadataJson;

/** A US number as it is kept and dialled: `+15125550123`, or `+15125550123;ext=12`. */
export function parsePhone(typed: string) {
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'US', extract: false }, usNumbers);
  if (!phone?.isValid()) return undefined;
  return phone.ext ? `${phone.number};ext=${phone.ext}` : phone.number;
}

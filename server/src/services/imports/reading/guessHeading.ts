import { plainText } from '@lawn/domain/services/plainText';
import type { AddressPart, CustomerField } from '@lawn/domain/types/importColumns';

// Headings are matched with their case, spaces, accents and punctuation taken off.

const whose = '(?:customer|client|cust|contact|account|homeowner|owner|primary|main|default)*';
const whichOne =
  '(?:additional|alternate|alt|other|second|secondary|personal|home|work|business|office|billing|day|daytime|evening|spouse)';
const lawn = '(?:lawn|yard|turf|grass|mowable|lot|property)?';
const phone = '(?:(?:tele)?phones?|tel|ph|telefono)';
const number = '(?:numbers?|nos?|num)?';
const mobile = '(?:mobile|cell|cellular|celular|movil)';
const notes = '(?:notes?|comments?|instructions|remarks|memo|notas?|comentarios)';
const email = '(?:e?mails?|correo(?:electronico)?)(?:address(?:es)?)?';
const perVisit = '(?:per|a)?(?:visit|cut|mow|service)';

/** Of two columns with one meaning, the earlier here is read first. */
const patterns: [CustomerField, string][] = [
  ['name', '(?:full)?name|nombre(?:completo)?'],
  ['name', 'displayname|customer|client|cliente|homeowner|owner|contact'],
  ['firstName', '(?:first|given|f)name|first'],
  ['lastName', '(?:last|family|sur|l)name|last|apellidos?'],
  ['company', '(?:company|business|organi[sz]ation|empresa)\\d?(?:name)?'],
  ['email', email],
  ['email', whichOne + email],
  ['phone', phone + number],
  ['phone', `${mobile}${phone}?${number}`],
  ['phone', `${whichOne}(?:${phone}${number}|numbers?)|contactnumber`],
  ['language', '(?:preferred)?language|idioma'],
  ['officeNotes', `(?:office|internal|private|admin|staff|billing)${notes}`],
  ['officeNotes', 'tags?'],
  [
    'notes',
    `(?:gate|access|crew|mower|tech|technician|job|service|site|property|yard|special)${notes}|gatecode`,
  ],
  ['notes', notes],
  ['size', '(?:lawn|yard|turf)?size(?:tier)?|tamano'],
  ['size', `${lawn}(?:size|area)|tier`],
  ['squareFeet', `${lawn}(?:size|area)?(?:in)?(?:sq|square)(?:ft|feet|footage)`],
  ['acres', `${lawn}(?:size|area)?(?:in)?(?:acres|acreage)`],
  ['sizeGuessed', 'sizeguessed'],
  ['dog', '(?:has)?dogs?|perro'],
  ['avoidDays', 'avoid(?:week)?days|daystoavoid'],
  ['services', 'services?(?:type|name)?|servicios?'],
  ['services', 'work|jobtype'],
  ['frequency', '(?:service|visit|mow|mowing|cut)?(?:frequency|freq)|howoften|frecuencia'],
  ['frequency', '(?:service|visit|mow|mowing)?(?:schedule|repeats?|recurrence|recurring|interval)'],
  ['nextDate', 'next(?:service|visit|cut|mow|job|appointment)?(?:date|due|on)?|proxima(?:fecha|visita)'],
  ['nextDate', '(?:due|start)date'],
  ['price', `(?:visit|service|mow|mowing|cut)?price(?:${perVisit})?|pervisit|precio`],
  ['price', `(?:rate|cost|amount|charge|fee)(?:${perVisit})?`],
  ['otherPrices', 'otherprices'],
  ['stateOverruled', 'stateoverruled'],
  ['sizeConfirmed', 'sizeconfirmed'],
  ['largerThan', 'largerthan'],
  ['planNumber', 'planofyard'],
  ['preferredDay', 'preferred(?:week)?day'],
  ['allYear', 'allyear'],
  ['paused', 'planpaused'],
  [
    'archived',
    '(?:is)?(?:archived|inactive|deleted|cancell?ed|donotservice)(?:startingon|since|on|at|date)?',
  ],
  ['status', '(?:is)?active|status|activo'],
];

const fields = patterns.map(([field, pattern], rank) => ({
  field,
  rank,
  pattern: new RegExp(`^${whose}(?:${pattern})\\d{0,2}(?:value)?$`),
}));

const plainNotesRank = patterns.findIndex(([, pattern]) => pattern === notes);

const billingKinds = 'billing|billto|bill|mailing|invoice';
const serviceKinds = 'service|property|jobsite|job|site|shipping|shipto|ship|location|yard|physical';

const parts: [AddressPart, string][] = [
  ['address', 'street(?:address|name|line)?|line|direccion|calle'],
  ['address', 'formatted|full'],
  ['houseNumber', '(?:house|street)(?:number|no|num)'],
  ['line2', '(?:apt|apartment|unit|suite)+(?:number|no)?|extendedaddress'],
  ['city', '(?:city|town)+|ciudad'],
  ['state', '(?:state|province|region)+(?:code)?|st|estado'],
  ['zip', '(?:zip|postal|post|code)*(?:zip|postal|postcode)(?:code)?|codigopostal'],
  ['addressNotes', notes],
  ['isBilling', '(?:is)?billing'],
];

const addressPattern = new RegExp(
  `^${whose}(?:(?<billing>${billingKinds})|(?<service>(?:${serviceKinds})+)|(?<other>home|work|business|other|second|secondary))?` +
    `(?<word>(?:full)?addr(?:ess)?)?(?<before>\\d)?(?:${parts.map(([, pattern], at) => `(?<part${at}>${pattern})`).join('|')})?(?<after>\\d)?$`,
);

export type AddressGuess = {
  part: AddressPart;
  rank: number;
  kind: 'billing' | 'service' | 'plain';
  /** Tells "Home city" from "Work city". */
  label: string;
  /** The 2 of "Address 2 City". */
  before?: string;
  /** The 2 of "Street 2" or "City 2". */
  after?: string;
};
export type FieldGuess = { field: CustomerField; rank: number; isPlainNotes: boolean };

function guessAddress(squeezed: string): AddressGuess | undefined {
  const groups = addressPattern.exec(squeezed)?.groups;
  if (!groups) return undefined;
  const { billing, service, other = '', word, before, after } = groups;
  const kind = billing ? 'billing' : service ? 'service' : 'plain';
  const rank = parts.findIndex((_, at) => groups[`part${at}`]);
  const part = parts[rank]?.[0];
  if (!part) {
    const isAddress = word ?? /(billto|shipto|location|property|site)\d?$/.test(squeezed);
    return isAddress ? { part: 'address', rank: 0, kind, label: other, after: before } : undefined;
  }
  if ((part === 'addressNotes' || part === 'isBilling') && !word) return undefined;
  return { part, rank, kind, label: other, before, after };
}

const squeeze = (heading: string) =>
  plainText(heading.replaceAll('#', ' number ')).replace(/^\d+ /, '').replaceAll(' ', '');

/** "Price (monthly)" is not a visit's price. */
const otherPeriod = /\b(month|mo\b|year|yr\b|annual|season|hour|hr\b|mes\b|mensual|anual|hora)/i;

/** "Size (acres)" is read whole, "Price (USD)" without its brackets, and a custom field's "CF[Lawn size]" by what is in them. */
export function guessHeading(heading: string): FieldGuess | AddressGuess | undefined {
  if (heading.length > 60) return undefined;
  const bracketed = /^[A-Z]{2,4}\[(.*)\]$/.exec(heading)?.[1];
  const spellings = [heading, bracketed ?? heading.replace(/[([].*[)\]]/, '')].map(squeeze);
  for (const squeezed of spellings) {
    const guess = fields.find(({ pattern }) => pattern.test(squeezed));
    if (guess?.field === 'price' && otherPeriod.test(heading)) return undefined;
    if (guess) return { field: guess.field, rank: guess.rank, isPlainNotes: guess.rank === plainNotesRank };
    const address = guessAddress(squeezed);
    if (address) return address;
  }
  return undefined;
}

import { formatPhone } from '@lawn/domain/services/formats';
import { plainText } from '@lawn/domain/services/plainText';
import { nameSchema } from '@lawn/domain/types/user';
import type { Wording } from '@lawn/domain/types/wording';
import type { Reading } from '../../../types/customerImport.ts';
import { readBy, readEmail, readPhone } from './readTypedCells.ts';
import { about, oneLine, type Cell, type RowReader } from './RowReader.ts';

const noName = { en: 'The name is empty. Fill it in', es: 'Falta el nombre. Escríbelo' };
const unreachable = { en: 'It has no email and no phone', es: 'No tiene correo ni teléfono' };
const readFirst = (first: string): Wording => ({
  en: `We will use ${first}`,
  es: `Usaremos ${first}`,
});

function typedName(reader: RowReader) {
  const [whole, first, last] = [reader.text('name'), reader.text('firstName'), reader.text('lastName')];
  // "Nombre" beside "Apellido" is a first name, but "Name" beside "Last name" may be the whole of it.
  const isWhole = whole && (first || ` ${plainText(whole)} `.includes(` ${plainText(last)} `));
  return oneLine(isWhole ? whole : `${whole || first} ${last}`).trim();
}

function readName(reader: RowReader) {
  const [company] = reader.cells('company');
  const text = typedName(reader) || oneLine(company?.text ?? '');
  if (company && plainText(company.text) !== plainText(text)) reader.keep(company);
  const name = readBy(nameSchema, text);
  if (!name.fix) return name.value;
  reader.remark('error', text ? about({ heading: 'name', text }, name.fix) : noName);
  return null;
}

const betweenEmails = /[\s,;|/]+|:::/;
/** Lists, and labels as in "Phone: … Mobile: …". A comma before an extension parts nothing. */
const betweenPhones = /[,;](?! *(?:x|ext))|[\n|]|:::| \/ |(?<=\d{4})\/| or | (?=(?!ext)\p{L}+:)/iu;
const phoneLabel = /^(?!fax)[\p{L} ]+:/iu;

const emailsIn = (text: string) => text.split(betweenEmails).filter((piece) => piece.includes('@'));
const phonesIn = (text: string) =>
  text
    .split(betweenPhones)
    .map((piece) => piece.trim().replace(phoneLabel, '').trim())
    .filter(Boolean);

type Contact = {
  read: (text: string) => Reading<string>;
  split: (text: string) => string[];
  show: (value: string) => string;
};

/** The first sound value of any of its columns. Whatever else they hold goes to the office's notes. */
function readFirstOf(reader: RowReader, cells: Cell[], { read, split, show }: Contact) {
  let first: string | undefined;
  for (const cell of cells) {
    const whole = read(oneLine(cell.text));
    const values = (whole.fix ? split(cell.text).map(read) : [whole]).map((each) =>
      each.fix ? undefined : each.value,
    );
    const own = values.find(Boolean);
    if (!own && whole.fix) reader.setAside(cell, whole.fix);
    else if (first && values.some((value) => value !== first)) reader.keep(cell);
    else if (own && values.some((value) => value !== own)) reader.setAside(cell, readFirst(show(own)));
    first ??= own;
  }
  return first ?? null;
}

const emails: Contact = { read: readEmail, split: emailsIn, show: String };
const phones: Contact = { read: readPhone, split: phonesIn, show: formatPhone };

export function readContact(reader: RowReader) {
  const name = readName(reader);
  const email = readFirstOf(reader, reader.cells('email'), emails);
  const phone = readFirstOf(reader, reader.cells('phone'), phones);
  if (!email && !phone) reader.remark('note', unreachable);
  const language = /^(es|spa|esp)/i.test(reader.text('language')) ? ('es' as const) : ('en' as const);
  return { name, email, phone, language };
}

import { expect, it } from 'vitest';
import { postalCodeSchema, regionSchema } from '../types/address.ts';
import { blankable, emailSchema, phoneSchema } from '../types/fields.ts';
import { customerSearchSchema } from '../types/office.ts';
import { confirmEmailSchema, nameSchema, signInSchema } from '../types/user.ts';
import { reportRangeSchema } from './reportPeriods.ts';
import { typedMoneySchema } from './typedMoney.ts';
import { typedNumberSchemas } from './typedNumber.ts';

const marks = [...'\u00ad\u061c\u200b\u200c\u200d\u200e\u200f\u202a\u202c\u202e\u2060\u2066\u2069\ufeff'];
const codeSchema = confirmEmailSchema.shape.code;

it.each([
  ['Pat@Example.com', emailSchema],
  ['+1 (512) 555-0199', phoneSchema],
  ['New York', regionSchema],
  ['78704-2104', postalCodeSchema],
  ['123 456', codeSchema],
  ['$1,200.50', typedMoneySchema],
  ['8.25 %', typedNumberSchemas[4]],
  ['#1042', customerSearchSchema.shape.q],
  ['5/31/2027', reportRangeSchema.shape.from],
  ['Pat Lee', nameSchema],
  [' ', blankable(emailSchema)],
])('reads "%s" the same with an invisible mark round each character', (clean, schema) => {
  for (const mark of marks)
    expect(schema.parse(` ${mark}${[...clean].join(mark)}${mark} `)).toBe(schema.parse(clean));
});

it.each([
  ['mary\u2011jo@example.com', emailSchema, 'mary-jo@example.com'],
  ['78704\u20132104', postalCodeSchema, '78704'],
  ['123\u2011456', codeSchema, '123456'],
])('takes the dash in "%s" for a hyphen', (typed, schema, clean) => {
  expect(schema.parse(typed)).toBe(clean);
});

it('does not take invisible marks for a name', () => {
  expect(nameSchema.safeParse(marks.join('')).success).toBe(false);
});

it.each(['👩\u200d🌾 ❤\ufe0f\u200d🔥 1\ufe0f\u20e3', 'علی\u200cرضا', 'क्\u200dष', 'Ann Smith\u2013Jones'])(
  'keeps the name "%s" whole',
  (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  },
);

it('leaves a password as it was typed', () => {
  const password = ' green\u2013grass\u200b';
  expect(signInSchema.parse({ email: 'pat@example.com', password }).password).toBe(password);
});

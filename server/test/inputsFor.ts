import {
  anything,
  array,
  boolean,
  constant,
  constantFrom,
  double,
  integer,
  oneof,
  record,
  string,
  type Arbitrary,
} from 'fast-check';
import type { JsonSchema } from './operations.ts';

/** Values that work, by field name, so that inputs get past the checks and reach the use cases. */
export type KnownValues = Record<string, unknown[]>;

const awkwardText = constantFrom(
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83c',
    '🌱',
    "José O'Neil-Nguyễn",
    '%',
    '_',
    '\\',
    "'",
    '"',
    '<b>',
    '=1+1',
    'a\r\nb',
  ],
  ...[
    'null',
    '[]',
    '{}',
    '__proto__',
    '-1',
    '1e21',
    '99999999999',
    '#99999999999999999999',
    'x'.repeat(3000),
  ],
  ...['0000-01-01', '0001-01-01', '1969-12-31', '2027-02-30', '9999-12-31'],
  ...[
    '"x"',
    '1e30',
    '[1,2]',
    '["\\u0000","x"]',
    '["0000-01-01",1]',
    '[1e17,"00000000-0000-4000-8000-000000000000"]',
  ].map((cursor) => Buffer.from(cursor).toString('base64url')),
);
const awkwardNumbers = constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53) + 1, 1e308);

function fitting(schema: JsonSchema, known: KnownValues, name: string): Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) return oneof(...choices.map((choice: JsonSchema) => fitting(choice, known, name)));
  if (schema.enum) return constantFrom(...schema.enum);
  if ('const' in schema) return constant(schema.const);

  const { minimum = -1000, maximum = 1000 } = schema;
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries<JsonSchema>(schema.properties ?? {});
      const model = Object.fromEntries(
        fields.map(([field, inner]) => [field, inputsFor(inner, known, field)]),
      );
      return record(model, { requiredKeys: schema.required ?? [], noNullPrototype: true });
    }
    case 'array':
      return array(inputsFor(schema.items ?? {}, known, name), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? 4, 7),
      });
    case 'integer':
      return oneof(
        integer({ min: Math.max(minimum, 0), max: Math.min(maximum, 9999) }),
        constantFrom(minimum, maximum),
      );
    case 'number':
      return double({ min: minimum, max: maximum, noNaN: true });
    case 'boolean':
      return boolean();
    case 'null':
      return constant(null);
    default:
      return oneof(string({ unit: 'grapheme', minLength: 1 }), awkwardText);
  }
}

/** Mostly what the schema allows, sometimes its edges, and now and then anything at all. */
export function inputsFor(schema: JsonSchema, known: KnownValues, name = ''): Arbitrary<unknown> {
  const working = known[name] ?? known[schema.format];
  return oneof(
    ...(working ? [{ weight: 60, arbitrary: constantFrom(...working) }] : []),
    { weight: working ? 6 : 40, arbitrary: fitting(schema, known, name) },
    { weight: 2, arbitrary: oneof(awkwardText, awkwardNumbers) },
    { weight: 1, arbitrary: anything({ maxDepth: 1 }) },
  );
}

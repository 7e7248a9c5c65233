import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { en } from './en.ts';
import { es } from './es.ts';

const entriesOf = (words) =>
  Object.entries(words).flatMap(([group, sentences]) =>
    Object.entries(sentences).map(([name, sentence]) => ({ group, name, sentence })),
  );

it('has every sentence in both languages, with the same blanks to fill', () => {
  const shapeOf = (words) =>
    entriesOf(words).map(({ group, name, sentence }) => [group, name, sentence.match(/\{\{\w+}}/g)?.sort()]);
  expect(shapeOf(es)).toEqual(shapeOf(en));
});

it('has no sentence that nothing uses', () => {
  const source = globSync(join(import.meta.dirname, '../../**/*.ts'))
    .filter((file) => !file.endsWith('.test.ts'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const isUsed = ({ group, name }) =>
    source.includes(`'${group}.${name}'`) ||
    (source.includes(`\`${group}.\${`) && !['subject', 'body'].includes(name)) ||
    (source.includes(`\`\${kind}.${name}\``) && source.includes(`'${group}'`));
  expect(
    entriesOf(en).filter(({ group, name }) => !isUsed({ group, name: name.replace('_phone', '') })),
  ).toEqual([]);
});

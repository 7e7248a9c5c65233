import { globSync } from 'node:fs';
import { join, relative } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

// The type checker already refuses a key that is missing, or that lacks a language. It also knows
// every value that each call's key can take, which is what finds the unused ones.
const appDir = join(import.meta.dirname, '..');
const { config } = ts.readConfigFile(join(appDir, 'tsconfig.json'), ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, appDir);
const files = globSync(join(appDir, 'src/**/*.{ts,tsx}')).filter((file) => !file.includes('.test.'));
const program = ts.createProgram(files, { ...options, incremental: false });
const checker = program.getTypeChecker();

const stemOf = (key: string) => key.replace(/_(zero|one|other)$/, '');
const nameOf = (property) => property.name.text;
const placeOf = (node) => relative(appDir, node.getSourceFile().fileName);

/** Each entry's declaration, and those that some call can ask for. */
const entries: ts.PropertyAssignment[] = [];
const used = new Set<ts.Node>();
const missing: string[] = [];

function noteUse(call: ts.CallExpression) {
  const { aliasSymbol, aliasTypeArguments } = checker.getTypeAtLocation(call.expression);
  if (aliasSymbol?.name !== 'Translate') return;
  const keyType = checker.getTypeAtLocation(call.arguments[0]);
  for (const { value: key } of keyType.isUnion() ? keyType.types : [keyType]) {
    const matches = aliasTypeArguments[0].getProperties().filter(({ name }) => stemOf(name) === key);
    if (matches.length === 0) missing.push(`${placeOf(call)}: ${key ?? call.getText()}`);
    for (const { valueDeclaration } of matches) used.add(valueDeclaration);
  }
}

function visit(node: ts.Node) {
  if (ts.isCallExpression(node) && node.arguments.length > 0) {
    const wording = node.arguments[1];
    const isDefinition = ['defineText', 'addTranslations'].includes(node.expression.getText());
    if (isDefinition && ts.isObjectLiteralExpression(wording))
      entries.push(...wording.properties.filter(ts.isPropertyAssignment));
    else if (!ts.isFunctionLike(node.arguments[0])) noteUse(node);
  }
  node.forEachChild(visit);
}
for (const file of files) visit(program.getSourceFile(file));

const labelOf = (entry) => `${placeOf(entry)}: ${nameOf(entry)}`;

test('every key that is asked for exists', () => {
  expect(used.size).toBeGreaterThan(100);
  expect(missing).toEqual([]);
});

test('every key is used', () => {
  expect(entries.filter((entry) => !used.has(entry)).map(labelOf)).toEqual([]);
});

test('both languages are filled in, with the same placeholders', () => {
  const placeholdersOf = (text: string) =>
    [...new Set(text.match(/{{\w+}}/g))]
      .filter((name) => name !== '{{count}}')
      .sort()
      .join();
  const isUneven = ({ initializer }) => {
    if (!ts.isObjectLiteralExpression(initializer)) return false;
    const { en, es } = Object.fromEntries(
      initializer.properties.map((property) => [nameOf(property), property.initializer.text]),
    );
    return !en || !es || placeholdersOf(en) !== placeholdersOf(es);
  };
  expect(entries.filter(isUneven).map(labelOf)).toEqual([]);
});

test('a plural has both its forms', () => {
  const labels = new Set(entries.map(labelOf));
  const plurals = [...labels].filter((label) => label !== stemOf(label)).map(stemOf);
  expect(plurals.filter((stem) => !labels.has(`${stem}_one`) || !labels.has(`${stem}_other`))).toEqual([]);
});

test('no two files share a namespace', () => {
  const namespaces = [...new Set(entries.map((entry) => entry.parent.parent))].map(
    (call) => call.arguments[0].text,
  );
  expect(namespaces.filter((name, index) => namespaces.indexOf(name) !== index)).toEqual([]);
});

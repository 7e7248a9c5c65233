import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '{app,server}/test/**', 'e2e/**'];

const allIcons = {
  name: 'lucide-react-native',
  message: "Import from 'lucide-react-native/icons/NAME': the package's root adds every icon to the bundle.",
  allowTypeImports: true,
};
const bareText = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  message: 'Use the part in components/ui, which scales with the text size and works on the web.',
  allowTypeImports: true,
};

const straySpace = {
  selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
  message: 'A phone refuses text outside a Text, though the web shows it.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '.cache',
    '.data',
    'app/{.expo,ios,android}',
    'playwright-report',
    'test-results',
  ]),
  { files: ['app/**'], extends: [expo], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,domain,server}/src/**/*.{ts,tsx}', '{bench,scripts}/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          checkThenables: true,
          allowForKnownSafeCalls: [],
          allowForKnownSafePromises: [
            { from: 'package', package: 'fastify', name: ['FastifyReply', 'FastifyInstance'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{domain,server}/src/services/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.object.name='Date'][callee.property.name='now']",
          message: 'Take the time from the clock, which the demo and the tests can move.',
        },
      ],
    },
  },
  {
    files: ['app/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { paths: [allIcons, bareText] }],
      'no-restricted-syntax': ['error', straySpace],
    },
  },
  {
    files: ['app/src/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [allIcons] }] },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  { files: ['app/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Metro and Jest load their configuration and mocks as CommonJS.
  {
    files: ['app/*.js', 'app/test/**', 'app/**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

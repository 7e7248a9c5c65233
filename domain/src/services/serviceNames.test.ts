import { expect, test } from 'vitest';
import { formatServices } from './serviceNames.ts';

test.each([
  [[], 'en', 'long', ''],
  [['edge'], 'en', 'long', 'Edging'],
  [['mow', 'weed_eat', 'blow'], 'en', 'long', 'Mowing, weed eating and blowing'],
  [['mow', 'edge'], 'es', 'long', 'Corte y orillado'],
  [['mow', 'edge'], 'en', 'short', 'Mowing, edging'],
] as const)('%j in %s, %s, is "%s"', (services, language, style, words) => {
  expect(formatServices(services, language, style)).toBe(words);
});

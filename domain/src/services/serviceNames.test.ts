import { expect, test } from 'vitest';
import { formatServices } from './serviceNames.ts';
import { starterServices } from './starterServices.ts';

test.each([
  [[], 'en', 'long', ''],
  [['edge'], 'en', 'long', 'Edging'],
  [['mow', 'weed_eat', 'blow'], 'en', 'long', 'Mowing, weed eating and blowing'],
  [['mow', 'edge'], 'es', 'long', 'Corte y orillado'],
  [['mow', 'edge'], 'en', 'short', 'Mowing, edging'],
] as const)('%j in %s, %s, is "%s"', (services, language, style, words) => {
  expect(
    formatServices(
      services.map((code) => starterServices[code]),
      language,
      style,
    ),
  ).toBe(words);
});

test('initials and proper names keep their capitals', () => {
  const names = ['Mowing', 'NPK feed', 'Seeding with Bermuda'].map((en) => ({ en, es: en }));
  expect(formatServices(names, 'en', 'short')).toBe('Mowing, NPK feed, seeding with Bermuda');
});

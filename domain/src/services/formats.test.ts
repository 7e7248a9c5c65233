import { expect, it, vi } from 'vitest';
import { firstNameOf, formatDay, formatInstant, formatMoney, formatPhone } from './formats.ts';

it.each(['Pacific/Honolulu', 'America/Los_Angeles', 'Asia/Tokyo'])(
  'shows 2027-07-06 as July 6 on a device in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    // Formatters are kept once made, so each zone needs a fresh module.
    vi.resetModules();
    const fresh = await import('./formats.ts');
    const shown = fresh.formatDay('2027-07-06', 'en', 'long');
    vi.unstubAllEnvs();
    expect(shown).toBe('Tuesday, July 6');
  },
);

it('words days and money in each language', () => {
  expect(formatDay('2027-05-07', 'en')).toBe('Fri, May 7');
  expect(formatDay('2027-05-07', 'es', 'long')).toBe('viernes, 7 de mayo');
  expect(formatMoney(123_456, 'en')).toBe('$1,234.56');
  expect(formatMoney(4000, 'es')).toBe('$40.00');
});

it("shows an instant on the yard's clock", () => {
  expect(formatInstant('2027-05-08T02:05:00Z', 'en', 'America/Chicago')).toMatch(/^Fri, May 7, 9:05\sPM$/);
});

it('shows a phone number and a first name as people write them', () => {
  expect(formatPhone('+15125550123')).toBe('(512) 555-0123');
  expect(firstNameOf("José O'Neil-Nguyễn")).toBe('José');
});

it.each([
  ['Lee, Pat', 'Pat'],
  ['Pat Lee, Jr.', 'Pat'],
  ['Drew Lee', 'Drew'],
  ['Mrs. Brandt', 'Mrs. Brandt'],
  ['Mr. and Mrs. Lee', 'Mr. and Mrs. Lee'],
  ['Acme, Inc.', 'Acme'],
])('greets "%s", as a customer list has it, as "%s"', (name, greeted) => {
  expect(firstNameOf(name)).toBe(greeted);
});

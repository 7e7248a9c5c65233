const firstNames = 'Ada Ben Cora Dev Elena Finn Grace Hugo Iris José Kai Lena Maya Noah Omar'.split(' ');
const lastNames =
  'Abbott Baker Chen Diaz Evans Fox García Hale Ito Jones Khan Lopez Moore Nguyễn Okafor Patel Reed Silva Turner Vance'.split(
    ' ',
  );

export const planCount = 16;

const nameOf = (n: number) => `${firstNames[n % 15]} ${lastNames[Math.floor(n / 15)]}`;

/**
 * 300 customers as Excel saves them where the comma is a decimal sign. The first few are on weekly plans at $40,
 * the last lives where no map will find, and one more row has a mistake.
 */
export function madeUpCustomers(nextDate: string) {
  const [year, month, day] = nextDate.split('-').map(Number);
  const rows = Array.from({ length: 300 }, (_, n) => [
    nameOf(n),
    `customer${n}@example.com`,
    `(512) 555-${String(n).padStart(4, '0')}`,
    n === 299 ? 'The old Miller place' : `${100 + n} Alder Lane`,
    'Austin;Texas;78704;S',
    n < planCount ? `Weekly;Mowing;${month}/${day}/${year};40,00` : ';;;',
  ]);
  const lines = [
    'Barton Lawns customers (made up);;;',
    '',
    'Customer;E-mail;Cell;Street Address;City;State;Zip Code;Lawn Size;How often;Service;Next visit;Rate',
    ...rows.map((cells) => cells.join(';')),
    'Sam Slip;;;9 Oak St;Austin;TN;78704;S;;;;',
  ];
  return {
    name: 'customers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`\ufeff${lines.join('\r\n')}\r\n`),
  };
}

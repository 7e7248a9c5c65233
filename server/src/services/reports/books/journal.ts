import { netTakenCents, netTaxCents } from '@lawn/domain/services/reportFigures';
import type { Account, AccountNames } from '@lawn/domain/types/books';
import type { Day } from '@lawn/domain/types/fields';
import type { MoneyFigures, Report } from '@lawn/domain/types/reports';
import { csvOf, dollars, type CsvColumn } from '../../http/csv.ts';

/** Below zero is a credit. */
type Posting = [account: Account, debitCents: number, description: string];
type Line = { day: Day; accountName: string; debitCents: number; description: string };

const postingsOf = (money: MoneyFigures): Posting[] => [
  ['processor', netTakenCents(money), 'Card payments, less refunds and lost disputes'],
  ['refunds', money.refundedWorkCents, 'Work refunded'],
  ['disputes', money.disputedWorkCents, 'Work lost in disputes'],
  ['sales', -money.workCents, 'Work charged'],
  ['tax', -netTaxCents(money), 'Sales tax, less what went back'],
  ['tips', money.refundedTipCents + money.disputedTipCents - money.tipCents, 'Tips, less what went back'],
];

/** QuickBooks matches its columns by these names, so they are English in any language. */
const column = (heading: string, value: CsvColumn<Line>[2]): CsvColumn<Line> => [heading, heading, value];

const columns = [
  column('Journal No.', ({ day }) => `LAWN-${day.replaceAll('-', '')}`),
  column('Journal Date', ({ day }) => day.replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1')),
  column('Account Name', ({ accountName }) => accountName),
  column('Debits', ({ debitCents }) => (debitCents > 0 ? dollars(debitCents) : null)),
  column('Credits', ({ debitCents }) => (debitCents < 0 ? dollars(-debitCents) : null)),
  column('Description', ({ description }) => description),
];

/** One entry for each day on which money moved. */
export function journalCsv(days: Report['periods'], names: AccountNames) {
  const entries = days.map((money) =>
    postingsOf(money)
      .filter(([, debitCents]) => debitCents !== 0)
      .map(([account, debitCents, description]) => ({
        day: money.from,
        accountName: names[account],
        debitCents,
        description,
      })),
  );
  return csvOf(columns, entries, 'en');
}

import { expect, test } from 'vitest';
import { checkFields } from './fieldErrors.ts';
import { reportPeriods, reportRangeSchema } from './reportPeriods.ts';

test('periods reach back over a new year and a leap day', () => {
  expect(reportPeriods('2028-01-02')).toMatchObject({
    last30Days: { from: '2027-12-04', to: '2028-01-02' },
    thisWeek: { from: '2027-12-27', to: '2028-01-02' },
    lastWeek: { from: '2027-12-20', to: '2027-12-26' },
    lastQuarter: { from: '2027-10-01', to: '2027-12-31' },
  });
  expect(reportPeriods('2028-03-31').lastMonth).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  const quarterStarts = ['03-31', '04-01', '09-30', '12-31'].map(
    (day) => reportPeriods(`2027-${day}`).thisQuarter.from,
  );
  expect(quarterStarts).toEqual(['2027-01-01', '2027-04-01', '2027-07-01', '2027-10-01']);
  expect(reportPeriods('2029-06-01').lastYear).toEqual({ from: '2028-01-01', to: '2028-12-31' });
  expect(reportRangeSchema.safeParse(reportPeriods('2029-06-01').lastYear).success).toBe(true);
});

test.each(['5/3/2027', '05/03/2027', '5/03/27', ' 5-3-27 ', '5.3.2027', '2027-05-03', '2027/5/3'])(
  '%s is May 3',
  (typed) => {
    expect(reportRangeSchema.parse({ from: typed, to: '2027-06-01' }).from).toBe('2027-05-03');
  },
);

test.each(['31/5/2027', '2/30/2027', '5/3', 'May'])('%s is refused with an example', (typed) => {
  const { problems } = checkFields(reportRangeSchema, { from: typed, to: '2027-06-01' });
  expect(problems).toEqual({ from: expect.objectContaining({ en: 'Enter a date like 5/31/2027' }) });
});

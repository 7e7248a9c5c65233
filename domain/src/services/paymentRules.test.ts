import { expect, it } from 'vitest';
import { isCardExpired, isInTipPeriod, refundableCents, tipOf } from './paymentRules.ts';

it.each([
  [9, 2027, '2027-09-30', false],
  [9, 2027, '2027-10-01', true],
  [10, 2027, '2027-09-15', false],
  [12, 2026, '2027-01-01', true],
  [1, 2028, '2027-12-31', false],
])('a card marked %i/%i, on %s: expired is %s', (expMonth, expYear, today, expired) => {
  expect(isCardExpired({ expMonth, expYear }, today)).toBe(expired);
});

it("counts a payment's waiting and finished refunds against it, and no others", () => {
  const payment = { id: 'a', status: 'captured', amountCents: 4000 };
  const refunds = [
    { paymentId: 'a', status: 'pending', amountCents: 500 },
    { paymentId: 'a', status: 'succeeded', amountCents: 1000 },
    { paymentId: 'a', status: 'failed', amountCents: 2000 },
    { paymentId: 'tip', status: 'succeeded', amountCents: 300 },
  ];
  expect(refundableCents(payment, refunds, [])).toBe(2500);
  expect(refundableCents({ ...payment, status: 'authorized' }, [], [])).toBe(0);
  const dispute = (status) => [{ paymentId: 'a', status, amountCents: 4000 }];
  expect(refundableCents(payment, refunds, dispute('open'))).toBe(0);
  expect(refundableCents(payment, refunds, dispute('won'))).toBe(2500);
});

it('takes a tip for 14 days', () => {
  const completedAt = new Date('2027-05-01T15:00:00Z');
  expect(isInTipPeriod(completedAt, new Date('2027-05-15T15:00:00Z'))).toBe(true);
  expect(isInTipPeriod(completedAt, new Date('2027-05-15T15:00:01Z'))).toBe(false);
});

it('does not count a tip that failed', () => {
  const payments = [
    { kind: 'service', status: 'captured' },
    { kind: 'tip', status: 'failed' },
  ];
  expect(tipOf(payments)).toBeUndefined();
  expect(tipOf([...payments, { kind: 'tip', status: 'pending' }])).toEqual({
    kind: 'tip',
    status: 'pending',
  });
});

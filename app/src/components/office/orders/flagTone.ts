import type { Flag } from '@lawn/domain/types/order';

const urgentFlags: Flag[] = [
  'overdue',
  'payment_due',
  'refund_failed',
  'dispute',
  'work_reported',
  'processor_mismatch',
  'processor_failing',
  'money_recovered',
];

export const flagTone = (flag: Flag) => (urgentFlags.includes(flag) ? 'danger' : 'warning');

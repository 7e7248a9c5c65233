/** News that asks for no answer, which a customer with many yards is emailed once a day. */
export const summaryKinds = [
  'orderScheduled',
  'orderDateChanged',
  'dayAnnounced',
  'weatherDelay',
  'onMyWay',
  'orderStarted',
  'orderCompleted',
  'receipt',
] as const;
export type SummaryItem = { kind: (typeof summaryKinds)[number]; orderId: string };

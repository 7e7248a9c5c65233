import type { Day } from '@lawn/domain/types/fields';
import type { SummaryItem } from './summary.ts';

export const priceNoticeKinds = [
  'priceAsked',
  'priceAgreed',
  'priceNotHeld',
  /** For the Mower. */
  'priceAnswered',
] as const;
export type PriceNoticeKind = (typeof priceNoticeKinds)[number];

export type QuoteNoticeKind = 'quoteOffered' | 'quoteReminder' | 'quoteWithdrawn';

export type OrderNoticeKind =
  | PriceNoticeKind
  | 'redoBooked'
  | 'leftForOffice'
  | 'orderScheduled'
  | 'paymentFailed'
  /** The hold on the evening before a job was declined. It is said again if the job then loses its day. */
  | 'holdDeclined'
  | 'orderDateChanged'
  | 'dayAnnounced'
  /** Nobody can come by the service-by date. It names the first day after, if there is one. */
  | 'visitLate'
  | 'dayMissed'
  | 'onMyWay'
  | 'orderStarted'
  | 'weatherDelay'
  | 'noAccess'
  | 'orderCancelled'
  /** A plan's visit was cancelled, since another came too near it. */
  | 'visitTooNear'
  | 'orderCompleted'
  /** The card was charged, for the work or for a tip. */
  | 'receipt'
  | 'paymentDue';

export const planNoticeKinds = [
  'planPriceRise',
  'planPriceReminder',
  'planPriceAgreed',
  'planCardDeclined',
  'planUnavailable',
  'planPaymentDue',
  'planPaused',
  'planEnded',
  'planRestarted',
] as const;
export type PlanNoticeKind = (typeof planNoticeKinds)[number];

export const wakeNoticeKinds = ['planSignedUp', 'planWaking'] as const;
export type WakeNoticeKind = (typeof wakeNoticeKinds)[number];

/** Something to tell a person. It holds ids, never names or notes: the message is worded when it is sent. */
export type Notice =
  | { kind: OrderNoticeKind; orderId: string }
  | { kind: 'refundIssued'; orderId: string; amountCents: number }
  /** Its note is the office's word to everyone, and so about nobody. */
  | { kind: 'rainOut'; day: Day; orderIds: string[]; note?: string | null }
  | { kind: PlanNoticeKind; planId: string }
  | { kind: WakeNoticeKind; planId: string; firstDate: Day }
  | { kind: QuoteNoticeKind; quoteId: string }
  | { kind: 'dailySummary'; items: SummaryItem[] }
  | { kind: 'ticketReply'; ticketId: string; messageId: string }
  | { kind: 'emailChanged'; formerEmailId: string }
  /** For agents. */
  | { kind: 'cardsNotSaving' }
  | { kind: 'invitation'; isReminder?: true };

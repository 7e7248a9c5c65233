import type { Day } from '@lawn/domain/types/fields';
import type { ServiceCode } from '@lawn/domain/types/price';
import type { OrderRow } from '../../../server/src/types/tables/orders.ts';

/** A customer with one yard. */
export type Home = {
  id: string;
  name: string;
  token: string;
  /** `silenced` has email, and has switched Notifications off. */
  hears: 'email' | 'phone' | 'silenced';
  yardId: string;
  postalCode: string;
  avoidWeekdays: number[];
  services: ServiceCode[];
  cardId: string;
  plan: PlanWish | null;
};

/** What a customer asked of her plan, and what she has heard of it. */
export type PlanWish = {
  id: string;
  everyWeeks: number;
  /** The first date of its rhythm that is still to be accounted for. */
  nextDue: Day;
  startedOn: Day;
  isPaused: boolean;
  /** Her last pause with an end, and the number that the company's next order was then to have. */
  pause: { until: Day; fromNumber: number } | null;
  restsInWinter: boolean;
  /** The date of the visit that she booked herself, which may be in winter. */
  firstDate: Day | null;
  toldWakeDate: Day | null;
  /** It has been paused or stopped, so its notice of spring may come late or twice. */
  wasInterrupted: boolean;
  /** Each date that she skipped, with the number that the company's next order was then to have. */
  skipped: Map<Day, number>;
  mostAgreedCents: number;
  askedCents: number | null;
  heardItStopped: boolean;
};

/** What the last notice about a visit left its customer expecting. */
export type Belief =
  | { kind: 'on' | 'by'; day: Day }
  /** Told that there is no day yet. */
  | { kind: 'noDay' }
  /** Told that it is booked, put off or waiting for a card, with no day named. */
  | { kind: 'undated' }
  | { kind: 'missed' }
  | { kind: 'over' };

/** The columns of an order that say who is sent when. */
export type Order = Pick<
  OrderRow,
  | 'id'
  | 'number'
  | 'status'
  | 'customerId'
  | 'planId'
  | 'planDate'
  | 'serviceByDate'
  | 'plannedDate'
  | 'mowerId'
  | 'totalCents'
  | 'paymentDueCents'
  | 'payBy'
>;

/** What people did about an order. */
export type Doings = {
  belief?: Belief;
  /** The office's own choice, with Move job. */
  moved?: { mowerId: string; day?: Day };
  /** The day that its Mower put it off from. */
  delayedFrom?: Day;
  /** A rain-out's note that the customer has yet to hear. */
  unheardNote?: string;
  doneOn?: Day;
  wasDeclined?: boolean;
  /** Its total, once there has been a question about it. */
  agreedCents?: number;
  wasAskedPrice?: boolean;
  isRedo?: boolean;
  isCancelWanted?: boolean;
};

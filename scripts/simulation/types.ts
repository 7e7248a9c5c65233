import type { Order } from '@lawn/domain/types/order';
import type { ServiceCode } from '@lawn/domain/types/price';
import type { OrderPriceChange } from '@lawn/domain/types/priceChange';
import type { Dice } from './Dice.ts';

export type ApiRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  key?: string;
  body?: Record<string, unknown>;
};

export type ApiReply = { status: number; body: Record<string, unknown> };

/** A request that must succeed, resolving with its body. */
export type MustSend = <Body = { id: string }>(request: ApiRequest) => Promise<Body>;

export type Home = {
  token: string;
  mowerToken: string;
  yardId: string;
  region: string;
  rateBasisPoints: number;
  cardIds: string[];
  planIds: string[];
  /** Every quote that she has heard of, by id. */
  quotes: Map<string, { priceCents: number; totalCents: number }>;
};

type Prices = Record<ServiceCode, number>;

export type SeenOrder = Pick<
  Order,
  'id' | 'yardId' | 'status' | 'services' | 'totalCents' | 'billedTotalCents' | 'paymentDueCents'
> & { payBy: Date | string | null; priceChanges?: OrderPriceChange[] };

export type People = {
  homes: Home[];
  agentTokens: string[];
  prices: Prices;
  minimumCents: number;
  untaxed: ServiceCode[];
};

/** What someone knows when they decide what to send. */
export type TownView = People & {
  dice: Dice;
  now(): Date;
  /** Charged tips, by order. */
  tips: Map<string, { id: string; amountCents: number }>;
};

export type OrderTapKind =
  | 'pay'
  | 'cancel'
  | 'start'
  | 'complete'
  | 'delay'
  | 'reschedule'
  | 'refund'
  | 'writeOff'
  | 'tip'
  | 'report'
  | 'agree'
  | 'refuse'
  | 'putOff'
  | 'redo';

export type HomeTapKind =
  | 'confirm'
  | 'plan'
  | 'springPlan'
  | 'planAction'
  | 'setSeason'
  | 'addCard'
  | 'removeCard'
  | 'setPrice'
  | 'setTaxed'
  | 'setTax'
  | 'look'
  | 'offerQuote'
  | 'acceptQuote';

/** One thing that a person asks for. Sent again with the same key, it is the same wish. */
export type Tap = ApiRequest & {
  kind: OrderTapKind | HomeTapKind;
  key: string;
  home: Home;
  orderId?: string;
};

/** Counts of what a run met, which show that it reached the cases it is meant to. */
export type Tally = Record<string, number>;

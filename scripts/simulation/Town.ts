import type { OrderDetail, OrderStatus } from '@lawn/domain/types/order';
import type { ServicePrice } from '@lawn/domain/types/price';
import type { Dice } from './Dice.ts';
import { Journal } from './Journal.ts';
import { homeTaps, orderTaps } from './taps.ts';
import type { ApiReply, HomeTapKind, OrderTapKind, People, SeenOrder, Tap, TownView } from './types.ts';

type Urges = Partial<Record<OrderTapKind | 'leave', number>>;

const unstarted: Urges = { start: 62, cancel: 12, delay: 7, reschedule: 4, report: 10, leave: 15 };

/** What people tend to do about an order. To leave it is to stop looking until the next lull. */
const urges: Record<OrderStatus | 'paymentDue' | 'declined' | 'asked', Urges> = {
  pending_payment: { pay: 4, cancel: 2, leave: 4 },
  payment_failed: { pay: 6, cancel: 2, leave: 2 },
  scheduled: unstarted,
  rescheduled: unstarted,
  in_progress: { complete: 86, report: 14, cancel: 8, delay: 6 },
  completed: { refund: 20, tip: 15, redo: 6, leave: 65 },
  paymentDue: { pay: 6, writeOff: 2, tip: 1, leave: 1 },
  declined: { pay: 5, start: 2, cancel: 1, delay: 1, reschedule: 1, leave: 2 },
  asked: { agree: 12, refuse: 2, putOff: 1, start: 2, complete: 2, cancel: 1, leave: 1 },
  cancelled: { start: 1, refund: 1, leave: 40 },
};

/** What someone else might do to the same order in the same moment. */
const rivals: Record<OrderTapKind, OrderTapKind[]> = {
  pay: ['pay', 'cancel', 'writeOff'],
  cancel: ['start', 'complete', 'pay'],
  start: ['cancel', 'delay'],
  complete: ['cancel', 'complete', 'refund', 'tip'],
  delay: ['cancel', 'complete'],
  reschedule: ['start', 'cancel'],
  refund: ['refund', 'refund', 'tip'],
  writeOff: ['pay'],
  tip: ['tip', 'refund'],
  report: ['complete', 'report', 'cancel'],
  agree: ['complete', 'complete', 'cancel', 'refuse', 'report', 'delay'],
  refuse: ['agree'],
  putOff: ['agree', 'complete'],
  redo: ['redo', 'refund'],
};

const homeUrges: Record<HomeTapKind, number> = {
  confirm: 80,
  plan: 4,
  springPlan: 1,
  planAction: 6,
  setSeason: 1.2,
  addCard: 4,
  removeCard: 3,
  setPrice: 0.5,
  setTaxed: 0.5,
  setTax: 2,
  look: 2,
  offerQuote: 4,
  acceptQuote: 8,
};

const isOver = ({ status, paymentDueCents }: SeenOrder) =>
  paymentDueCents === 0 && ['completed', 'cancelled', 'payment_failed'].includes(status);

function stateOf(order: SeenOrder) {
  if (order.payBy) return 'declined';
  if (order.paymentDueCents > 0) return 'paymentDue';
  const answer = order.priceChanges?.at(-1)?.status;
  return !isOver(order) && (answer === 'asked' || answer === 'holding') ? 'asked' : order.status;
}

/** Homeowners, Mowers and agents who tap at random, and know only what replies have told them. */
export class Town {
  readonly journal = new Journal();
  readonly orders = new Map<string, SeenOrder>();
  readonly agentTokens: string[];
  readonly #view: TownView;
  readonly #inMind: string[] = [];
  readonly #toRetry: Tap[] = [];
  #keys = 0;

  constructor(people: People, dice: Dice, now: () => Date) {
    this.agentTokens = people.agentTokens;
    this.#view = { ...people, dice, now, tips: new Map() };
  }

  /** One tap, or several for the same moment. */
  nextTaps(): Tap[] {
    const { dice } = this.#view;
    if (this.#toRetry.length > 0 && dice.chance(0.3)) return [dice.take(this.#toRetry)];
    const tap =
      (dice.chance(this.#inMind.length / (this.#inMind.length + 4)) && this.#aboutAnOrder()) ||
      this.#atHome();
    const order = this.orders.get(tap.orderId ?? '');
    const company = dice.weighted({ alone: 84, repeat: 5, again: 3, rival: 8 });
    if (company === 'repeat') return [tap, tap];
    if (company === 'again') return [tap, this.#anew(tap)];
    if (company === 'rival' && order)
      return [tap, this.onOrder(dice.pick(rivals[tap.kind as OrderTapKind]), order)];
    return [tap];
  }

  onOrder(kind: OrderTapKind, order: SeenOrder): Tap {
    const home = this.#view.homes.find(({ yardId }) => yardId === order.yardId)!;
    const key = this.#newKey();
    const [token, action, body] = orderTaps[kind](this.#view, home, order, key);
    const path = `/orders/${order.id}/${action}`;
    return { kind, home, key, token, path, method: 'POST', body: { ...body }, orderId: order.id };
  }

  atHome(wish: HomeTapKind): Tap {
    const home = this.#view.dice.pick(this.#view.homes);
    const lacksCard = home.cardIds.length === 0;
    const first: Partial<Record<HomeTapKind, HomeTapKind>> = {
      planAction: home.planIds.length === 0 ? 'plan' : undefined,
      acceptQuote: home.quotes.size === 0 ? 'offerQuote' : undefined,
    };
    const kind = lacksCard ? 'addCard' : (first[wish] ?? wish);
    const key = this.#newKey();
    return { ...homeTaps[kind](this.#view, home, key), kind, home, key };
  }

  /** Null is no reply at all. */
  hear(tap: Tap, reply: ApiReply | null) {
    const { dice } = this.#view;
    this.journal.note(tap, reply);
    if (!reply || reply.status >= 500) {
      const response = dice.weighted({ sameKey: 6, newKey: 1, giveUp: 3 });
      if (response !== 'giveUp') this.#toRetry.push(response === 'sameKey' ? tap : this.#anew(tap));
    }
    if (reply) this.#learn(tap, reply);
  }

  /** In a lull, everyone opens the app and sees how things stand. */
  catchUp(orders: SeenOrder[]) {
    for (const order of orders) this.#see(order, !isOver(order));
  }

  #newKey = () => `tap-${++this.#keys}`;

  #anew(tap: Tap): Tap {
    const key = this.#newKey();
    return { ...tap, key, body: tap.kind === 'refund' ? { ...tap.body, reason: key } : tap.body };
  }

  #atHome = () => this.atHome(this.#view.dice.weighted(homeUrges));

  #aboutAnOrder() {
    const { dice } = this.#view;
    const order = this.orders.get(dice.pick(this.#inMind))!;
    const urge = dice.weighted(urges[stateOf(order)]);
    if (urge !== 'leave') return this.onOrder(urge, order);
    this.#inMind.splice(this.#inMind.indexOf(order.id), 1);
    return undefined;
  }

  #see(order: SeenOrder & Partial<Pick<OrderDetail, 'payments'>>, keepInMind = true) {
    this.orders.set(order.id, order);
    if (keepInMind && !this.#inMind.includes(order.id)) this.#inMind.push(order.id);
    const tip = order.payments?.find(({ kind, status }) => kind === 'tip' && status === 'captured');
    if (tip) this.#view.tips.set(order.id, tip);
  }

  #learn(tap: Tap, { status, body }: ApiReply) {
    const { kind, home } = tap;
    if (body.order) this.#see(body.order as SeenOrder);
    if (status === 409 && typeof body.totalCents === 'number') {
      this.#toRetry.push(this.#anew({ ...tap, body: { ...tap.body, expectedTotalCents: body.totalCents } }));
    }
    if (kind === 'removeCard' && (status < 300 || status === 404)) {
      home.cardIds = home.cardIds.filter((id) => !tap.path.endsWith(id));
    }
    if (status >= 300) return;

    if (tap.orderId || kind === 'confirm' || kind === 'acceptQuote') this.#see(body as SeenOrder);
    else if (kind === 'look') this.catchUp(body.items as SeenOrder[]);
    else if (kind === 'offerQuote')
      home.quotes.set(body.id as string, {
        priceCents: tap.body!.priceCents as number,
        totalCents: body.totalCents as number,
      });
    else if (kind === 'addCard') home.cardIds = [...new Set([...home.cardIds, body.id as string])];
    else if (kind === 'plan' || kind === 'springPlan')
      home.planIds = [...new Set([...home.planIds, body.id as string])];
    else if (kind === 'setPrice') {
      const { serviceCode, priceCents } = tap.body as ServicePrice;
      this.#view.prices[serviceCode] = priceCents;
    } else if (kind === 'setTaxed') {
      const { code, taxable } = body as { code: string; taxable: boolean };
      this.#view.untaxed = [
        ...this.#view.untaxed.filter((other) => other !== code),
        ...(taxable ? [] : [code]),
      ];
    } else if (kind === 'setTax') {
      for (const other of this.#view.homes)
        if (other.region === home.region) other.rateBasisPoints = tap.body!.rateBasisPoints as number;
    }
  }
}

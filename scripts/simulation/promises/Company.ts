import { addDays, instantOf } from '@lawn/domain/services/days';
import type { Day } from '@lawn/domain/types/fields';
import { gte, sql } from 'drizzle-orm';
import { prepared } from '../../../server/src/services/sql/prepared.ts';
import { columnsOf } from '../../../server/src/services/sql/sqlJson.ts';
import { orders } from '../../../server/src/types/tables/orders.ts';
import type { Dice } from '../Dice.ts';
import { count } from '../tally.ts';
import type { ApiRequest, Tally } from '../types.ts';
import { Offer } from './Offer.ts';
import { timeZone, type World } from './openWorld.ts';
import { Roster } from './Roster.ts';
import { Story } from './Story.ts';
import type { Doings, Home, Order } from './types.ts';

const selectOrders = prepared('simulation_orders', (db) =>
  db
    .select({
      ...columnsOf(orders, 'id', 'number', 'status', 'customerId', 'planId', 'planDate', 'serviceByDate'),
      ...columnsOf(orders, 'plannedDate', 'mowerId', 'totalCents', 'paymentDueCents', 'payBy'),
    })
    .from(orders)
    .where(
      sql`${orders.number} = any(${sql.placeholder('numbers')}) or ${gte(orders.number, sql.placeholder('from'))}`,
    )
    .orderBy(orders.number),
);

export const isUnstarted = ({ status }: Order) => status === 'scheduled' || status === 'rescheduled';
export const isOver = ({ status }: Order) => status === 'completed' || status === 'cancelled';

/** One simulated company: its people, the simulation's own records of it, and the way to its server. */
export class Company {
  readonly roster = new Roster();
  readonly offer = new Offer();
  readonly homes = new Map<string, Home>();
  /** Every order as last read, by number. */
  readonly orders = new Map<number, Order>();
  /** Those that are unfinished or unpaid, or that ended since the last check. */
  readonly watched = new Set<number>();
  readonly tally: Tally = {};
  readonly violations: string[] = [];
  readonly story: Story;
  readonly world: World;
  readonly dice: Dice;
  agentToken = '';
  winter: { firstDay: Day; opensOn: Day; wakeWeeks: number } | null = null;
  /** No order from this number on has been seen yet. */
  nextNumber = 0;
  today: Day;
  readonly #doings = new Map<number, Doings>();
  readonly #later: { day: Day; act: () => Promise<unknown> }[] = [];
  #requests = 0;

  constructor(world: World, dice: Dice, firstDay: Day) {
    this.world = world;
    this.dice = dice;
    this.today = firstDay;
    this.story = new Story(world.clock);
  }

  day = (offset: number) => addDays(this.today, offset);
  homeOf = (order: Order) => this.homes.get(order.customerId)!;
  open = () => [...this.watched].map((number) => this.orders.get(number)!);
  count = (name: string, amount?: number) => count(this.tally, name, amount);

  setClock(hour: number) {
    this.world.time.ms = instantOf(this.today, timeZone, hour).getTime() + 5 * 60_000;
  }

  doingsOf(number: number) {
    if (!this.#doings.has(number)) this.#doings.set(number, {});
    return this.#doings.get(number)!;
  }

  later(days: number, act: () => Promise<unknown>) {
    this.#later.push({ day: this.day(days), act });
  }

  async doWhatWasPutOff() {
    for (const each of this.#later.filter(({ day }) => day <= this.today)) {
      this.#later.splice(this.#later.indexOf(each), 1);
      await each.act();
    }
  }

  /** Gives the reply's body, or null for a refusal. */
  async send<Body = { id: string }>(request: ApiRequest) {
    this.world.time.ms += 1000;
    const { status, body } = await this.world.server.send({ key: `tap-${++this.#requests}`, ...request });
    if (status < 300) return body as Body;
    const { code } = body.error as { code: string };
    if (status !== 402 && status !== 409 && code !== 'date_outside_window') {
      this.fail(null, `${request.method} ${request.path} answered ${status}: ${JSON.stringify(body)}`);
    }
    return null;
  }

  /** Sends what somebody does, and puts it in the story and the tally. */
  async act<Body = { id: string }>(home: Home | null, what: string, details: string, request: ApiRequest) {
    const body = await this.send<Body>({ token: home?.token ?? this.agentToken, body: {}, ...request });
    this.story.add(home, `${what} ${details}${body ? '' : ' (refused)'}`);
    if (body) this.count(what);
    return body;
  }

  async readOrders(numbers = [...this.watched]) {
    for (const order of await selectOrders(this.world.db, { numbers, from: this.nextNumber })) {
      const before = this.orders.get(order.number);
      if (!before) this.watched.add(order.number);
      this.orders.set(order.number, order);
      this.nextNumber = Math.max(this.nextNumber, order.number + 1);
      if (order.payBy || order.status === 'payment_failed') this.doingsOf(order.number).wasDeclined = true;
      const [was, is] = [before && this.#describe(before), this.#describe(order)];
      if (was !== is) this.story.add(this.homeOf(order), is);
    }
  }

  #describe({ number, status, serviceByDate, plannedDate, mowerId, payBy }: Order) {
    const mower = this.roster.mowers.find(({ id }) => id === mowerId)?.name ?? 'no Mower';
    const place = `${plannedDate ?? 'no day'} with ${mower}${payBy ? ', unpaid' : ''}`;
    return `order ${number} is ${status}, by ${serviceByDate}, on ${place}`;
  }

  fail(home: Home | null, problem: string) {
    this.violations.push([`${home?.name ?? 'Office'}: ${problem}`, ...this.story.of(home)].join('\n      '));
  }
}
